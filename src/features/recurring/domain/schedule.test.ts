import { getNextOccurrenceDate, listOccurrenceDates } from './schedule';

describe('listOccurrenceDates', () => {
  it('returns to the 31st after a shorter month', () => {
    const dates = listOccurrenceDates(
      { interval: 'monthly', startDate: '2026-01-31' },
      '2026-04-30',
    );

    expect(dates).toEqual(['2026-02-28', '2026-03-31', '2026-04-30']);
  });

  it('repeats a quarterly entry every three months', () => {
    const dates = listOccurrenceDates(
      { interval: 'quarterly', startDate: '2027-11-30' },
      '2028-08-29',
    );

    expect(dates).toEqual(['2028-02-29', '2028-05-30']);
  });

  it('returns to February 29 in the next leap year', () => {
    const dates = listOccurrenceDates(
      { interval: 'yearly', startDate: '2024-02-29' },
      '2028-12-31',
    );

    expect(dates).toEqual(['2025-02-28', '2026-02-28', '2027-02-28', '2028-02-29']);
  });

  it('is empty for a start date in the future', () => {
    expect(
      listOccurrenceDates({ interval: 'monthly', startDate: '2027-06-01' }, '2026-12-18'),
    ).toEqual([]);
  });
});

describe('getNextOccurrenceDate', () => {
  it.each([
    ['2025-06-01', '2026-02-15'],
    ['2026-03-14', '2026-03-15'],
    ['2026-03-15', '2026-04-15'],
  ])('on %s is %s', (today, expectedDate) => {
    expect(getNextOccurrenceDate({ interval: 'monthly', startDate: '2026-01-15' }, today)).toBe(
      expectedDate,
    );
  });
});
