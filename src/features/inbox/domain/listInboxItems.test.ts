import type { Receipt } from '@/core/records/receipt';
import { createFiledReceipt, createFolder, createReceipt } from '@test/factories/records';

import { listInboxItems } from './listInboxItems';

const folder = createFolder();
const filedReceipt = createFiledReceipt(folder, { date: '2026-01-10', category: 'officeSupplies' });

describe('listInboxItems', () => {
  it('suggests the folder and category that the merchant was filed with', () => {
    const [item] = listInboxItems([filedReceipt, createReceipt()], [folder]);

    expect(item?.suggestedTarget).toMatchObject({ folder, category: 'officeSupplies' });
  });

  it('suggests no category for a receipt that has one', () => {
    const [item] = listInboxItems([filedReceipt, createReceipt({ category: 'postage' })], [folder]);

    expect(item?.suggestedTarget).toMatchObject({ folder, category: null });
  });

  it.each([
    [100, 60],
    [25, 25],
  ])('after a share of 60, files a receipt with the share %i at %i', (ownShare, expected) => {
    const receipts = [
      { ...filedReceipt, businessSharePercent: 60 },
      createReceipt({ businessSharePercent: ownShare }),
    ];

    const [item] = listInboxItems(receipts, [folder]);

    expect(item?.suggestedTarget?.businessSharePercent).toBe(expected);
  });

  it.each<Partial<Receipt>>([{ merchant: 'Taxi Nordstern' }, { grossAmount: null }])(
    'suggests nothing for a receipt with %j',
    (values) => {
      const [item] = listInboxItems([filedReceipt, createReceipt(values)], [folder]);

      expect(item?.suggestedTarget).toBeNull();
    },
  );

  it('does not suggest a deleted folder', () => {
    const [item] = listInboxItems([filedReceipt, createReceipt()], [{ ...folder, deletedAt: 1 }]);

    expect(item?.suggestedTarget).toBeNull();
  });

  it('marks a receipt that repeats a filed one', () => {
    const [item] = listInboxItems([filedReceipt, createReceipt({ date: '2026-01-10' })], [folder]);

    expect(item?.isDuplicate).toBe(true);
  });
});
