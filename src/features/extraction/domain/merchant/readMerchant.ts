import capitalize from 'lodash/capitalize';

import { findCityKeys, isAddress } from './addresses';
import { findDomainNames } from './findDomainNames';
import { findLabeledParty } from './findLabeledParty';
import { isPlausibleName } from './isPlausibleName';
import { isWellFormed } from './isWellFormed';
import { joinWrappedNames } from './joinWrappedNames';
import { listNameCandidates, type NameCandidate } from './listNameCandidates';
import {
  isDistinctive,
  MERCHANT_EVIDENCE,
  type MerchantContext,
  precedesAddress,
} from './merchantEvidence';
import { rateNameConfidence } from './rateNameConfidence';
import { CONFIDENCE } from '../confidence';
import type { FieldReading } from '../fieldReading';
import { getMedianHeight } from '../layout/boxGeometry';
import { createTextReading } from '../layout/createTextReading';
import type { Row } from '../layout/row';
import type { PrintedDocument } from '../parseDocument';
import { rankCandidates } from '../rankCandidates';
import { hasTerm } from '../vocabulary/findTerms';

const MAX_HEADER_ROW_COUNT = 40;

function countWords(rows: readonly Row[]): Map<string, number> {
  const wordCounts = new Map<string, number>();
  for (const { key } of rows.flatMap(({ words }) => words)) {
    wordCounts.set(key, (wordCounts.get(key) ?? 0) + 1);
  }
  return wordCounts;
}

function listSellerNames(
  printedDocument: PrintedDocument,
  headerRowCount: number,
): NameCandidate[] {
  const { rows } = printedDocument;
  const cityKeys = findCityKeys(rows.slice(0, headerRowCount));
  const isCity = ({ words }: NameCandidate): boolean => words.every(({ key }) => cityKeys.has(key));
  return joinWrappedNames(
    listNameCandidates(printedDocument, headerRowCount).filter(
      (name) => isPlausibleName(name) && !isCity(name) && findLabeledParty(name, rows) !== 'buyer',
    ),
  );
}

function createContext(
  rows: readonly Row[],
  headerRowCount: number,
  candidates: readonly NameCandidate[],
): MerchantContext {
  const names = candidates.filter(isWellFormed);
  const firstAddressRow = rows
    .slice(0, headerRowCount)
    .find(({ text, terms }) => isAddress(text, terms) || hasTerm(terms, 'contact'));
  const heading = names.find(
    (name) => name.row.index === 0 || precedesAddress(name, { firstAddressRow }),
  );
  return {
    rows,
    headerRowCount,
    firstName: heading ?? names[0],
    firstAddressRow,
    hasShopName: names.some(
      ({ row, terms }) => row.index < headerRowCount && hasTerm(terms, 'businessType'),
    ),
    medianLineHeight: getMedianHeight(rows[0]?.page.lines.map(({ box }) => box) ?? []),
    domainNames: findDomainNames(rows),
    wordCounts: countWords(rows),
  };
}

/** A logo or a greeting may have only the first words of "Blue Heron Bakery". */
function completeName(
  shortName: NameCandidate,
  candidates: readonly NameCandidate[],
): NameCandidate {
  if (hasTerm(shortName.terms, 'businessType')) return shortName;
  return (
    candidates.find(
      ({ name, terms }) => name.startsWith(`${shortName.name} `) && hasTerm(terms, 'businessType'),
    ) ?? shortName
  );
}

/** Falls back to the web address, because many shops print their name only as a logo. */
export function readMerchant(printedDocument: PrintedDocument): FieldReading<string> | null {
  const { rows, amounts } = printedDocument;
  const firstPrice = amounts.find(({ isMissingFraction }) => !isMissingFraction);
  const headerRowCount = Math.min(firstPrice?.row.index ?? Infinity, MAX_HEADER_ROW_COUNT);
  const candidates = listSellerNames(printedDocument, headerRowCount);
  const context = createContext(rows, headerRowCount, candidates);
  const [best, ...otherNames] = rankCandidates(candidates, MERCHANT_EVIDENCE, context);

  const website = context.domainNames.find(({ isWebsite }) => isWebsite);
  if (website && !(best && isDistinctive(best.candidate, context))) {
    return createTextReading(capitalize(website.name), CONFIDENCE.low, website);
  }
  if (!best || best.score <= 0) return null;

  const fullName = completeName(best.candidate, candidates);
  return createTextReading(fullName.name, rateNameConfidence(best, otherNames, context), fullName);
}
