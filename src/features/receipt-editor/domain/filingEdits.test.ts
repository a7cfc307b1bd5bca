import type { FilingSuggestion } from '@/features/receipts/domain/createMerchantHistory';
import { createReceiptFormValues } from '@test/factories/createReceiptFormValues';
import { createFolder, createReceipt, createTaxSettings } from '@test/factories/records';

import {
  applyFilingSuggestion,
  changeBusinessShare,
  chooseArea,
  chooseCategory,
  chooseDirection,
  chooseFolder,
} from './filingEdits';

const { jurisdiction } = createTaxSettings();
const receipt = createReceipt();
const values = createReceiptFormValues();
const suggestion: FilingSuggestion = {
  area: 'business',
  folderId: createFolder().id,
  category: 'software',
  direction: 'expense',
  businessSharePercent: 60,
};

it('clears the folder and a foreign category when the area changes', () => {
  const filedValues = applyFilingSuggestion(values, suggestion, receipt);

  expect(chooseArea(filedValues, 'rental', jurisdiction)).toMatchObject({
    folderId: null,
    category: null,
  });
});

it('makes the receipt income for an income category', () => {
  expect(chooseCategory(values, 'salary', null).direction).toBe('income');
});

it('keeps a chosen direction in an income folder', () => {
  const folder = createFolder({ defaultDirection: 'income' });

  expect(chooseFolder(chooseDirection(values, 'expense'), folder, jurisdiction).direction).toBe(
    'expense',
  );
});

describe('applyFilingSuggestion', () => {
  it('applies the area, folder, category and business share', () => {
    expect(applyFilingSuggestion(values, suggestion, receipt)).toMatchObject({
      ...suggestion,
      businessSharePercent: '60',
    });
  });

  it('keeps a typed business share', () => {
    const typedValues = changeBusinessShare(values, '25');

    expect(applyFilingSuggestion(typedValues, suggestion, receipt).businessSharePercent).toBe('25');
  });

  it('reverts a suggestion that no longer matches', () => {
    const suggestedValues = applyFilingSuggestion(values, suggestion, receipt);

    expect(applyFilingSuggestion(suggestedValues, null, receipt)).toEqual(values);
  });

  it('keeps the choice to stay in the Inbox', () => {
    const inboxValues = chooseFolder(values, null, jurisdiction);

    expect(applyFilingSuggestion(inboxValues, suggestion, receipt).folderId).toBeNull();
  });

  it('keeps an area that the user has saved', () => {
    const rentalReceipt = createReceipt({ area: 'rental', suggestedArea: 'business' });

    expect(applyFilingSuggestion(values, suggestion, rentalReceipt).area).toBe('rental');
  });

  it('suggests no expense folder for income', () => {
    const incomeValues = chooseDirection(values, 'income');

    expect(applyFilingSuggestion(incomeValues, suggestion, receipt).folderId).toBeNull();
  });
});
