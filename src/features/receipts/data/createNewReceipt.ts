import { getLocalCalendarDate } from '@/core/calendarDate';
import { createBlankReceipt, type Receipt, type ReceiptSource } from '@/core/records/receipt';
import { getTaxSettings } from '@/features/settings/data/taxSettingsStore';
import type { AppServices } from '@/infrastructure/services/appServices';

const MAX_ID_ATTEMPT_COUNT = 20;

/** Avoids ids in unreadable partitions, where the receipt could not be saved. */
function createReceiptId({ database, crypto }: AppServices): string {
  for (let attemptCount = 1; ; attemptCount++) {
    const id = crypto.createUuid();
    if (database.receipts.isRecordReadable(id) || attemptCount === MAX_ID_ATTEMPT_COUNT) return id;
  }
}

/** Returns a blank receipt in the base currency. It is not stored. */
export function createNewReceipt(services: AppServices, source: ReceiptSource): Receipt {
  return createBlankReceipt({
    id: createReceiptId(services),
    createdAt: services.clock.getTimestamp(),
    source,
    currency: getTaxSettings(services.database).baseCurrency,
  });
}

/** Returns the draft of a manual entry, dated today. `saveReceipt` stores it. */
export function createManualReceipt(services: AppServices): Receipt {
  const receipt = createNewReceipt(services, 'manual');
  return { ...receipt, date: getLocalCalendarDate(receipt.createdAt) };
}
