import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';

export function InboxScreen(): ReactElement {
  return <AppText>PLACEHOLDER InboxScreen</AppText>;
}
