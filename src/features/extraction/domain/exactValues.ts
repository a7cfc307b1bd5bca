import Big from 'big.js';

import { type CalendarDate, createCalendarDate } from '@/core/calendarDate';
import type { CurrencyCode } from '@/core/currencies';
import {
  convertToMinorUnits,
  type DecimalString,
  MAX_MINOR_UNITS,
  type MinorUnits,
} from '@/core/money';

const DECIMAL = /^[-+]?(\d{1,15}(\.\d{0,20})?|\.\d{1,20})$/;
const CENTURY_START_YEAR = 2000;

/** Parses a number as XML and QR codes write it: with a decimal point and no grouping. */
export function parseExactDecimal(text: string | null | undefined): DecimalString | null {
  return text && DECIMAL.test(text) ? new Big(text.replace('+', '')).toFixed() : null;
}

export function isStorableAmount(amount: MinorUnits): boolean {
  return Math.abs(amount) <= MAX_MINOR_UNITS;
}

export function parseExactAmount(
  text: string | null | undefined,
  currency: CurrencyCode,
): MinorUnits | null {
  const majorUnits = parseExactDecimal(text);
  if (majorUnits === null) return null;

  const amount = convertToMinorUnits(majorUnits, currency);
  return isStorableAmount(amount) ? amount : null;
}

/** Reads a two-digit year `yy` as 2000 + `yy`. */
export function parseYear(digits: string): number {
  return Number(digits) + (digits.length === 2 ? CENTURY_START_YEAR : 0);
}

/** `pattern` has the named groups `year`, `month` and `day`. */
export function parseExactDate(
  text: string | null | undefined,
  pattern: RegExp,
): CalendarDate | null {
  const { year, month, day } = text?.match(pattern)?.groups ?? {};
  return year ? createCalendarDate(parseYear(year), Number(month), Number(day)) : null;
}
