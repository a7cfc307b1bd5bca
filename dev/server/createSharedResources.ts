import memoize from 'lodash/memoize';

import type {
  CloudConnection,
  NasConnection,
  NasLogin,
} from '@/infrastructure/services/syncServices';
import { createNasConnection } from '@/infrastructure/webdav/createNasConnection';
import { createMemoryCloudServer } from '@test/fakes/createMemoryCloudServer';
import { createMemoryNasServer, NAS_LOGIN } from '@test/fakes/createMemoryNasServer';
import { nodeCrypto } from '@test/fakes/nodeCrypto';

import { createOcrEngine, type OcrEngine } from './recognition/createOcrEngine';
import { createSampleFile } from './samples/createSampleFile';

/** What all devices share while the dev server runs. */
export interface SharedResources {
  ocrEngine: OcrEngine;
  getSampleFile: typeof createSampleFile;
  /** A connection holds its sign-in, so each device keeps one. */
  getCloudConnection(deviceId: string): CloudConnection;
  getNasConnection(deviceId: string, login: NasLogin): NasConnection;
}

function serializeArguments(...values: unknown[]): string {
  return JSON.stringify(values);
}

export function createSharedResources(): SharedResources {
  const cloudServer = createMemoryCloudServer();
  const nasServer = createMemoryNasServer();

  /** The test login's URL is a NAS in memory; any other URL gets the real WebDAV client. */
  function connectNas(_deviceId: string, login: NasLogin): NasConnection {
    return `${login.url}/`.startsWith(NAS_LOGIN.url)
      ? nasServer.createConnection(login)
      : createNasConnection(login, { crypto: nodeCrypto });
  }

  return {
    ocrEngine: createOcrEngine(),
    getSampleFile: memoize(createSampleFile, serializeArguments),
    getCloudConnection: memoize((_deviceId: string) => cloudServer.createConnection()),
    getNasConnection: memoize(connectNas, serializeArguments),
  };
}
