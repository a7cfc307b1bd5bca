import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';

export function ReceiptEditorScreen(): ReactElement {
  return <AppText>PLACEHOLDER ReceiptEditorScreen</AppText>;
}
