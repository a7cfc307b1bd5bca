import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';

export function SummaryScreen(): ReactElement {
  return <AppText>PLACEHOLDER SummaryScreen</AppText>;
}
