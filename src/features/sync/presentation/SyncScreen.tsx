import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';

export function SyncScreen(): ReactElement {
  return <AppText>PLACEHOLDER SyncScreen</AppText>;
}
