import type { Receipt } from '@/core/records/receipt';
import { createReceipt } from '@test/factories/records';

import { findDuplicate, findDuplicates } from './duplicates';

const FILE_HASH = 'a'.repeat(64);

describe('findDuplicate', () => {
  it('matches the same file with different values', () => {
    const existingReceipt = createReceipt({ fileHash: FILE_HASH });
    const receipt = createReceipt({ fileHash: FILE_HASH, grossAmount: null });

    expect(findDuplicate(receipt, [existingReceipt])).toEqual({
      existingReceipt,
      reason: 'sameFile',
    });
  });

  it('matches the same date, amount and merchant in another spelling', () => {
    const receipt = createReceipt({ merchant: ' PAPETERIE  Sommer-feld' });

    expect(findDuplicate(receipt, [createReceipt()])?.reason).toBe('sameValues');
  });

  it.each<Partial<Receipt>>([
    { date: '2026-08-17' },
    { grossAmount: -2380 },
    { merchant: 'Taxi Nordstern' },
    { deletedAt: 1 },
  ])('does not match a receipt with %j', (overrides) => {
    expect(findDuplicate(createReceipt(), [createReceipt(overrides)])).toBeNull();
  });

  it.each(['date', 'grossAmount', 'merchant'])('does not match on a null %s', (name) => {
    const overrides = { [name]: null };

    expect(findDuplicate(createReceipt(overrides), [createReceipt(overrides)])).toBeNull();
  });

  it.each<[string, Partial<Receipt>]>([
    ['is still in the Inbox', { status: 'inbox' }],
    ['was saved anyway', { status: 'filed', isDuplicateConfirmed: true }],
  ])('does not report the original when its newer copy %s', (_description, overrides) => {
    const copy = createReceipt({ createdAt: 2, ...overrides });

    expect(findDuplicate(createReceipt({ createdAt: 1 }), [copy])).toBeNull();
  });

  it('reports an older receipt that matches a newer filed one', () => {
    const filedReceipt = createReceipt({ createdAt: 2, status: 'filed' });

    expect(findDuplicate(createReceipt({ createdAt: 1 }), [filedReceipt])?.existingReceipt).toBe(
      filedReceipt,
    );
  });
});

describe('findDuplicates', () => {
  it.each([
    ['at different times', [1, 2, 3]],
    ['at the same time', [1, 1, 1]],
  ])('reports all but the first of equal receipts created %s', (_description, timestamps) => {
    const receipts = timestamps.map((createdAt, index) =>
      createReceipt({ id: `${index}`, createdAt }),
    );

    expect([...findDuplicates(receipts, receipts).keys()]).toEqual(['1', '2']);
  });
});
