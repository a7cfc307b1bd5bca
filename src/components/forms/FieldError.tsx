import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Column } from '../layout/Column';
import { IconLabel } from '../text/IconLabel';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Column style={{ paddingHorizontal: 4 }}>
      <IconLabel role="alert" icon="alert-circle-outline" color="errorText">
        {message}
      </IconLabel>
    </Column>
  );
}
