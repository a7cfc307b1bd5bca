import type { CalendarDate } from '@/core/calendarDate';
import type { DecimalString } from '@/core/money';
import type { TaxCountry } from '@/core/records/fields';

/** Both dates are inclusive. An absent date leaves that end open. */
interface DateRange {
  startDate?: CalendarDate;
  endDate?: CalendarDate;
}

interface DatedVatRates extends DateRange {
  rates: DecimalString[];
}

interface GermanVatRates {
  standard: DecimalString;
  reduced: DecimalString;
}

const GERMAN_RATE_REDUCTION: DateRange = { startDate: '2020-07-01', endDate: '2020-12-31' };

const VAT_RATES: Record<Exclude<TaxCountry, 'DE'>, DatedVatRates[]> = {
  ES: [
    { rates: ['21', '10', '4'] },
    // Temporary rates on energy and staple food.
    { rates: ['5'], startDate: '2022-07-01', endDate: '2024-09-30' },
    { rates: ['7.5', '2'], startDate: '2024-10-01', endDate: '2024-12-31' },
    { rates: ['0'] },
  ],
  RU: [
    { rates: ['18'], endDate: '2018-12-31' },
    { rates: ['20'], startDate: '2019-01-01', endDate: '2025-12-31' },
    { rates: ['22'], startDate: '2026-01-01' },
    { rates: ['10'] },
    // Charged by sellers on the simplified tax.
    { rates: ['7', '5'], startDate: '2025-01-01' },
    { rates: ['0'] },
  ],
  // Sales tax rates are local.
  US: [],
};

function isInDateRange(date: CalendarDate, range: DateRange): boolean {
  return date >= (range.startDate ?? date) && date <= (range.endDate ?? date);
}

export function getGermanVatRates(date: CalendarDate): GermanVatRates {
  return isInDateRange(date, GERMAN_RATE_REDUCTION)
    ? { standard: '16', reduced: '5' }
    : { standard: '19', reduced: '7' };
}

/** Returns the percentages in force on `date`, the standard rate first and `0` last. */
export function listVatRates(taxCountry: TaxCountry, date: CalendarDate): DecimalString[] {
  if (taxCountry === 'DE') {
    const { standard, reduced } = getGermanVatRates(date);
    return [standard, reduced, '0'];
  }
  const validEntries = VAT_RATES[taxCountry].filter((entry) => isInDateRange(date, entry));
  return validEntries.flatMap((entry) => entry.rates);
}
