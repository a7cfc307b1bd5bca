import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';

/** The region that functions/src/createFunctions.ts deploys to. */
const FUNCTIONS_REGION = 'europe-west1';

export interface SyncClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export interface FirebaseClientFactory {
  createSyncClients(): SyncClients;
  createRateClient(): Functions;
}

export function createFirebaseClientFactory(
  options: FirebaseOptions,
  authPersistence: Persistence,
): FirebaseClientFactory {
  return {
    createSyncClients() {
      // The app name is part of the key of the persisted sign-in: changing it signs users out.
      const app = initializeApp(options, `${options.appId}/sync`);
      return {
        auth: initializeAuth(app, { persistence: authPersistence }),
        firestore: getFirestore(app),
        functions: getFunctions(app, FUNCTIONS_REGION),
      };
    },

    createRateClient() {
      // This app has no Auth instance, so a rate request never carries the sync identity.
      const app = initializeApp(options, `${options.appId}/rates`);
      return getFunctions(app, FUNCTIONS_REGION);
    },
  };
}
