import { type ReactElement, useState } from 'react';

import { useAsyncAction } from '@/components/forms/useAsyncAction';
import { ListRow } from '@/components/lists/ListRow';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { CurrencySheet } from '@/components/sheets/CurrencySheet';
import type { CurrencyCode } from '@/core/currencies';
import { updateTaxSettings } from '@/features/settings/data/taxSettingsStore';
import { useTaxSettings } from '@/features/settings/presentation/useTaxSettings';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';

import { ConversionWarning } from './ConversionWarning';
import { getCurrencyIcon } from './getCurrencyIcon';

export function CurrencyRow(): ReactElement {
  const services = useServices();
  const { translate } = useLocalizer();
  const { baseCurrency } = useTaxSettings();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [selectedCurrency, setSelectedCurrency] = useState<CurrencyCode | null>(null);
  const currency = selectedCurrency ?? baseCurrency;
  const clearSelection = (): void => setSelectedCurrency(null);
  const [saveCurrency, isSaving] = useAsyncAction(async () => {
    await updateTaxSettings(services, { baseCurrency: currency });
    clearSelection();
  });

  return (
    <>
      <ListRow
        isCompact
        hasChevron
        icon={getCurrencyIcon(baseCurrency)}
        title={translate('settings.rows.currency')}
        value={baseCurrency}
        onPress={() => setIsPickerVisible(true)}
      />
      <CurrencySheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        title={translate('settings.rows.currency')}
        value={baseCurrency}
        onSelect={(value) => setSelectedCurrency(value === baseCurrency ? null : value)}
      />
      <ConfirmSheet
        isVisible={selectedCurrency !== null}
        onClose={clearSelection}
        icon={getCurrencyIcon(currency)}
        title={translate('settings.currency.title', { currency })}
        message={translate('settings.currency.message', { currency })}
        actions={[
          {
            label: translate('settings.currency.confirm', { currency }),
            isLoading: isSaving,
            onPress: saveCurrency,
          },
          { label: translate('common.cancel'), variant: 'secondary', onPress: clearSelection },
        ]}
      >
        <ConversionWarning baseCurrency={currency} />
      </ConfirmSheet>
    </>
  );
}
