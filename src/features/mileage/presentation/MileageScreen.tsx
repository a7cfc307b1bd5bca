import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';

export function MileageScreen(): ReactElement {
  return <AppText>PLACEHOLDER MileageScreen</AppText>;
}
