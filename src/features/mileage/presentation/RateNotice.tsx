import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';
import type { MileageRate } from '@/features/tax/domain/mileageRates';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

/** Explains a default rate that is unknown, carried over or only a reference value. */
export function RateNotice({ rate }: { rate: MileageRate }): ReactElement | null {
  const { translate } = useLocalizer();

  switch (rate.source) {
    case 'carriedOver': {
      const { publishedYear } = rate;
      const message = translate('mileage.rateNotices.carriedOver', { publishedYear });
      return <Banner tone="warning" message={message} />;
    }
    case 'reference':
    case 'unknown':
      return <Banner message={translate(`mileage.rateNotices.${rate.source}`)} />;
    case 'official':
    case 'custom':
      return null;
  }
}
