import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Chip } from '@/components/selection/Chip';
import { useTaxSettings } from '@/features/settings/presentation/useTaxSettings';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useLayout } from '@/infrastructure/theme/useLayout';

import type { SearchFilters } from '../domain/searchFilters';

interface SearchFilterBarProps {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
  onOpenFilters: () => void;
}

function useAmountRangeLabel({ minAmount, maxAmount }: SearchFilters): string | null {
  const { translate, formatMoney } = useLocalizer();
  const { baseCurrency } = useTaxSettings();
  if (minAmount === null && maxAmount === null) return null;

  const minimum = formatMoney(minAmount ?? 0, baseCurrency);
  if (maxAmount === null) return translate('search.filters.minimumOnly', { minimum });
  return `${minimum} – ${formatMoney(maxAmount, baseCurrency)}`;
}

export function SearchFilterBar({
  filters,
  onChange,
  onOpenFilters,
}: SearchFilterBarProps): ReactElement {
  const { translate } = useLocalizer();
  const { screenMargin } = useLayout();
  const chips = [
    {
      activeLabel: filters.year?.toString(),
      inactiveLabel: translate('search.filters.allYears'),
      clearedFilters: { year: null },
    },
    {
      activeLabel: filters.area && translate(`common.areas.${filters.area}`),
      inactiveLabel: translate('search.filters.allAreas'),
      clearedFilters: { area: null },
    },
    {
      activeLabel: useAmountRangeLabel(filters),
      inactiveLabel: translate('search.filters.amount'),
      clearedFilters: { minAmount: null, maxAmount: null },
    },
  ];

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: screenMargin, paddingVertical: 6 }}
    >
      {chips.map(({ activeLabel, inactiveLabel, clearedFilters }) =>
        activeLabel ? (
          <Chip
            key={inactiveLabel}
            isSelected
            label={activeLabel}
            accessibilityLabel={translate('search.filters.remove', { filter: activeLabel })}
            trailingIcon="close"
            onPress={() => onChange({ ...filters, ...clearedFilters })}
          />
        ) : (
          <Chip
            key={inactiveLabel}
            label={inactiveLabel}
            trailingIcon="chevron-down"
            onPress={onOpenFilters}
          />
        ),
      )}
    </ScrollView>
  );
}
