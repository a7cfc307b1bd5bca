import type { CurrencyCode } from '@/core/currencies';
import { convertToMajorUnits, type MinorUnits } from '@/core/money';
import { parseAmountInput } from '@/core/numberInput';
import type { NumberFormatters } from '@/infrastructure/localization/createNumberFormatters';

const MINUS_SIGN = /^\s*[-−–]/;

export type NumberNotation = Pick<NumberFormatters, 'groupSeparator' | 'formatPlainDecimal'>;

/** Converts between the amounts of one currency and the text of an input. */
export interface AmountCodec {
  /** Returns null for empty or invalid text. */
  parseAmount(text: string): MinorUnits | null;
  formatAmount(amount: MinorUnits | null): string;
  /** Completes valid text, such as `7,4` to `7.40`. Invalid text stays for the user to correct. */
  normalizeAmount(text: string): string;
}

export function createAmountCodec(currency: CurrencyCode, notation: NumberNotation): AmountCodec {
  function parseAmount(text: string): MinorUnits | null {
    return parseAmountInput(text, currency, notation.groupSeparator);
  }

  function formatAmount(amount: MinorUnits | null): string {
    if (amount === null) return '';
    return notation.formatPlainDecimal(convertToMajorUnits(amount, currency));
  }

  return {
    parseAmount,
    formatAmount,
    normalizeAmount: (text) => formatAmount(parseAmount(text)) || text,
  };
}

export function hasMinusSign(text: string): boolean {
  return MINUS_SIGN.test(text);
}

export function invertSign(text: string): string {
  return hasMinusSign(text) ? text.replace(MINUS_SIGN, '') : `-${text}`;
}
