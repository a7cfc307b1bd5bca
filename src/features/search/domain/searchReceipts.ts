import type { TaxSettings } from '@/features/settings/domain/taxSettings';

import type { SearchTerm } from './parseSearchQuery';
import type { SearchEntry } from './searchEntry';
import { countActiveFilters, matchesFilters, type SearchFilters } from './searchFilters';

interface SearchCriteria {
  terms: readonly SearchTerm[];
  filters: SearchFilters;
  taxSettings: TaxSettings;
}

/** Returns the entries that match every term and filter, in their given order. */
export function searchReceipts(
  entries: readonly SearchEntry[],
  { terms, filters, taxSettings }: SearchCriteria,
): SearchEntry[] {
  let matchingEntries = entries;
  for (const { text, amountPrefix } of terms) {
    matchingEntries = matchingEntries.filter(
      (entry) =>
        entry.searchText.includes(text) ||
        (amountPrefix !== null && entry.amountText.startsWith(amountPrefix)),
    );
  }
  if (countActiveFilters(filters) === 0) return [...matchingEntries];
  return matchingEntries.filter(({ receipt }) => matchesFilters(receipt, filters, taxSettings));
}
