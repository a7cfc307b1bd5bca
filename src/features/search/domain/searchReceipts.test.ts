import type { Receipt } from '@/core/records/receipt';
import { createReceipt, createTaxSettings } from '@test/factories/records';

import { parseSearchQuery } from './parseSearchQuery';
import { createSearchEntry } from './searchEntry';
import { EMPTY_FILTERS, matchesFilters, type SearchFilters } from './searchFilters';
import { searchReceipts } from './searchReceipts';

const taxSettings = createTaxSettings();

function isFound(query: string, values: Partial<Receipt>, ocrText = ''): boolean {
  const entries = [createSearchEntry(createReceipt(values), ocrText)];
  const terms = parseSearchQuery(query);
  return searchReceipts(entries, { terms, filters: EMPTY_FILTERS, taxSettings }).length === 1;
}

function passesFilters(filters: Partial<SearchFilters>, values: Partial<Receipt>): boolean {
  return matchesFilters(createReceipt(values), { ...EMPTY_FILTERS, ...filters }, taxSettings);
}

describe('a query', () => {
  it.each([
    ['ромашка', 'РОМАШКА'],
    ['cafe nunez', 'Café Núñez'],
    ['müller', 'MÜLLER'],
  ])('ignores case and accents: %s', (query, merchant) => {
    expect(isFound(query, { merchant })).toBe(true);
  });

  it('matches words from different fields in any order', () => {
    const values = { merchant: 'Voltwerk', note: 'warranty', documentNumber: 'RE-77' };

    expect(isFound('monitor re-77 warranty, voltwerk', values, 'Monitor 27"')).toBe(true);
  });

  it('requires every word', () => {
    expect(isFound('voltwerk printer', { merchant: 'Voltwerk' })).toBe(false);
  });

  it.each(['1234.50', '1234,5', '1.234,50 €', '-$1,234.50', '1234'])(
    'finds the total %s',
    (query) => {
      expect(isFound(query, { grossAmount: 123_450 })).toBe(true);
    },
  );

  it('does not find a total with other cents', () => {
    expect(isFound('23,80', { grossAmount: 2385 })).toBe(false);
  });

  it('treats pattern characters as text', () => {
    expect(isFound('.*', { merchant: 'Voltwerk' })).toBe(false);
  });
});

describe('filters', () => {
  it('assign a receipt to the tax year of its payment', () => {
    const values = { date: '2025-12-20', paymentDate: '2026-01-15' };

    expect(passesFilters({ year: 2026 }, values)).toBe(true);
    expect(passesFilters({ year: 2025 }, values)).toBe(false);
  });

  it('exclude other areas', () => {
    expect(passesFilters({ area: 'rental' }, { area: 'private' })).toBe(false);
  });

  it.each([
    [1999, false],
    [2000, true],
    [-3000, true],
    [5000, true],
    [5001, false],
    [null, false],
  ])('compare the unsigned amount %s with an inclusive range', (grossAmount, expectedResult) => {
    expect(passesFilters({ minAmount: 2000, maxAmount: 5000 }, { grossAmount })).toBe(
      expectedResult,
    );
  });
});
