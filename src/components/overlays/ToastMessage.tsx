import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { RADIUS, SHADOWS, SIZES, SPACING } from '@/infrastructure/theme/metrics';
import { selectColor } from '@/infrastructure/theme/selectColor';

import { type LabeledAction, LinkButton } from '../buttons/LinkButton';
import { Icon } from '../icons/Icon';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';

const KIND_ICONS = {
  success: { name: 'check-circle', color: 'onGradientSuccess' },
  error: { name: 'alert-circle', color: 'onGradientError' },
  info: { name: 'information', color: 'accent' },
} as const;

export interface ToastContent {
  kind: keyof typeof KIND_ICONS;
  message: string;
  action?: LabeledAction;
}

/** The content is absent until the first toast is shown. */
interface ToastMessageProps extends Partial<ToastContent> {
  isVisible: boolean;
  onHide: () => void;
}

export function ToastMessage({
  kind,
  message,
  action,
  isVisible,
  onHide,
}: ToastMessageProps): ReactElement | null {
  if (!kind) return null;

  function runAction(): void {
    onHide();
    action?.onPress();
  }

  return (
    <Container aria-hidden={!isVisible} pointerEvents={isVisible ? 'box-none' : 'none'}>
      <Panel gap={10} style={{ boxShadow: SHADOWS.toast }}>
        <Icon {...KIND_ICONS[kind]} />
        <Message role="alert" weight={500} color="onGradient">
          {message}
        </Message>
        {action && <LinkButton label={action.label} color="accent" onPress={runAction} />}
      </Panel>
    </Container>
  );
}

const Container = styled.View`
  width: 100%;
  max-width: ${SIZES.tabletSheetWidth}px;
  padding: 0 ${SPACING.screenMargin}px;
`;

const Panel = styled(Row)`
  min-height: ${SIZES.button}px;
  padding: 0 ${SPACING.cardPadding}px;
  border: 1px solid ${selectColor('gradientEnd')};
  border-radius: ${RADIUS.card}px;
  background-color: ${selectColor('gradientStart')};
`;

const Message = styled(AppText)`
  flex: 1;
  padding: 12px 0;
`;
