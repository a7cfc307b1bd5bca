import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScreenNotice } from '@/components/screen/ScreenNotice';
import { YearPicker } from '@/components/selection/YearPicker';
import { useTaxSettings } from '@/features/settings/presentation/useTaxSettings';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import type { TaxYearSelection } from './useTaxYear';

export function SummaryHeader({ taxYear }: { taxYear: TaxYearSelection }): ReactElement {
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const { taxCountry, ruRegime } = useTaxSettings().jurisdiction;

  return (
    <>
      <ScreenHeader
        title={translate('summary.title')}
        subtitle={translate(
          ruRegime === null ? `tax.countries.${taxCountry}` : `tax.regimes.${ruRegime}.name`,
        )}
        onBack={navigation.goBack}
        actions={<YearPicker {...taxYear} />}
      />
      <ScreenNotice>
        <Banner message={translate('tax.disclaimer.short')} />
      </ScreenNotice>
    </>
  );
}
