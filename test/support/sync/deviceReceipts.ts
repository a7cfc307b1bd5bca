import type { Receipt } from '@/core/records/receipt';
import { createNewReceipt } from '@/features/receipts/data/createNewReceipt';
import { saveReceipt } from '@/features/receipts/data/saveReceipt';
import type { AppServices } from '@/infrastructure/services/appServices';

import { createJpegBytes } from '../../factories/documentBytes';
import { storeOriginal } from '../../factories/storeOriginal';

export type ReceiptWithFile = Receipt & { fileHash: string };

interface Device {
  services: AppServices;
}

export function listReceipts({ services }: Device): readonly Receipt[] {
  return services.database.receipts.getRecords();
}

export function getReceipt({ services }: Device, id: string): Receipt {
  const receipt = services.database.receipts.getRecord(id);
  if (receipt === null) throw new Error(`The device has no receipt with id ${id}`);
  return receipt;
}

export async function editNote(device: Device, id: string, note: string): Promise<void> {
  await saveReceipt(device.services, { openedReceipt: getReceipt(device, id), values: { note } });
}

/** Equal `printedText` gives an equal file. */
export async function addReceiptWithFile(
  { services }: Device,
  printedText: string,
): Promise<ReceiptWithFile> {
  const original = await storeOriginal(services, createJpegBytes(printedText));
  const receipt = { ...createNewReceipt(services, 'camera'), ...original };
  await services.database.saveChanges(() => ({ receipts: [receipt] }));
  return receipt;
}
