import { listVatYears, toggleVatYear } from './vatYears';

const VAT_PERIODS = [{ startYear: 2026, chargesVat: true }];

describe('listVatYears', () => {
  it('lists the current and the previous year when there are no figures', () => {
    expect(listVatYears([], [], 2026)).toEqual([2026, 2025]);
  });

  it('adds past years that have figures', () => {
    expect(listVatYears(VAT_PERIODS, [2022], 2026)).toEqual([2026, 2025, 2022]);
  });

  it('omits the year of a receipt that is dated in the future', () => {
    expect(listVatYears(VAT_PERIODS, [2062], 2026)).toEqual([2026, 2025]);
  });

  it('adds the start year of each stored period', () => {
    expect(listVatYears(VAT_PERIODS, [], 2030)).toEqual([2030, 2029, 2026]);
  });
});

describe('toggleVatYear', () => {
  it('keeps the status of earlier and later years', () => {
    expect(toggleVatYear(VAT_PERIODS, [2027, 2026, 2025], 2026)).toEqual([
      { startYear: 2027, chargesVat: true },
      { startYear: 2026, chargesVat: false },
      { startYear: 2025, chargesVat: true },
    ]);
  });
});
