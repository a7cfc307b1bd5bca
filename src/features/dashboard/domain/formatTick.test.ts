import { createLocalizer } from '@/infrastructure/localization/createLocalizer';

import { formatTick } from './formatTick';

it.each([
  ['en', 0, 'EUR', '0'],
  ['en', 80_000, 'EUR', '800'],
  ['en', 250_000, 'EUR', '2.5k'],
  ['en', -500_000, 'EUR', '−5k'],
  ['en', 5000, 'JPY', '5k'],
  ['en', 300_000_000_000, 'EUR', '3B'],
  ['ru', 150_000_000, 'RUB', '1,5 млн'],
] as const)(
  'in %s, formats %i minor units of %s as %s',
  (language, amount, currency, expectedText) => {
    expect(formatTick(amount, currency, createLocalizer(language, 'DE'))).toBe(expectedText);
  },
);
