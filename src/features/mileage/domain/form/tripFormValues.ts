import pick from 'lodash/pick';

import type { CalendarDate } from '@/core/calendarDate';
import type { Trip, Vehicle } from '@/core/records/trip';
import type { TaxSettings } from '@/features/settings/domain/taxSettings';
import { COUNTRY_PROFILES } from '@/features/tax/domain/countryProfiles';
import { getMileageRate, type MileageRate } from '@/features/tax/domain/mileageRates';
import type { NumberFormatters } from '@/infrastructure/localization/createNumberFormatters';

import { formatRateInput, parseRateInput } from '../allowance';
import { getOneWayDistance } from '../distance';
import type { TripUnits } from '../tripUnits';

const UNCONVERTED_FIELD_NAMES = [
  'date',
  'from',
  'to',
  'purpose',
  'isRoundTrip',
  'vehicle',
  'area',
  'folderId',
] as const;

export interface TripFormValues extends Pick<Trip, (typeof UNCONVERTED_FIELD_NAMES)[number]> {
  oneWayDistance: string;
  /** Blank logs the distance without an allowance. */
  ratePerUnit: string;
}

export interface TripFormContext extends TripUnits {
  taxSettings: TaxSettings;
  notation: Pick<NumberFormatters, 'groupSeparator' | 'formatPlainDecimal'>;
  /** The ids of the rental folders. */
  propertyIds: readonly string[];
}

function getDefaultRate(
  { vehicle, date }: Pick<Trip, 'vehicle' | 'date'>,
  { taxSettings, currency }: TripFormContext,
): MileageRate {
  const { taxCountry } = taxSettings.jurisdiction;
  // A trip that was logged under another tax country has other units than these rates.
  if (currency !== COUNTRY_PROFILES[taxCountry].currency) {
    return { source: 'unknown', ratePerUnit: null };
  }
  return getMileageRate({ taxCountry, vehicle, date }, taxSettings.mileageRates);
}

/** Returns the default rate if the form holds it, or null if the form holds another rate. */
export function findAppliedDefaultRate(
  values: TripFormValues,
  context: TripFormContext,
): MileageRate | null {
  const defaultRate = getDefaultRate(values, context);
  const ratePerUnit = parseRateInput(values.ratePerUnit.trim() || '0', context.currency);
  return ratePerUnit === (defaultRate.ratePerUnit ?? '0') ? defaultRate : null;
}

export function applyDefaultRate(
  values: Omit<TripFormValues, 'ratePerUnit'>,
  context: TripFormContext,
): TripFormValues {
  const { ratePerUnit } = getDefaultRate(values, context);
  return { ...values, ratePerUnit: formatRateInput(ratePerUnit, context.notation) };
}

export function createBlankValues(
  date: CalendarDate,
  vehicle: Vehicle,
  context: TripFormContext,
): TripFormValues {
  const route = { from: '', to: '', purpose: '', oneWayDistance: '', isRoundTrip: false };
  return applyDefaultRate({ ...route, date, vehicle, area: 'business', folderId: null }, context);
}

/** The distance is blank if `trip` has another unit than `context`. */
export function createTripValues(trip: Trip, context: TripFormContext): TripFormValues {
  const { notation, distanceUnit } = context;
  const oneWayDistance = notation.formatPlainDecimal(getOneWayDistance(trip));
  return {
    ...pick(trip, UNCONVERTED_FIELD_NAMES),
    oneWayDistance: trip.distanceUnit === distanceUnit ? oneWayDistance : '',
    ratePerUnit: formatRateInput(trip.ratePerUnit, notation),
  };
}

/** Returns the values of `trip` on `date`, at the default rate of that date if there is one. */
export function createRepeatedValues(
  trip: Trip,
  date: CalendarDate,
  context: TripFormContext,
): TripFormValues {
  const values = { ...createTripValues(trip, context), date };
  const hasDefaultRate = getDefaultRate(values, context).source !== 'unknown';
  const isOwnRateKept = !hasDefaultRate && trip.currency === context.currency;
  return isOwnRateKept ? values : applyDefaultRate(values, context);
}
