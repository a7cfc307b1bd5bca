import range from 'lodash/range';

import { createFiledReceipt, createFolder, createReceipt } from '@test/factories/records';

import { listInboxReceipts, listRecentlyAddedReceipts, sortReceiptsByDate } from './receiptLists';

const folder = createFolder();

describe('receipt lists', () => {
  it('lists the active inbox receipts, newest first', () => {
    const receipts = [
      createReceipt({ createdAt: 1 }),
      createReceipt({ createdAt: 2 }),
      createReceipt({ deletedAt: 1 }),
      createFiledReceipt(folder),
    ];

    expect(listInboxReceipts(receipts).map(({ createdAt }) => createdAt)).toEqual([2, 1]);
  });

  it('sorts undated receipts first, then the latest date', () => {
    const receipts = ['2025-12-31', null, '2026-01-01'].map((date) => createReceipt({ date }));

    const dates = sortReceiptsByDate(receipts).map(({ date }) => date);

    expect(dates).toEqual([null, '2026-01-01', '2025-12-31']);
  });

  it('lists receipts that were added together by date', () => {
    const receipts = ['2026-09-01', '2026-11-01', '2026-10-01'].map((date) =>
      createReceipt({ date, createdAt: 1 }),
    );

    const dates = listRecentlyAddedReceipts(receipts).map(({ date }) => date);

    expect(dates).toEqual(['2026-11-01', '2026-10-01', '2026-09-01']);
  });

  it.each([
    [3, [2, 1, 0]],
    [120, range(119, 99)],
  ])('lists at most the 20 newest of %i receipts', (receiptCount, expectedTimestamps) => {
    const receipts = range(receiptCount).map((createdAt) => createReceipt({ createdAt }));

    expect(listRecentlyAddedReceipts(receipts).map(({ createdAt }) => createdAt)).toEqual(
      expectedTimestamps,
    );
  });
});
