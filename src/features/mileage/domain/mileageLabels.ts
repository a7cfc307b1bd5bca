import compact from 'lodash/compact';

import { joinLabels } from '@/core/joinLabels';
import type { DecimalString } from '@/core/money';
import type { Trip } from '@/core/records/trip';
import type { TripTotal } from '@/features/tax/domain/sumTrips';
import type { Localizer } from '@/infrastructure/localization/createLocalizer';

import type { TripUnits } from './tripUnits';

/** `42 km`, with a no-break space. */
export function formatDistance(
  { distance, distanceUnit }: Pick<Trip, 'distance' | 'distanceUnit'>,
  { translate, formatNumber }: Localizer,
): string {
  return `${formatNumber(distance)}\u00a0${translate(`mileage.units.${distanceUnit}`)}`;
}

/** `€0.30 / km` */
export function formatMileageRate(
  ratePerUnit: DecimalString | null,
  { currency, distanceUnit }: TripUnits,
  { translate, formatUnitPrice }: Localizer,
): string {
  if (ratePerUnit === null) return translate('mileage.noRate');
  return `${formatUnitPrice(ratePerUnit, currency)} / ${translate(`mileage.units.${distanceUnit}`)}`;
}

/** `166 km · €49.80` */
export function formatTripTotal(total: TripTotal, localizer: Localizer): string {
  const allowance = localizer.formatMoney(total.allowance, total.currency);
  return joinLabels(formatDistance(total, localizer), allowance);
}

/** `Köln → Bonn`. Empty if the trip names neither location. */
export function formatRoute({ from, to }: Pick<Trip, 'from' | 'to'>): string {
  return compact([from, to]).join(' → ');
}
