import type { ReactElement, ReactNode } from 'react';

import type { IconName } from '@/core/iconName';
import type { Tone } from '@/infrastructure/theme/colors';

import { Card } from './Card';
import { ActionButton, type ActionButtonProps } from '../buttons/ActionButton';
import { IconTile } from '../icons/IconTile';
import { Column } from '../layout/Column';
import { AppText } from '../text/AppText';

interface StatusCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  action?: ActionButtonProps;
  /** Shown below the message. */
  children?: ReactNode;
}

/** A screen's current state, with its main action. */
export function StatusCard({
  icon,
  tone,
  title,
  message,
  action,
  children,
}: StatusCardProps): ReactElement {
  return (
    <Card gap={16}>
      <Column gap={12} align="center" style={{ paddingTop: 8, paddingBottom: 4 }}>
        <IconTile icon={icon} tone={tone} size={56} />
        <Column gap={4} style={{ alignSelf: 'stretch' }}>
          <AppText role="heading" aria-live="polite" variant="title" align="center">
            {title}
          </AppText>
          <AppText variant="label" weight={400} color="textSecondary" align="center">
            {message}
          </AppText>
        </Column>
        {children}
      </Column>
      {action && <ActionButton {...action} />}
    </Card>
  );
}
