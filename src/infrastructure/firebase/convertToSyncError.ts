import { FirebaseError } from 'firebase/app';

import { TimeoutError } from '@/core/timeout';

import { SyncError, type SyncFailureCause } from '../services/syncServices';

const FAILURE_CAUSES_BY_CODE: Record<string, SyncFailureCause> = {
  'auth/network-request-failed': 'unreachable',
  'auth/timeout': 'timeout',
  'auth/invalid-refresh-token': 'signedOut',
  'auth/invalid-user-token': 'signedOut',
  'auth/user-disabled': 'signedOut',
  'auth/user-token-expired': 'signedOut',

  // The SDK reports a network failure as `internal`; the functions report theirs as `unavailable`.
  'functions/internal': 'unreachable',
  'functions/deadline-exceeded': 'timeout',
  'functions/unauthenticated': 'signedOut',

  // Firestore's codes have no prefix.
  unavailable: 'unreachable',
  'deadline-exceeded': 'timeout',
  unauthenticated: 'signedOut',
  // The rules deny the owner a read only if its session is revoked. Uploads handle denied writes.
  'permission-denied': 'signedOut',
};

export function convertToSyncError(error: unknown): SyncError {
  if (error instanceof SyncError) return error;
  return new SyncError(getFailureCause(error), `The Firebase request failed: ${String(error)}`, {
    cause: error,
  });
}

function getFailureCause(error: unknown): SyncFailureCause {
  if (error instanceof TimeoutError) return 'timeout';
  if (!(error instanceof FirebaseError)) return 'serverError';
  const defaultCause = error.code.startsWith('auth/') ? 'signInRefused' : 'serverError';
  return FAILURE_CAUSES_BY_CODE[error.code] ?? defaultCause;
}
