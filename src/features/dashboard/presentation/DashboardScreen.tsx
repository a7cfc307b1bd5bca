import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';

export function DashboardScreen(): ReactElement {
  return <AppText>PLACEHOLDER DashboardScreen</AppText>;
}
