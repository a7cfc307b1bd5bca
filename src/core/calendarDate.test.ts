import { convertToLocalDate, createCalendarDate, getLocalCalendarDate } from './calendarDate';

describe('createCalendarDate', () => {
  it('pads the month and the day', () => {
    expect(createCalendarDate(2026, 3, 4)).toBe('2026-03-04');
  });

  it.each([
    [2026, 2, 29],
    [2026, 13, 1],
    [2026, 4, 0],
  ])('returns null for the nonexistent day %i-%i-%i', (year, month, day) => {
    expect(createCalendarDate(year, month, day)).toBeNull();
  });
});

describe('getLocalCalendarDate', () => {
  it('returns the local day for a time that is already the next year in UTC', () => {
    expect(getLocalCalendarDate(new Date(2026, 11, 31, 18, 30))).toBe('2026-12-31');
  });

  it('reverses convertToLocalDate', () => {
    expect(getLocalCalendarDate(convertToLocalDate('2026-01-01'))).toBe('2026-01-01');
  });
});
