import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';

export function RecognitionScreen(): ReactElement {
  return <AppText>PLACEHOLDER RecognitionScreen</AppText>;
}
