import type { Services } from '@/infrastructure/services/services';
import { SyncError } from '@/infrastructure/services/syncServices';

import { createFakeAppLifecycle, type FakeAppLifecycle } from './createFakeAppLifecycle';
import { createFakeBilling, type FakeBilling } from './createFakeBilling';
import { createFakeClock, type FakeClock } from './createFakeClock';
import { createFakeDocumentServices } from './createFakeDocumentServices';
import {
  createFakeIncomingFileSource,
  type FakeIncomingFileSource,
} from './createFakeIncomingFileSource';
import { createMemoryArchiver } from './createMemoryArchiver';
import { createMemoryFileSystem, type MemoryFileSystem } from './createMemoryFileSystem';
import {
  createMemoryKeyValueStorage,
  type MemoryKeyValueStorage,
} from './createMemoryKeyValueStorage';
import { createMemorySecretStorage } from './createMemorySecretStorage';
import { createTestId } from './createTestId';
import { nodeCrypto } from './nodeCrypto';
import { nodePdfFontSource } from './nodePdfFontSource';

export interface FakeServices extends Services {
  keyValueStorage: MemoryKeyValueStorage;
  fileSystem: MemoryFileSystem;
  incomingFileSource: FakeIncomingFileSource;
  appLifecycle: FakeAppLifecycle;
  clock: FakeClock;
  billing: FakeBilling;
}

function refuseConnection(): never {
  throw new SyncError('notConfigured', 'The test has not set connectCloud or connectNas');
}

/**
 * Creates a freshly installed, offline phone whose user cancels every picker. A test changes one
 * behavior with `jest.spyOn`, such as `jest.spyOn(services.filePicker, 'pickDocuments')`.
 */
export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const fileSystem = overrides.fileSystem ?? createMemoryFileSystem();

  return {
    keyValueStorage: createMemoryKeyValueStorage(),
    secretStorage: createMemorySecretStorage(),
    fileSystem,
    archiver: createMemoryArchiver(fileSystem),

    documentScanner: { requestCameraPermission: async () => true, scanPages: async () => [] },
    filePicker: {
      pickPhotos: async () => [],
      pickDocuments: async () => [],
      pickArchive: async () => null,
    },
    incomingFileSource: createFakeIncomingFileSource(),
    ...createFakeDocumentServices(fileSystem),

    appLifecycle: createFakeAppLifecycle(),
    clock: createFakeClock(),
    crypto: { ...nodeCrypto, createUuid: createTestId },
    deviceAuthenticator: {
      hasPasscode: async () => true,
      authenticateUser: async () => 'authenticated',
    },
    screenCaptureBlocker: { setBlockingEnabled: async () => {} },
    locationProvider: { getCurrentAddress: async () => ({ kind: 'unavailable' }) },
    shareSheet: { shareFile: async () => {} },
    pdfFontSource: nodePdfFontSource,

    billing: createFakeBilling(),
    exchangeRateSource: { fetchRate: () => Promise.reject(new Error('Network request failed')) },
    connectCloud: refuseConnection,
    connectNas: refuseConnection,

    PdfDocumentView: () => null,
    CameraPreview: () => null,
    DatePicker: () => null,
    ...overrides,
  };
}
