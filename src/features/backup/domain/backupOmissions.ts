export interface BackupOmissions {
  /** The originals that are missing from this device or damaged. */
  omittedFileCount: number;
  hasUnreadableRecords: boolean;
}

export function hasOmissions({ omittedFileCount, hasUnreadableRecords }: BackupOmissions): boolean {
  return omittedFileCount > 0 || hasUnreadableRecords;
}
