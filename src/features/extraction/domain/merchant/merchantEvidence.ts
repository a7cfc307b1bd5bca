import type { DomainName } from './findDomainNames';
import { findLabeledParty } from './findLabeledParty';
import type { NameCandidate } from './listNameCandidates';
import { isPoorlyRecognized } from '../layout/createTextReading';
import type { Row } from '../layout/row';
import { type Evidence, WEIGHT } from '../rankCandidates';
import { hasTerm } from '../vocabulary/findTerms';
import { isLongWord } from '../vocabulary/findWords';

export interface MerchantContext {
  rows: readonly Row[];
  /** The number of rows above the first price. */
  headerRowCount: number;
  /** The first well-formed name in the top row or above the address, or else anywhere. */
  firstName: NameCandidate | undefined;
  /** The first row with an address, a phone number or a tax ID. */
  firstAddressRow: Row | undefined;
  medianLineHeight: number;
  domainNames: readonly DomainName[];
  wordCounts: ReadonlyMap<string, number>;
}

const LOWER_CASE_INITIAL = /(?:^| )\p{Ll}/gu;
/** A house number or a quantity. */
const LEADING_NUMBER = /^\d{1,5} /;
const MAX_USUAL_NAME_LENGTH = 50;
const MIN_LARGE_PRINT_RATIO = 1.3;
const MAX_ROWS_ABOVE_ADDRESS = 3;

function hasLegalForm({ terms, words }: NameCandidate): boolean {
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

function matchesDomain({ words }: NameCandidate, { domainNames }: MerchantContext): boolean {
  const nameKey = words.map(({ key }) => key).join('');
  return domainNames.some(
    ({ key }) => nameKey.includes(key) || (words.some(isLongWord) && key.startsWith(nameKey)),
  );
}

function isRepeated({ words }: NameCandidate, { wordCounts }: MerchantContext): boolean {
  const firstWord = words.find(isLongWord);
  return (wordCounts.get(firstWord?.key ?? '') ?? 0) > 1;
}

/** A name is short, capitalized and made of real words. Sentences and recognition noise are not. */
export function isWellFormed({ name, words }: NameCandidate): boolean {
  const lowerCaseWordCount = name.match(LOWER_CASE_INITIAL)?.length ?? 0;
  const longWordCount = words.filter(isLongWord).length;
  return (
    name.length <= MAX_USUAL_NAME_LENGTH &&
    !LEADING_NUMBER.test(name) &&
    lowerCaseWordCount <= words.length / 2 &&
    longWordCount >= words.length / 3
  );
}

function hasSeveralWords({ words }: NameCandidate): boolean {
  return words.filter(isLongWord).length > 1;
}

function isBelowHeader({ row }: NameCandidate, { headerRowCount }: MerchantContext): boolean {
  return row.index >= headerRowCount;
}

export const MERCHANT_EVIDENCE: readonly Evidence<NameCandidate, MerchantContext>[] = [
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
  { isPresent: isBelowHeader, weight: -WEIGHT.moderate },
];

/** True if the words show that this is a name, and not only their position. */
export function isDistinctive(candidate: NameCandidate, context: MerchantContext): boolean {
  return [hasSellerLabel, hasLegalForm, hasBusinessType, matchesDomain, isRepeated].some(
    (isPresent) => isPresent(candidate, context),
  );
}
