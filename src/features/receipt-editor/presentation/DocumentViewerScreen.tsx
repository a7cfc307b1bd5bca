import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';

export function DocumentViewerScreen(): ReactElement {
  return <AppText>PLACEHOLDER DocumentViewerScreen</AppText>;
}
