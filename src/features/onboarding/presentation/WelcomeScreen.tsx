import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';

export function WelcomeScreen(): ReactElement {
  return <AppText>PLACEHOLDER WelcomeScreen</AppText>;
}
