import fs from 'node:fs/promises';
import path from 'node:path';

import type { DocumentRenderer, TextRecognizer } from '@/infrastructure/services/captureServices';
import type { PdfFontSource } from '@/infrastructure/services/deviceServices';
import type { Archiver, FileSystem, MediaStore } from '@/infrastructure/services/storageServices';
import type {
  CloudConnection,
  NasConnection,
  NasLogin,
  SyncTarget,
} from '@/infrastructure/services/syncServices';
import { nodePdfFontSource } from '@test/fakes/nodePdfFontSource';

import type { SharedResources } from './createSharedResources';
import { getFileRootUrl } from '../protocol';
import { createSeeder, type Seeder } from './demo/createSeeder';
import { createDocumentRenderer } from './documents/createDocumentRenderer';
import { createTextRecognizer } from './recognition/createTextRecognizer';
import { createSampleSource, type SampleSource } from './samples/createSampleSource';
import { createDiskArchiver } from './storage/createDiskArchiver';
import { createDiskFileSystem } from './storage/createDiskFileSystem';
import {
  createDiskKeyValueStorage,
  type DiskKeyValueStorage,
} from './storage/createDiskKeyValueStorage';

interface Device {
  id: string;
  directory: string;
  url: string;
}

/** The factory of each service that a device can call on the dev server. */
export interface ServerServices {
  keyValueStorage(): DiskKeyValueStorage;
  secretRows(): DiskKeyValueStorage;
  incomingFileRows(): DiskKeyValueStorage;
  standInRows(): DiskKeyValueStorage;
  fileSystem(): FileSystem;
  archiver(): Archiver;
  documentRenderer(): DocumentRenderer;
  textRecognizer(): TextRecognizer;
  pdfFontSource(): PdfFontSource;
  cloud(): CloudConnection;
  cloudTarget(): SyncTarget;
  nas(login: NasLogin): NasConnection;
  nasTarget(login: NasLogin): SyncTarget;
  nasMediaStore(login: NasLogin): MediaStore;
  sampleSource(): SampleSource;
  seeder(): Seeder;
  device(): { eraseData(): Promise<void> };
}

export function createServerServices(shared: SharedResources, device: Device): ServerServices {
  function openRows(directoryName: string): DiskKeyValueStorage {
    return createDiskKeyValueStorage(path.join(device.directory, directoryName));
  }

  const keyValueStorage = openRows('rows');
  const fileSystem = createDiskFileSystem(
    path.join(device.directory, 'files'),
    getFileRootUrl(device.url),
  );

  return {
    keyValueStorage: () => keyValueStorage,
    secretRows: () => openRows('secrets'),
    incomingFileRows: () => openRows('incomingFiles'),
    standInRows: () => openRows('standIns'),
    fileSystem: () => fileSystem,
    archiver: () => createDiskArchiver(fileSystem),
    documentRenderer: () => createDocumentRenderer(fileSystem),
    textRecognizer: () => createTextRecognizer(fileSystem, shared.ocrEngine),
    pdfFontSource: () => nodePdfFontSource,
    cloud: () => shared.getCloudConnection(device.id),
    cloudTarget: () => shared.getCloudConnection(device.id).target,
    nas: (login) => shared.getNasConnection(device.id, login),
    nasTarget: (login) => shared.getNasConnection(device.id, login).target,
    nasMediaStore: (login) => shared.getNasConnection(device.id, login).mediaStore,
    sampleSource: () => createSampleSource({ keyValueStorage, fileSystem }),
    seeder: () => createSeeder({ keyValueStorage, fileSystem }, shared.getSampleFile),
    device: () => ({
      // A running app may still write files while the directory is being removed.
      eraseData: () => fs.rm(device.directory, { force: true, recursive: true, maxRetries: 5 }),
    }),
  };
}
