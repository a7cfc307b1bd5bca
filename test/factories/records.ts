import type { Folder } from '@/core/records/folder';
import { createBlankReceipt, type Receipt } from '@/core/records/receipt';
import { createBlankReceiptText, type ReceiptText } from '@/core/records/receiptText';
import { type RecurringEntry, recurringEntrySchema } from '@/core/records/recurringEntry';
import type { SyncedRecord } from '@/core/records/syncedRecord';
import type { Trip } from '@/core/records/trip';
import type { TaxSettings } from '@/features/settings/domain/taxSettings';

import { TEST_TIMESTAMP } from '../fakes/createFakeClock';
import { createTestId } from '../fakes/createTestId';

const CREATION_TIMESTAMP = TEST_TIMESTAMP - 3_600_000;

function createRecordFields(): SyncedRecord & { createdAt: number } {
  return {
    id: createTestId(),
    updatedAt: CREATION_TIMESTAMP,
    deletedAt: null,
    createdAt: CREATION_TIMESTAMP,
  };
}

/** Returns a private inbox expense of 23.80 EUR, without a file or VAT. */
export function createReceipt(overrides: Partial<Receipt> = {}): Receipt {
  return {
    ...createBlankReceipt({ ...createRecordFields(), source: 'manual', currency: 'EUR' }),
    date: '2026-08-16',
    merchant: 'Papeterie Sommerfeld',
    grossAmount: 2380,
    ...overrides,
  };
}

export function createFiledReceipt(folder: Folder, overrides: Partial<Receipt> = {}): Receipt {
  return createReceipt({ status: 'filed', folderId: folder.id, area: folder.area, ...overrides });
}

export function createReceiptText(overrides: Partial<ReceiptText> = {}): ReceiptText {
  return { ...createBlankReceiptText(createTestId()), ...overrides };
}

export function createFolder(overrides: Partial<Folder> = {}): Folder {
  return {
    ...createRecordFields(),
    name: 'Operating expenses',
    area: 'business',
    taxPreset: null,
    defaultDirection: null,
    sortIndex: 0,
    ...overrides,
  };
}

/** Returns a business trip of 42 km at 0.30 EUR. */
export function createTrip(overrides: Partial<Trip> = {}): Trip {
  return {
    ...createRecordFields(),
    date: '2026-08-16',
    from: 'Köln',
    to: 'Düsseldorf',
    purpose: 'Client workshop',
    distance: '42',
    distanceUnit: 'km',
    isRoundTrip: false,
    routeSource: 'manual',
    vehicle: 'car',
    area: 'business',
    folderId: null,
    currency: 'EUR',
    ratePerUnit: '0.3',
    allowance: 1260,
    ...overrides,
  };
}

export function createRecurringEntry(overrides: Partial<RecurringEntry> = {}): RecurringEntry {
  return {
    ...createRecordFields(),
    template: recurringEntrySchema.shape.template.parse(createReceipt()),
    editCount: 0,
    interval: 'monthly',
    startDate: '2026-08-16',
    endDate: null,
    ...overrides,
  };
}

/** Returns the settings of a German user who charges VAT. */
export function createTaxSettings(overrides: Partial<TaxSettings> = {}): TaxSettings {
  return {
    jurisdiction: { taxCountry: 'DE', ruRegime: null },
    baseCurrency: 'EUR',
    vatPeriods: [{ startYear: 2026, chargesVat: true }],
    mileageRates: [],
    ...overrides,
  };
}
