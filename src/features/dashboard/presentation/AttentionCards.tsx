import chunk from 'lodash/chunk';
import type { ReactElement } from 'react';

import { EqualColumns } from '@/components/layout/EqualColumns';
import type { AttentionReason } from '@/core/figureQuery';
import type { FigureSource } from '@/features/summary/domain/figureSource';
import { groupByAttentionReason } from '@/features/summary/domain/groupByAttentionReason';

import { AttentionCard } from './AttentionCard';

const REASONS: readonly AttentionReason[] = ['inbox', 'needsReview', 'rateMissing', 'incomplete'];
const CARDS_PER_ROW = 2;

/** Covers all years and areas, so that no filter hides a receipt that needs user action. */
export function AttentionCards({ source }: { source: FigureSource }): ReactElement[] {
  const receipts = groupByAttentionReason(source.receipts, source.taxSettings.baseCurrency);
  const reasons = REASONS.filter((reason) => receipts[reason].length > 0);

  return chunk(reasons, CARDS_PER_ROW).map((rowReasons, rowIndex) => (
    <EqualColumns key={rowIndex}>
      {rowReasons.map((reason) => (
        <AttentionCard key={reason} reason={reason} receiptCount={receipts[reason].length} />
      ))}
    </EqualColumns>
  ));
}
