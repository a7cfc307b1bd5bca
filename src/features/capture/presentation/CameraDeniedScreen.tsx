import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';

export function CameraDeniedScreen(): ReactElement {
  return <AppText>PLACEHOLDER CameraDeniedScreen</AppText>;
}
