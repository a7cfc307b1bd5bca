import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';

export function TripEditorScreen(): ReactElement {
  return <AppText>PLACEHOLDER TripEditorScreen</AppText>;
}
