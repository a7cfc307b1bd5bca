import maxBy from 'lodash/maxBy';

import { type CalendarDate, getYear } from '@/core/calendarDate';
import type { DecimalString } from '@/core/money';
import type { TaxCountry } from '@/core/records/fields';
import type { CustomMileageRate } from '@/core/records/taxSetting';
import type { Vehicle } from '@/core/records/trip';

interface DatedRate {
  startDate: CalendarDate;
  ratePerUnit: DecimalString;
}

interface RateTable {
  /** `reference` is published for employees, and the self-employed cannot rely on it. */
  source: 'official' | 'reference';
  /** Set where a rate is published for each year and does not stay in force by law. */
  lastPublishedYear?: number;
  rates: Partial<Record<Vehicle, DatedRate[]>>;
}

/** `ratePerUnit` is in the currency and distance unit of the country's profile. */
export type MileageRate =
  | { source: 'official' | 'reference' | 'custom'; ratePerUnit: DecimalString }
  | { source: 'carriedOver'; ratePerUnit: DecimalString; publishedYear: number }
  | { source: 'unknown'; ratePerUnit: null };

interface MileageRateQuery {
  taxCountry: TaxCountry;
  vehicle: Vehicle;
  date: CalendarDate;
}

const RATE_TABLES: Record<TaxCountry, RateTable> = {
  DE: {
    source: 'official',
    rates: {
      car: [{ startDate: '2014-01-01', ratePerUnit: '0.3' }],
      motorcycle: [{ startDate: '2014-01-01', ratePerUnit: '0.2' }],
    },
  },
  ES: {
    source: 'reference',
    rates: {
      car: [
        { startDate: '2006-01-01', ratePerUnit: '0.19' },
        { startDate: '2023-07-17', ratePerUnit: '0.26' },
      ],
      motorcycle: [
        { startDate: '2006-01-01', ratePerUnit: '0.078' },
        { startDate: '2023-07-17', ratePerUnit: '0.106' },
      ],
    },
  },
  US: {
    source: 'official',
    lastPublishedYear: 2026,
    rates: {
      car: [
        { startDate: '2020-01-01', ratePerUnit: '0.575' },
        { startDate: '2021-01-01', ratePerUnit: '0.56' },
        { startDate: '2022-01-01', ratePerUnit: '0.585' },
        { startDate: '2022-07-01', ratePerUnit: '0.625' },
        { startDate: '2023-01-01', ratePerUnit: '0.655' },
        { startDate: '2024-01-01', ratePerUnit: '0.67' },
        { startDate: '2025-01-01', ratePerUnit: '0.7' },
        { startDate: '2026-01-01', ratePerUnit: '0.725' },
        { startDate: '2026-07-01', ratePerUnit: '0.76' },
      ],
    },
  },
  // Russia has no rate per distance.
  RU: { source: 'official', rates: {} },
};

function findRateOnDate(rates: readonly DatedRate[], date: CalendarDate): DecimalString | null {
  const startedRates = rates.filter((rate) => rate.startDate <= date);
  return maxBy(startedRates, 'startDate')?.ratePerUnit ?? null;
}

function getDefaultRate({ taxCountry, vehicle, date }: MileageRateQuery): MileageRate {
  const { source, lastPublishedYear, rates } = RATE_TABLES[taxCountry];
  const ratePerUnit = findRateOnDate(rates[vehicle] ?? [], date);
  if (ratePerUnit === null) return { source: 'unknown', ratePerUnit };
  if (lastPublishedYear !== undefined && getYear(date) > lastPublishedYear) {
    return { source: 'carriedOver', ratePerUnit, publishedYear: lastPublishedYear };
  }
  return { source, ratePerUnit };
}

/** Returns the rate for a trip: the user's own if one has started, otherwise the country's. */
export function getMileageRate(
  query: MileageRateQuery,
  customRates: readonly CustomMileageRate[],
): MileageRate {
  const matchingRates = customRates.filter(
    (rate) => rate.taxCountry === query.taxCountry && rate.vehicle === query.vehicle,
  );
  const ratePerUnit = findRateOnDate(matchingRates, query.date);
  return ratePerUnit === null ? getDefaultRate(query) : { source: 'custom', ratePerUnit };
}
