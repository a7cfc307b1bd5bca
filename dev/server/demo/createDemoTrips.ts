import Big from 'big.js';

import { type CalendarDate, convertToLocalDate } from '@/core/calendarDate';
import { convertToMinorUnits } from '@/core/money';
import { createDeterministicId } from '@/core/records/createDeterministicId';
import type { TaxCountry } from '@/core/records/fields';
import type { Trip } from '@/core/records/trip';
import { COUNTRY_PROFILES } from '@/features/tax/domain/countryProfiles';
import { getMileageRate } from '@/features/tax/domain/mileageRates';

import type { DemoContext } from './createDemoReceipts';
import { listDemoDates } from './listDemoDates';
import { COUNTRY_SAMPLES } from '../samples/countrySamples';

const YEARLY_TRIP_COUNT_PER_ROUTE = 7;
/** What a user in Russia, which has no official rate, might enter. */
const FALLBACK_RATE_PER_UNIT = '12';

type Route = Pick<Trip, 'to' | 'purpose' | 'distance' | 'area' | 'folderId'>;

function listRoutes({ jurisdiction, folders }: DemoContext): Route[] {
  const { businessRoutes, propertyName, rentalTripPurpose } =
    COUNTRY_SAMPLES[jurisdiction.taxCountry];
  const folderId = folders.find((folder) => folder.area === 'rental')?.id ?? null;
  return [
    { to: propertyName, purpose: rentalTripPurpose, distance: '9', area: 'rental', folderId },
    ...businessRoutes.map<Route>(([to, purpose, distance]) => ({
      to,
      purpose,
      distance,
      area: 'business',
      folderId: null,
    })),
  ];
}

function createTrip(route: Route, date: CalendarDate, taxCountry: TaxCountry): Trip {
  const { currency, distanceUnit } = COUNTRY_PROFILES[taxCountry];
  const ratePerUnit =
    getMileageRate({ taxCountry, vehicle: 'car', date }, []).ratePerUnit ?? FALLBACK_RATE_PER_UNIT;
  const createdAt = convertToLocalDate(date).getTime();
  return {
    ...route,
    id: createDeterministicId(`demo/${route.to}/${date}`),
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
    date,
    from: COUNTRY_SAMPLES[taxCountry].homeCity,
    distanceUnit,
    isRoundTrip: false,
    routeSource: 'manual',
    vehicle: 'car',
    currency,
    ratePerUnit,
    allowance: convertToMinorUnits(new Big(route.distance).times(ratePerUnit), currency),
  };
}

export function createDemoTrips(context: DemoContext): Trip[] {
  return listRoutes(context).flatMap((route, index, routes) =>
    listDemoDates(context.today, YEARLY_TRIP_COUNT_PER_ROUTE, index / routes.length).map((date) =>
      createTrip(route, date, context.jurisdiction.taxCountry),
    ),
  );
}
