import { MIGRATIONS } from '@/infrastructure/storage/migrateStorage';

import { BACKUP_MIGRATIONS, type BackupMigration, migrateBackupRecords } from './backupMigrations';

it('has one backup migration for each storage migration', () => {
  expect(BACKUP_MIGRATIONS).toHaveLength(MIGRATIONS.length);
});

it.each([
  [1, 'records, to 2, to 3'],
  [2, 'records, to 3'],
  [3, 'records'],
])('applies the migrations after formatVersion %i in order', (formatVersion, expectedRecords) => {
  const migrations: BackupMigration[] = [
    (records) => `${records}, to 2`,
    (records) => `${records}, to 3`,
  ];

  expect(migrateBackupRecords('records', formatVersion, migrations)).toBe(expectedRecords);
});
