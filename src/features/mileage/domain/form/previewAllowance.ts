import { joinLabels } from '@/core/joinLabels';
import type { MinorUnits } from '@/core/money';
import type { Localizer } from '@/infrastructure/localization/createLocalizer';

import { calculateAllowance, parseRateInput } from '../allowance';
import { getTotalDistance, parseDistance } from '../distance';
import { formatDistance, formatMileageRate } from '../mileageLabels';
import {
  findAppliedDefaultRate,
  type TripFormContext,
  type TripFormValues,
} from './tripFormValues';

/** Returns the allowance of a form that may be incomplete, and how it is calculated. */
export function previewAllowance(
  values: TripFormValues,
  context: TripFormContext,
  localizer: Localizer,
): { allowance: MinorUnits; explanation: string } {
  const { currency, distanceUnit } = context;
  const ratePerUnit = parseRateInput(values.ratePerUnit, currency);
  const oneWayDistance = parseDistance(
    values.oneWayDistance,
    distanceUnit,
    localizer.groupSeparator,
  );
  const source = findAppliedDefaultRate(values, context)?.source;
  const hasCaveat = source === 'carriedOver' || source === 'reference';
  const caveat = hasCaveat ? localizer.translate(`mileage.rates.sources.${source}`) : null;

  if (ratePerUnit === null || oneWayDistance === null) {
    const rateLabel = formatMileageRate(ratePerUnit, context, localizer);
    return { allowance: 0, explanation: joinLabels(rateLabel, caveat) };
  }

  const distance = getTotalDistance(oneWayDistance, values.isRoundTrip);
  const distanceLabel = formatDistance({ distance, distanceUnit }, localizer);
  const priceLabel = localizer.formatUnitPrice(ratePerUnit, currency);
  return {
    allowance: calculateAllowance({ distance, ratePerUnit, currency }),
    explanation: joinLabels(`${distanceLabel} × ${priceLabel}`, caveat),
  };
}
