import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';

export function ThemeScreen(): ReactElement {
  return <AppText>PLACEHOLDER ThemeScreen</AppText>;
}
