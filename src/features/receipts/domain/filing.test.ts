import type { Folder } from '@/core/records/folder';
import type { Receipt } from '@/core/records/receipt';
import { createFolder, createReceipt, createTaxSettings } from '@test/factories/records';

import { isReadyToFile, moveReceiptToFolder, resolveDirection } from './filing';

const incomeFolder = createFolder({ defaultDirection: 'income' });
const rentalFolder = createFolder({ area: 'rental' });

function moveReceipt(overrides: Partial<Receipt>, folder: Folder): Receipt {
  const { jurisdiction } = createTaxSettings();
  return moveReceiptToFolder(createReceipt(overrides), { folder, category: null, jurisdiction });
}

describe('resolveDirection', () => {
  it('returns income for an income folder', () => {
    expect(resolveDirection(createReceipt(), incomeFolder, null)).toBe('income');
  });

  it('returns income for an income category', () => {
    expect(resolveDirection(createReceipt(), rentalFolder, 'rent')).toBe('income');
  });

  it('returns expense for an expense folder', () => {
    const folder = createFolder({ defaultDirection: 'expense' });

    expect(resolveDirection(createReceipt({ direction: 'income' }), folder, null)).toBe('expense');
  });

  it('keeps a direction that the user chose', () => {
    const receipt = createReceipt({ isDirectionConfirmed: true });

    expect(resolveDirection(receipt, incomeFolder, 'sales')).toBe('expense');
  });
});

describe('moveReceiptToFolder', () => {
  it.each([
    ['groceries', null],
    ['insurance', 'insurance'],
  ])('changes the private category %s to %p in the rental area', (category, expectedCategory) => {
    expect(moveReceipt({ category }, rentalFolder).category).toBe(expectedCategory);
  });

  it('clears an expense category when the receipt becomes income', () => {
    expect(
      moveReceipt({ area: 'business', category: 'postage' }, incomeFolder).category,
    ).toBeNull();
  });

  it('keeps needsReview', () => {
    expect(moveReceipt({ needsReview: true }, rentalFolder).needsReview).toBe(true);
  });
});

describe('isReadyToFile', () => {
  it.each<[Partial<Receipt>, boolean]>([
    [{ grossAmount: 0 }, true],
    [{ grossAmount: null }, false],
    [{ date: null }, false],
    [{ recognitionStatus: 'pending' }, true],
  ])('for a receipt with %j returns %p', (overrides, expected) => {
    expect(isReadyToFile(createReceipt(overrides))).toBe(expected);
  });
});
