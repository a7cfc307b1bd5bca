import { suggestTaxCountry } from './suggestTaxCountry';

it('prefers the region to the language', () => {
  expect(suggestTaxCountry('DE', 'ru')).toBe('DE');
});

it.each([
  ['AT', 'de', 'DE'],
  ['MX', 'es', 'ES'],
  ['GB', 'en', 'US'],
  [null, 'ru', 'RU'],
] as const)(
  'for unsupported region %s and language %s, returns %s',
  (regionCode, language, expectedCountry) => {
    expect(suggestTaxCountry(regionCode, language)).toBe(expectedCountry);
  },
);
