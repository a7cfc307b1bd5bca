import sumBy from 'lodash/sumBy';

/** A coarse scale on purpose: finer weights would fit the measured receipts and no others. */
export const WEIGHT = { decisive: 6, strong: 4, moderate: 2, weak: 1 } as const;

export interface Evidence<Candidate, Context> {
  isPresent: (candidate: Candidate, context: Context) => boolean;
  /** Negative for evidence against the candidate. */
  weight: number;
}

export interface RankedCandidate<Candidate> {
  candidate: Candidate;
  score: number;
}

/** Sorts by the summed weight of the evidence, highest first. Equal scores keep their order. */
export function rankCandidates<Candidate, Context>(
  candidates: readonly Candidate[],
  evidenceList: readonly Evidence<Candidate, Context>[],
  context: Context,
): RankedCandidate<Candidate>[] {
  return candidates
    .map((candidate) => ({
      candidate,
      score: sumBy(evidenceList, ({ isPresent, weight }) =>
        isPresent(candidate, context) ? weight : 0,
      ),
    }))
    .sort((first, second) => second.score - first.score);
}
