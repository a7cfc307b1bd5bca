import mapValues from 'lodash/mapValues';

/** Decides whether and when a request is sent, and what its caller receives. */
export type RequestInterceptor = (
  sendRequest: () => Promise<unknown>,
  request: { methodName: string; parameters: unknown[] },
) => Promise<unknown>;

/** Returns a copy of a cloud or NAS connection whose requests pass through `interceptor`. */
export function interceptRequests<TConnection extends object>(
  connection: TConnection,
  interceptor: RequestInterceptor,
): TConnection {
  return mapValues(connection, (member: object, methodName) => {
    if (typeof member !== 'function') return interceptRequests(member, interceptor);
    // The only synchronous method.
    if (methodName === 'subscribeToChanges') return member;
    return (...parameters: unknown[]) =>
      interceptor(() => member(...parameters), { methodName, parameters });
  }) as TConnection;
}
