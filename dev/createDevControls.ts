import { reloadAppAsync } from 'expo';

import { getLocalCalendarDate } from '@/core/calendarDate';
import type { TaxCountry } from '@/core/records/fields';
import { getDeviceLanguage } from '@/infrastructure/localization/getDeviceLanguage';
import type { FilePicker } from '@/infrastructure/services/captureServices';
import type { LifecycleState } from '@/infrastructure/services/deviceServices';

import { getDemoJurisdiction } from './getDemoJurisdiction';
import type { IncomingFileStandIn } from './standIns/createIncomingFileStandIn';
import type { LifecycleStandIn } from './standIns/createLifecycleStandIn';
import type { SampleCamera } from './standIns/createSampleCamera';
import type { StandInContext } from './standIns/standInContext';

/** What the dev menu and the browser tests can do to the running app. */
export interface DevControls
  extends
    Pick<StandInContext, 'store' | 'saveState'>,
    Pick<IncomingFileStandIn, 'receiveFiles'>,
    Pick<LifecycleStandIn, 'sendToBackground'> {
  changeLifecycleState(state: LifecycleState): void;
  shareSample(): Promise<void>;
  shareChosenFiles(): Promise<void>;
  /** Adds to the current data. With `taxCountry`, it erases the device first. */
  loadDemoYear(taxCountry?: TaxCountry): Promise<void>;
  resetDevice(): Promise<void>;
}

declare global {
  interface Window {
    /** Set in the app's window once the stand-ins are ready. */
    devControls?: DevControls;
  }
}

interface ControlledStandIns {
  camera: SampleCamera;
  filePicker: FilePicker;
  incomingFileSource: IncomingFileStandIn;
  lifecycle: LifecycleStandIn;
}

export function createDevControls(
  { connectService, store, saveState }: StandInContext,
  { camera, filePicker, incomingFileSource: { receiveFiles }, lifecycle }: ControlledStandIns,
): DevControls {
  return {
    store,
    saveState,
    receiveFiles,
    sendToBackground: lifecycle.sendToBackground,
    changeLifecycleState: lifecycle.appLifecycle.changeState,
    shareSample: async () => receiveFiles([await camera.createFile()], 'share'),
    shareChosenFiles: async () => receiveFiles(await filePicker.pickDocuments(), 'share'),

    async loadDemoYear(taxCountry) {
      if (taxCountry) await connectService('device').eraseData();
      await connectService('seeder').loadDemoYear({
        today: getLocalCalendarDate(lifecycle.clock.getTimestamp()),
        deviceLanguage: getDeviceLanguage(),
        jurisdiction: taxCountry && getDemoJurisdiction(taxCountry),
      });
      await reloadAppAsync();
    },

    async resetDevice() {
      await connectService('device').eraseData();
      await reloadAppAsync();
    },
  };
}
