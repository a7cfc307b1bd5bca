import { extractText } from '@test/factories/printedReceipt';

describe('document number', () => {
  it.each([
    ['Rechnungsnummer: RE-2026/0417', 'RE-2026/0417'],
    ['Rechnung Nr. 417 vom 16.08.2026', '417'],
    ['Bon-Nr.: | 0417', '0417'],
    ['Invoice #A417.', 'A417'],
    ['Nº de factura: F26-417', 'F26-417'],
    ['Счёт на оплату № 417 от 16.08.2026', '417'],
    ['RECHNUNG / Nr.: 417', '417'],
    ['Customer | Invoice number / 9001 | INV-417', 'INV-417'],
  ])('reads %s', (text, expectedNumber) => {
    expect(extractText(text).documentNumber).toBe(expectedNumber);
  });

  it('prefers the invoice number to the number of the card slip', () => {
    expect(extractText('Beleg-Nr. 9001 / Rechnung Nr. 417').documentNumber).toBe('417');
  });

  it.each(['Rechnung 16.08.2026', 'Ticket 12,50', 'Receipt 14:30', 'Kundennummer 417'])(
    'finds none in %s',
    (text) => {
      expect(extractText(text).documentNumber).toBeNull();
    },
  );
});
