import type { SyncPauseCause } from './syncState';

/** Returns whether a retry is pointless until the user enters a password or a recovery code. */
export function isCredentialFailure(cause: SyncPauseCause): boolean {
  return cause === 'signedOut' || cause === 'wrongPassword';
}
