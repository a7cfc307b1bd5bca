import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';

/** An explanation below a list group. */
export function SectionNote({ children }: { children: string }): ReactElement {
  return (
    <AppText
      variant="caption"
      color="textSecondary"
      style={{ paddingHorizontal: 4, paddingBottom: 4 }}
    >
      {children}
    </AppText>
  );
}
