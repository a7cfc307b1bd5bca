import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { ActionButton } from '@/components/buttons/ActionButton';
import { Banner } from '@/components/feedback/Banner';
import { ActionBar } from '@/components/screen/ActionBar';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { canChargeVat } from '@/features/tax/domain/countryProfiles';
import { jurisdictionFieldSchema } from '@/features/tax/domain/jurisdictionFieldSchema';
import { JurisdictionField } from '@/features/tax/presentation/JurisdictionField';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { CountryChangeOptions } from './CountryChangeOptions';
import { useTaxSettingsForm } from './useTaxSettingsForm';
import { VatYearsSection } from './VatYearsSection';

export function TaxSettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const {
    control,
    hasJurisdictionChanged,
    isSaving,
    discardSheet,
    changeJurisdiction,
    submitForm,
  } = useTaxSettingsForm();
  const { field, fieldState } = useController({ control, name: 'jurisdiction' });
  const jurisdiction = field.value;
  const isComplete = jurisdictionFieldSchema.safeParse(jurisdiction).success;

  return (
    <ScrollScreen
      header={
        <ScreenHeader title={translate('settings.rows.taxCountry')} onBack={navigation.goBack} />
      }
      footer={
        <ActionBar>
          <ActionButton
            label={translate('common.save')}
            isLoading={isSaving}
            onPress={submitForm}
          />
        </ActionBar>
      }
    >
      <JurisdictionField
        value={jurisdiction}
        isInvalid={fieldState.invalid}
        onChange={changeJurisdiction}
      />
      {hasJurisdictionChanged && isComplete && (
        <CountryChangeOptions control={control} jurisdiction={jurisdiction} />
      )}
      {canChargeVat(jurisdiction) && (
        <VatYearsSection control={control} taxCountry={jurisdiction.taxCountry} />
      )}
      <Banner message={translate('tax.disclaimer.full')} />
      {discardSheet}
    </ScrollScreen>
  );
}
