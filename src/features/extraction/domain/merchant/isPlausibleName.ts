import sumBy from 'lodash/sumBy';

import { CURRENCY_CODES } from '@/core/currencies';

import { isAddress } from './addresses';
import type { NameCandidate } from './listNameCandidates';
import { filterBySpan } from '../layout/textSpan';
import { hasTerm } from '../vocabulary/findTerms';

/** A rule of asterisks is recognized as a run of letters. */
const REPEATED_LETTER = /(\p{L})\1{3}/iu;
const LABEL_WITH_COLON = /\p{L}[.\s]{0,2}:/u;
const MAIL_ADDRESS = /\w@[\w-]+\./;
const MIN_WORD_LENGTH = 3;
const MIN_LETTER_SHARE = 0.6;

/** Logos and backgrounds are recognized as short fragments among digits and punctuation. */
function isNoise({ name, words }: NameCandidate): boolean {
  const letterCount = sumBy(words, ({ key }) => key.length);
  const hasWord =
    words.some(({ key }) => key.length >= MIN_WORD_LENGTH) || /^[A-Z] ?& ?[A-Z]/.test(name);
  return (
    !hasWord ||
    REPEATED_LETTER.test(name) ||
    letterCount < name.replaceAll(' ', '').length * MIN_LETTER_SHARE
  );
}

/** True for a column heading or a label, such as "Cash sale". */
function hasOnlyLabelWords({ words, terms }: NameCandidate): boolean {
  const isLabeled = words.every((word) => filterBySpan(terms, word).length > 0);
  return isLabeled && !hasTerm(terms, 'businessType');
}

/** True for "Reference: …" and "Contract No.". The colon may be in the next cell. */
function isLabel({ row, start, end, words, terms }: NameCandidate): boolean {
  const endsWithNumberSign = terms.some(
    (term) => term.kind === 'numberSign' && term.end === words.at(-1)?.end,
  );
  return endsWithNumberSign || LABEL_WITH_COLON.test(row.text.slice(start, end + '\t:'.length));
}

function isOtherText(candidate: NameCandidate): boolean {
  const { name, terms } = candidate;
  if (hasTerm(terms, 'bank', 'contact', 'buyer') || MAIL_ADDRESS.test(name)) return true;
  if (hasTerm(terms, 'legalForm')) return false;
  return (
    isLabel(candidate) ||
    CURRENCY_CODES.includes(name) ||
    isAddress(name, terms) ||
    hasOnlyLabelWords(candidate) ||
    hasTerm(terms, 'boilerplate', 'invoiceTitle', 'receiptTitle', 'refund', 'issueDate', 'vat')
  );
}

export function isPlausibleName(candidate: NameCandidate): boolean {
  return !isNoise(candidate) && !isOtherText(candidate);
}
