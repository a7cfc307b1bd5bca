import { isAddress } from './addresses';
import type { DomainName } from './findDomainNames';
import { findLabeledParty } from './findLabeledParty';
import { isWellFormed } from './isWellFormed';
import type { NameCandidate } from './listNameCandidates';
import { isPoorlyRecognized } from '../layout/createTextReading';
import type { Row } from '../layout/row';
import { filterBySpan } from '../layout/textSpan';
import { type Evidence, WEIGHT } from '../rankCandidates';
import { hasTerm } from '../vocabulary/findTerms';
import { hasCyrillicLetter, isLongWord } from '../vocabulary/findWords';

export interface MerchantContext {
  rows: readonly Row[];
  /** The number of rows above the first price. */
  headerRowCount: number;
  /** The first well-formed name in the top row or above the address, or else anywhere. */
  firstName: NameCandidate | undefined;
  /** The first row with an address, a phone number or a tax ID. */
  firstAddressRow: Row | undefined;
  /** True if a name in the header has a business type, such as "Hotel". */
  hasShopName: boolean;
  medianLineHeight: number;
  domainNames: readonly DomainName[];
  wordCounts: ReadonlyMap<string, number>;
}

const MIN_LARGE_PRINT_RATIO = 1.3;
const MAX_ROWS_ABOVE_ADDRESS = 3;
const MAX_FOOTER_ROW_COUNT = 4;

export function hasLegalForm({ terms, words }: NameCandidate): boolean {
  return hasTerm(terms, 'legalForm') && words.length > 1;
}

function hasBusinessType({ terms }: NameCandidate): boolean {
  return hasTerm(terms, 'businessType');
}

function hasSellerLabel(candidate: NameCandidate, { rows }: MerchantContext): boolean {
  return findLabeledParty(candidate, rows) === 'seller';
}

function isFirstName(candidate: NameCandidate, { firstName }: MerchantContext): boolean {
  return firstName !== undefined && candidate.words[0] === firstName.words[0];
}

export function precedesAddress(
  { row }: NameCandidate,
  { firstAddressRow }: Pick<MerchantContext, 'firstAddressRow'>,
): boolean {
  const distance = (firstAddressRow?.index ?? -1) - row.index;
  return distance >= 0 && distance <= MAX_ROWS_ABOVE_ADDRESS;
}

function isLargePrint({ cell }: NameCandidate, { medianLineHeight }: MerchantContext): boolean {
  return cell.line.box.height >= medianLineHeight * MIN_LARGE_PRINT_RATIO;
}

/** True for "Inh. Petra Lang", which names the person or company behind a shop. */
export function hasOwnerLabel({ terms }: NameCandidate): boolean {
  return hasTerm(terms, 'owner');
}

/** True for the city in "Москва, ул. Лесная 4". */
function startsAddress({ row, cell, words }: NameCandidate): boolean {
  return (
    words.length === 1 &&
    hasCyrillicLetter(cell.line.text) &&
    isAddress(cell.line.text, filterBySpan(row.terms, cell))
  );
}

function matchesDomain({ words }: NameCandidate, { domainNames }: MerchantContext): boolean {
  const nameKey = words.map(({ key }) => key).join('');
  return domainNames.some(
    ({ key }) => nameKey.includes(key) || (words.some(isLongWord) && key.startsWith(nameKey)),
  );
}

/** A repeated "Hotel" or "GmbH" says nothing about the name. */
function isRepeated({ words, terms }: NameCandidate, { wordCounts }: MerchantContext): boolean {
  const firstWord = words.find(
    (word) => isLongWord(word) && !hasTerm(filterBySpan(terms, word), 'legalForm', 'businessType'),
  );
  return (wordCounts.get(firstWord?.key ?? '') ?? 0) > 1;
}

function hasSeveralWords({ words }: NameCandidate): boolean {
  return words.filter(isLongWord).length > 1;
}

function isBelowHeader({ row }: NameCandidate, { headerRowCount }: MerchantContext): boolean {
  return row.index >= headerRowCount;
}

/**
 * If an invoice's letterhead is only a logo, the first name is the buyer's, and the issuer is in the
 * footer. Under the name of a shop or hotel, the footer names only its operator.
 */
function isIssuerInFooter(candidate: NameCandidate, context: MerchantContext): boolean {
  const { rows, hasShopName } = context;
  if (hasShopName) return false;

  const footerRows = rows.slice(candidate.row.index, candidate.row.index + MAX_FOOTER_ROW_COUNT);
  return (
    hasLegalForm(candidate) &&
    isBelowHeader(candidate, context) &&
    footerRows.some(({ terms }) => hasTerm(terms, 'registerEntry'))
  );
}

function isInBody(candidate: NameCandidate, context: MerchantContext): boolean {
  return isBelowHeader(candidate, context) && !isIssuerInFooter(candidate, context);
}

export const MERCHANT_EVIDENCE: readonly Evidence<NameCandidate, MerchantContext>[] = [
  { isPresent: isIssuerInFooter, weight: WEIGHT.decisive },
  { isPresent: hasSellerLabel, weight: WEIGHT.strong },
  { isPresent: hasLegalForm, weight: WEIGHT.strong },
  { isPresent: matchesDomain, weight: WEIGHT.strong },
  { isPresent: hasBusinessType, weight: WEIGHT.moderate },
  { isPresent: isWellFormed, weight: WEIGHT.moderate },
  { isPresent: isFirstName, weight: WEIGHT.moderate },
  { isPresent: precedesAddress, weight: WEIGHT.moderate },
  { isPresent: isLargePrint, weight: WEIGHT.weak },
  { isPresent: isRepeated, weight: WEIGHT.weak },
  { isPresent: hasSeveralWords, weight: WEIGHT.weak },
  { isPresent: isPoorlyRecognized, weight: -WEIGHT.strong },
  { isPresent: startsAddress, weight: -WEIGHT.strong },
  { isPresent: hasOwnerLabel, weight: -WEIGHT.strong },
  { isPresent: isInBody, weight: -WEIGHT.moderate },
];

/** True if a second printing agrees with the name, which makes a misreading unlikely. */
export function isCorroborated(candidate: NameCandidate, context: MerchantContext): boolean {
  return matchesDomain(candidate, context) || isRepeated(candidate, context);
}

/** True if the words show that this is a name, and not only their position. */
export function isDistinctive(candidate: NameCandidate, context: MerchantContext): boolean {
  return [hasSellerLabel, hasLegalForm, hasBusinessType, isCorroborated].some((isPresent) =>
    isPresent(candidate, context),
  );
}
