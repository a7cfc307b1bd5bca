import type { DecimalString } from '@/core/money';

import type { Row, RowSpan } from '../layout/row';
import { getMatchSpan } from '../layout/textSpan';

export interface PrintedRate extends RowSpan {
  value: DecimalString;
}

/** `19 %`, `8.875%`, or the Russian `22/122` for a rate that is stated on the gross amount. */
const PERCENTAGE = /(?<!\d|\d[.,])(\d{1,2})(?:[.,] ?(\d{1,4}))?(?:\s?%|\/1\d\d(?!\d))/g;
/** No country charges more. */
const MAX_VAT_RATE = 27;

export function findPrintedRates(row: Row): PrintedRate[] {
  return Array.from(row.text.matchAll(PERCENTAGE), (match) => {
    const [, integer, fraction = '0'] = match;
    return { ...getMatchSpan(match), row, value: String(Number(`${integer}.${fraction}`)) };
  }).filter(({ value }) => Number(value) <= MAX_VAT_RATE);
}

/** Returns the nearest rate before `amount`, or else the first after it. */
export function findRateOf(amount: RowSpan): DecimalString | undefined {
  const rates = findPrintedRates(amount.row);
  return (rates.findLast(({ start }) => start < amount.start) ?? rates[0])?.value;
}
