import { TAX_COUNTRIES } from '@/core/records/fields';
import { extractText, listHighlightedFields } from '@test/factories/printedReceipt';

describe('date formats', () => {
  it.each([
    ['16.8.2026', '2026-08-16'],
    ['16. 08. 2026', '2026-08-16'],
    ['16.08,26 12:11', '2026-08-16'],
    ['16,08,2026', '2026-08-16'],
    ['16-08-26', '2026-08-16'],
    ['2026年8月16日', '2026-08-16'],
    ['2026/08/16', '2026-08-16'],
    ['2026-08-16T09:12:44.000Z', '2026-08-16'],
    ['16.08.202609:12', '2026-08-16'],
    ['16.O8.2O26', '2026-08-16'],
    ['22nd June 2026', '2026-06-22'],
    ['3. März 2026', '2026-03-03'],
    ['5 de mayo de 2026', '2026-05-05'],
    ['7 мая 2026 г.', '2026-05-07'],
    ['«07» МАЯ 2026 г.', '2026-05-07'],
    ['09-Oct-2026', '2026-10-09'],
    ['4Feb’26', '2026-02-04'],
    ['Sept. 3rd, 2026', '2026-09-03'],
    ["Jul14'26 08:15PM", '2026-07-14'],
    ['Tue Jul 14 20:15:02 2026', '2026-07-14'],
    ['Table 12 May 14, 2026', '2026-05-14'],
    ['Date: 20260816', '2026-08-16'],
    ['Fecha 16 08 2026', '2026-08-16'],
  ])('reads %s as %s', (text, expectedDate) => {
    expect(extractText(text).date).toBe(expectedDate);
  });

  it.each([
    '31.02.2026',
    'Tel. 01.12.24.55.10',
    '978-3-12-24-5',
    'Artikel 20260816',
    '16.08. 14:30',
    '2 Mayo 10.50',
  ])('finds no date in %s', (text) => {
    expect(extractText(text).date).toBeNull();
  });

  it.each(TAX_COUNTRIES)('reads a dotted date with the day first under %s', (taxCountry) => {
    expect(extractText('24.03.25', taxCountry).date).toBe('2025-03-24');
  });

  it.each(TAX_COUNTRIES)('reads an ISO date under %s', (taxCountry) => {
    expect(extractText('2026-02-07', taxCountry).date).toBe('2026-02-07');
  });

  it.each([
    ['US', '2026-04-09'],
    ['ES', '2026-09-04'],
  ] as const)('lets the tax country %s decide an ambiguous order', (taxCountry, expectedDate) => {
    expect(extractText('04/09/2026', taxCountry).date).toBe(expectedDate);
  });

  it('takes the only possible order whatever the tax country', () => {
    expect(extractText('11/23/2026', 'ES').date).toBe('2026-11-23');
  });

  it('reads every two-digit year as 20yy', () => {
    expect(extractText('01.02.99').date).toBe('2099-02-01');
  });
});

describe('choice among dates', () => {
  it.each([
    ['a due date', 'Zahlbar bis 30.08.2026 / 16.08.2026'],
    ['a return deadline', 'Return by Sep 15, 2026 / Aug 16, 2026'],
    ['an order date', 'Ihre Bestellung vom 10.08.2026 / Köln, den 16.08.2026'],
    ['a parking entry', 'Entry 15.08.2026 22:10 / Exit 16.08.2026 07:45'],
    ['a time range', '16.08.2026 / Ladevorgang 15.08.2026 22:14 - 23:02'],
    ['a billing period', '01.07.2026 - 31.07.2026 / 16.08.2026'],
    ['a date without a time', '02.08.2026 / 16.08.2026 14:30'],
    ['a date printed once', '02.08.2026 / 16.08.2026 / 16.08.2026'],
    ['a departure time', 'Fecha 20/08/2026 07:15 / Fecha de emisión: 16/08/2026'],
    ['a due date in the same row', 'Vencimiento: 30/08/2026 | Fecha: 16/08/2026'],
    ['a due date in another column', 'Due date | Invoice date / 30.08.2026 | 16.08.2026'],
    ['a contract date', 'Договор № 7 от 12.01.2026 / Счёт № 41 от 16 августа 2026 г.'],
    ['the dates of items', '13.08.26 Zimmer 90,00 / 13.08.26 Frühstück 9,00 / 16.08.26 Visa 99,00'],
    ['the dates of a stay', 'Anreise | 13.08.26 / Abreise | 15.08.26 / Datum | 16.08.26'],
  ])('prefers the issue date to %s', (_description, text) => {
    expect(extractText(text).date).toBe('2026-08-16');
  });

  it('prefers a past date to a future one', () => {
    expect(extractText('Datum 16.08.2028 14:30 / 16.08.2026').date).toBe('2026-08-16');
  });
});

describe('date confidence', () => {
  it('trusts the only date', () => {
    expect(listHighlightedFields('16.08.2026')).not.toContain('date');
  });

  it.each([
    ['a missing date', 'Summe 23,80'],
    ['a future date', 'Datum 16.08.2028'],
    ['a deadline that is the only date', 'Gültig bis 16.08.2026'],
    ['two dates with equal evidence', '15.08.2026 / 16.08.2026'],
    ['an ambiguous order on a receipt in dollars', '04/09/2026 / Total $12.00'],
  ])('gives low confidence to %s', (_description, text) => {
    expect(listHighlightedFields(text)).toContain('date');
  });
});
