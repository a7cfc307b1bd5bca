import type { ReactElement } from 'react';

import { Column } from '../layout/Column';
import { AppText } from '../text/AppText';

export interface CenteredMessageProps {
  title: string;
  message?: string;
}

export function CenteredMessage({
  title,
  message,
  isOnGradient = false,
}: CenteredMessageProps & { isOnGradient?: boolean }): ReactElement {
  return (
    <Column gap={6} style={{ alignSelf: 'stretch' }}>
      <AppText
        role="heading"
        variant="title"
        color={isOnGradient ? 'onGradient' : 'text'}
        align="center"
      >
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color={isOnGradient ? 'onGradientSecondary' : 'textSecondary'} align="center">
          {message}
        </AppText>
      )}
    </Column>
  );
}
