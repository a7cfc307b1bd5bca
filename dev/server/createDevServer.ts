import { decode, encode } from '@msgpack/msgpack';
import express, { type Express, type RequestHandler } from 'express';
import path from 'node:path';
import { buffer as readStream } from 'node:stream/consumers';
import { z } from 'zod';

import { SyncError } from '@/infrastructure/services/syncServices';

import { createServerServices, type ServerServices } from './createServerServices';
import { createSharedResources } from './createSharedResources';
import { getDeviceUrl, type MethodCall, type MethodResponse } from '../protocol';

type UntypedService = Record<string, (...methodArguments: unknown[]) => Promise<unknown>>;

/** Browsers add these headers to the requests of other sites; a phone sends neither. */
const refuseCrossOriginRequest: RequestHandler = (request, response, next) => {
  const { origin, 'sec-fetch-site': site = 'none' } = request.headers;
  const isSameOrigin = origin === undefined || origin === `http://${request.host}`;
  if (isSameOrigin && ['none', 'same-origin'].includes(site)) next();
  else response.sendStatus(403);
};

async function callMethod(services: ServerServices, call: MethodCall): Promise<MethodResponse> {
  try {
    const createService = new Map(Object.entries(services)).get(call.serviceName);
    const service: UntypedService = createService?.(...call.serviceArguments) ?? {};
    const method = new Map(Object.entries(service)).get(call.methodName);
    if (!method) throw new TypeError(`${call.serviceName}.${call.methodName} does not exist`);
    return { kind: 'result', result: await method(...call.methodArguments) };
  } catch (error) {
    return {
      kind: 'error',
      message: error instanceof Error ? error.message : String(error),
      failureCause: error instanceof SyncError ? error.failureCause : null,
    };
  }
}

/** Serves the services that need Node. Each device has its own directory in `dataDirectory`. */
export function createDevServer(dataDirectory = path.join(__dirname, '../.data')): Express {
  const sharedResources = createSharedResources();
  const app = express().use(refuseCrossOriginRequest);

  app.param('deviceId', (_request, response, next, deviceId) => {
    if (z.uuid().safeParse(deviceId).success) next();
    else response.sendStatus(404);
  });

  app.get('/devices/:deviceId/files/*segments', (request, response) => {
    const { deviceId, segments } = request.params;
    const root = path.join(dataDirectory, deviceId, 'files');
    // As an attachment, an imported file never runs as a page of this origin.
    response.attachment().sendFile(segments.join('/'), { root }, (error) => {
      if (error && !response.headersSent) response.sendStatus(404);
    });
  });

  app.post('/devices/:deviceId/calls', async (request, response) => {
    const { deviceId } = request.params;
    const services = createServerServices(sharedResources, {
      id: deviceId,
      directory: path.join(dataDirectory, deviceId),
      url: getDeviceUrl(`http://${request.host}`, deviceId),
    });
    const call = decode(await readStream(request)) as MethodCall;
    response.type('application/msgpack').end(encode(await callMethod(services, call)));
  });

  return app;
}
