import {
  createPrintedLines,
  createPrintedPage,
  extractDocument,
  extractText,
  listHighlightedFields,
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
    [
      'the row that is not a city in capitals',
      'CEDAR FALLS, IA / Papeterie Sommerfeld / CEDAR FALLS, IA 50613',
    ],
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
    ['the row that contains no date', 'Payment Due March 15, 2026 / Papeterie Sommerfeld'],
    [
      'the shop and not its owner',
      'Papeterie Sommerfeld / Inh. Federkiel Handel GmbH / Lindenweg 4',
    ],
    [
      'the name that is not the city of the address',
      'Bad Homburg / Papeterie Sommerfeld / 61348 Bad Homburg',
    ],
    ['the row after the title of a customer copy', 'Copia para el cliente / Papeterie Sommerfeld'],
    ['the name and not the mail address', 'Papeterie Sommerfeld / sommerfeld@mailhost.example'],
  ])('takes %s', (_description, text) => {
    expect(extractText(text).merchant).toBe('Papeterie Sommerfeld');
  });

  it.each(['Sommerfeld GmbH', 'Hofladen Weber'])('prefers %s to a slogan', (name) => {
    expect(extractText(`Täglich frisch vom Feld für alle / ${name} / Lindenweg 4`).merchant).toBe(
      name,
    );
  });

  it('skips the city that starts a Russian address', () => {
    expect(extractText('Цветы у дома / Тверь, ул. Лесная 4', 'RU').merchant).toBe('Цветы у дома');
  });

  it('prefers the issuer in the footer to an unlabeled recipient', () => {
    const text = 'Federkiel Design GmbH / Amselweg 9 / Heft 2,50 / Sommerfeld Druck GmbH / HRB 111';

    expect(extractText(text).merchant).toBe('Sommerfeld Druck GmbH');
  });

  it('prefers a hotel to its operator in the footer', () => {
    const text = 'Hotel Amselhof / Amselweg 9 / Zimmer 90,00 / Sommerfeld Betriebs GmbH / HRB 111';

    expect(extractText(text).merchant).toBe('Hotel Amselhof');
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

  it('gives low confidence to a name from the web address', () => {
    expect(listHighlightedFields('Heft 2,50 / www.sommerfeld.example')).toContain('merchant');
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
    ['44x Sommerfeld Papier xk*', 'Sommerfeld Papier'],
    ['4x4 Juniper Garage', '4x4 Juniper Garage'],
    ['(Juniper Market', 'Juniper Market'],
    ['Juniper Market #12', 'Juniper Market'],
    ['«Ромашка»', 'Ромашка'],
    ['Ромашка Плюс, 000', 'Ромашка Плюс, ООО'],
    ['000 Ромашка', 'ООО Ромашка'],
    ['Sommerfeld GnbH', 'Sommerfeld GmbH'],
    ['Aussteller: Sommerfeld GmbH', 'Sommerfeld GmbH'],
    ['Your receipt from Juniper Market', 'Juniper Market'],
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

describe('confidence of the merchant', () => {
  it.each([
    ['a name above its address', 'Juniper Market / 12 Elm Street'],
    ['a shop above its owner', 'Hofladen Weber / Inh. Federkiel Handel GmbH / Lindenweg 4'],
    ['an unusual name that the web address confirms', 'juniper Market / www.juniper.example'],
    ['a repeated name among fragments', 'Juniper Market / ae / w. / Oe i / Pen 2.50 / Juniper'],
  ])('trusts %s', (_description, text) => {
    expect(listHighlightedFields(text)).not.toContain('merchant');
  });

  it.each([
    ['a stray symbol', 'Jun]per Market / 12 Elm Street'],
    ['a lost initial', 'uniper Market / 12 Elm Street'],
    ['a lone digit', 'Juniper 8 Sage Market / 12 Elm Street'],
    ['a name among fragments', 'Juniper Market / 12 Elm Street / ae / w. / Oe i'],
    ['one of two companies', 'Sommerfeld Druck GmbH / Lindenweg 4 / Federkiel Design GmbH'],
    [
      'a misread name of which only the business type repeats',
      'Market Jun]per / Pen 2.50 / Market',
    ],
  ])('gives low confidence to %s', (_description, text) => {
    expect(listHighlightedFields(text)).toContain('merchant');
  });
});
