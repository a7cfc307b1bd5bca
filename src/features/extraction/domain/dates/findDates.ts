import { type CalendarDate, createCalendarDate } from '@/core/calendarDate';
import { normalizeText } from '@/core/normalizeText';
import type { TaxCountry } from '@/core/records/fields';

import { parseYear } from '../exactValues';
import type { Row, RowSpan } from '../layout/row';
import { areSpansOverlapping, getMatchSpan } from '../layout/textSpan';
import { hasTerm } from '../vocabulary/findTerms';
import { VOCABULARIES } from '../vocabulary/vocabularies';

export interface PrintedDate extends RowSpan {
  value: CalendarDate;
  /** True if day and month could be swapped, so that the tax country decided. */
  isOrderAmbiguous: boolean;
}

interface DateFormat {
  pattern: RegExp;
  /** True if the US prints the month where the pattern has the day. */
  isOrderRegional?: boolean;
  /** True if article and till numbers can look the same. */
  requiresLabel?: boolean;
}

const MONTHS_BY_NAME = new Map(
  VOCABULARIES.flatMap(({ months }) =>
    months.flatMap((names, index) =>
      normalizeText(names)
        .split(', ')
        .map((name) => [name, index + 1] as const),
    ),
  ),
);

const DAY = String.raw`(?<day>[0-3]?\d)`;
const ORDINAL_DAY = `${DAY}(?:st|nd|rd|th|[º»"])?`;
const MONTH = String.raw`(?<month>[0-3]?\d)`;
const MONTH_NAME = '(?<month>[a-zäа-я]{3,10})';
const FULL_YEAR = String.raw`(?<year>20\d\d)`;
/** Two digits are no year if they start a time or an amount, or if the year follows them. */
const YEAR = String.raw`(?<year>20\d\d|\d\d(?![:.,]\d|, 20\d\d))`;
const END_OF_INTEGER = String.raw`(?!\d|[.,]\d\d\b)`;
const GAP = String.raw`[\s.,/'’”"-]{0,3}`;

function createPattern(source: string): RegExp {
  // A date is no part of a longer number, but tills do print the time directly after it.
  return new RegExp(String.raw`(?<![\d#]|\d[.,/:])${source}(?:(?!\d)|(?=\d\d:\d\d))`, 'gi');
}

/** Where two formats match the same text, the earlier one wins. */
const DATE_FORMATS: readonly DateFormat[] = [
  { pattern: createPattern(`${FULL_YEAR}[-/.年]${MONTH}[-/.月]${DAY}`) },
  { pattern: createPattern(String.raw`${DAY} ?\. ?${MONTH} ?[.,] ?${YEAR}`) },
  { pattern: createPattern(`${DAY}, ?${MONTH}[.,] ?${FULL_YEAR}`) },
  { pattern: createPattern(`${DAY} ?/ ?${MONTH} ?/ ?${YEAR}`), isOrderRegional: true },
  {
    pattern: createPattern(String.raw`(?<!\w-)${DAY}-${MONTH}-${YEAR}(?!-\d)`),
    isOrderRegional: true,
  },
  {
    pattern: createPattern(`${ORDINAL_DAY}${GAP}(?:de |of )?${MONTH_NAME}${GAP}(?:del? )?${YEAR}`),
  },
  {
    pattern: createPattern(
      String.raw`\b${MONTH_NAME}${GAP}${ORDINAL_DAY}${END_OF_INTEGER}${GAP}${YEAR}`,
    ),
  },
  // The C library's default: `Jun 24 20:49:53 2026`.
  { pattern: createPattern(String.raw`\b${MONTH_NAME} ${DAY} [\d:]{5,8} ${FULL_YEAR}`) },
  {
    pattern: createPattern(String.raw`${FULL_YEAR}(?<month>\d\d)(?<day>\d\d)`),
    requiresLabel: true,
  },
  {
    pattern: createPattern(`${DAY} ${MONTH} ${FULL_YEAR}`),
    isOrderRegional: true,
    requiresLabel: true,
  },
];
/** A day and a year. Most rows have none, and this test is cheaper than the formats. */
const POSSIBLE_DATE = /\d\D{0,20}\d\d/;

function parseMonth(text: string): number {
  return MONTHS_BY_NAME.get(normalizeText(text)) ?? Number(text);
}

/** Returns the days that the match can mean, the one that `taxCountry` would mean first. */
function listInterpretations(
  match: RegExpExecArray,
  format: DateFormat,
  taxCountry: TaxCountry,
): CalendarDate[] {
  const { year = '', month = '', day = '' } = match.groups ?? {};
  const dates = [createCalendarDate(parseYear(year), parseMonth(month), Number(day))];
  if (format.isOrderRegional) {
    dates.push(createCalendarDate(parseYear(year), Number(day), Number(month)));
  }
  if (taxCountry === 'US') dates.reverse();
  return dates.filter((date) => date !== null);
}

export function findDates(row: Row, taxCountry: TaxCountry): PrintedDate[] {
  if (!POSSIBLE_DATE.test(row.text)) return [];

  const dates: PrintedDate[] = [];
  const hasLabel = hasTerm(row.terms, 'date', 'issueDate');
  for (const format of DATE_FORMATS.filter(({ requiresLabel }) => hasLabel || !requiresLabel)) {
    for (const match of row.text.matchAll(format.pattern)) {
      const span = getMatchSpan(match);
      const [value, swappedValue = value] = listInterpretations(match, format, taxCountry);
      if (value && !dates.some((date) => areSpansOverlapping(date, span))) {
        dates.push({ ...span, row, value, isOrderAmbiguous: swappedValue !== value });
      }
    }
  }
  return dates.sort((first, second) => first.start - second.start);
}
