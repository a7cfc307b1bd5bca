import { getCurrencyName, searchCurrencies } from './searchCurrencies';

it('lists the selected currency before the common ones', () => {
  expect(searchCurrencies('', 'en', 'JPY').slice(0, 3)).toEqual(['JPY', 'EUR', 'USD']);
});

it.each([
  [' chf ', 'en', 'CHF'],
  ['turkische', 'de', 'TRY'],
  ['российский', 'ru', 'RUB'],
] as const)('finds "%s" in language %s', (query, language, expectedCurrency) => {
  expect(searchCurrencies(query, language, 'EUR')).toEqual([expectedCurrency]);
});

it('returns a currency name without the formatted number', () => {
  expect(getCurrencyName('USD', 'es')).toBe('Dólar estadounidense');
});
