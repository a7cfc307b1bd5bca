import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';

export function FigureReceiptsScreen(): ReactElement {
  return <AppText>PLACEHOLDER FigureReceiptsScreen</AppText>;
}
