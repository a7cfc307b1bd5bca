import sumBy from 'lodash/sumBy';

import { type FractionControl, runStepsWithProgress } from '@/core/taskControl';
import type { AppServices } from '@/infrastructure/services/appServices';
import type { ArchiveEntry, Archiver, FileSystem } from '@/infrastructure/services/storageServices';
import { assertFreeSpace } from '@/infrastructure/storage/freeSpace';
import { isDiskFullError } from '@/infrastructure/storage/isDiskFullError';
import { verifyFile } from '@/infrastructure/storage/verifyFile';

import { createStageControl } from '../domain/createStageControl';
import { findBackupRoot } from '../domain/format/findBackupRoot';
import { InvalidBackupError } from '../domain/format/InvalidBackupError';
import {
  type Manifest,
  MANIFEST_NAME,
  type ManifestFile,
  MAX_JSON_BYTE_COUNT,
  parseManifest,
} from '../domain/format/manifest';

export interface ExtractedBackup {
  /** The directory that the paths in `manifest` are relative to. */
  rootUri: string;
  manifest: Manifest;
}

async function listEntries(archiver: Archiver, archiveUri: string): Promise<ArchiveEntry[]> {
  try {
    return await archiver.listEntries(archiveUri);
  } catch (cause) {
    const message = `${archiveUri} is not a complete ZIP archive`;
    throw new InvalidBackupError('incompleteArchive', message, { cause });
  }
}

async function extractEntries(
  archiver: Archiver,
  archiveUri: string,
  directoryUri: string,
  control: FractionControl,
): Promise<void> {
  try {
    await archiver.unzipArchive(archiveUri, directoryUri, control);
  } catch (cause) {
    if (control.signal.aborted || isDiskFullError(cause)) throw cause;
    throw new InvalidBackupError('damaged', `${archiveUri} cannot be extracted`, { cause });
  }
}

async function readManifest(fileSystem: FileSystem, rootUri: string): Promise<Manifest> {
  const uri = rootUri + MANIFEST_NAME;
  const byteCount = await fileSystem.getFileSize(uri);
  if (byteCount === null || byteCount > MAX_JSON_BYTE_COUNT) {
    const message = `byteCount of ${MANIFEST_NAME} is ${byteCount}; the maximum is ${MAX_JSON_BYTE_COUNT}`;
    throw new InvalidBackupError('damaged', message);
  }
  return parseManifest(await fileSystem.readBytes(uri));
}

async function assertFileIntact(
  services: AppServices,
  rootUri: string,
  { path, byteCount, sha256 }: ManifestFile,
): Promise<void> {
  // The size is checked first, because hashing reads the file into memory.
  const actualByteCount = await services.fileSystem.getFileSize(rootUri + path);
  if (actualByteCount !== byteCount) {
    const message = `byteCount of ${path} is ${actualByteCount}; expected ${byteCount}`;
    throw new InvalidBackupError('damaged', message);
  }
  if ((await verifyFile(services, rootUri + path, sha256)) !== 'intact') {
    throw new InvalidBackupError('damaged', `sha256 of ${path} is not ${sha256}`);
  }
}

/**
 * Extracts the archive into `directoryUri`. Rejects with `InvalidBackupError` unless its entry
 * paths, its manifest, and the size and hash of every listed file are valid.
 */
export async function extractBackup(
  services: AppServices,
  archiveUri: string,
  directoryUri: string,
  control: FractionControl,
): Promise<ExtractedBackup> {
  const { archiver, fileSystem } = services;
  const entries = await listEntries(archiver, archiveUri);
  const rootSegments = findBackupRoot(entries);
  await assertFreeSpace(fileSystem, sumBy(entries, 'uncompressedSize'));
  await extractEntries(archiver, archiveUri, directoryUri, createStageControl(control, 0, 0.5));

  const rootUri =
    directoryUri + rootSegments.map((name) => `${encodeURIComponent(name)}/`).join('');
  const manifest = await readManifest(fileSystem, rootUri);
  await runStepsWithProgress(
    [...manifest.recordFiles, ...manifest.originals],
    createStageControl(control, 0.5, 1),
    (file) => assertFileIntact(services, rootUri, file),
  );
  return { rootUri, manifest };
}
