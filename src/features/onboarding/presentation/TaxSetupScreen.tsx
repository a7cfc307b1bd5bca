import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { ActionButton } from '@/components/buttons/ActionButton';
import { Banner } from '@/components/feedback/Banner';
import { useAsyncAction } from '@/components/forms/useAsyncAction';
import { Column } from '@/components/layout/Column';
import { ListGroup } from '@/components/lists/ListGroup';
import { ActionBar } from '@/components/screen/ActionBar';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { SelectionRow } from '@/components/selection/SelectionRow';
import { AppText } from '@/components/text/AppText';
import { LanguageRow } from '@/features/settings/presentation/LanguageRow';
import { COUNTRY_PROFILES } from '@/features/tax/domain/countryProfiles';
import { JurisdictionField } from '@/features/tax/presentation/JurisdictionField';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';
import { playHaptic } from '@/infrastructure/theme/playHaptic';

import { useSuggestedCountry } from './useSuggestedCountry';
import { completeOnboarding } from '../data/completeOnboarding';
import { type TaxSetup, taxSetupSchema } from '../domain/taxSetup';

export function TaxSetupScreen(): ReactElement {
  const services = useServices();
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const suggestedCountry = useSuggestedCountry();
  const { control, handleSubmit } = useForm<TaxSetup>({
    defaultValues: {
      jurisdiction: { taxCountry: suggestedCountry, ruRegime: null },
      chargesVat: true,
    },
    resolver: zodResolver(taxSetupSchema),
  });
  const jurisdiction = useController({ control, name: 'jurisdiction' });
  const chargesVat = useController({ control, name: 'chargesVat' });
  const { taxCountry } = jurisdiction.field.value;
  const [submitForm, isSaving] = useAsyncAction(
    handleSubmit(
      (taxSetup) => completeOnboarding(services, taxSetup, translate),
      () => playHaptic('error'),
    ),
  );

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          onBack={navigation.goBack}
          actions={
            <AppText variant="label" color="textSecondary">
              {translate('onboarding.setup.step')}
            </AppText>
          }
        />
      }
      footer={
        <ActionBar>
          <ActionButton
            label={translate('onboarding.setup.submit')}
            isLoading={isSaving}
            onPress={submitForm}
          />
        </ActionBar>
      }
    >
      <Column gap={4} style={{ paddingBottom: 8 }}>
        <AppText role="heading" variant="titleLarge">
          {translate('onboarding.setup.title')}
        </AppText>
        <AppText color="textSecondary">{translate('onboarding.setup.message')}</AppText>
      </Column>
      <JurisdictionField
        value={jurisdiction.field.value}
        isInvalid={jurisdiction.fieldState.invalid}
        onChange={jurisdiction.field.onChange}
      />
      <ListGroup style={{ marginVertical: 4 }}>
        {COUNTRY_PROFILES[taxCountry].hasVatQuestion && (
          <SelectionRow
            role="switch"
            icon="percent-outline"
            title={translate('settings.vat.titles.vat')}
            subtitle={translate(`settings.vat.hints.${taxCountry}`)}
            isChecked={chargesVat.field.value}
            onChange={chargesVat.field.onChange}
          />
        )}
        <LanguageRow />
      </ListGroup>
      <Banner message={translate('tax.disclaimer.full')} />
    </ScrollScreen>
  );
}
