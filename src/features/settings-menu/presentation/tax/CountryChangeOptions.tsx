import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { ListGroup } from '@/components/lists/ListGroup';
import { SectionHeader } from '@/components/screen/SectionHeader';
import { SelectionRow } from '@/components/selection/SelectionRow';
import type { Jurisdiction } from '@/core/records/taxSetting';
import { listMissingDefaultFolders } from '@/features/folders/domain/defaultFolders';
import { useTaxSettings } from '@/features/settings/presentation/useTaxSettings';
import { COUNTRY_PROFILES } from '@/features/tax/domain/countryProfiles';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';
import { useRecords } from '@/infrastructure/storage/useRecords';

import { ConversionWarning } from './ConversionWarning';
import { getCurrencyIcon } from './getCurrencyIcon';
import type { TaxSettingsFormValues } from '../../domain/taxSettingsForm';
import { SectionNote } from '../SectionNote';

interface CountryChangeOptionsProps {
  control: Control<TaxSettingsFormValues>;
  jurisdiction: Jurisdiction;
}

export function CountryChangeOptions({
  control,
  jurisdiction,
}: CountryChangeOptionsProps): ReactElement | null {
  const { translate } = useLocalizer();
  const { baseCurrency } = useTaxSettings();
  const folders = useRecords(useServices().database.folders);
  const folderField = useController({ control, name: 'isAddingDefaultFolders' }).field;
  const currencyField = useController({ control, name: 'isUsingCountryCurrency' }).field;
  const missingFolders = listMissingDefaultFolders(folders, jurisdiction, translate);
  const { currency } = COUNTRY_PROFILES[jurisdiction.taxCountry];
  const isCurrencyOffered = currency !== baseCurrency;

  if (missingFolders.length === 0 && !isCurrencyOffered) return null;
  return (
    <>
      <SectionHeader title={translate('settings.countryChange.title')} />
      <ListGroup>
        {missingFolders.length > 0 && (
          <SelectionRow
            role="checkbox"
            icon="folder-plus-outline"
            title={translate('settings.countryChange.addFolders', { count: missingFolders.length })}
            subtitle={missingFolders.map((folder) => folder.name).join(', ')}
            isChecked={folderField.value}
            onChange={folderField.onChange}
          />
        )}
        {isCurrencyOffered && (
          <SelectionRow
            role="checkbox"
            icon={getCurrencyIcon(currency)}
            title={translate('settings.currency.confirm', { currency })}
            subtitle={translate('settings.countryChange.currentCurrency', {
              currency: baseCurrency,
            })}
            isChecked={currencyField.value}
            onChange={currencyField.onChange}
          />
        )}
      </ListGroup>
      {isCurrencyOffered && currencyField.value && <ConversionWarning baseCurrency={currency} />}
      <SectionNote>{translate('settings.countryChange.note')}</SectionNote>
    </>
  );
}
