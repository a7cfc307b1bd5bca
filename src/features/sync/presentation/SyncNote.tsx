import type { ReactElement } from 'react';

import { Column } from '@/components/layout/Column';
import { IconLabel } from '@/components/text/IconLabel';
import type { IconName } from '@/core/iconName';

export function SyncNote({ icon, children }: { icon: IconName; children: string }): ReactElement {
  return (
    <Column style={{ paddingHorizontal: 4, paddingTop: 4 }}>
      <IconLabel icon={icon}>{children}</IconLabel>
    </Column>
  );
}
