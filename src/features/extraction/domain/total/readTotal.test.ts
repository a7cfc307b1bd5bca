import { extractText, listHighlightedFields } from '@test/factories/printedReceipt';

describe('labels of the total', () => {
  it.each([
    'Zahlbetrag',
    'ZU ZAHLEN',
    'Gesamtbetrag inkl. 19% MwSt.',
    'Amount Due',
    'Total (incl. VAT)',
    'Total a pagar',
    'TOTAL (IVA incluido)',
    'ИТОГ',
    'Итого с НДС',
    'Всего к оплате',
    'S U M M E',
    'Sunne',
    'T0TAL',
    'Tota]',
    'ИТ0Г',
  ])('takes the amount after %s', (label) => {
    expect(extractText(`Lampe 99,00 / ${label} | 41,30`).grossAmount).toBe(4130);
  });

  it.each([
    'Subtotal',
    'Sub Total',
    'Zwischensumme',
    'Total excl. VAT',
    'Total savings',
    'Total points',
    'Сумма без скидки',
    'Gegeben',
    'Change due',
    'Zahlbetrag mit Skonto',
  ])('skips a larger amount after %s', (label) => {
    expect(extractText(`${label} | 99,00 / Total | 41,30`).grossAmount).toBe(4130);
  });

  it('takes a label from the row above', () => {
    expect(extractText('Lampe 99,00 / Zu zahlen: / 41,30 €').grossAmount).toBe(4130);
  });

  it('takes a label from the heading of the column', () => {
    expect(extractText('Subtotal | Discount | Total / 99.00 | 50.00 | 41.30').grossAmount).toBe(
      4130,
    );
  });

  it('ignores a label within a sentence', () => {
    const text = 'Summe 41,30 / Im Rechnungsbetrag sind Lohnkosten von 20,00 enthalten';

    expect(extractText(text).grossAmount).toBe(4130);
  });

  it('takes the gross column of a total row', () => {
    const text = 'Verbrauch | 100,00 | 19,00 | 119,00 / Zu zahlen | 10,00 | 1,90 | 11,90';

    expect(extractText(text).grossAmount).toBe(1190);
  });

  it('prefers the final total to the total of a section', () => {
    expect(
      extractText('Summe Waren 50,00 / Summe Leergut -8,70 / Endbetrag 41,30').grossAmount,
    ).toBe(4130);
  });

  it.each([
    'Total 32.00 / Suggested tip 20%: 6.40 Total 38.40',
    'Total 32.00 / Suggested gratuity / 18% 5.76 Total 37.76 / 20% 6.40 Total 38.40',
    'Total 32.00 / 20% Tip 6.40 Total 38.40',
    'Total 32.00 / Tip | Amount | Total / 20% | 6.40 | 38.40',
  ])('ignores the suggested tips in %s', (text) => {
    expect(extractText(text, 'US').grossAmount).toBe(3200);
  });

  it('keeps the total of an invoice that is already paid', () => {
    expect(extractText('Total 41.30 / Amount paid 41.30 / Amount due 0.00').grossAmount).toBe(4130);
  });

  it('keeps the total of an invoice with a deposit', () => {
    const text =
      'Netto 1.000,00 / USt 19% 190,00 / Gesamtbetrag 1.190,00 / Anzahlung -500,00 / Noch zu zahlen 690,00';

    expect(extractText(text).grossAmount).toBe(119000);
  });

  it('prefers the total to the balance after a deposit', () => {
    const text = 'Total 900.00 / Deposit received 300.00 / Balance due 600.00';

    expect(extractText(text, 'US').grossAmount).toBe(90000);
  });

  it('excludes a cash withdrawal from the total', () => {
    const text = 'Summe 18,40 / Auszahlung 50,00 / Gesamtbetrag 68,40 / Karte 68,40';

    expect(extractText(text).grossAmount).toBe(1840);
  });
});

