import { createFiledReceipt, createFolder, createReceipt } from '@test/factories/records';

import { createMerchantHistory } from './createMerchantHistory';

const MERCHANT = 'Papeterie Sommerfeld';
const office = createFolder();
const household = createFolder({ area: 'private' });

describe('createMerchantHistory', () => {
  it('suggests the filing used last, ignoring case and spacing', () => {
    const history = createMerchantHistory([
      createFiledReceipt(office, { updatedAt: 2, category: 'officeSupplies' }),
      createFiledReceipt(office, { updatedAt: 1, category: 'postage' }),
    ]);

    expect(history.findSuggestion('PAPETERIE SOMMER FELD')).toEqual({
      area: 'business',
      category: 'officeSupplies',
      direction: 'expense',
      folderId: office.id,
      businessSharePercent: 100,
    });
  });

  it('suggests no category that is outside the result', () => {
    const deposit = createFiledReceipt(office, {
      direction: 'income',
      category: 'depositReceived',
    });

    expect(createMerchantHistory([deposit]).findSuggestion(MERCHANT)?.category).toBeNull();
  });

  it('suggests no folder if recent receipts went to several', () => {
    const history = createMerchantHistory([
      createFiledReceipt(office),
      createFiledReceipt(household),
    ]);

    expect(history.findSuggestion(MERCHANT)?.folderId).toBeNull();
  });

  it('considers only the three most recent receipts', () => {
    const receipts = [household, office, office, office].map((folder, updatedAt) =>
      createFiledReceipt(folder, { updatedAt }),
    );

    expect(createMerchantHistory(receipts).findSuggestion(MERCHANT)?.folderId).toBe(office.id);
  });

  it('ignores inbox and deleted receipts', () => {
    const receipts = [createReceipt(), createFiledReceipt(office, { deletedAt: 1 })];

    expect(createMerchantHistory(receipts).findSuggestion(MERCHANT)).toBeNull();
  });

  it.each([null, 'Constructor'])('has no suggestion for the merchant %p', (merchant) => {
    const history = createMerchantHistory([createFiledReceipt(office, { merchant: null })]);

    expect(history.findSuggestion(merchant)).toBeNull();
  });
});
