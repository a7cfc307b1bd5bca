import { createReceipt } from '@test/factories/records';

import { createPathSegment, createReceiptBaseName } from './fileNames';

describe('createPathSegment', () => {
  it.each([
    ['Taller 24/7', 'Taller-24-7'],
    ['Ba\u0308ckerei "Süß"; Köln', 'Bäckerei-Süß-Köln'],
    ['Аптека №7', 'Аптека-7'],
    ['../..\\100% #1?', '100-1'],
    ['AUX', 'AUX_'],
    ['***', ''],
    ['x'.repeat(200), 'x'.repeat(48)],
  ])('converts %p to %p', (text, expectedSegment) => {
    expect(createPathSegment(text)).toBe(expectedSegment);
  });
});

describe('createReceiptBaseName', () => {
  it('joins date, merchant and amount', () => {
    expect(createReceiptBaseName(createReceipt())).toBe('2026-08-16_Papeterie-Sommerfeld_23.80');
  });

  it('names a receipt without values by its id', () => {
    const receipt = createReceipt({
      id: '0a1b2c3d-4e5f',
      date: null,
      merchant: null,
      grossAmount: null,
    });

    expect(createReceiptBaseName(receipt)).toBe('0a1b2c3d');
  });
});
