import {
  createPrintedLines,
  createPrintedPage,
  extractDocument,
  extractText,
  listDoubtfulFields,
} from '@test/factories/printedReceipt';

describe('choice of the merchant', () => {
  it.each([
    ['the first row', 'Papeterie Sommerfeld / Heft 2,50'],
    [
      'the row after a greeting and a title',
      'Herzlich willkommen / Kassenbon / Papeterie Sommerfeld',
    ],
    ['the row after recognition noise', '~ ee 3/ a / wi oe rn / Papeterie Sommerfeld'],
    [
      'the row above the address',
      'Schöner Schreiben / ~a / ~e / ~i / Papeterie Sommerfeld / Lindenweg 4 / Heft 2,50 / Papeterie',
    ],
    [
      'the name in the web address',
      'Schöner Schreiben / Papeterie Sommerfeld / Heft 2,50 / www.sommerfeld.example',
    ],
    [
      'the name after a seller label',
      'Großer Marktplatz / Verkauft von: Papeterie Sommerfeld / Heft 2,50',
    ],
    [
      'the name that is not the buyer',
      'Bill to: | Invoice / Quillfeather Design LLC | Papeterie Sommerfeld',
    ],
    [
      'the sender line above the recipient',
      'Papeterie Sommerfeld · Lindenweg 4 · 50667 Köln / Federkiel Design GmbH / Amselweg 9',
    ],
    ['the name that is not a bank', 'Papeterie Sommerfeld / Heft 2,50 / Rheinufer Bank AG'],
    ['the row after a misread rule', 'KKKKKKXKK / Papeterie Sommerfeld'],
    ['the row that is not a city', 'Cedar Falls, IA / Papeterie Sommerfeld'],
    [
      'the row that is not a label',
      'Vertrag Referenz | : 12 / Projekt Nr. 2026 / Papeterie Sommerfeld',
    ],
    [
      'the shop and not its sales clerk',
      'Papeterie Sommerfeld / Lindenweg 4 / Verkäufer: Aushilfe Nord',
    ],
    ['the row that is not a date', '16. August 2026 / Papeterie Sommerfeld'],
  ])('takes %s', (_description, text) => {
    expect(extractText(text).merchant).toBe('Papeterie Sommerfeld');
  });

  it.each(['Sommerfeld GmbH', 'Hofladen Weber'])('prefers %s to a slogan', (name) => {
    expect(extractText(`Täglich frisch vom Feld für alle / ${name} / Lindenweg 4`).merchant).toBe(
      name,
    );
  });

  it('skips a row that the recognizer was unsure of', () => {
    const lines = createPrintedLines('Wlmrn Aoeiu / Sommerfeld').map((line, index) => ({
      ...line,
      confidence: index === 0 ? 0.3 : 1,
    }));

    expect(extractDocument({ pages: [createPrintedPage('', { lines })] }).merchant).toBe(
      'Sommerfeld',
    );
  });

  it('prefers the web address to an unreadable logo', () => {
    expect(
      extractText('5OIVIIVIER / Lindenweg 4 / Heft 2,50 / www.sommerfeld.example').merchant,
    ).toBe('Sommerfeld');
  });

  it('doubts a name from the web address', () => {
    expect(listDoubtfulFields('Heft 2,50 / www.sommerfeld.example')).toContain('merchant');
  });

  it.each([
    '16.08.26 Summe 23,80 MwSt 19%',
    'КАССОВЫЙ ЧЕК / ИТОГ =10.00 / Сайт ФНС www.nalog.gov.ru',
  ])('finds no merchant in %s', (text) => {
    expect(extractText(text).merchant).toBeNull();
  });
});

describe('spelling of the merchant', () => {
  it.each([
    ['*** Café Núñez ***', 'Café Núñez'],
    ['Taller 24/7', 'Taller 24/7'],
    ['Olmedo Hermanos, S.L. B11222333', 'Olmedo Hermanos, S.L.'],
    ['Juniper Market #0412', 'Juniper Market'],
    ['Juniper Market Tel. 555', 'Juniper Market'],
    ['Welcome to Juniper Market!', 'Juniper Market'],
    ['000 "Ромашка" ИНН 1112223334', 'ООО "Ромашка"'],
    ['Sommerfeld Bürobedarf / GmbH & Co. KG', 'Sommerfeld Bürobedarf GmbH & Co. KG'],
    ['Welcome to Blue Heron / Blue Heron Bakery', 'Blue Heron Bakery'],
    ['Blue Heron / Bakery & Cafe', 'Blue Heron Bakery & Cafe'],
  ])('reads %s as %s', (text, expectedMerchant) => {
    expect(extractText(text).merchant).toBe(expectedMerchant);
  });
});
