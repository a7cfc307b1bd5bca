import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';

export function TaxSetupScreen(): ReactElement {
  return <AppText>PLACEHOLDER TaxSetupScreen</AppText>;
}
