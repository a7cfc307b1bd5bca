import {
  type CloudConnection,
  SyncError,
  type SyncTarget,
} from '@/infrastructure/services/syncServices';

import { createMemoryCloudTarget } from './createMemoryCloudTarget';

interface CloudUser {
  uid: string;
  isEntitled: boolean;
  recoveryCode: string | null;
  /** The user's data, without access checks. */
  target: SyncTarget;
}

export interface MemoryCloudServer {
  /** In order of their first sign-in. */
  users: CloudUser[];
  /** Returns a signed-out connection. It holds the sign-in, so create one per device. */
  createConnection(): CloudConnection;
}

function formatRecoveryCode(text: string): string {
  const digits = text.replace(/[\s-]/g, '').toUpperCase();
  return digits.replace(/(.{4})(?=.)/g, '$1-');
}

export function createMemoryCloudServer({ pageSize = 500 } = {}): MemoryCloudServer {
  const users: CloudUser[] = [];
  const signedInUsers = new Map<CloudConnection, CloudUser>();

  function createUser(): CloudUser {
    const target = createMemoryCloudTarget(pageSize);
    const user = { uid: crypto.randomUUID(), isEntitled: false, recoveryCode: null, target };
    users.push(user);
    return user;
  }

  function getUser(connection: CloudConnection): CloudUser {
    const user = signedInUsers.get(connection);
    if (!user) throw new SyncError('signedOut', 'The connection has no signed-in user');
    return user;
  }

  function getEntitledUser(connection: CloudConnection): CloudUser {
    const user = getUser(connection);
    if (user.isEntitled) return user;
    throw new SyncError('permissionDenied', `uid ${user.uid} has no entitlement`);
  }

  function signOutOtherConnections(connection: CloudConnection): void {
    const user = getUser(connection);
    for (const [otherConnection, otherUser] of signedInUsers) {
      if (otherUser === user && otherConnection !== connection) {
        signedInUsers.delete(otherConnection);
      }
    }
  }

  function createConnection(): CloudConnection {
    const connection: CloudConnection = {
      target: {
        getDataSetId: async () => getUser(connection).target.getDataSetId(),
        downloadChanges: async (cursor) => getUser(connection).target.downloadChanges(cursor),
        uploadDocuments: async (documents) =>
          getEntitledUser(connection).target.uploadDocuments(documents),
        subscribeToChanges: (cursor, listener) =>
          signedInUsers.get(connection)?.target.subscribeToChanges(cursor, listener) ?? (() => {}),
      },

      async signIn() {
        if (!signedInUsers.has(connection)) signedInUsers.set(connection, createUser());
      },

      async signOut() {
        signedInUsers.delete(connection);
      },

      async verifyPurchase() {
        getUser(connection).isEntitled = true;
      },

      async createRecoveryCode() {
        const recoveryCode = formatRecoveryCode(crypto.randomUUID());
        getEntitledUser(connection).recoveryCode = recoveryCode;
        signOutOtherConnections(connection);
        return recoveryCode;
      },

      async redeemRecoveryCode(recoveryCode) {
        const owner = users.find((user) => user.recoveryCode === formatRecoveryCode(recoveryCode));
        if (!owner) throw new SyncError('invalidRecoveryCode', 'recoveryCode belongs to no user');
        signedInUsers.set(connection, owner);
      },

      async deleteCloudData() {
        users.splice(users.indexOf(getUser(connection)), 1);
        signOutOtherConnections(connection);
        signedInUsers.delete(connection);
      },
    };
    return connection;
  }

  return { users, createConnection };
}
