import capitalize from 'lodash/capitalize';

import { findDomainNames } from './findDomainNames';
import { isAddress, isPlausibleName } from './isPlausibleName';
import { joinWrappedNames, listNameCandidates, type NameCandidate } from './listNameCandidates';
import { hasBuyerLabel, isWellFormed, MERCHANT_EVIDENCE } from './merchantEvidence';
import { CONFIDENCE } from '../confidence';
import type { FieldReading } from '../fieldReading';
import { getMedianHeight } from '../layout/boxGeometry';
import { createTextReading } from '../layout/createTextReading';
import type { Row } from '../layout/row';
import type { PrintedDocument } from '../parseDocument';
import { rankCandidates, type RankedCandidate, WEIGHT } from '../rankCandidates';
import { hasTerm } from '../vocabulary/findTerms';

const MAX_HEADER_ROW_COUNT = 40;
const MIN_LIKELY_SCORE = WEIGHT.decisive;

function countWords(rows: readonly Row[]): Map<string, number> {
  const wordCounts = new Map<string, number>();
  for (const { key } of rows.flatMap(({ words }) => words))
    wordCounts.set(key, (wordCounts.get(key) ?? 0) + 1);
  return wordCounts;
}

function rankNames(
  printedDocument: PrintedDocument,
  domainKeys: readonly string[],
): RankedCandidate<NameCandidate>[] {
  const { rows, amounts } = printedDocument;
  const firstPrice = amounts.find(({ isMissingFraction }) => !isMissingFraction);
  const headerRowCount = Math.min(firstPrice?.row.index ?? Infinity, MAX_HEADER_ROW_COUNT);
  const candidates = joinWrappedNames(
    listNameCandidates(printedDocument, headerRowCount).filter(
      (candidate) => isPlausibleName(candidate) && !hasBuyerLabel(candidate, rows),
    ),
  );
  return rankCandidates(candidates, MERCHANT_EVIDENCE, {
    rows,
    headerRowCount,
    firstName: candidates.find(isWellFormed),
    firstAddressRow: rows
      .slice(0, headerRowCount)
      .find(({ text, terms }) => isAddress(text, terms) || hasTerm(terms, 'contact')),
    medianLineHeight: getMedianHeight(rows[0]?.page.lines.map(({ box }) => box) ?? []),
    domainKeys,
    wordCounts: countWords(rows),
  });
}

/** Falls back to the web address, because many shops print their name only as a logo. */
export function readMerchant(printedDocument: PrintedDocument): FieldReading<string> | null {
  const domainNames = findDomainNames(printedDocument.rows);
  const [best, rival] = rankNames(
    printedDocument,
    domainNames.map(({ key }) => key),
  );
  const isSoleHeading = best?.candidate.row.index === 0 && !rival && domainNames.length === 0;
  if (best && (best.score >= MIN_LIKELY_SCORE || isSoleHeading)) {
    return createTextReading(best.candidate.name, CONFIDENCE.likely, best.candidate);
  }

  const website = domainNames.find(({ isWebsite }) => isWebsite);
  if (website) return createTextReading(capitalize(website.name), CONFIDENCE.doubtful, website);
  if (!best || best.score <= 0) return null;
  return createTextReading(best.candidate.name, CONFIDENCE.doubtful, best.candidate);
}
