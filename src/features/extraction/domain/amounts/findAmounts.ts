import { type CurrencyCode, getFractionDigitCount } from '@/core/currencies';
import type { MinorUnits } from '@/core/money';

import { type CurrencyMark, isMarkAdjacent } from '../currency/findCurrencyMarks';
import { isStorableAmount } from '../exactValues';
import type { Row, RowSpan } from '../layout/row';
import { areSpansOverlapping, getMatchSpan, type TextSpan } from '../layout/textSpan';

export interface PrintedAmount extends RowSpan {
  /** Without the sign, which tills also print on payments, change and discounts. */
  value: MinorUnits;
  isNegative: boolean;
  /** True for `25` in a currency with cents, which may be `0.25` with a lost decimal mark. */
  isMissingFraction: boolean;
  isInOtherCurrency: boolean;
}

interface RowContent {
  currency: CurrencyCode;
  currencyMarks: readonly CurrencyMark[];
  dates: readonly TextSpan[];
}

const GROUPED_INTEGER = String.raw`[1-9]\d{0,2}(?:[.,'’ ]\d{3}){1,3}`;
/** As in `12,50`, the misread `12. 50`, the Spanish `12'50` and the Russian `12 руб. 50 коп.` */
const DECIMAL_MARK = String.raw`(?: ?[.,] ?|['’]| руб\.? (?=\d\d коп))`;
const NO_NUMBER_BEFORE = String.raw`(?<!\d|\d[.,:/])`;
const NO_NUMBER_OR_PERCENT_AFTER = String.raw`(?!\d|[.,:/]\d|\s?%)`;

function createAmountPattern(fraction: string): RegExp {
  const decimal = String.raw`(${GROUPED_INTEGER}|\d{1,9})${DECIMAL_MARK}(${fraction})`;
  const integer = String.raw`(${GROUPED_INTEGER}|[1-9]\d{0,8}|0)(?:[.,][-–]{1,2})?`;
  return new RegExp(
    `${NO_NUMBER_BEFORE}(?:${decimal}|${integer})${NO_NUMBER_OR_PERCENT_AFTER}`,
    'g',
  );
}

const TWO_DECIMAL_AMOUNT = createAmountPattern(String.raw`\d{2}`);
const THREE_DECIMAL_AMOUNT = createAmountPattern(String.raw`\d{2,3}`);

/** A dash that is attached to a word or to other dashes is no minus sign. */
const MINUS_BEFORE = /(?:^|[\s:=$€£])[-−–](?: ?[$€£]|[A-Z]{2,3} ?)?$|\t[-−–] $/;
const MINUS_AFTER = /^[-−](?:\s|$)/;
const ACCOUNTING_NEGATIVE = /\t\(\$?[\d.,]+\)$|\(\$[\d.,]+\)$/;
const MAX_SIGN_LENGTH = 6;
const DAY_OR_TIME = /^[0-3]\d\.[01]\d\.(?:\s|$)|^\d\d?\.\d\d ?(?:Uhr|[AP]M)\b/i;

function hasMinusSign({ text }: Row, { start, end }: TextSpan): boolean {
  return (
    MINUS_BEFORE.test(text.slice(Math.max(0, start - MAX_SIGN_LENGTH), start)) ||
    MINUS_AFTER.test(text.slice(end)) ||
    (text.slice(end) === ')' && ACCOUNTING_NEGATIVE.test(text))
  );
}

/** True for the number in `Итого: 1500`, and false in `Total 3 items`. */
function isSoleValueOfTotal({ text, terms }: Row, span: TextSpan): boolean {
  return (
    span.end === text.length &&
    terms.some(
      ({ kind, end }) =>
        (kind === 'total' || kind === 'finalTotal') &&
        /^[\s:=-]+$/.test(text.slice(end, span.start)),
    )
  );
}

/** True for `16.08.` and for `14.30 Uhr`. */
function isDayOrTime({ text }: Row, { start }: TextSpan): boolean {
  return DAY_OR_TIME.test(text.slice(start));
}

function parseAmount(match: RegExpExecArray, row: Row, content: RowContent): PrintedAmount | null {
  const [, decimalInteger, fraction = '', integer = decimalInteger ?? ''] = match;
  const span = getMatchSpan(match);
  const marks = content.currencyMarks.filter((mark) => isMarkAdjacent(mark, span));
  const isMarked = marks.some(({ currencies }) => currencies.includes(content.currency));
  if (fraction === '' && !isMarked && !isSoleValueOfTotal(row, span)) return null;
  if (!isMarked && isDayOrTime(row, span)) return null;
  if (content.dates.some((date) => areSpansOverlapping(date, span))) return null;

  const fractionDigitCount = getFractionDigitCount(content.currency);
  const minorDigits = fraction.padEnd(fractionDigitCount, '0').slice(0, fractionDigitCount);
  return {
    row,
    start: span.start,
    end: span.end,
    value: Number(integer.replace(/\D/g, '') + minorDigits),
    isNegative: hasMinusSign(row, span),
    isMissingFraction: fraction === '' && fractionDigitCount > 0,
    isInOtherCurrency: marks.length > 0 && !isMarked,
  };
}

/** A number is an amount if it has fraction digits, a currency mark or a total's label. */
export function findAmounts(row: Row, content: RowContent): PrintedAmount[] {
  const pattern =
    getFractionDigitCount(content.currency) === 3 ? THREE_DECIMAL_AMOUNT : TWO_DECIMAL_AMOUNT;
  const amounts = Array.from(row.text.matchAll(pattern), (match) =>
    parseAmount(match, row, content),
  )
    .filter((amount) => amount !== null)
    .filter(({ value }) => isStorableAmount(value));
  // Beside a price with cents, a whole number is a quantity or a VAT class.
  const completeAmounts = amounts.filter(({ isMissingFraction }) => !isMissingFraction);
  return completeAmounts.length > 0 ? completeAmounts : amounts;
}
