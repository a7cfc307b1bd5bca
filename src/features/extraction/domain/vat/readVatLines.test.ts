import { extractText, listHighlightedFields } from '@test/factories/printedReceipt';

describe('VAT at one rate', () => {
  it.each([
    ['only the rate', 'Summe 23,80 / MwSt 19%'],
    ['the rate in the label of the total', 'Gesamt inkl. 19 % MwSt. 23,80'],
    ['a rate and an amount', 'Summe 23,80 / enth. MwSt 19,00 % 3,80'],
    ['an amount without a rate', 'Summe 23,80 / Umsatzsteuer 3,80'],
    ['net, VAT and gross rows', 'Netto 20,00 / zzgl. 19% USt 3,80 / Brutto 23,80'],
    ['a misread label', 'Summe 23,80 / Hv5t 19% 3,80'],
    ['a table row with a misread rate', 'Summe 23,80 / A 1y& 20,00 3,80 23,80'],
    [
      'a rate column without a percent sign',
      'Summe 23,80 / MwSt% | Netto | MwSt / 19,00 | 20,00 | 3,80',
    ],
    ['one row per item', 'Heft 19% 5,00 0,95 5,95 / Stift 19% 15,00 2,85 17,85 / Summe 23,80'],
  ])('reads %s', (_description, text) => {
    expect(extractText(text).vatLines).toEqual([
      { vatRate: '19', grossAmount: 2380, vatAmount: 380 },
    ]);
  });

  it('keeps a printed amount that the till rounded differently', () => {
    expect(extractText('Summe 23,80 / MwSt 19% 3,81').vatLines[0]?.vatAmount).toBe(381);
  });

  it('keeps a printed amount that does not fit the rate', () => {
    expect(extractText('Summe 23,80 / MwSt 19% 8,80').vatLines).toEqual([
      { vatRate: '19', grossAmount: 2380, vatAmount: 880 },
    ]);
  });

  it('gives low confidence to a printed amount that does not fit the rate', () => {
    expect(listHighlightedFields('Summe 23,80 / MwSt 19% 8,80')).toContain('vatLines');
  });

  it('infers the rate that was in force on the date', () => {
    expect(extractText('10.09.2020 / Summe 23,20 / MwSt 3,20').vatLines[0]?.vatRate).toBe('16');
  });

  it('reads a Russian rate that is stated on the gross amount', () => {
    expect(extractText('ИТОГ =1220.00 / НДС 22/122', 'RU').vatLines[0]?.vatAmount).toBe(22000);
  });

  it('makes the VAT of a refund negative', () => {
    expect(extractText('Retoure Summe -35,70 MwSt 19%').vatLines).toEqual([
      { vatRate: '19', grossAmount: -3570, vatAmount: -570 },
    ]);
  });

  it.each([
    'Summe 23,80 / 10% Rabatt beim nächsten Einkauf',
    'Summe 23,80 / Gemäß § 19 UStG wird keine Umsatzsteuer berechnet',
    'ИТОГ =23.80 / СУММА БЕЗ НДС =23.80',
  ])('finds no VAT in %s', (text) => {
    expect(extractText(text).vatLines).toEqual([]);
  });
});

describe('VAT at several rates', () => {
  it.each([
    ['gross and VAT columns', 'Hofladen Weber / A 7% 10,70 0,70 / B 19% 23,80 3,80 / Summe 34,50'],
    [
      'net and VAT columns',
      'Summe 34,50 / 7% | 10,00 | 0,70 / 19% | 20,00 | 3,80 / Summe | 30,00 | 4,50',
    ],
    [
      'three columns',
      'Summe 34,50 / A 7,0% | 0,70 | 10,00 | 10,70 / B 19,0% | 3,80 | 20,00 | 23,80',
    ],
    ['separate net rows', 'Netto 10,00 / USt 7% 0,70 / Netto 20,00 / USt 19% 3,80 / Gesamt 34,50'],
    ['one unreadable base', 'Summe 34,50 / MwSt 7% 10,00 0,70 / MwSt 19% 2#.# 3,80'],
    ['no bases', 'Summe 34,50 / MwSt 7% 0,70 / MwSt 19% 3,80'],
    ['both rates in one row', 'Summe 34,50 / MwSt 7% 0,70 MwSt 19% 3,80'],
  ])('reads a table with %s', (_description, text) => {
    expect(extractText(text).vatLines).toEqual([
      { vatRate: '7', grossAmount: 1070, vatAmount: 70 },
      { vatRate: '19', grossAmount: 2380, vatAmount: 380 },
    ]);
  });

  it('keeps an exempt part at a rate of zero', () => {
    expect(
      extractText('Base 40,00 / IVA 21% 8,40 / Exento 15,00 / Total 63,40', 'ES').vatLines,
    ).toEqual([
      { vatRate: '21', grossAmount: 4840, vatAmount: 840 },
      { vatRate: '0', grossAmount: 1500, vatAmount: 0 },
    ]);
  });

  it('does not count one VAT amount for two rates', () => {
    const text = 'Total 37,00 / IVA | Base | Cuota / 0% | 26,00 | 0,00 / 10% | 10,00 | 1,00';

    expect(extractText(text, 'ES').vatLines.map(({ vatAmount }) => vatAmount)).toEqual([100, 0]);
  });

  it('keeps one rate negative for returned deposit bottles', () => {
    const text = 'Summe 7,70 / A 19% -2,52 -0,48 -3,00 / B 7% 10,00 0,70 10,70';

    expect(extractText(text).vatLines.map(({ vatAmount }) => vatAmount)).toEqual([-48, 70]);
  });

  it('gives low confidence to a table that covers only a part of the total', () => {
    expect(listHighlightedFields('Summe 34,50 / Karte 34,50 / A 7% 10,00 0,70 10,70')).toContain(
      'vatLines',
    );
  });
});

