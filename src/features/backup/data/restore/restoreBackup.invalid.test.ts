import { strToU8, zipSync } from 'fflate';
import mapValues from 'lodash/mapValues';
import omitBy from 'lodash/omitBy';

import { createTrip } from '@test/factories/records';
import { createBackupBytes, restoreBackupBytes } from '@test/support/backup/backupBytes';
import { appendRecordFile, editEntries, editManifest } from '@test/support/backup/editArchive';
import { openPopulatedDevice } from '@test/support/backup/openPopulatedDevice';
import { readDeviceData } from '@test/support/backup/readDeviceData';
import { listCacheUris } from '@test/support/listCacheUris';

import type { InvalidBackupReason } from '../../domain/format/InvalidBackupError';

type ArchiveEdit = (validBytes: Uint8Array) => Uint8Array | Promise<Uint8Array>;

function reverseEntryBytes(bytes: Uint8Array, pathPrefix: string): Uint8Array {
  return editEntries(bytes, (entries) =>
    mapValues(entries, (content, path) =>
      path.startsWith(pathPrefix) ? content.reverse() : content,
    ),
  );
}

describe.each<[string, InvalidBackupReason, ArchiveEdit]>([
  ['an empty file', 'incompleteArchive', () => new Uint8Array()],
  ['a truncated backup', 'incompleteArchive', (bytes) => bytes.slice(0, -100)],
  ['an unrelated ZIP', 'unrelatedArchive', () => zipSync({ 'manifest.json': strToU8('{}') })],
  [
    'a newer format',
    'newerVersion',
    (bytes) => editManifest(bytes, { formatVersion: 99, recordFiles: undefined }),
  ],
  [
    'a manifest that is not JSON',
    'damaged',
    (bytes) => reverseEntryBytes(bytes, 'bonfolio-manifest'),
  ],
  ['a changed original', 'damaged', (bytes) => reverseEntryBytes(bytes, 'originals/')],
  ['a changed record file', 'damaged', (bytes) => reverseEntryBytes(bytes, 'records/trips')],
  [
    'a missing original',
    'damaged',
    (bytes) =>
      editEntries(bytes, (entries) => omitBy(entries, (_content, path) => path.endsWith('.jpg'))),
  ],
  [
    'an entry path outside the archive',
    'damaged',
    (bytes) => editEntries(bytes, (entries) => ({ ...entries, '../file': strToU8('text') })),
  ],
  [
    'a manifest path outside the archive',
    'damaged',
    (bytes) =>
      editManifest(bytes, {
        originals: [{ path: '../file', byteCount: 4, sha256: 'a'.repeat(64) }],
      }),
  ],
  [
    'an invalid record in the last file',
    'damaged',
    (bytes) => appendRecordFile(bytes, { trips: [createTrip({ distance: '-1' })] }),
  ],
  [
    'a backup with proOwned',
    'damaged',
    (bytes) => appendRecordFile(bytes, { deviceSettings: [{ id: 'device', proOwned: true }] }),
  ],
])('%s', (_description, expectedReason, editArchive) => {
  let invalidBytes: Uint8Array;

  beforeAll(async () => {
    invalidBytes = await editArchive(await createBackupBytes(await openPopulatedDevice()));
  });

  it(`is refused as ${expectedReason}`, async () => {
    const result = await restoreBackupBytes(await openPopulatedDevice(), invalidBytes);

    expect(result).toEqual({ kind: 'invalid', reason: expectedReason });
  });

  it('leaves the device unchanged', async () => {
    const services = await openPopulatedDevice();
    const initialData = await readDeviceData(services);

    await restoreBackupBytes(services, invalidBytes);

    expect(await readDeviceData(services)).toEqual(initialData);
    expect(listCacheUris(services)).toEqual([]);
  });
});
