import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';

export function DataCheckScreen(): ReactElement {
  return <AppText>PLACEHOLDER DataCheckScreen</AppText>;
}
