import { MAX_TRIP_TEXT_LENGTH } from '@/core/records/trip';
import type { Localizer } from '@/infrastructure/localization/createLocalizer';

import { getMaxRate } from '../allowance';
import { MAX_DISTANCE } from '../distance';
import { formatDistance, formatMileageRate } from '../mileageLabels';
import type { TripErrorCode } from './tripFormSchema';
import type { TripUnits } from '../tripUnits';

/** `errorCode` is the message of a validation issue of the trip form or the rate form. */
export function formatTripError(errorCode: string, units: TripUnits, localizer: Localizer): string {
  const { currency, distanceUnit } = units;
  return localizer.translate(`mileage.errors.${errorCode as TripErrorCode}`, {
    maxDistance: formatDistance({ distance: MAX_DISTANCE, distanceUnit }, localizer),
    maxRate: formatMileageRate(getMaxRate(currency), units, localizer),
    maxLength: MAX_TRIP_TEXT_LENGTH,
  });
}
