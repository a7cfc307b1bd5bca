import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { SectionHeader } from '@/components/screen/SectionHeader';
import { AppLockRow } from '@/features/lock/presentation/AppLockRow';
import { useDefaultRate } from '@/features/mileage/presentation/useDefaultRate';
import { LanguageRow } from '@/features/settings/presentation/LanguageRow';
import { useTaxSettings } from '@/features/settings/presentation/useTaxSettings';
import { COUNTRY_PROFILES } from '@/features/tax/domain/countryProfiles';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { CurrencyRow } from './tax/CurrencyRow';

export function GeneralSection(): ReactElement {
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const { taxCountry, ruRegime } = useTaxSettings().jurisdiction;
  const carRate = useDefaultRate('car');

  return (
    <>
      <SectionHeader title={translate('settings.sections.general')} />
      <ListGroup>
        <ListRow
          isCompact
          hasChevron
          icon="earth"
          title={translate('settings.rows.taxCountry')}
          subtitle={ruRegime && translate(`tax.regimes.${ruRegime}.name`)}
          value={translate(COUNTRY_PROFILES[taxCountry].nameKey)}
          onPress={() => navigation.navigate('TaxSettings')}
        />
        <LanguageRow />
        <CurrencyRow />
        <ListRow
          isCompact
          hasChevron
          icon="car-outline"
          title={translate('settings.rows.allowanceRate')}
          value={carRate.label}
          onPress={() => navigation.navigate('MileageRates')}
        />
        <AppLockRow />
      </ListGroup>
    </>
  );
}
