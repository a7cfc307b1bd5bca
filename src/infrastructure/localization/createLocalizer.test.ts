import { createLocalizer } from './createLocalizer';

describe('formatMoney', () => {
  it.each([
    ['en', 'EUR', '€12,345.60'],
    ['de', 'EUR', '12.345,60\u00a0€'],
    ['es', 'EUR', '12.345,60\u00a0€'],
    ['ru', 'RUB', '12\u00a0345,60\u00a0₽'],
    ['en', 'JPY', '¥1,234,560'],
  ] as const)('follows the %s conventions for %s', (language, currency, expectedText) => {
    expect(createLocalizer(language, 'DE').formatMoney(1_234_560, currency)).toBe(expectedText);
  });
});

describe('formatSignedMoney', () => {
  it.each([
    [879, '+€8.79'],
    [-879, '−€8.79'],
    [-0, '€0.00'],
  ])('shows the sign of %i', (amount, expectedText) => {
    expect(createLocalizer('en', 'DE').formatSignedMoney(amount, 'EUR')).toBe(expectedText);
  });
});

describe('formatRoundedMoney', () => {
  it.each([
    [123_450, '€1,235'],
    [-150, '−€2'],
    [-20, '€0'],
  ])('rounds %i to whole units', (amount, expectedText) => {
    expect(createLocalizer('en', 'DE').formatRoundedMoney(amount, 'EUR')).toBe(expectedText);
  });
});

describe('translate', () => {
  it.each([
    [1, '1 чек'],
    [3, '3 чека'],
    [11, '11 чеков'],
    [21, '21 чек'],
  ])('selects the Russian plural form for %i', (count, expectedText) => {
    expect(createLocalizer('ru', 'RU').translate('common.receiptCount', { count })).toBe(
      expectedText,
    );
  });

  it('leaves a placeholder inside a value as text', () => {
    const { translate } = createLocalizer('en', 'DE');

    expect(translate('search.filters.remove', { filter: '%{filter} $&' })).toBe(
      'Remove filter %{filter} $&',
    );
  });
});

describe('formatDate', () => {
  it.each([
    ['en', 'DE', '16 Dec 2026'],
    ['en', 'US', 'Dec 16, 2026'],
    ['de', 'DE', '16. Dez. 2026'],
    ['es', 'ES', '16 dic 2026'],
    ['ru', 'RU', '16 дек. 2026'],
  ] as const)('follows the %s conventions in %s', (language, taxCountry, expectedText) => {
    expect(createLocalizer(language, taxCountry).formatDate('2026-12-16')).toBe(expectedText);
  });
});
