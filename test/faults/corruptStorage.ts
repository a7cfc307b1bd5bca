import { reopenTestServices, type TestServices } from '../support/openTestServices';

/** Overwrites the partition with invalid JSON, and restarts the app. */
export async function corruptPartition(
  services: TestServices,
  partitionKey: string,
): Promise<TestServices> {
  await services.keyValueStorage.multiSet([[partitionKey, '[{"id":']]);
  return reopenTestServices(services);
}

export function corruptReceiptPartition(
  services: TestServices,
  receiptId: string,
): Promise<TestServices> {
  return corruptPartition(services, `receipts/${receiptId.slice(0, 2)}`);
}

export function corruptOriginal({ mediaStore }: TestServices, fileHash: string): Promise<void> {
  return mediaStore.put(fileHash, Uint8Array.of(0, 0, 0));
}
