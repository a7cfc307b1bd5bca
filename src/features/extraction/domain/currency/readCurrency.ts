import groupBy from 'lodash/groupBy';

import type { CurrencyCode } from '@/core/currencies';

import type { CurrencyMark } from './findCurrencyMarks';
import { CONFIDENCE } from '../confidence';
import type { FieldReading } from '../fieldReading';
import { createTextReading } from '../layout/createTextReading';
import type { Row } from '../layout/row';
import { type Evidence, rankCandidates, WEIGHT } from '../rankCandidates';
import { hasTerm } from '../vocabulary/findTerms';

interface CurrencyCandidate {
  currency: CurrencyCode;
  marks: CurrencyMark[];
}

interface CurrencyContext {
  homeCurrency: CurrencyCode;
  firstTotalMark: CurrencyMark | undefined;
  priceRowCount: number;
}

/** Codes that are also the names of goods and units, such as "RON" (rum) on a bar's bill. */
const AMBIGUOUS_WORD =
  /^(?:ALL|AMD|BOB|CAD|CUP|FT|GEL|KGS|MAD|MOP|PEN|PHP|RM|RON|RUB|SOS|TOP|TRY)$/i;
const PRICE = /\d[.,]\d\d/;
const NUMBER_BEFORE = /\d[\d.,-]\s?$/;
const NUMBER_AFTER = /^[\s.:)-]{0,4}\d[\d.,]/;
/** Taxes and tax IDs of countries that print their own currency as `$`. */
const TAX_MARKERS_BY_CURRENCY: Record<CurrencyCode, RegExp> = {
  CAD: /\b(?:HST|QST|TVQ)\b|\d{9} ?RT ?\d{4}/,
  AUD: /\bABN[:\s]{1,3}\d\d ?\d{3}/,
  MXN: /\bRFC[:\s]{1,3}[A-Z]{3,4}-?\d{6}/,
};
const MIN_SCORE = WEIGHT.moderate;

function isBesideNumber({ row, start, end }: CurrencyMark): boolean {
  return (
    NUMBER_AFTER.test(row.text.slice(end)) ||
    NUMBER_BEFORE.test(row.text.slice(Math.max(0, start - 3), start))
  );
}

function isOnTotalRow(mark: CurrencyMark): boolean {
  return hasTerm(mark.row.terms, 'finalTotal', 'total', 'amount') && isBesideNumber(mark);
}

/** A lone sign is usually a misread speck, but a lone code heads a column or ends a note. */
function isCredible(mark: CurrencyMark): boolean {
  const text = mark.row.text.slice(mark.start, mark.end);
  if (AMBIGUOUS_WORD.test(text)) return isOnTotalRow(mark);
  return mark.currencies.includes(text) || isBesideNumber(mark);
}

/** A converted total, as shops near a border print it, comes after the real one. */
function marksFirstTotal(
  { marks }: CurrencyCandidate,
  { firstTotalMark }: CurrencyContext,
): boolean {
  return marks.some((mark) => mark === firstTotalMark);
}

/** One code or name is enough, but a single sign may be a misread digit. */
function marksPrices({ marks }: CurrencyCandidate, { priceRowCount }: CurrencyContext): boolean {
  const priceMarks = marks.filter(isBesidePrice);
  return (
    priceMarks.length > priceRowCount / 2 || priceMarks.some(({ start, end }) => end - start > 1)
  );
}

function isDeclared({ marks }: CurrencyCandidate): boolean {
  return marks.some(({ row }) => hasTerm(row.terms, 'currencyNote'));
}

function isBesidePrice(mark: CurrencyMark): boolean {
  return PRICE.test(mark.row.text) && isBesideNumber(mark);
}

function isHomeCurrency(
  { currency }: CurrencyCandidate,
  { homeCurrency }: CurrencyContext,
): boolean {
  return currency === homeCurrency;
}

function headsColumn({ currency, marks }: CurrencyCandidate): boolean {
  return marks.some(({ row }) => row.cells.at(-1)?.line.text === currency);
}

const CURRENCY_EVIDENCE: readonly Evidence<CurrencyCandidate, CurrencyContext>[] = [
  { isPresent: marksFirstTotal, weight: WEIGHT.strong },
  { isPresent: isDeclared, weight: WEIGHT.moderate },
  { isPresent: marksPrices, weight: WEIGHT.moderate },
  { isPresent: headsColumn, weight: WEIGHT.moderate },
  { isPresent: isHomeCurrency, weight: WEIGHT.moderate },
];

function listCurrenciesOfTaxes(rows: readonly Row[]): CurrencyCode[] {
  return Object.entries(TAX_MARKERS_BY_CURRENCY)
    .filter(([, pattern]) => rows.some(({ text }) => pattern.test(text)))
    .map(([currency]) => currency);
}

/** A shared sign means the currency that a code or a tax names: `$` beside `MXN` or `HST`. */
function listCandidates(marks: readonly CurrencyMark[], rows: readonly Row[]): CurrencyCandidate[] {
  const namedCurrencies = new Set([
    ...marks.flatMap(({ currencies }) => (currencies.length === 1 ? currencies : [])),
    ...listCurrenciesOfTaxes(rows),
  ]);
  const marksByCurrency = groupBy(
    marks,
    ({ currencies }) =>
      currencies.find((currency) => namedCurrencies.has(currency)) ?? currencies[0],
  );
  return Object.entries(marksByCurrency).map(([currency, currencyMarks]) => ({
    currency,
    marks: currencyMarks,
  }));
}

/** Returns null if the document gives no reason to assume a particular currency. */
export function readCurrency(
  rows: readonly Row[],
  allMarks: readonly CurrencyMark[],
  homeCurrency: CurrencyCode,
): FieldReading<CurrencyCode> | null {
  const credibleMarks = allMarks.filter(isCredible);
  const context = {
    homeCurrency,
    firstTotalMark: credibleMarks.find(isOnTotalRow),
    priceRowCount: rows.filter(({ text }) => PRICE.test(text)).length,
  };
  const [best, secondBest] = rankCandidates(
    listCandidates(credibleMarks, rows),
    CURRENCY_EVIDENCE,
    context,
  );
  if (!best || best.score < MIN_SCORE) return null;

  const { currency, marks } = best.candidate;
  // Sellers who bill in another dollar than the US one usually say so.
  const isUnambiguous =
    currency === 'USD' || marks.some(({ currencies }) => currencies.length === 1);
  const isSupported = currency === homeCurrency || (isUnambiguous && best.score > MIN_SCORE);
  const confidence =
    isSupported && best.score !== secondBest?.score ? CONFIDENCE.likely : CONFIDENCE.low;
  return createTextReading(currency, confidence, marks.find(isOnTotalRow) ?? marks[0]);
}
