import type { NameCandidate } from './listNameCandidates';
import { isLongWord } from '../vocabulary/findWords';

const LOWER_CASE_INITIAL = /(?:^| )\p{Ll}/gu;
/** A house number or a quantity. */
const LEADING_NUMBER = /^\d{1,5} /;
const MAX_USUAL_NAME_LENGTH = 50;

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
