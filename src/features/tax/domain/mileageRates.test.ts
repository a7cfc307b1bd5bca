import type { CustomMileageRate } from '@/core/records/taxSetting';

import { getMileageRate } from './mileageRates';

const CUSTOM_RATES: CustomMileageRate[] = [
  { taxCountry: 'DE', vehicle: 'car', startDate: '2026-07-01', ratePerUnit: '0.45' },
  { taxCountry: 'DE', vehicle: 'car', startDate: '2026-01-01', ratePerUnit: '0.4' },
];

describe('getMileageRate', () => {
  it.each([
    ['DE', 'car', '2026-08-16', 'official', '0.3'],
    ['DE', 'motorcycle', '2026-08-16', 'official', '0.2'],
    ['DE', 'bike', '2026-08-16', 'unknown', null],
    ['ES', 'car', '2023-07-16', 'reference', '0.19'],
    ['ES', 'car', '2023-07-17', 'reference', '0.26'],
    ['US', 'car', '2019-12-31', 'unknown', null],
    ['US', 'car', '2026-06-30', 'official', '0.725'],
    ['US', 'car', '2026-07-01', 'official', '0.76'],
    ['RU', 'car', '2026-08-16', 'unknown', null],
  ] as const)(
    'returns the %s rate for a %s on %s',
    (taxCountry, vehicle, date, source, ratePerUnit) => {
      expect(getMileageRate({ taxCountry, vehicle, date }, [])).toEqual({ source, ratePerUnit });
    },
  );

  it('carries the last published rate into a later year', () => {
    const rate = getMileageRate({ taxCountry: 'US', vehicle: 'car', date: '2027-01-01' }, []);

    expect(rate).toEqual({ source: 'carriedOver', ratePerUnit: '0.76', publishedYear: 2026 });
  });

  it.each([
    ['2025-12-31', 'official', '0.3'],
    ['2026-01-01', 'custom', '0.4'],
    ['2026-07-01', 'custom', '0.45'],
  ])('applies the latest custom rate that has started on %s', (date, source, ratePerUnit) => {
    const rate = getMileageRate({ taxCountry: 'DE', vehicle: 'car', date }, CUSTOM_RATES);

    expect(rate).toEqual({ source, ratePerUnit });
  });

  it.each([
    ['DE', 'motorcycle'],
    ['US', 'car'],
  ] as const)('does not apply a custom German car rate in %s to a %s', (taxCountry, vehicle) => {
    const rate = getMileageRate({ taxCountry, vehicle, date: '2026-08-16' }, CUSTOM_RATES);

    expect(rate.source).toBe('official');
  });
});
