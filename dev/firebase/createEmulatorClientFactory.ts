import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import {
  createFirebaseClientFactory,
  type FirebaseClientFactory,
} from '@/infrastructure/firebase/createFirebaseClientFactory';

import { EMULATOR_PROJECT_ID, EMULATORS } from './emulatorSettings';

/** Connects the real clients to the emulators. Each `appId` has its own sign-in, like a device. */
export function createEmulatorClientFactory(
  authPersistence: Persistence,
  appId = 'demo-app',
): FirebaseClientFactory {
  const options = { apiKey: 'demo-api-key', projectId: EMULATOR_PROJECT_ID, appId };
  const clientFactory = createFirebaseClientFactory(options, authPersistence);
  const { auth, firestore, functions } = EMULATORS;

  return {
    createSyncClients() {
      const clients = clientFactory.createSyncClients();
      const authUrl = `http://${auth.host}:${auth.port}`;
      connectAuthEmulator(clients.auth, authUrl, { disableWarnings: true });
      connectFirestoreEmulator(clients.firestore, firestore.host, firestore.port);
      connectFunctionsEmulator(clients.functions, functions.host, functions.port);
      return clients;
    },

    createRateClient() {
      const rateClient = clientFactory.createRateClient();
      connectFunctionsEmulator(rateClient, functions.host, functions.port);
      return rateClient;
    },
  };
}
