import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';

export function RecurringEntriesScreen(): ReactElement {
  return <AppText>PLACEHOLDER RecurringEntriesScreen</AppText>;
}
