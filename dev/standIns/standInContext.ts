import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import Constants from 'expo-constants';
import mapValues from 'lodash/mapValues';
import { Platform } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { nativeCrypto } from '@/infrastructure/native/nativeCrypto';

import {
  type ConnectService,
  createServiceConnector,
  DEVICE_ID_KEY,
  getDeviceUrl,
} from '../protocol';
import { STAND_IN_STATE_KEY, type StandInState, SWITCH_OPTIONS } from '../switches';

/** What every stand-in is created from: this device's dev server connection and its switches. */
export interface StandInContext {
  deviceUrl: string;
  connectService: ConnectService;
  store: StoreApi<StandInState>;
  saveState(changes: Partial<StandInState>): Promise<void>;
}

function getServerOrigin(): string {
  return Platform.OS === 'web' ? location.origin : `http://${Constants.expoConfig?.hostUri}`;
}

async function loadDeviceId(): Promise<string> {
  const deviceId = (await AsyncStorage.getItem(DEVICE_ID_KEY)) ?? nativeCrypto.createUuid();
  await AsyncStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}

export async function loadStandInContext(): Promise<StandInContext> {
  const deviceUrl = getDeviceUrl(getServerOrigin(), await loadDeviceId());
  const connectService = createServiceConnector(deviceUrl);
  const rows = connectService('standInRows');
  const storedState = await rows.getItem(STAND_IN_STATE_KEY);
  const store = createStore<StandInState>(() => ({
    ...mapValues(SWITCH_OPTIONS, ([defaultValue]) => defaultValue),
    clockOffsetMs: 0,
    scannedPageCount: 0,
    ...JSON.parse(storedState ?? '{}'),
  }));
  const writeMutex = new Mutex();

  function saveState(changes: Partial<StandInState>): Promise<void> {
    store.setState(changes);
    return writeMutex.runExclusive(() =>
      rows.multiSet([[STAND_IN_STATE_KEY, JSON.stringify(store.getState())]]),
    );
  }

  return { deviceUrl, connectService, store, saveState };
}
