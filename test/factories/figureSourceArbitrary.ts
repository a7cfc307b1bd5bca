import fc from 'fast-check';

import { getLocalCalendarDate } from '@/core/calendarDate';
import { DIRECTIONS, TAX_COUNTRIES } from '@/core/records/fields';
import { RU_REGIMES } from '@/core/records/taxSetting';
import { applyRate } from '@/features/receipts/domain/conversion';

import { BUSINESS_FOLDER, createFigureSource, PRIVATE_FOLDER, RENTAL_FOLDER } from './figures';
import { createFiledReceipt, createFolder, createTaxSettings } from './records';

const FOLDERS = [BUSINESS_FOLDER, createFolder(), PRIVATE_FOLDER, RENTAL_FOLDER];

/** From November 2025 to February 2027. */
const dateArbitrary = fc
  .integer({ min: -60, max: 420 })
  .map((dayOfYear) => getLocalCalendarDate(new Date(2026, 0, dayOfYear)));

const amountArbitrary = fc.integer({ min: -50_000, max: 500_000 });

const vatLineArbitrary = fc.record({
  vatRate: fc.constantFrom('19', '19.0', '7', '0', null),
  grossAmount: amountArbitrary,
  vatAmount: amountArbitrary,
});

const receiptArbitrary = fc
  .record({
    folder: fc.constantFrom(...FOLDERS),
    rate: fc.option(fc.constantFrom('1.0834', '2', '161.37')),
    date: fc.option(dateArbitrary, { freq: 20 }),
    paymentDate: fc.option(dateArbitrary, { freq: 2 }),
    direction: fc.constantFrom(...DIRECTIONS),
    currency: fc.constantFrom('EUR', 'USD', 'JPY'),
    grossAmount: fc.option(amountArbitrary, { freq: 20 }),
    withholdingAmount: fc.option(amountArbitrary, { freq: 2 }),
    vatLines: fc.array(vatLineArbitrary, { maxLength: 3 }),
    isVatDeductible: fc.boolean(),
    businessSharePercent: fc.oneof(fc.constantFrom(0, 100), fc.integer({ min: 1, max: 99 })),
    category: fc.constantFrom(null, 'sales', 'travel', 'unknown', 'vatPayment', 'loanPrincipal'),
  })
  .map(({ folder, rate, ...fields }) => {
    const receipt = createFiledReceipt(folder, fields);
    return rate ? applyRate(receipt, { baseCurrency: 'EUR', rate, source: 'manual' }) : receipt;
  });

const taxSettingsArbitrary = fc
  .record({
    jurisdiction: fc.record({
      taxCountry: fc.constantFrom(...TAX_COUNTRIES),
      ruRegime: fc.constantFrom(...RU_REGIMES),
    }),
    vatPeriods: fc.array(
      fc.record({ startYear: fc.integer({ min: 2025, max: 2027 }), chargesVat: fc.boolean() }),
    ),
  })
  .map((overrides) => createTaxSettings(overrides));

/** Filed receipts around 2026 that combine every rule of the totals, under any tax settings. */
export const figureSourceArbitrary = fc
  .record({
    receipts: fc.array(receiptArbitrary, { maxLength: 40, size: 'max' }),
    taxSettings: taxSettingsArbitrary,
  })
  .map((overrides) => createFigureSource({ ...overrides, folders: FOLDERS }));
