import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';

export function ExportScreen(): ReactElement {
  return <AppText>PLACEHOLDER ExportScreen</AppText>;
}
