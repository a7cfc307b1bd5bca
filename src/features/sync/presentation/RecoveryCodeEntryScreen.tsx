import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';

export function RecoveryCodeEntryScreen(): ReactElement {
  return <AppText>PLACEHOLDER RecoveryCodeEntryScreen</AppText>;
}
