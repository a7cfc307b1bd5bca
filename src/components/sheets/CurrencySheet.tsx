import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';

import type { CurrencyCode } from '@/core/currencies';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { ModalSheet, type SheetVisibilityProps } from './ModalSheet';
import { getCurrencyName, searchCurrencies } from './searchCurrencies';
import { SearchField } from '../forms/SearchField';
import { ListCell } from '../lists/ListCell';
import { ListRowFrame } from '../lists/ListRowFrame';
import { SelectionRow } from '../selection/SelectionRow';
import { AppText } from '../text/AppText';

interface CurrencyListProps {
  value: CurrencyCode;
  onSelect: (currency: CurrencyCode) => void;
}

export function CurrencySheet({
  value,
  onSelect,
  title,
  ...visibilityProps
}: CurrencyListProps & SheetVisibilityProps & { title?: string }): ReactElement {
  const { translate } = useLocalizer();

  function selectCurrency(currency: CurrencyCode): void {
    visibilityProps.onClose();
    onSelect(currency);
  }

  return (
    <ModalSheet
      {...visibilityProps}
      title={title ?? translate('common.currency.title')}
      isFullHeight
    >
      <CurrencyList value={value} onSelect={selectCurrency} />
    </ModalSheet>
  );
}

function CurrencyList({ value, onSelect }: CurrencyListProps): ReactElement {
  const { translate, language } = useLocalizer();
  const [query, setQuery] = useState('');
  const currencies = searchCurrencies(query, language, value);

  return (
    <>
      <SearchField
        label={translate('common.currency.search')}
        value={query}
        onChangeText={setQuery}
      />
      <FlashList
        CellRendererComponent={ListCell}
        key={query}
        data={currencies}
        keyExtractor={(currency) => currency}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <AppText color="textSecondary" align="center" style={{ padding: 24 }}>
            {translate('common.currency.noMatches')}
          </AppText>
        }
        renderItem={({ item: currency, index }) => (
          <ListRowFrame isFirst={index === 0} isLast={index === currencies.length - 1}>
            <SelectionRow
              role="radio"
              title={getCurrencyName(currency, language)}
              value={currency}
              isChecked={currency === value}
              onChange={() => onSelect(currency)}
            />
          </ListRowFrame>
        )}
      />
    </>
  );
}
