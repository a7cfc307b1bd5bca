import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';

export function CameraScreen(): ReactElement {
  return <AppText>PLACEHOLDER CameraScreen</AppText>;
}
