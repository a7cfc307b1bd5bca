/** The values of each switch. The first one is the default. */
export const SWITCH_OPTIONS = {
  sample: ['next', 'stationery', 'groceries', 'restaurant', 'roofer', 'hosting'],
  pageCount: [1, 2, 3],
  camera: ['granted', 'denied', 'failing'],
  scanner: ['available', 'unavailable', 'cancelled'],
  recognizer: ['working', 'slow', 'failing'],
  storage: ['available', 'full', 'unreadable'],
  network: ['online', 'offline'],
  nas: ['working', 'slow', 'failing'],
  store: ['notOwned', 'owned', 'error'],
  purchase: ['purchased', 'pending', 'cancelled', 'error'],
  unlock: ['authenticated', 'rejected', 'unavailable'],
  location: ['found', 'denied', 'unavailable'],
} as const;

export type SwitchName = keyof typeof SWITCH_OPTIONS;
export type Switches = { [TName in SwitchName]: (typeof SWITCH_OPTIONS)[TName][number] };
export type SampleName = Exclude<Switches['sample'], 'next'>;

/** What the stand-ins keep across launches. */
export interface StandInState extends Switches {
  /** The difference between the app's clock and the real time. */
  clockOffsetMs: number;
  scannedPageCount: number;
}

export const STAND_IN_STATE_KEY = 'state';
