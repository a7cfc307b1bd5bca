import type { ArchiveEntry } from '@/infrastructure/services/storageServices';

import { findBackupRoot } from './findBackupRoot';

function createEntries(...paths: string[]): ArchiveEntry[] {
  return paths.map((path) => ({ path, uncompressedSize: 1, isDirectory: false }));
}

it.each([
  ['bonfolio-manifest.json', []],
  ['Taxes/Backup 2026/bonfolio-manifest.json', ['Taxes', 'Backup 2026']],
  ['Backup\\bonfolio-manifest.json', ['Backup']],
])('finds the directory of %s', (path, expectedSegments) => {
  expect(findBackupRoot(createEntries(path))).toEqual(expectedSegments);
});

it.each(['../file', 'records/../../file', '..\\file', '/file', 'C:\\file'])(
  'refuses the entry path %s',
  (path) => {
    const entries = createEntries('bonfolio-manifest.json', path);

    expect(() => findBackupRoot(entries)).toThrow('is outside the archive root');
  },
);

it('refuses an archive with two backups', () => {
  const entries = createEntries('2025/bonfolio-manifest.json', '2026/bonfolio-manifest.json');

  expect(() => findBackupRoot(entries)).toThrow(
    expect.objectContaining({ reason: 'multipleBackups' }),
  );
});
