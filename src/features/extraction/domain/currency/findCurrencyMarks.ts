import escapeRegExp from 'lodash/escapeRegExp';

import { CURRENCY_CODES, type CurrencyCode } from '@/core/currencies';

import type { Row, RowSpan } from '../layout/row';
import { areSpansOverlapping, getMatchSpan, type TextSpan } from '../layout/textSpan';

/** A code, sign or name of a currency. */
export interface CurrencyMark extends RowSpan {
  /** The currencies that use the mark, the most common first. */
  currencies: readonly CurrencyCode[];
}

const CURRENCIES_BY_SIGN: Record<string, CurrencyCode[]> = {
  US$: ['USD'],
  CA$: ['CAD'],
  AU$: ['AUD'],
  NZ$: ['NZD'],
  HK$: ['HKD'],
  MX$: ['MXN'],
  A$: ['AUD'],
  C$: ['CAD'],
  R$: ['BRL'],
  $: ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'MXN', 'ARS', 'CLP', 'COP'],
  '€': ['EUR'],
  '£': ['GBP'],
  '₽': ['RUB'],
  '¥': ['JPY', 'CNY'],
  '￥': ['JPY', 'CNY'],
  円: ['JPY'],
  '₩': ['KRW'],
  '₹': ['INR'],
  '₺': ['TRY'],
  '₴': ['UAH'],
  '₸': ['KZT'],
  '₾': ['GEL'],
  '֏': ['AMD'],
  '₪': ['ILS'],
  '฿': ['THB'],
  '₫': ['VND'],
};

const CURRENCIES_BY_NAME = new Map<string, CurrencyCode[]>(
  Object.entries({
    eur: ['EUR'],
    euro: ['EUR'],
    euros: ['EUR'],
    usd: ['USD'],
    р: ['RUB', 'BYN'],
    руб: ['RUB', 'BYN'],
    рублей: ['RUB', 'BYN'],
    тенге: ['KZT'],
    zł: ['PLN'],
    kč: ['CZK'],
    ft: ['HUF'],
    tl: ['TRY'],
    lei: ['RON'],
    kr: ['SEK', 'DKK', 'NOK', 'ISK'],
    rm: ['MYR'],
    rp: ['IDR'],
    rmb: ['CNY'],
    yen: ['JPY'],
  }),
);

const KNOWN_CODES = new Set(CURRENCY_CODES);
const CURRENCY_SIGN = new RegExp(Object.keys(CURRENCIES_BY_SIGN).map(escapeRegExp).join('|'), 'g');

function createMark(row: Row, { start, end }: TextSpan): CurrencyMark | null {
  const text = row.text.slice(start, end);
  const currencies = KNOWN_CODES.has(text) ? [text] : CURRENCIES_BY_NAME.get(text.toLowerCase());
  return currencies ? { row, start, end, currencies } : null;
}

export function findCurrencyMarks(row: Row): CurrencyMark[] {
  const signs = Array.from(row.text.matchAll(CURRENCY_SIGN), (match) => ({
    ...getMatchSpan(match),
    row,
    currencies: CURRENCIES_BY_SIGN[match[0]] ?? [],
  }));
  const names = row.words.map((word) => createMark(row, word)).filter((mark) => mark !== null);
  return [...signs, ...names].sort((first, second) => first.start - second.start);
}

/** True if at most one character separates the two. */
export function isMarkAdjacent(mark: CurrencyMark, span: TextSpan): boolean {
  return areSpansOverlapping({ start: mark.start - 2, end: mark.end + 2 }, span);
}
