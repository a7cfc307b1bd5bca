import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';

export function AttentionReceiptsScreen(): ReactElement {
  return <AppText>PLACEHOLDER AttentionReceiptsScreen</AppText>;
}