describe('arithmetic', () => {
  it.each([
    [
      'subtotal, coupon and tax',
      'Subtotal 60.00 / Coupon -15.00 / Tax 3.60 / Total 48.60 / Cash 100.00',
      4860,
    ],
    ['items', 'Praxis Lindner / Beratung 10,72 / Labor 30,58 / Zahlbetrag 41,30', 4130],
    ['a paid tip', 'Total 32.00 / Tip 6.00 / Total 38.00', 3800],
    ['rounding down', 'Total 18.42 / Rounding 0.02 / Total 18.40', 1840],
    [
      'rounding and an unrounded VAT table',
      'Rundung 0,01 / Summe 11,95 / Netto | MwSt | Gesamt / 10,03 | 1,91 | 11,94',
      1195,
    ],
    ['rounding to a net total', 'Grand total 14.63 / Rounding 0.02 / Net total 14.65', 1465],
    ['a discount after the first total', 'Summe 50,00 / Rabatt -5,00 / Summe 45,00', 4500],
    ['shipping and VAT', 'Summe 90,00 / Versand 10,00 / MwSt 19,00 / Gesamt 119,00', 11900],
    ['withholding', 'Total factura 1.210,00 / Retención 15% 150,00 / Total 1.060,00', 106000],
    ['a voucher for everything', 'Buch 12,00 / Gutschein -12,00 / Summe 0,00', 0],
    [
      'a voucher after a subtotal',
      'Buch 12,00 / Zwischensumme 12,00 / Gutschein -12,00 / Zu zahlen 0,00',
      0,
    ],
    ['a voucher that pays a part', 'Summe 24,00 / Gutschein 10,00 / Bar 14,00', 2400],
    ['split payments', 'Summe 50,00 / Bar 20,00 / Karte 30,00', 5000],
    ['cash labeled as a total', 'Total 21.40 / Total paid 50.00 / Change 28.60', 2140],
    [
      'cash and change around a misread total',
      'Summe 77,40 / Bar 20,00 / Rückgeld 2,60 / 19% 14,62 2,78 17,40',
      1740,
    ],
    ['cash and change without a total', 'Bar 20,00 / Rückgeld 2,60', 1740],
    [
      'cash and change in an unknown language',
      'Yhteensä 12,40 / Käteinen 20,00 / Takaisin 7,60',
      1240,
    ],
    ['subtotal and tax without a total', 'Subtotal 20.00 / Tax 1.60', 2160],
    ['a VAT table without a total', 'MwSt | Netto / 7% 0,70 | 10,00 / 19% 3,80 | 20,00', 3450],
  ])('finds the total from %s', (_description, text, expectedAmount) => {
    expect(extractText(text).grossAmount).toBe(expectedAmount);
  });
});

describe('refunds', () => {
  it.each([
    'Retoure Summe -35,70',
    'Summe 35,70-',
    'Summe | - 35,70',
    'Summe EUR −35,70',
    'Total -$35.70',
    'Total ($35.70)',
    'Credit note CN-17 / Total 35.70',
    'Refund total 35.70',
    'ВОЗВРАТ ПРИХОДА / ИТОГ =35.70',
    'Factura rectificativa / Total 35,70',
  ])('reads %s as negative', (text) => {
    expect(extractText(text).grossAmount).toBe(-3570);
  });

  it.each([
    ['a negative payment', 'Summe 35,70 / Karte -35,70'],
    ['a dash after the label', 'Total - 35.70'],
    ['a return policy', 'Return policy / Total 35.70 / Refund'],
    ['one returned item', 'Saft 36,20 / Rückgabe -0,50 / Summe 35,70'],
    ['the return of a rental car', 'Rückgabe 16.08.2026 / Summe 35,70'],
    ['an equals sign misread once', 'ИТОГО -35.70 / ИТОГ =35.70'],
  ])('stays positive despite %s', (_description, text) => {
    expect(extractText(text).grossAmount).toBe(3570);
  });
});

describe('confidence of the total', () => {
  it.each([
    ['the only amount', 'Summe 23,80'],
    ['a total that the payment repeats', 'Lampe 28,80 / Summe 23,80 / Karte 23,80'],
    ['a total that the items add up to', 'Lampe 20,00 / Kabel 3,80 / Summe 23,80'],
    ['a negative total under a refund heading', 'Retoure / Summe -23,80'],
  ])('trusts %s', (_description, text) => {
    expect(listHighlightedFields(text)).not.toContain('grossAmount');
  });

  it.each([
    ['a missing total', 'Vielen Dank'],
    ['an amount without a label', 'Lampe 23,80'],
    ['a total that the items contradict', 'Lampe 20,00 / Kabel 3,80 / Summe 28,80'],
    ['two totals that disagree', 'Summe 23,80 / Summe 28,80'],
    ['a total that only arithmetic gives', 'Bar 20,00 / Rückgeld 2,60'],
    ['a refund heading over a positive total', 'Gutschrift / Summe 23,80'],
  ])('gives low confidence to %s', (_description, text) => {
    expect(listHighlightedFields(text)).toContain('grossAmount');
  });
});
