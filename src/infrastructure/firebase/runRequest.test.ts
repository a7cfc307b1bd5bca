import { FirebaseError } from 'firebase/app';

import { runRequest } from './runRequest';
import { SyncError } from '../services/syncServices';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('rejects with timeout if the request is pending after 30 s', async () => {
  const request = runRequest(() => new Promise(() => {}));

  jest.advanceTimersByTime(30_000);

  await expect(request).rejects.toMatchObject({ failureCause: 'timeout' });
});

it.each([
  ['auth/network-request-failed', 'unreachable'],
  ['auth/user-token-expired', 'signedOut'],
  ['auth/admin-restricted-operation', 'signInRefused'],
  ['auth/too-many-requests', 'signInRefused'],
  ['functions/internal', 'unreachable'],
  ['functions/unavailable', 'serverError'],
  ['functions/not-found', 'serverError'],
  ['resource-exhausted', 'serverError'],
])('reports the code %s as %s', async (code, failureCause) => {
  const request = runRequest(() => Promise.reject(new FirebaseError(code, 'Request failed')));

  await expect(request).rejects.toMatchObject({ failureCause });
});

it('reports an unknown error as serverError and keeps it as the cause', async () => {
  const cause = new TypeError('The response is malformed');

  await expect(runRequest(() => Promise.reject(cause))).rejects.toMatchObject({
    failureCause: 'serverError',
    cause,
  });
});

it('passes a SyncError on unchanged', async () => {
  const error = new SyncError('invalidRecoveryCode', 'recoveryCode is unknown');

  await expect(runRequest(() => Promise.reject(error))).rejects.toBe(error);
});
