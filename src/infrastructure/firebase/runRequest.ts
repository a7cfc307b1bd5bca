import { applyTimeout } from '@/core/timeout';

import { convertToSyncError } from './convertToSyncError';

const REQUEST_TIMEOUT_MS = 30_000;

/**
 * Runs `sendRequest` with a timeout and rejects with `SyncError` only. The SDK's own timeouts do
 * not suffice: an offline write stays pending, and a callable's timer excludes the token refresh.
 */
export async function runRequest<TResult>(
  sendRequest: () => Promise<TResult>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<TResult> {
  try {
    return await applyTimeout(sendRequest(), timeoutMs);
  } catch (error) {
    throw convertToSyncError(error);
  }
}
