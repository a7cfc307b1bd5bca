/** Upgrades the parsed JSON of one record file by one format version. */
export type BackupMigration = (records: unknown) => unknown;

/**
 * The migration at index n upgrades format version n + 1 to n + 2. A change to a record schema
 * appends one here, and adds a backup of the new version to test/fixtures.
 */
export const BACKUP_MIGRATIONS: readonly BackupMigration[] = [];

export const BACKUP_FORMAT_VERSION = BACKUP_MIGRATIONS.length + 1;

export function migrateBackupRecords(
  records: unknown,
  formatVersion: number,
  migrations: readonly BackupMigration[],
): unknown {
  return migrations
    .slice(formatVersion - 1)
    .reduce((migratedRecords, runMigration) => runMigration(migratedRecords), records);
}
