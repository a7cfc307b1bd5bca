import maxBy from 'lodash/maxBy';
import reject from 'lodash/reject';
import { z } from 'zod';

import type { CalendarDate } from '@/core/calendarDate';
import type { CurrencyCode } from '@/core/currencies';
import { calendarDateSchema } from '@/core/records/fields';
import type { CustomMileageRate } from '@/core/records/taxSetting';

import { createRateSchema } from './form/tripFormSchema';

type RateScope = Pick<CustomMileageRate, 'taxCountry' | 'vehicle'>;
export type DatedRate = Pick<CustomMileageRate, 'startDate' | 'ratePerUnit'>;

function isInScope(rate: CustomMileageRate, { taxCountry, vehicle }: RateScope): boolean {
  return rate.taxCountry === taxCountry && rate.vehicle === vehicle;
}

export function createRateFormSchema(currency: CurrencyCode): z.ZodType<DatedRate, DatedRate> {
  return z.object({ startDate: calendarDateSchema, ratePerUnit: createRateSchema(currency) });
}

export function findLatestCustomRate(
  rates: readonly CustomMileageRate[],
  scope: RateScope,
): CustomMileageRate | null {
  const scopeRates = rates.filter((rate) => isInScope(rate, scope));
  return maxBy(scopeRates, 'startDate') ?? null;
}

/** A change applies to the current year by default, and leaves the rates of earlier periods. */
export function suggestStartDate(latestRate: DatedRate | null, currentYear: number): CalendarDate {
  const yearStartDate = `${currentYear}-01-01`;
  return latestRate && latestRate.startDate > yearStartDate ? latestRate.startDate : yearStartDate;
}

/** `newRate` applies to every date from its start, so it replaces the rates that start later. */
export function addCustomRate(
  rates: readonly CustomMileageRate[],
  newRate: CustomMileageRate,
): CustomMileageRate[] {
  const remainingRates = reject(
    rates,
    (rate) => isInScope(rate, newRate) && rate.startDate >= newRate.startDate,
  );
  return [...remainingRates, newRate];
}

export function removeCustomRates(
  rates: readonly CustomMileageRate[],
  scope: RateScope,
): CustomMileageRate[] {
  return reject(rates, (rate) => isInScope(rate, scope));
}
