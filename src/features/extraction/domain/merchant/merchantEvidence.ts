import sumBy from 'lodash/sumBy';

import type { NameCandidate } from './listNameCandidates';
import { getHorizontalOverlap } from '../layout/boxGeometry';
import type { Row } from '../layout/row';
import { filterBySpan } from '../layout/textSpan';
import { type Evidence, WEIGHT } from '../rankCandidates';
import { hasTerm, type Term } from '../vocabulary/findTerms';
import type { TermKind } from '../vocabulary/vocabulary';

export interface MerchantContext {
  rows: readonly Row[];
  /** The number of rows above the first price. */
  headerRowCount: number;
  firstName: NameCandidate | undefined;
  /** The first row with an address, a phone number or a tax ID. */
  firstAddressRow: Row | undefined;
  medianLineHeight: number;
  /** The word keys of the domain names in web and mail addresses. */
  domainKeys: readonly string[];
  wordCounts: ReadonlyMap<string, number>;
}

const POSTAL_CODE = /(?<![\d-])\d{5,6}[ ,-]{1,3}\p{L}{1,2}|\b[A-Z]{2},? \d{5}\b/u;
const STREET_WITH_NUMBER = /(?:stra(?:ß|ss)e|str\.|weg|platz|allee|gasse) ?\d|^C\/|^No\.? ?\d/i;
const MIN_WORD_LENGTH = 4;
const MIN_LETTER_SHARE = 0.6;
const MIN_LARGE_PRINT_RATIO = 1.3;
const MAX_ROWS_ABOVE_ADDRESS = 3;
const MAX_ROWS_BELOW_LABEL = 3;

export function isAddress(text: string, terms: readonly Term[]): boolean {
  return (
    (hasTerm(terms, 'street') && /\d/.test(text)) ||
    POSTAL_CODE.test(text) ||
    STREET_WITH_NUMBER.test(text)
  );
}

function hasLegalForm({ terms, words }: NameCandidate): boolean {
  return hasTerm(terms, 'legalForm') && words.length > 1;
}

function hasBusinessType({ terms }: NameCandidate): boolean {
  return hasTerm(terms, 'businessType');
}

/** Logos and backgrounds are recognized as short fragments among digits and punctuation. */
function isNoise({ name, words }: NameCandidate): boolean {
  const letterCount = sumBy(words, ({ key }) => key.length);
  const hasRealWord =
    words.some(({ key }) => key.length >= MIN_WORD_LENGTH) || /^[\p{Lu}&. ()]{3,}$/u.test(name);
  return !hasRealWord || letterCount < name.replaceAll(' ', '').length * MIN_LETTER_SHARE;
}

function isOtherText(candidate: NameCandidate): boolean {
  const { name, terms } = candidate;
  if (hasTerm(terms, 'bank', 'contact', 'buyer')) return true;
  if (hasLegalForm(candidate)) return false;
  return (
    name.includes(':') ||
    isAddress(name, terms) ||
    hasTerm(
      terms,
      'boilerplate',
      'invoiceTitle',
      'receiptTitle',
      'refund',
      'date',
      'issueDate',
      'total',
      'finalTotal',
      'subtotal',
      'vat',
    )
  );
}

export function isPlausibleName(candidate: NameCandidate): boolean {
  return !isNoise(candidate) && !isOtherText(candidate);
}

function isLabeledAs(kind: TermKind, { row, cell }: NameCandidate, rows: readonly Row[]): boolean {
  const cellBefore = row.cells[row.cells.indexOf(cell) - 1];
  const termsBefore = filterBySpan(row.terms, { start: (cellBefore ?? cell).start, end: cell.end });
  const termsAbove = rows
    .slice(Math.max(0, row.index - MAX_ROWS_BELOW_LABEL), row.index)
    .filter(({ terms }) => hasTerm(terms, 'seller', 'buyer'))
    .flatMap(({ cells, terms }) =>
      cells
        .filter(({ line }) => getHorizontalOverlap(line.box, cell.line.box) > 0)
        .flatMap((heading) =>
          filterBySpan(terms, heading).filter(({ end }) => end >= heading.end - 2),
        ),
    );
  return (
    [...termsAbove, ...termsBefore].findLast(
      (term) => term.kind === 'seller' || term.kind === 'buyer',
    )?.kind === kind
  );
}

function hasSellerLabel(candidate: NameCandidate, { rows }: MerchantContext): boolean {
  return isLabeledAs('seller', candidate, rows);
}

function hasBuyerLabel(candidate: NameCandidate, { rows }: MerchantContext): boolean {
  return isLabeledAs('buyer', candidate, rows);
}

function isFirstName(candidate: NameCandidate, { firstName }: MerchantContext): boolean {
  return candidate === firstName;
}

function precedesAddress({ row }: NameCandidate, { firstAddressRow }: MerchantContext): boolean {
  const distance = (firstAddressRow?.index ?? -1) - row.index;
  return distance >= 0 && distance <= MAX_ROWS_ABOVE_ADDRESS;
}

function isLargePrint({ cell }: NameCandidate, { medianLineHeight }: MerchantContext): boolean {
  return cell.line.box.height >= medianLineHeight * MIN_LARGE_PRINT_RATIO;
}

function matchesDomain({ words }: NameCandidate, { domainKeys }: MerchantContext): boolean {
  const nameKey = words.map(({ key }) => key).join('');
  return domainKeys.some(
    (domainKey) => nameKey.includes(domainKey) || domainKey.startsWith(nameKey),
  );
}

function isRepeated({ words }: NameCandidate, { wordCounts }: MerchantContext): boolean {
  const firstWord = words.find(({ key }) => key.length >= MIN_WORD_LENGTH);
  return (wordCounts.get(firstWord?.key ?? '') ?? 0) > 1;
}

function startsInLowerCase({ name }: NameCandidate): boolean {
  return /^\p{Ll}/u.test(name);
}

function isBelowHeader({ row }: NameCandidate, { headerRowCount }: MerchantContext): boolean {
  return row.index >= headerRowCount;
}

export const MERCHANT_EVIDENCE: readonly Evidence<NameCandidate, MerchantContext>[] = [
  { isPresent: hasSellerLabel, weight: WEIGHT.decisive },
  { isPresent: hasLegalForm, weight: WEIGHT.strong },
  { isPresent: matchesDomain, weight: WEIGHT.strong },
  { isPresent: hasBusinessType, weight: WEIGHT.moderate },
  { isPresent: isFirstName, weight: WEIGHT.moderate },
  { isPresent: precedesAddress, weight: WEIGHT.moderate },
  { isPresent: isLargePrint, weight: WEIGHT.weak },
  { isPresent: isRepeated, weight: WEIGHT.weak },
  { isPresent: startsInLowerCase, weight: -WEIGHT.moderate },
  { isPresent: isBelowHeader, weight: -WEIGHT.moderate },
  { isPresent: hasBuyerLabel, weight: -WEIGHT.decisive },
];
