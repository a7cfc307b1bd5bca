import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';

export function FolderListScreen(): ReactElement {
  return <AppText>PLACEHOLDER FolderListScreen</AppText>;
}
