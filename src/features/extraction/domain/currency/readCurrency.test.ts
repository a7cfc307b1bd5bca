import { extractText, listHighlightedFields } from '@test/factories/printedReceipt';

describe('currency', () => {
  it.each([
    ['DE', 'EUR'],
    ['ES', 'EUR'],
    ['US', 'USD'],
    ['RU', 'RUB'],
  ] as const)('defaults to the currency of %s', (taxCountry, expectedCurrency) => {
    expect(extractText('Total 12.50', taxCountry).currency).toBe(expectedCurrency);
  });

  it.each([
    ['Total CHF 12.50', 'CHF'],
    ['Total (GBP) | 12.50', 'GBP'],
    ['Total 12,50 €', 'EUR'],
    ['Total £12.50', 'GBP'],
    ['Total CA$12.50', 'CAD'],
    ['Итого 12,50 руб.', 'RUB'],
    ['Razem 12,50 zł', 'PLN'],
    ['Artikel | CHF / Total | 12.50', 'CHF'],
    ['Total 12.50 / All amounts in GBP', 'GBP'],
    ['Total $12.50 / Precios en MXN', 'MXN'],
    ['HST $1.44 / Total $12.50', 'CAD'],
    ['ABN 11 222 333 444 / Total $12.50', 'AUD'],
    ['RFC: ABC010203XY1 / Total $12.50', 'MXN'],
    ['HST $1.44 / Total $12.50 USD', 'USD'],
    ['Toplam 12,50 TL', 'TRY'],
  ])('reads %s as %s', (text, expectedCurrency) => {
    expect(extractText(text, 'US')).toMatchObject({
      currency: expectedCurrency,
      grossAmount: 1250,
    });
  });

  it.each([
    ['Total ¥1,280', 'JPY', 1280],
    ['合計 ¥1,280', 'JPY', 1280],
    ['Total 15.000 CLP', 'CLP', 15000],
    ['Total KWD 4.250', 'KWD', 4250],
  ])('reads %s in the minor units of %s', (text, currency, grossAmount) => {
    expect(extractText(text)).toMatchObject({ currency, grossAmount });
  });

  it('ignores a total that is converted for information', () => {
    expect(extractText('Total CHF 20.00 / Total EUR 21.40')).toMatchObject({
      currency: 'CHF',
      grossAmount: 2000,
    });
  });

  it.each([
    ['an item named like a code', 'RON 8,50 / Total 8,50'],
    ['a speck read as a sign', 'Gracias £ / Total 8,50'],
    ['one digit read as a sign', 'Pan 1,20 / Vino $4,30 / Queso 3,00 / Total 8,50'],
  ])('ignores %s', (_description, text) => {
    expect(extractText(text, 'ES').currency).toBe('EUR');
  });

  it('reads a dollar sign abroad as US dollars', () => {
    expect(extractText('Total $12.50').currency).toBe('USD');
  });

  it('gives low confidence to a foreign sign that several currencies share', () => {
    expect(listHighlightedFields('Total 125,00 kr')).toContain('currency');
  });
});
