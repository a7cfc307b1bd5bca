import { type ReactElement, useState } from 'react';

import { KeyboardSpacer } from '@/components/layout/KeyboardSpacer';
import { SectionHeader } from '@/components/screen/SectionHeader';
import { CardSeparator } from '@/features/receipt-list/presentation/CardSeparator';
import { SelectableListScreen } from '@/features/receipt-list/presentation/selection/SelectableListScreen';
import { useReceiptSelection } from '@/features/receipt-list/presentation/selection/useReceiptSelection';
import { useTotalLabel } from '@/features/receipt-list/presentation/useTotalLabel';
import { useTaxSettings } from '@/features/settings/presentation/useTaxSettings';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { FilterSheet } from './FilterSheet';
import { SearchEmptyState } from './SearchEmptyState';
import { SearchFilterBar } from './SearchFilterBar';
import { SearchHeader } from './SearchHeader';
import { SearchResultCard } from './SearchResultCard';
import { useSearchEntries } from './useSearchEntries';
import { parseSearchQuery } from '../domain/parseSearchQuery';
import type { SearchEntry } from '../domain/searchEntry';
import { countActiveFilters, EMPTY_FILTERS, type SearchFilters } from '../domain/searchFilters';
import { searchReceipts } from '../domain/searchReceipts';

export function SearchScreen(): ReactElement {
  const { translate } = useLocalizer();
  const taxSettings = useTaxSettings();
  const entries = useSearchEntries();
  const [query, setQuery] = useState('');
  const [activeFilters, setActiveFilters] = useState(EMPTY_FILTERS);
  const [isFilterSheetVisible, setIsFilterSheetVisible] = useState(false);
  const terms = parseSearchQuery(query);

  const findResults = (filters: SearchFilters): SearchEntry[] =>
    searchReceipts(entries ?? [], { terms, filters, taxSettings });
  const openFilterSheet = (): void => setIsFilterSheetVisible(true);

  const results = findResults(activeFilters);
  const selection = useReceiptSelection(results.map(({ receipt }) => receipt));
  const totalLabel = useTotalLabel(selection.receipts);
  const filterCount = countActiveFilters(activeFilters);

  return (
    <>
      <SelectableListScreen
        selection={selection}
        header={
          <>
            <SearchHeader
              query={query}
              onChangeQuery={setQuery}
              selection={selection}
              filterCount={filterCount}
              onOpenFilters={openFilterSheet}
            />
            <SearchFilterBar
              filters={activeFilters}
              onChange={setActiveFilters}
              onOpenFilters={openFilterSheet}
            />
          </>
        }
        data={results}
        keyExtractor={({ receipt }) => receipt.id}
        renderItem={({ item }) => (
          <SearchResultCard entry={item} terms={terms} selection={selection} />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponent={
          <SectionHeader
            isListItem
            title={translate('search.resultCount', { count: results.length })}
            detail={totalLabel}
          />
        }
        ListFooterComponent={KeyboardSpacer}
        emptyState={
          <SearchEmptyState
            isLoading={entries === null}
            hasFilters={filterCount > 0}
            onClearFilters={() => setActiveFilters(EMPTY_FILTERS)}
          />
        }
      />
      <FilterSheet
        isVisible={isFilterSheetVisible}
        filters={activeFilters}
        countResults={(filters) => findResults(filters).length}
        onApply={setActiveFilters}
        onClose={() => setIsFilterSheetVisible(false)}
      />
    </>
  );
}
