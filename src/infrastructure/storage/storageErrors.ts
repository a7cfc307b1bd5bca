export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`The stored schema version is ${storedVersion}; the maximum is ${supportedVersion}`);
    this.name = 'NewerSchemaError';
  }
}

export class UnreadablePartitionError extends Error {
  constructor(partitionKey: string) {
    super(`Partition ${partitionKey} is unreadable`);
    this.name = 'UnreadablePartitionError';
  }
}
