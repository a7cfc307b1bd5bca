import { logger } from 'firebase-functions';
import {
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
  HttpsError,
  onCall,
} from 'firebase-functions/https';
import { z } from 'zod';

/** Defines a callable function whose request data must match `schema`. */
export function defineCallable<TData>(
  { schema, ...options }: CallableOptions<unknown> & { schema: z.ZodType<TData> },
  handleRequest: (request: CallableRequest<TData>) => Promise<unknown>,
): CallableFunction<unknown, Promise<unknown>> {
  return onCall(options, async (request) => {
    const parseResult = schema.safeParse(request.data);
    if (!parseResult.success) {
      throw new HttpsError('invalid-argument', z.prettifyError(parseResult.error));
    }

    try {
      return await handleRequest({ ...request, data: parseResult.data });
    } catch (error) {
      if (error instanceof HttpsError) throw error;
      logger.error(error);
      // The default code, `internal`, is also the one that the client SDK uses when it is offline.
      throw new HttpsError('unavailable', 'The request failed; the function log has the cause');
    }
  });
}
