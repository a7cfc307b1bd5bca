import type { AttentionReason } from '@/core/figureQuery';
import type { Receipt } from '@/core/records/receipt';
import { createBusinessReceipt } from '@test/factories/figures';

import { groupByAttentionReason } from './groupByAttentionReason';

const EMPTY_GROUPS = { inbox: [], incomplete: [], rateMissing: [], needsReview: [] };

describe('groupByAttentionReason', () => {
  it.each<[Partial<Receipt>, AttentionReason]>([
    [{ status: 'inbox', date: null }, 'inbox'],
    [{ date: null, currency: 'USD' }, 'incomplete'],
    [{ grossAmount: null }, 'incomplete'],
    [{ currency: 'USD', needsReview: true }, 'rateMissing'],
    [{ needsReview: true }, 'needsReview'],
  ])('lists a receipt with %j only under %s', (overrides, reason) => {
    const receipts = [createBusinessReceipt(overrides)];

    expect(groupByAttentionReason(receipts, 'EUR')).toEqual({
      ...EMPTY_GROUPS,
      [reason]: receipts,
    });
  });

  it('omits complete and deleted receipts', () => {
    const receipts = [createBusinessReceipt(), createBusinessReceipt({ date: null, deletedAt: 1 })];

    expect(groupByAttentionReason(receipts, 'EUR')).toEqual(EMPTY_GROUPS);
  });
});
