import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';

export function RecoveryCodeScreen(): ReactElement {
  return <AppText>PLACEHOLDER RecoveryCodeScreen</AppText>;
}
