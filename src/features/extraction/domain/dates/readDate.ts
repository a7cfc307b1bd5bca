import countBy from 'lodash/countBy';
import uniqBy from 'lodash/uniqBy';

import { type CalendarDate, getYear } from '@/core/calendarDate';

import type { PrintedDate } from './findDates';
import type { AmountRole } from '../amounts/classifyLabel';
import { CONFIDENCE } from '../confidence';
import type { FieldReading } from '../fieldReading';
import { createTextReading } from '../layout/createTextReading';
import { findHeadingTerms } from '../layout/findHeadingTerms';
import { filterBySpan } from '../layout/textSpan';
import type { PrintedDocument } from '../parseDocument';
import { type Evidence, rankCandidates, type RankedCandidate, WEIGHT } from '../rankCandidates';
import { hasTerm, type Term } from '../vocabulary/findTerms';

interface DateCandidate extends PrintedDate {
  label: Term[];
  printCount: number;
  isInItemRow: boolean;
}

const ITEM_ROLES: readonly AmountRole[] = ['item', 'vat', 'surcharge'];
const MAX_LABEL_LENGTH = 45;
const MAX_AGE_YEARS = 20;
const TIME_OF_DAY = /(?<!\d)[0-2]?\d: ?[0-5]\d/;
const TIME_RANGE = /\d:\d\d [-–] \d\d?:\d\d/;
const RANGE_END_AFTER = /^ ?(?:[-–]|bis|to|al?|по) ?\d{1,2}[./]\d{1,2}[./]/i;
const RANGE_START_BEFORE = /\d[./]\d{1,4}\.? ?(?:[-–]|bis|to|al?|по) ?$/i;

function hasIssueDateLabel({ label }: DateCandidate): boolean {
  return hasTerm(label, 'issueDate');
}

function hasOtherDateLabel(date: DateCandidate): boolean {
  return hasTerm(date.label, 'otherDate') && !hasIssueDateLabel(date);
}

function hasPlainLabel(date: DateCandidate): boolean {
  return hasTerm(date.label, 'date', 'invoiceTitle', 'receiptTitle') && !hasOtherDateLabel(date);
}

/** A till prints one time. A time range belongs to a trip or a rental. */
function hasTimeOfDay({ row }: DateCandidate): boolean {
  return TIME_OF_DAY.test(row.text) && !TIME_RANGE.test(row.text);
}

function isRepeated({ printCount }: DateCandidate): boolean {
  return printCount > 1;
}

/** A hotel dates each night, and a doctor each visit. */
function datesItem({ isInItemRow }: DateCandidate): boolean {
  return isInItemRow;
}

function isPartOfRange({ row, start, end }: DateCandidate): boolean {
  return (
    RANGE_END_AFTER.test(row.text.slice(end)) || RANGE_START_BEFORE.test(row.text.slice(0, start))
  );
}

function isImplausible({ value }: DateCandidate, { today }: PrintedDocument): boolean {
  return value > today || getYear(today) - getYear(value) > MAX_AGE_YEARS;
}

const DATE_EVIDENCE: readonly Evidence<DateCandidate, PrintedDocument>[] = [
  { isPresent: hasIssueDateLabel, weight: WEIGHT.decisive },
  { isPresent: hasPlainLabel, weight: WEIGHT.moderate },
  { isPresent: hasTimeOfDay, weight: WEIGHT.moderate },
  { isPresent: isRepeated, weight: WEIGHT.weak },
  { isPresent: datesItem, weight: -WEIGHT.moderate },
  { isPresent: isPartOfRange, weight: -WEIGHT.moderate },
  { isPresent: hasOtherDateLabel, weight: -WEIGHT.strong },
  { isPresent: isImplausible, weight: -WEIGHT.decisive },
];

/** The label is in the nearest cell with terms to the left of the date, or else above it. */
function findLabel(
  date: PrintedDate,
  previousDate: PrintedDate | undefined,
  { rows }: PrintedDocument,
): Term[] {
  const { row } = date;
  const previousEnd = previousDate?.row === row ? previousDate.end : 0;
  const start = Math.max(previousEnd, date.start - MAX_LABEL_LENGTH);
  const precedingTerms = filterBySpan(row.terms, { start, end: date.start });
  const label = row.cells
    .map((cell) => filterBySpan(precedingTerms, cell))
    .findLast((terms) => terms.length > 0);
  const isBelowDate = previousDate?.row.index === row.index - 1;
  return label ?? (isBelowDate ? [] : findHeadingTerms(date, rows));
}

function listCandidates(printedDocument: PrintedDocument): DateCandidate[] {
  const { dates, amounts } = printedDocument;
  const firstAmounts = uniqBy(amounts, ({ row }) => row);
  const itemRows = new Set(
    firstAmounts.filter(({ role }) => ITEM_ROLES.includes(role)).map(({ row }) => row),
  );
  const printCounts = countBy(dates, ({ value }) => value);
  return dates.map((date, index) => ({
    ...date,
    label: findLabel(date, dates[index - 1], printedDocument),
    printCount: printCounts[date.value] ?? 0,
    isInItemRow: itemRows.has(date.row),
  }));
}

/** True for `04/09/2026` in dollars outside the US, or in another currency in the US. */
function hasForeignOrder(date: DateCandidate, { taxCountry, currency }: PrintedDocument): boolean {
  return date.isOrderAmbiguous && (taxCountry === 'US') !== (currency === 'USD');
}

function rateConfidence(
  best: RankedCandidate<DateCandidate>,
  secondBestScore: number,
  printedDocument: PrintedDocument,
): number {
  const { candidate, score } = best;
  const isLowConfidence =
    score < 0 ||
    score === secondBestScore ||
    isImplausible(candidate, printedDocument) ||
    hasForeignOrder(candidate, printedDocument);
  if (isLowConfidence) return CONFIDENCE.low;
  return isRepeated(candidate) ? CONFIDENCE.confirmed : CONFIDENCE.likely;
}

export function readDate(printedDocument: PrintedDocument): FieldReading<CalendarDate> | null {
  const ranking = rankCandidates(listCandidates(printedDocument), DATE_EVIDENCE, printedDocument);
  const [best] = ranking;
  if (!best) return null;

  const secondBest = ranking.find(({ candidate }) => candidate.value !== best.candidate.value);
  const confidence = rateConfidence(best, secondBest?.score ?? -Infinity, printedDocument);
  return createTextReading(best.candidate.value, confidence, best.candidate);
}
