import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import type { IconName } from '@/core/iconName';
import { RADIUS } from '@/infrastructure/theme/metrics';
import { useLayout } from '@/infrastructure/theme/useLayout';

import { useAnnouncement } from './useAnnouncement';
import { type LabeledAction, LinkButton } from '../buttons/LinkButton';
import { Icon } from '../icons/Icon';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';

const TONE_ICONS = {
  accent: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
} as const;

/** A longer action label moves below the message. */
const MAX_INLINE_ACTION_LENGTH = 12;

type BannerTone = keyof typeof TONE_ICONS;

interface BannerProps {
  message: string;
  title?: string;
  tone?: BannerTone;
  icon?: IconName;
  action?: LabeledAction;
}

export function Banner({
  message,
  title,
  tone = 'accent',
  icon,
  action,
}: BannerProps): ReactElement {
  const { isStacked } = useLayout();
  const isProblem = tone === 'warning' || tone === 'error';
  const isActionInline =
    !isStacked && action !== undefined && action.label.length <= MAX_INLINE_ACTION_LENGTH;
  const actionButton = action && <LinkButton {...action} color={`${tone}Text`} isInline />;
  useAnnouncement(tone === 'error' ? message : undefined);

  return (
    <Container gap={10} $tone={tone}>
      <Icon name={icon ?? TONE_ICONS[tone]} color={`${tone}Text`} />
      <Column flex={1} gap={8}>
        <Column
          accessible
          role={isProblem ? 'alert' : undefined}
          aria-live={tone === 'warning' ? 'polite' : undefined}
        >
          {Boolean(title) && (
            <AppText weight={600} color={`${tone}Text`}>
              {title}
            </AppText>
          )}
          <AppText variant="caption">{message}</AppText>
        </Column>
        {!isActionInline && actionButton}
      </Column>
      {isActionInline && actionButton}
    </Container>
  );
}

const Container = styled(Row)<{ $tone: BannerTone }>`
  padding: 10px 14px;
  border-radius: ${RADIUS.card}px;
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Tint`]};
`;
