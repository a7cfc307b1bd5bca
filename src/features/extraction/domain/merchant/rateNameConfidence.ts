import type { NameCandidate } from './listNameCandidates';
import {
  hasLegalForm,
  hasOwnerLabel,
  isCorroborated,
  type MerchantContext,
} from './merchantEvidence';
import { CONFIDENCE } from '../confidence';
import { type RankedCandidate, WEIGHT } from '../rankCandidates';

type RankedName = RankedCandidate<NameCandidate>;

const MIN_LIKELY_SCORE = WEIGHT.decisive + WEIGHT.weak;
const MIN_LEAD = WEIGHT.moderate;
const MISREADING_PATTERNS: readonly RegExp[] = [
  // A character that names do not contain.
  /[^\p{L}\d .,&'’"«»“”()+/!#№-]/u,
  // A lost or misread initial.
  /^\p{Ll}/u,
  // A lone digit, as `&` is misread, or a trailing fragment.
  / \d | (?:\d|\p{Ll}{1,2})$/u,
];
/** A word, an abbreviation or a number. */
const READABLE_TEXT = /\p{L}{4}|\p{Lu}{3}|\d{2}/u;
const MIN_NOISY_FRAGMENT_COUNT = 3;
const NEARBY_ROW_COUNT = 5;

function looksMisread({ name }: NameCandidate): boolean {
  return MISREADING_PATTERNS.some((pattern) => pattern.test(name));
}

/** Unreadable fragments around a name show a blurred photo or a logo. */
function hasNoiseNearby({ row }: NameCandidate, { rows }: MerchantContext): boolean {
  const fragments = rows
    .slice(Math.max(0, row.index - NEARBY_ROW_COUNT), row.index + NEARBY_ROW_COUNT + 1)
    .flatMap(({ cells }) => cells)
    .filter(({ line }) => /\p{L}/u.test(line.text) && !READABLE_TEXT.test(line.text));
  return fragments.length >= MIN_NOISY_FRAGMENT_COUNT;
}

/** Another company's name counts whatever its score, because the best name may be the buyer's. */
function hasCompetingName(best: RankedName, otherNames: readonly RankedName[]): boolean {
  return otherNames.some(
    ({ candidate, score }) =>
      best.score - score < MIN_LEAD || (hasLegalForm(candidate) && !hasOwnerLabel(candidate)),
  );
}

function hasEnoughEvidence({ candidate, score }: RankedName, secondBestScore: number): boolean {
  const isClearHeading = candidate.row.index === 0 && score - secondBestScore >= MIN_LEAD;
  return score >= MIN_LIKELY_SCORE || isClearHeading;
}

/** No arithmetic can check a name, so one that is printed only once needs stricter evidence. */
export function rateNameConfidence(
  best: RankedName,
  otherNames: readonly RankedName[],
  context: MerchantContext,
): number {
  const { candidate } = best;
  if (!hasEnoughEvidence(best, otherNames[0]?.score ?? 0)) return CONFIDENCE.low;
  if (isCorroborated(candidate, context)) return CONFIDENCE.likely;

  const isLowConfidence =
    looksMisread(candidate) ||
    hasNoiseNearby(candidate, context) ||
    hasCompetingName(best, otherNames);
  return isLowConfidence ? CONFIDENCE.low : CONFIDENCE.likely;
}
