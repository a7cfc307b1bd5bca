import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';

export function FolderDetailScreen(): ReactElement {
  return <AppText>PLACEHOLDER FolderDetailScreen</AppText>;
}
