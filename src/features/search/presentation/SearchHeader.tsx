import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/buttons/IconButton';
import { SearchField } from '@/components/forms/SearchField';
import { Column } from '@/components/layout/Column';
import { HeaderRow } from '@/components/screen/HeaderRow';
import { SelectButton } from '@/features/receipt-list/presentation/selection/SelectButton';
import type { ListSelection } from '@/features/receipt-list/presentation/selection/useReceiptSelection';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

const MAX_QUERY_LENGTH = 200;

interface SearchHeaderProps {
  query: string;
  onChangeQuery: (query: string) => void;
  selection: ListSelection;
  filterCount: number;
  onOpenFilters: () => void;
}

export function SearchHeader({
  query,
  onChangeQuery,
  selection,
  filterCount,
  onOpenFilters,
}: SearchHeaderProps): ReactElement {
  const { translate } = useLocalizer();
  const navigation = useNavigation();

  return (
    <HeaderRow>
      <IconButton icon="arrow-left" label={translate('common.back')} onPress={navigation.goBack} />
      <Column flex={1}>
        <SearchField
          autoFocus={query === ''}
          label={translate('search.title')}
          maxLength={MAX_QUERY_LENGTH}
          value={query}
          onChangeText={onChangeQuery}
        />
      </Column>
      <IconButton
        icon="tune-variant"
        label={translate('search.filters.title')}
        badgeCount={filterCount}
        onPress={onOpenFilters}
      />
      <SelectButton selection={selection} isCompact />
    </HeaderRow>
  );
}
