import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/lists/ListGroup';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { SectionHeader } from '@/components/screen/SectionHeader';
import { AppText } from '@/components/text/AppText';
import { VEHICLES } from '@/core/records/trip';
import { useTaxSettings } from '@/features/settings/presentation/useTaxSettings';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { RateNotice } from './RateNotice';
import { VehicleRateRow } from './rates/VehicleRateRow';
import { useDefaultRate } from './useDefaultRate';

export function MileageRatesScreen(): ReactElement {
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const { taxCountry } = useTaxSettings().jurisdiction;
  const { rate: carRate } = useDefaultRate('car');

  return (
    <ScrollScreen
      header={<ScreenHeader title={translate('mileage.rates.title')} onBack={navigation.goBack} />}
    >
      <SectionHeader title={translate(`tax.countries.${taxCountry}`)} />
      <ListGroup>
        {VEHICLES.map((vehicle) => (
          <VehicleRateRow key={vehicle} vehicle={vehicle} />
        ))}
      </ListGroup>
      {carRate.source !== 'unknown' && <RateNotice rate={carRate} />}
      <AppText variant="caption" color="textSecondary" style={{ padding: 4 }}>
        {translate('mileage.rates.hint')} {translate('tax.disclaimer.short')}
      </AppText>
    </ScrollScreen>
  );
}
