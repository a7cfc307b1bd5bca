import type { SyncState } from './syncState';

export function isSignedOutOfCloud({ mode, failureCause }: SyncState): boolean {
  return mode === 'cloud' && failureCause === 'signedOut';
}
