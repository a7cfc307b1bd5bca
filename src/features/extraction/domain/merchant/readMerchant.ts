import uniq from 'lodash/uniq';

import { listNameCandidates } from './listNameCandidates';
import { isAddress, isPlausibleName, MERCHANT_EVIDENCE } from './merchantEvidence';
import { CONFIDENCE } from '../confidence';
import type { FieldReading } from '../fieldReading';
import { getMedianHeight } from '../layout/boxGeometry';
import { createTextReading } from '../layout/createTextReading';
import type { Row } from '../layout/row';
import type { PrintedDocument } from '../parseDocument';
import { rankCandidates, WEIGHT } from '../rankCandidates';
import { hasTerm } from '../vocabulary/findTerms';
import { findWords } from '../vocabulary/findWords';

const MAX_HEADER_ROW_COUNT = 40;
const MAX_DOMAIN_COUNT = 5;
const MIN_LIKELY_SCORE = WEIGHT.strong;
const DOMAIN_NAME = /(?:www ?\. ?|@)([a-z][a-z-]{3,40}) ?\./gi;

function listDomainKeys(rows: readonly Row[]): string[] {
  const text = rows.map((row) => row.text).join('\n');
  const domainNames = uniq(Array.from(text.matchAll(DOMAIN_NAME), ([, name = '']) => name));
  return domainNames.slice(0, MAX_DOMAIN_COUNT).map((name) =>
    findWords(name)
      .map(({ key }) => key)
      .join(''),
  );
}

function countWords(rows: readonly Row[]): Map<string, number> {
  const wordCounts = new Map<string, number>();
  for (const { key } of rows.flatMap(({ words }) => words))
    wordCounts.set(key, (wordCounts.get(key) ?? 0) + 1);
  return wordCounts;
}

export function readMerchant({ rows, amounts }: PrintedDocument): FieldReading<string> | null {
  const firstPrice = amounts.find(({ isMissingFraction }) => !isMissingFraction);
  const headerRowCount = Math.min(firstPrice?.row.index ?? Infinity, MAX_HEADER_ROW_COUNT);
  const candidates = listNameCandidates(rows, headerRowCount).filter(isPlausibleName);
  const [best] = rankCandidates(candidates, MERCHANT_EVIDENCE, {
    rows,
    headerRowCount,
    firstName: candidates[0],
    firstAddressRow: rows
      .slice(0, headerRowCount)
      .find(({ text, terms }) => isAddress(text, terms) || hasTerm(terms, 'contact')),
    medianLineHeight: getMedianHeight(rows[0]?.page.lines.map(({ box }) => box) ?? []),
    domainKeys: listDomainKeys(rows),
    wordCounts: countWords(rows),
  });
  if (!best || best.score <= 0) return null;

  const confidence = best.score >= MIN_LIKELY_SCORE ? CONFIDENCE.likely : CONFIDENCE.doubtful;
  return createTextReading(best.candidate.name, confidence, best.candidate);
}
