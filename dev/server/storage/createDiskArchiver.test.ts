import { strToU8, unzipSync, zipSync } from 'fflate';

import type { Services } from '@/infrastructure/services/services';
import { createTestDirectory } from '@test/support/createTestDirectory';

import { createDiskArchiver } from './createDiskArchiver';
import { createDiskFileSystem } from './createDiskFileSystem';

const DIRECTORY_URI = 'file:///app/content/';
const ARCHIVE_URI = 'file:///app/archive.zip';
const FILE_URI = `${DIRECTORY_URI}B%C3%BCro/a.txt`;
const ENTRIES = { 'Büro/a.txt': strToU8('abc') };

async function createServicesWithFile(
  uri: string,
  bytes: Uint8Array,
): Promise<Pick<Services, 'archiver' | 'fileSystem'>> {
  const fileSystem = createDiskFileSystem(createTestDirectory(), 'file:///app/');
  await fileSystem.writeBytes(uri, bytes);
  return { fileSystem, archiver: createDiskArchiver(fileSystem) };
}

describe('createDiskArchiver', () => {
  it('writes an archive that another library reads', async () => {
    const { archiver, fileSystem } = await createServicesWithFile(FILE_URI, strToU8('abc'));

    await archiver.zipDirectory(DIRECTORY_URI, ARCHIVE_URI);

    expect(unzipSync(await fileSystem.readBytes(ARCHIVE_URI))).toEqual(ENTRIES);
  });

  it('extracts an archive that another library wrote', async () => {
    const { archiver, fileSystem } = await createServicesWithFile(ARCHIVE_URI, zipSync(ENTRIES));

    await archiver.unzipArchive(ARCHIVE_URI, DIRECTORY_URI);

    expect(await fileSystem.readBytes(FILE_URI)).toEqual(strToU8('abc'));
  });

  it('lists the entries with their sizes', async () => {
    const { archiver } = await createServicesWithFile(ARCHIVE_URI, zipSync(ENTRIES));

    expect(await archiver.listEntries(ARCHIVE_URI)).toEqual([
      { path: 'Büro/a.txt', uncompressedSize: 3, isDirectory: false },
    ]);
  });

  it('rejects a truncated archive', async () => {
    const { archiver } = await createServicesWithFile(ARCHIVE_URI, zipSync(ENTRIES).slice(0, -10));

    await expect(archiver.listEntries(ARCHIVE_URI)).rejects.toThrow('central directory');
  });

  it('rejects an entry outside the target directory', async () => {
    const archiveBytes = zipSync({ '../a.txt': strToU8('abc') });
    const { archiver } = await createServicesWithFile(ARCHIVE_URI, archiveBytes);

    await expect(archiver.unzipArchive(ARCHIVE_URI, DIRECTORY_URI)).rejects.toThrow('../a.txt');
  });

  it('stops when the signal is aborted', async () => {
    const { archiver } = await createServicesWithFile(FILE_URI, strToU8('abc'));

    const result = archiver.zipDirectory(DIRECTORY_URI, ARCHIVE_URI, {
      signal: AbortSignal.abort(),
    });

    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  });
});
