import { decode, encode } from '@msgpack/msgpack';

import { SyncError, type SyncFailureCause } from '@/infrastructure/services/syncServices';

import type { ServerServices } from './server/createServerServices';

type ServiceName = keyof ServerServices;

type AsyncMethods<TService> = {
  [
    TName in keyof TService as TService[TName] extends (...parameters: never[]) => Promise<unknown>
      ? TName
      : never
  ]: TService[TName];
};

export interface MethodCall {
  serviceName: ServiceName;
  serviceArguments: unknown[];
  methodName: string;
  methodArguments: unknown[];
}

export type MethodResponse =
  | { kind: 'result'; result: unknown }
  | { kind: 'error'; message: string; failureCause: SyncFailureCause | null };

/** Returns a proxy whose methods run in the dev server. It has no enumerable properties. */
export type ConnectService = <TName extends ServiceName>(
  serviceName: TName,
  ...serviceArguments: Parameters<ServerServices[TName]>
) => AsyncMethods<ReturnType<ServerServices[TName]>>;

/** The AsyncStorage key of the random id that selects a device's data on the dev server. */
export const DEVICE_ID_KEY = 'devDeviceId';

export function getDeviceUrl(serverOrigin: string, deviceId: string): string {
  return `${serverOrigin}/devices/${deviceId}/`;
}

export function getFileRootUrl(deviceUrl: string): string {
  return `${deviceUrl}files/`;
}

async function sendMethodCall(deviceUrl: string, call: MethodCall): Promise<unknown> {
  const httpResponse = await fetch(`${deviceUrl}calls`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/msgpack' },
    body: encode(call, { ignoreUndefined: true }).slice(),
  });
  if (!httpResponse.ok) {
    throw new Error(`${call.serviceName}.${call.methodName} returned HTTP ${httpResponse.status}`);
  }

  const response = decode(await httpResponse.arrayBuffer()) as MethodResponse;
  if (response.kind === 'error') {
    const { failureCause, message } = response;
    throw failureCause ? new SyncError(failureCause, message) : new Error(message);
  }
  // Decoded bytes are a view into the response; a phone's file system returns a whole buffer.
  return response.result instanceof Uint8Array ? response.result.slice() : response.result;
}

export function createServiceConnector(deviceUrl: string): ConnectService {
  return (serviceName, ...serviceArguments) =>
    new Proxy({} as never, {
      get(_target, methodName) {
        // `await` looks up `then`, and inspection tools look up symbols.
        if (typeof methodName === 'symbol' || methodName === 'then') return undefined;
        return (...methodArguments: unknown[]) =>
          sendMethodCall(deviceUrl, { serviceName, serviceArguments, methodName, methodArguments });
      },
    });
}
