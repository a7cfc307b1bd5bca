import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';

export function RecentlyDeletedScreen(): ReactElement {
  return <AppText>PLACEHOLDER RecentlyDeletedScreen</AppText>;
}