describe('sales tax', () => {
  it.each([
    ['one row', 'Subtotal 40.00 / Sales Tax 3.30 / Total 43.30'],
    [
      'state and city rows',
      'Subtotal 40.00 / State Tax 6.25% 2.50 / City Tax 2% 0.80 / Total 43.30',
    ],
    ['two equal rows', 'Subtotal 40.00 / State Tax 1.65 / County Tax 1.65 / Total 43.30'],
    ['one row per night', 'Room 20.00 / Tax 1.65 / Room 20.00 / Tax 1.65 / Total 43.30'],
    [
      'a row per item and a summary',
      'Lamp 40.00 / Tax 3.30 / Subtotal 40.00 / Tax 3.30 / Total 43.30',
    ],
    ['dated rows', '08/15/26 | Tax | 1.65 / 08/16/26 | Tax | 1.65 / Total 43.30'],
    ['rows and their sum', 'Tax 1 2.50 / Tax 2 0.80 / Total Tax 3.30 / Total 43.30'],
    ['a misread label', 'Subtotal 40.00 / Iax 3.30 / Total 43.30'],
  ])('reads %s without a rate', (_description, text) => {
    expect(extractText(text, 'US').vatLines).toEqual([
      { vatRate: null, grossAmount: 4330, vatAmount: 330 },
    ]);
  });
});

describe('a label after the VAT amount', () => {
  it.each(['Betrag enthält 3,80 EUR MwSt.', 'Total includes 3.80 VAT'])('reads %s', (text) => {
    expect(extractText(`Summe 23,80 / ${text}`).vatLines).toEqual([
      { vatRate: '19', grossAmount: 2380, vatAmount: 380 },
    ]);
  });
});

describe('other taxes', () => {
  it.each([
    ['Fare 200.00 / Taxes and fees 38.00 / Total 238.00', 'US'],
    ['Flugpreis 200,00 / Steuern und Gebühren 38,00 / Gesamtpreis 238,00', 'DE'],
    ['Beitrag netto 200,00 / 19% Versicherungsteuer 38,00 / Gesamtbeitrag 238,00', 'DE'],
  ] as const)('reads no VAT from %s', (text, taxCountry) => {
    expect(extractText(text, taxCountry)).toMatchObject({ grossAmount: 23800, vatLines: [] });
  });
});

describe('withholding', () => {
  it.each([
    ['rows', 'Base imponible 1.000,00 / IVA 21% 210,00 / IRPF 15% -150,00 / Total 1.060,00'],
    [
      'columns',
      'Base imponible | IVA 21% | Retención 15% | Total / 1.000,00 | 210,00 | 150,00 | 1.060,00',
    ],
    [
      'rows that repeat the base',
      'IVA 21% s/ 1.000,00 210,00 / IRPF 15% s/ 1.000,00 150,00 / Total 1.060,00',
    ],
  ])('adds the IRPF in %s to the VAT line but not to the total', (_description, text) => {
    expect(extractText(text, 'ES')).toMatchObject({
      grossAmount: 106000,
      withholdingAmount: 15000,
      vatLines: [{ vatRate: '21', grossAmount: 121000, vatAmount: 21000 }],
    });
  });

  it('gives low confidence to a withholding that does not lead to the total', () => {
    const text = 'Base 1.000,00 / IVA 21% 210,00 / IRPF 750,00 / Total a pagar 1.060,00';

    expect(listHighlightedFields(text, 'ES')).toContain('withholdingAmount');
  });

  it('reads no withholding from a total that excludes it', () => {
    expect(extractText('Total sin retención 1.210,00', 'ES').withholdingAmount).toBeNull();
  });
});

describe('deductible VAT', () => {
  it.each([
    ['a domestic receipt', 'USt-IdNr. DE111222333 / Summe 23,80 € / MwSt 19%'],
    [
      'a foreign seller with a domestic VAT ID',
      'LU11223344 / DE111222333 / Summe 23,80 / MwSt 19%',
    ],
  ])('assumes it for %s', (_description, text) => {
    expect(extractText(text).isVatDeductible).toBe(true);
  });

  it.each([
    ['a foreign currency', 'Total CHF 23.80', 'DE'],
    ['a foreign rate', 'Summe 24,00 / MwSt 20% 4,00', 'DE'],
    ['a foreign VAT ID', 'NL111222333B01 / Total 24,20 / VAT 21% 4,20', 'ES'],
    ['a simplified invoice', 'Factura simplificada / Total 24,20 / IVA 21% 4,20', 'ES'],
  ] as const)('rules it out for %s', (_description, text, taxCountry) => {
    expect(extractText(text, taxCountry).isVatDeductible).toBe(false);
  });
});
