import type { CustomMileageRate } from '@/core/records/taxSetting';

import { addCustomRate, removeCustomRates } from './customRates';

function createRate(overrides: Partial<CustomMileageRate> = {}): CustomMileageRate {
  return {
    taxCountry: 'DE',
    vehicle: 'car',
    startDate: '2026-01-01',
    ratePerUnit: '0.35',
    ...overrides,
  };
}

it('keeps the rate of an earlier period', () => {
  const rates = addCustomRate([createRate({ startDate: '2025-01-01' })], createRate());

  expect(rates.map((rate) => rate.startDate)).toEqual(['2025-01-01', '2026-01-01']);
});

it.each(['2026-01-01', '2026-07-01'])('replaces a rate that starts on %s', (startDate) => {
  const rates = addCustomRate([createRate({ startDate })], createRate({ ratePerUnit: '0.4' }));

  expect(rates).toMatchObject([{ startDate: '2026-01-01', ratePerUnit: '0.4' }]);
});

it('resets one vehicle in one country', () => {
  const otherRates = [createRate({ vehicle: 'bike' }), createRate({ taxCountry: 'ES' })];

  const rates = removeCustomRates([createRate(), ...otherRates], {
    taxCountry: 'DE',
    vehicle: 'car',
  });

  expect(rates).toEqual(otherRates);
});
