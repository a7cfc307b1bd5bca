import Big from 'big.js';

import type { DecimalString } from '@/core/money';
import { parseDecimalInput } from '@/core/numberInput';
import type { DistanceUnit, Trip } from '@/core/records/trip';

/** In the trip's own unit. It includes the return leg of a round trip. */
export const MAX_DISTANCE: DecimalString = '2000';

const FRACTION_DIGIT_COUNT = 3;
const UNIT_SUFFIXES: Record<DistanceUnit, RegExp> = {
  km: /(km|км)\.?\s*$/i,
  mi: /(miles?|mi|ми)\.?\s*$/i,
};

/** Returns null unless `text` is above 0 and at most `MAX_DISTANCE`. It may end with its unit. */
export function parseDistance(
  text: string,
  distanceUnit: DistanceUnit,
  groupSeparator: string,
): DecimalString | null {
  const value = parseDecimalInput(text.replace(UNIT_SUFFIXES[distanceUnit], ''), groupSeparator);
  const distance = new Big(value ?? 0).round(FRACTION_DIGIT_COUNT);
  return distance.gt(0) && distance.lte(MAX_DISTANCE) ? distance.toFixed() : null;
}

function getLegCount(isRoundTrip: boolean): number {
  return isRoundTrip ? 2 : 1;
}

export function getTotalDistance(
  oneWayDistance: DecimalString,
  isRoundTrip: boolean,
): DecimalString {
  return new Big(oneWayDistance).times(getLegCount(isRoundTrip)).toFixed();
}

export function getOneWayDistance({ distance, isRoundTrip }: Trip): DecimalString {
  return new Big(distance).div(getLegCount(isRoundTrip)).toFixed();
}
