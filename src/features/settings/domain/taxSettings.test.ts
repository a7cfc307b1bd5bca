import { isChargingVat } from './taxSettings';

describe('isChargingVat', () => {
  const vatPeriods = [
    { startYear: 2026, chargesVat: false },
    { startYear: 2024, chargesVat: true },
  ];

  it.each([
    [2024, true],
    [2025, true],
    [2026, false],
    [2030, false],
  ])('carries the latest choice forward to %i', (year, expectedResult) => {
    expect(isChargingVat(vatPeriods, year)).toBe(expectedResult);
  });

  it('applies the earliest choice to the years before it', () => {
    expect(isChargingVat(vatPeriods, 2020)).toBe(true);
  });
});
