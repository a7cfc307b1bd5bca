import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';

export function SettingsScreen(): ReactElement {
  return <AppText>PLACEHOLDER SettingsScreen</AppText>;
}
