import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';

export function PrivacyScreen(): ReactElement {
  return <AppText>PLACEHOLDER PrivacyScreen</AppText>;
}
