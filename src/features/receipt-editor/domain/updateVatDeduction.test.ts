import { createReceiptFormValues } from '@test/factories/createReceiptFormValues';

import { updateVatDeduction } from './updateVatDeduction';

const FOREIGN_LINES = [{ vatRate: '20', grossAmount: 2380, vatAmount: 397 }];

it.each([
  ['a foreign currency', false, {}, { currency: 'USD' }],
  ['a foreign VAT rate', false, {}, { vatLines: FOREIGN_LINES }],
  ['a corrected currency', true, { currency: 'USD', isVatDeductible: false }, { currency: 'EUR' }],
  ['an unrelated edit', false, { isVatDeductible: false }, { note: 'Workshop' }],
])('after %s, isVatDeductible is %s', (_description, expected, receipt, edits) => {
  const previousValues = createReceiptFormValues(receipt);
  const values = createReceiptFormValues({ ...receipt, ...edits });

  expect(updateVatDeduction(previousValues, values, 'DE').isVatDeductible).toBe(expected);
});
