import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';

export function BackupScreen(): ReactElement {
  return <AppText>PLACEHOLDER BackupScreen</AppText>;
}
