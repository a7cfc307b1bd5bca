import { createReceiptFormValues, ENGLISH_NOTATION } from '@test/factories/createReceiptFormValues';

import { mergeFormValues } from './mergeFormValues';
import type { ReceiptFormValues } from './receiptFormValues';

/** Merges a recognized business receipt of 23.80 USD into a blank form with `edits`. */
function mergeRecognition(edits: Partial<ReceiptFormValues>): ReceiptFormValues {
  const initialValues = createReceiptFormValues({ merchant: null, grossAmount: null });
  const incomingValues = createReceiptFormValues({
    currency: 'USD',
    vatLines: [{ vatRate: '19', grossAmount: 2380, vatAmount: 380 }],
    area: 'business',
    category: 'software',
  });
  const values = { ...initialValues, ...edits };
  return mergeFormValues({ initialValues, values, incomingValues }, ENGLISH_NOTATION);
}

it('fills the untouched fields and keeps the edited ones', () => {
  expect(mergeRecognition({ merchant: 'Kiosk' })).toMatchObject({
    merchant: 'Kiosk',
    grossAmount: '23.80',
  });
});

it('takes no currency or VAT that belongs to a different total', () => {
  expect(mergeRecognition({ grossAmount: '50' })).toMatchObject({ currency: 'EUR', vatLines: [] });
});

it('takes the VAT that belongs to the typed total', () => {
  expect(mergeRecognition({ grossAmount: '23,8' }).vatLines).toMatchObject([{ vatAmount: '3.80' }]);
});

it('takes no category of another area than the chosen one', () => {
  expect(mergeRecognition({ area: 'rental' })).toMatchObject({ area: 'rental', category: null });
});
