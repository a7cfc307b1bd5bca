import sumBy from 'lodash/sumBy';
import { on } from 'node:events';
import { createWriteStream, statSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import yauzl, { type Entry, type Options, type ZipFile } from 'yauzl';
import yazl from 'yazl';

import type {
  ArchiveEntry,
  ArchiveOptions,
  Archiver,
} from '@/infrastructure/services/storageServices';

import type { DiskFileSystem } from './createDiskFileSystem';
import { resolveContainedPath } from './resolveContainedPath';

const openZipFile = promisify<string, Options, ZipFile>(yauzl.open);

function isDirectoryEntry(entry: Entry): boolean {
  return entry.fileName.endsWith('/');
}

async function* readEntries(archivePath: string): AsyncGenerator<[Entry, ZipFile]> {
  const zipFile = await openZipFile(archivePath, { lazyEntries: true, autoClose: false });
  try {
    const entryEvents = on(zipFile, 'entry', { close: ['end'] });
    zipFile.readEntry();
    for await (const [entry] of entryEvents) {
      yield [entry, zipFile];
      zipFile.readEntry();
    }
  } finally {
    zipFile.close();
  }
}

async function writeArchive(
  directory: string,
  archivePath: string,
  { onProgress, signal }: ArchiveOptions = {},
): Promise<void> {
  const files = (await fs.readdir(directory, { recursive: true }))
    .map((name) => ({ name, stats: statSync(path.join(directory, name)) }))
    .filter(({ stats }) => stats.isFile());
  const totalByteCount = sumBy(files, ({ stats }) => stats.size);

  const zipFile = new yazl.ZipFile();
  const archiveStream = zipFile.outputStream.pipe(new PassThrough());
  zipFile.on('error', (error: Error) => archiveStream.destroy(error));
  // Originals are JPEG and PDF files, which are already compressed.
  for (const { name } of files) {
    zipFile.addFile(path.join(directory, name), name, { compress: false });
  }
  zipFile.end();

  let writtenByteCount = 0;
  archiveStream.on('data', (chunk: Buffer) => {
    writtenByteCount += chunk.length;
    onProgress?.(Math.min(1, writtenByteCount / totalByteCount));
  });
  await pipeline(archiveStream, createWriteStream(archivePath), { signal });
}

async function extractArchive(
  archivePath: string,
  directory: string,
  { onProgress, signal }: ArchiveOptions = {},
): Promise<void> {
  for await (const [entry, zipFile] of readEntries(archivePath)) {
    if (!isDirectoryEntry(entry)) {
      const targetPath = resolveContainedPath(directory, entry.fileName);
      await fs.mkdir(path.dirname(targetPath), { recursive: true });
      const openReadStream = promisify(zipFile.openReadStream.bind(zipFile));
      await pipeline(await openReadStream(entry), createWriteStream(targetPath), { signal });
    }
    onProgress?.(zipFile.entriesRead / zipFile.entryCount);
  }
}

/** Creates a streaming `Archiver`. It switches to ZIP64 above 4 GB or 65,534 entries. */
export function createDiskArchiver({ resolvePath, prepareTargetPath }: DiskFileSystem): Archiver {
  return {
    async zipDirectory(directoryUri, archiveUri, options) {
      await writeArchive(resolvePath(directoryUri), await prepareTargetPath(archiveUri), options);
    },

    async unzipArchive(archiveUri, directoryUri, options) {
      await extractArchive(resolvePath(archiveUri), resolvePath(directoryUri), options);
    },

    async listEntries(archiveUri) {
      const entries: ArchiveEntry[] = [];
      for await (const [entry] of readEntries(resolvePath(archiveUri))) {
        entries.push({
          path: entry.fileName,
          uncompressedSize: entry.uncompressedSize,
          isDirectory: isDirectoryEntry(entry),
        });
      }
      return entries;
    },
  };
}
