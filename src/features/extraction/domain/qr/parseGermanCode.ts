import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate } from '@/core/calendarDate';
import { getGermanVatRates } from '@/features/tax/domain/vatRates';

import { sumGrossByRate } from './sumGrossByRate';
import { parseExactDate } from '../exactValues';
import type { StatedValues } from '../fieldReading';

const UTC_TIME = /^20\d\d-\d\d-\d\dT\d\d:\d\d:\d\d/;
const US_DATE = /(?<month>\d+)\/(?<day>\d+)\/(?<year>\d{4})/;

/** The code has UTC, so a purchase shortly after midnight carries the previous day. */
function convertToGermanDate(timeText: string): CalendarDate | null {
  const timestamp = UTC_TIME.test(timeText) ? parseISO(timeText).getTime() : NaN;
  if (Number.isNaN(timestamp)) return null;

  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone: 'Europe/Berlin',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
  });
  return parseExactDate(formatter.format(timestamp), US_DATE);
}

/** Parses the code of a till's security module (TSE), as DSFinV-K defines it. */
export function parseGermanCode(payload: string): StatedValues | null {
  const [version, , , processData = '', , , , endTime = ''] = payload.split(';');
  const [transactionType, grossAmounts = ''] = processData.split('^');
  // Other types are training receipts and canceled sales.
  if (version !== 'V0' || transactionType !== 'Beleg') return null;

  const date = convertToGermanDate(endTime);
  if (date === null) return null;

  const { standard, reduced } = getGermanVatRates(date);
  // The third and fourth amounts are at the flat rates of farms, which change almost yearly.
  const amounts = sumGrossByRate(grossAmounts.split('_'), [standard, reduced, null, null, '0']);
  return amounts && { ...amounts, date };
}
