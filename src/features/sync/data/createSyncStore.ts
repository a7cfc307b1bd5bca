import { createStore, type StoreApi } from 'zustand/vanilla';

import { getDeviceSettings } from '@/features/settings/data/deviceSettingsStore';
import type { AppServices } from '@/infrastructure/services/appServices';
import type { DocumentKey, NasLogin } from '@/infrastructure/services/syncServices';

import { createSessionController } from './session/createSessionController';
import { readSyncSecret } from './setup/syncSecrets';
import {
  deleteCloudData,
  joinCloud,
  requestNewRecoveryCode,
  testNasConnection,
  turnOffSync,
  turnOnCloud,
  turnOnNas,
} from './setup/syncSetup';
import { getPauseCause } from './syncFailures';
import { createInitialSyncState, type SyncActionResult, type SyncState } from '../domain/syncState';

/** An action that turns sync on resolves before the first run, whose outcome the state shows. */
interface SyncActions {
  /** Syncs automatically, while it is turned on and Pro is owned, until `stopSync`. */
  startSync(): void;
  stopSync(): void;
  /** Resolves when the run has ended, whether or not it succeeded. */
  requestSync(): Promise<void>;
  /** Waits for the current run. A later run that meets the problem again reports it again. */
  dismissReport(key: DocumentKey): Promise<SyncActionResult>;
  turnOnCloud(): Promise<SyncActionResult>;
  joinCloud(recoveryCode: string): Promise<SyncActionResult>;
  /** `recoveryCode` is null until the new code exists. Signs out the other devices. */
  replaceRecoveryCode(): Promise<SyncActionResult>;
  /** Turns cloud sync off, even if the deletion fails. Needs no Pro. */
  deleteCloudData(): Promise<SyncActionResult>;
  hasCloudAccount(): Promise<boolean>;
  testNasConnection(login: NasLogin): Promise<SyncActionResult>;
  /** Stores `login` only if its connection test succeeds. */
  turnOnNas(login: NasLogin): Promise<SyncActionResult>;
  readNasLogin(): Promise<NasLogin | null>;
  turnOffSync(): Promise<SyncActionResult>;
}

export type SyncStore = StoreApi<SyncState & SyncActions>;

type Operation = () => Promise<void>;

async function runAction(operation: Operation): Promise<SyncActionResult> {
  try {
    await operation();
    return { kind: 'succeeded' };
  } catch (error) {
    return { kind: 'failed', cause: getPauseCause(error) };
  }
}

export function createSyncStore(services: AppServices): SyncStore {
  const { database, secretStorage } = services;
  const controller = createSessionController(services, (changes) => store.setState(changes));

  async function runProAction(operation: Operation): Promise<SyncActionResult> {
    if (!getDeviceSettings(database).proOwned) return { kind: 'failed', cause: 'proRequired' };
    return runAction(operation);
  }

  function changeSetup(operation: Operation): Promise<SyncActionResult> {
    return runProAction(() => controller.runWhileSuspended(operation));
  }

  const store: SyncStore = createStore<SyncState & SyncActions>(() => ({
    ...createInitialSyncState(getDeviceSettings(database)),
    startSync: controller.startSync,
    stopSync: controller.stopSync,
    requestSync: controller.requestSync,
    dismissReport: (key) => runAction(() => controller.dismissReport(key)),
    turnOnCloud: () => changeSetup(() => turnOnCloud(services)),
    joinCloud: (recoveryCode) => changeSetup(() => joinCloud(services, recoveryCode)),
    replaceRecoveryCode: () => changeSetup(() => requestNewRecoveryCode(services)),
    deleteCloudData: () =>
      runAction(() => controller.runWhileSuspended(() => deleteCloudData(services))),
    hasCloudAccount: async () => (await readSyncSecret(secretStorage, 'cloudAccount')) !== null,
    testNasConnection: (login) => runProAction(() => testNasConnection(services, login)),
    turnOnNas: (login) => changeSetup(() => turnOnNas(services, login)),
    readNasLogin: () => readSyncSecret(secretStorage, 'nasLogin'),
    turnOffSync: () => runAction(() => turnOffSync(services)),
  }));
  return store;
}
