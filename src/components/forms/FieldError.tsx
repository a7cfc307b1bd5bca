import type { ReactElement } from 'react';

import { useAnnouncement } from '../feedback/useAnnouncement';
import { Column } from '../layout/Column';
import { IconLabel } from '../text/IconLabel';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);

  if (!message) return null;
  return (
    <Column style={{ paddingHorizontal: 4 }}>
      <IconLabel role="alert" icon="alert-circle-outline" color="errorText">
        {message}
      </IconLabel>
    </Column>
  );
}
