import { MAX_NAME_WORD_COUNT, type NameCandidate } from './listNameCandidates';
import { getHorizontalOverlap } from '../layout/boxGeometry';
import { filterBySpan } from '../layout/textSpan';
import { hasTerm } from '../vocabulary/findTerms';
import { hasCyrillicLetter } from '../vocabulary/findWords';

const UNOPENED_PARENTHESIS = /^[^(]*\)/;

/** True for "GmbH & Co. KG" and "Cafe & Bistro". */
function isGeneric({ name, words, terms }: NameCandidate): boolean {
  return (
    !/\d/.test(name) &&
    words.every((word) => hasTerm(filterBySpan(terms, word), 'legalForm', 'businessType'))
  );
}

function isContinuation(candidate: NameCandidate): boolean {
  const { name, words, terms } = candidate;
  const startsWithLegalForm = terms.some(
    ({ kind, start }) => kind === 'legalForm' && start === words[0]?.start,
  );
  return (
    isGeneric(candidate) ||
    (startsWithLegalForm && !hasCyrillicLetter(name)) ||
    UNOPENED_PARENTHESIS.test(name)
  );
}

function isWrapped(first: NameCandidate, second: NameCandidate): boolean {
  const isDirectlyBelow =
    second.row.index === first.row.index + 1 &&
    getHorizontalOverlap(first.cell.line.box, second.cell.line.box) > 0;
  return isDirectlyBelow && isContinuation(second);
}

/** Appends each row that cannot stand alone to the name above it. */
export function joinWrappedNames(candidates: readonly NameCandidate[]): NameCandidate[] {
  const names: NameCandidate[] = [];
  for (const candidate of candidates) {
    const previous = names.at(-1);
    if (previous && previous.words.length < MAX_NAME_WORD_COUNT && isWrapped(previous, candidate)) {
      names[names.length - 1] = {
        ...candidate,
        name: `${previous.name} ${candidate.name}`,
        words: [...previous.words, ...candidate.words],
        terms: [...previous.terms, ...candidate.terms],
      };
    } else if (!isGeneric(candidate)) {
      names.push(candidate);
    }
  }
  return names;
}
