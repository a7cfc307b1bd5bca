import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';

export function TaxSettingsScreen(): ReactElement {
  return <AppText>PLACEHOLDER TaxSettingsScreen</AppText>;
}
