import { getLocalCalendarDate } from '@/core/calendarDate';
import { createBlankReceipt, type Receipt, type ReceiptSource } from '@/core/records/receipt';
import { getTaxSettings } from '@/features/settings/data/taxSettingsStore';
import type { AppServices } from '@/infrastructure/services/appServices';
import { createRecordId } from '@/infrastructure/storage/createRecordId';

/** Returns a blank receipt in the base currency. It is not stored. */
export function createNewReceipt(services: AppServices, source: ReceiptSource): Receipt {
  return createBlankReceipt({
    id: createRecordId(services.database.receipts, services.crypto),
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
