export type InvalidBackupReason =
  'incompleteArchive' | 'unrelatedArchive' | 'multipleBackups' | 'newerVersion' | 'damaged';

export class InvalidBackupError extends Error {
  readonly reason: InvalidBackupReason;

  constructor(reason: InvalidBackupReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'InvalidBackupError';
    this.reason = reason;
  }
}
