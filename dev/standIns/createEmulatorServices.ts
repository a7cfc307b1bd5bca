import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { createFirebaseServices } from '@/infrastructure/firebase/createFirebaseServices';
import type { Services } from '@/infrastructure/services/services';

import { createEmulatorClientFactory } from '../firebase/createEmulatorClientFactory';

/** Connects the real Firebase adapter to the emulators. */
export function createEmulatorServices(): Pick<Services, 'exchangeRateSource' | 'connectCloud'> {
  const persistence =
    Platform.OS === 'web' ? browserLocalPersistence : getReactNativePersistence(AsyncStorage);
  return createFirebaseServices(createEmulatorClientFactory(persistence));
}
