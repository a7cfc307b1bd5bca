import { suggestArea } from './suggestArea';

describe('suggestArea', () => {
  it.each([
    'DE111222333',
    'UID: DE 111 222 333',
    'USt-IdNr.: 111222333',
    'ATU11222333',
    'CHE-111.222.333 MWST',
    'C.I.F.: B-11222333',
    'NIF 11222333K',
    'ИНН 1112223334',
  ])('suggests business for the VAT ID %s', (text) => {
    expect(suggestArea(text)).toEqual({ area: 'business', reason: 'vat-id' });
  });

  it.each(['RECHNUNG', 'Rechnungsnummer 417', 'Tax Invoice'])(
    'suggests business for %s',
    (text) => {
      expect(suggestArea(text)).toEqual({ area: 'business', reason: 'invoice-word' });
    },
  );

  it.each(['', 'Summe 23,80 MwSt 19%', 'IBAN DE11222333444555666777', 'Umrechnungskurs 1,08'])(
    'suggests private for "%s"',
    (text) => {
      expect(suggestArea(text)).toEqual({ area: 'private', reason: 'none' });
    },
  );
});
