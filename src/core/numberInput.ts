import Big from 'big.js';

import { type CurrencyCode, getFractionDigitCount } from './currencies';
import { convertToMinorUnits, type DecimalString, MAX_MINOR_UNITS, type MinorUnits } from './money';

const MAX_INPUT_LENGTH = 32;

interface NumberNotation {
  pattern: RegExp;
  groupSeparators: RegExp;
}

const UNGROUPED_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}([.,])\d{3}$/;
const GROUPED_NOTATIONS: readonly NumberNotation[] = [
  { pattern: /^\d{1,3}(\.\d{3})+(,\d*)?$/, groupSeparators: /\./g },
  { pattern: /^\d{1,3}(,\d{3})+(\.\d*)?$/, groupSeparators: /,/g },
  { pattern: /^\d{1,3}([\s'’]\d{3})+([.,]\d*)?$/, groupSeparators: /[\s'’]/g },
];

function removeGrouping(text: string, groupSeparator: string | null): string | null {
  const isGroupedInteger = AMBIGUOUS_NUMBER.exec(text)?.[1] === groupSeparator;
  if (UNGROUPED_NUMBER.test(text) && !isGroupedInteger) return text;

  const notation = GROUPED_NOTATIONS.find(({ pattern }) => pattern.test(text));
  return notation ? text.replace(notation.groupSeparators, '') : null;
}

/** Returns the typed digits with an ASCII sign, a decimal point and no grouping. */
function normalizeNumber(text: string, groupSeparator: string | null): string | null {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_INPUT_LENGTH) return null;

  const sign = /^[-−–]/.test(trimmedText) ? '-' : '';
  const digits = removeGrouping(trimmedText.replace(/^[-−–+]\s*/, ''), groupSeparator);
  return digits === null ? null : sign + digits.replace(',', '.');
}

/**
 * Parses a typed or pasted number with either decimal mark, or returns null. `1.234` is 1234 only
 * if `groupSeparator` is `.`; omit it for rates, which often have three fraction digits.
 */
export function parseDecimalInput(
  text: string,
  groupSeparator: string | null = null,
): DecimalString | null {
  const normalizedText = normalizeNumber(text, groupSeparator);
  return normalizedText === null ? null : new Big(normalizedText).toFixed();
}

/**
 * Parses a typed or pasted amount, with or without a currency sign. Returns null if it is not a
 * number, has more fraction digits than `currency`, or exceeds `MAX_MINOR_UNITS`.
 */
export function parseAmountInput(
  text: string,
  currency: CurrencyCode,
  groupSeparator: string,
): MinorUnits | null {
  const numberText = text
    .toUpperCase()
    .replace(currency, '')
    .replace(/\p{Sc}|РУБ\.?/u, '')
    .replace(/,[-–]\s*$/, '');
  const majorUnits = normalizeNumber(numberText, groupSeparator);
  if (majorUnits === null) return null;

  // Trailing zeros count: `1.200` is more likely a foreign notation of 1200 than 1.20.
  const fractionDigits = majorUnits.split('.')[1] ?? '';
  if (fractionDigits.length > getFractionDigitCount(currency)) return null;

  const amount = convertToMinorUnits(majorUnits, currency);
  return Math.abs(amount) <= MAX_MINOR_UNITS ? amount : null;
}
