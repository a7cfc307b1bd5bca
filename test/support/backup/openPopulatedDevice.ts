import { createTombstone } from '@/features/receipts/domain/trash';

import { createJpegBytes } from '../../factories/documentBytes';
import {
  createFiledReceipt,
  createFolder,
  createReceipt,
  createReceiptText,
  createRecurringEntry,
  createTrip,
} from '../../factories/records';
import { storeOriginal } from '../../factories/storeOriginal';
import { TEST_TIMESTAMP } from '../../fakes/createFakeClock';
import { openTestServices, type TestServices } from '../openTestServices';

/**
 * Opens the device of a Pro user in Spain with one record of each kind. Its receipts are a filed
 * one and a deleted one, each with an original, and a tombstone.
 */
export async function openPopulatedDevice(): Promise<TestServices> {
  const folder = createFolder();
  const services = await openTestServices({
    taxSettings: { jurisdiction: { taxCountry: 'ES', ruRegime: null } },
    deviceSettings: { proOwned: true },
    folders: [folder],
    trips: [createTrip()],
    recurringEntries: [createRecurringEntry({ startDate: '2026-12-01' })],
    fxRates: [
      {
        id: '2026-08-14/EUR/USD',
        date: '2026-08-14',
        currency: 'USD',
        baseCurrency: 'EUR',
        rate: '1.17',
        fetchedAt: TEST_TIMESTAMP,
      },
    ],
  });

  const filedOriginal = await storeOriginal(services, createJpegBytes('Summe 23,80'));
  const deletedOriginal = await storeOriginal(services, createJpegBytes('Summe 9,90'));
  const filedReceipt = createFiledReceipt(folder, filedOriginal);
  await services.database.saveChanges(() => ({
    receipts: [
      filedReceipt,
      createReceipt({ ...deletedOriginal, deletedAt: TEST_TIMESTAMP }),
      createTombstone({ ...createReceipt(), deletedAt: TEST_TIMESTAMP }),
    ],
    receiptTexts: [createReceiptText({ id: filedReceipt.id, ocrText: 'Summe 23,80' })],
  }));
  return services;
}
