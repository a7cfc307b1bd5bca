import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import isEmpty from 'lodash/isEmpty';
import { type ReactElement, useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';

import { useAsyncAction } from '@/components/forms/useAsyncAction';
import { useUnsavedChangesGuard } from '@/components/forms/useUnsavedChangesGuard';
import { useToast } from '@/components/overlays/useToast';
import type { Jurisdiction } from '@/core/records/taxSetting';
import { addDefaultFolders } from '@/features/folders/data/addDefaultFolders';
import { updateTaxSettings } from '@/features/settings/data/taxSettingsStore';
import { useTaxSettings } from '@/features/settings/presentation/useTaxSettings';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';
import { playHaptic } from '@/infrastructure/theme/playHaptic';

import {
  createFormValues,
  getChangedSettings,
  getVatPeriodsForCountry,
  taxSettingsFormSchema,
  type TaxSettingsFormValues,
} from '../../domain/taxSettingsForm';

interface TaxSettingsForm {
  control: Control<TaxSettingsFormValues>;
  hasJurisdictionChanged: boolean;
  isSaving: boolean;
  discardSheet: ReactElement;
  changeJurisdiction: (jurisdiction: Jurisdiction) => void;
  submitForm: () => void;
}

export function useTaxSettingsForm(): TaxSettingsForm {
  const services = useServices();
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const { showSuccess } = useToast();
  const [initialSettings] = useState(useTaxSettings());
  const { control, handleSubmit, getFieldState, getValues, setValue } =
    useForm<TaxSettingsFormValues>({
      defaultValues: createFormValues(initialSettings),
      resolver: zodResolver(taxSettingsFormSchema),
    });
  const unsavedChanges = useWatch({
    control,
    compute: (values: TaxSettingsFormValues) => getChangedSettings(initialSettings, values),
  });
  const { discardSheet, bypassGuard } = useUnsavedChangesGuard(!isEmpty(unsavedChanges));

  function changeJurisdiction(jurisdiction: Jurisdiction): void {
    if (jurisdiction.taxCountry !== getValues('jurisdiction').taxCountry) {
      setValue('vatPeriods', getVatPeriodsForCountry(initialSettings, jurisdiction.taxCountry));
    }
    setValue('jurisdiction', jurisdiction, {
      shouldValidate: getFieldState('jurisdiction').invalid,
    });
  }

  async function saveValues(values: TaxSettingsFormValues): Promise<void> {
    const changes = getChangedSettings(initialSettings, values);
    if (changes.jurisdiction && values.isAddingDefaultFolders) {
      await addDefaultFolders(services, changes.jurisdiction, translate);
    }
    await updateTaxSettings(services, changes);
    showSuccess(translate('settings.taxSaved'));
    bypassGuard(() => navigation.goBack());
  }

  const [submitForm, isSaving] = useAsyncAction(
    handleSubmit(saveValues, () => playHaptic('error')),
  );
  const hasJurisdictionChanged = unsavedChanges.jurisdiction !== undefined;
  return {
    control,
    hasJurisdictionChanged,
    isSaving,
    discardSheet,
    changeJurisdiction,
    submitForm,
  };
}
