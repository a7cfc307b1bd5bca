import { logger } from 'firebase-functions';
import { type CallableRequest, HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

import { defineCallable } from './defineCallable';

function runFailingCallable(error: Error): Promise<unknown> {
  const callable = defineCallable({ schema: z.null() }, () => Promise.reject(error));
  return callable.run({ data: null } as CallableRequest);
}

beforeEach(() => jest.spyOn(logger, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

it('keeps the code of an HttpsError', async () => {
  await expect(
    runFailingCallable(new HttpsError('unauthenticated', 'No token')),
  ).rejects.toMatchObject({ code: 'unauthenticated' });
});

it('reports any other error as unavailable, without its message', async () => {
  await expect(runFailingCallable(new Error('Invalid private key'))).rejects.toMatchObject({
    code: 'unavailable',
    message: 'The request failed; the function log has the cause',
  });
});

it('logs the error that it hides from the caller', async () => {
  const error = new Error('Invalid private key');

  await Promise.allSettled([runFailingCallable(error)]);

  expect(logger.error).toHaveBeenCalledWith(error);
});
