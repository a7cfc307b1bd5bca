import type { ReactElement } from 'react';

import { Column } from '../layout/Column';
import { AppText } from '../text/AppText';

export interface CenteredMessageProps {
  title: string;
  message?: string;
}

export function CenteredMessage({ title, message }: CenteredMessageProps): ReactElement {
  return (
    <Column gap={6} style={{ alignSelf: 'stretch' }}>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      )}
    </Column>
  );
}
