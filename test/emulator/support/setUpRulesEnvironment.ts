import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { type DocumentData, setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';

import { EMULATOR_PROJECT_ID, EMULATORS } from '../../../dev/firebase/emulatorSettings';

export type TestFirestore = ReturnType<RulesTestContext['firestore']>;

export interface TestUser {
  uid: string;
  firestore: TestFirestore;
}

interface RulesEnvironment {
  /** Returns a client that is signed in as `uid`, by default a new user without an entitlement. */
  signInUser(uid?: string, claims?: Record<string, unknown>): TestUser;
  createEntitledUser(): Promise<TestUser>;
  getSignedOutFirestore(): TestFirestore;
  writeAsServer(path: string, data: DocumentData): Promise<void>;
  readAsServer(path: string): Promise<DocumentData | undefined>;
}

/** Registers the hooks that connect to the emulator. Tests are isolated by their random uids. */
export function setUpRulesEnvironment(): RulesEnvironment {
  let environment: RulesTestEnvironment;

  beforeEach(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    const { host, port } = EMULATORS.firestore;
    environment = await initializeTestEnvironment({
      projectId: EMULATOR_PROJECT_ID,
      firestore: { host, port },
    });
  });
  afterEach(() => environment.cleanup());

  function signInUser(uid: string = randomUUID(), claims = {}): TestUser {
    return { uid, firestore: environment.authenticatedContext(uid, claims).firestore() };
  }

  function writeAsServer(path: string, data: DocumentData): Promise<void> {
    return environment.withSecurityRulesDisabled((server) =>
      server.firestore().doc(path).set(data),
    );
  }

  return {
    signInUser,
    writeAsServer,
    getSignedOutFirestore: () => environment.unauthenticatedContext().firestore(),

    async createEntitledUser() {
      const user = signInUser();
      await writeAsServer(`entitlements/${user.uid}`, { purchaseId: randomUUID() });
      return user;
    },

    async readAsServer(path) {
      let data: DocumentData | undefined;
      await environment.withSecurityRulesDisabled(async (server) => {
        data = (await server.firestore().doc(path).get()).data();
      });
      return data;
    },
  };
}
