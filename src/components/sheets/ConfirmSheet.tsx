import type { ReactElement, ReactNode } from 'react';

import type { IconName } from '@/core/iconName';
import type { Tone } from '@/infrastructure/theme/colors';

import { ModalSheet, type SheetVisibilityProps } from './ModalSheet';
import { ActionButton, type ActionButtonProps } from '../buttons/ActionButton';
import { CenteredMessage, type CenteredMessageProps } from '../feedback/CenteredMessage';
import { IconTile } from '../icons/IconTile';
import { Column } from '../layout/Column';

interface ConfirmSheetProps extends SheetVisibilityProps, CenteredMessageProps {
  icon: IconName;
  tone?: Tone;
  /** From top to bottom. An action does not close the sheet by itself. */
  actions: ActionButtonProps[];
  /** Shown between the message and the actions. */
  children?: ReactNode;
}

export function ConfirmSheet({
  icon,
  tone,
  title,
  message,
  actions,
  children,
  ...visibilityProps
}: ConfirmSheetProps): ReactElement {
  return (
    <ModalSheet
      {...visibilityProps}
      accessibilityLabel={title}
      footer={actions.map((action) => (
        <ActionButton key={action.label} {...action} />
      ))}
    >
      <Column gap={12} align="center" style={{ paddingVertical: 8, paddingHorizontal: 20 }}>
        <IconTile icon={icon} tone={tone} size={56} />
        <CenteredMessage title={title} message={message} />
      </Column>
      {children}
    </ModalSheet>
  );
}
