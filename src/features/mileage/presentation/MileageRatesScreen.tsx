import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';

export function MileageRatesScreen(): ReactElement {
  return <AppText>PLACEHOLDER MileageRatesScreen</AppText>;
}
