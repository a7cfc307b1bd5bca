import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import type { IconName } from '@/core/iconName';
import type { ColorName } from '@/infrastructure/theme/colors';
import { SIZES } from '@/infrastructure/theme/metrics';
import { useLayout } from '@/infrastructure/theme/useLayout';

import { Touchable } from './Touchable';
import { Icon } from '../icons/Icon';
import { AppText } from '../text/AppText';

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

interface LinkButtonProps extends LabeledAction {
  icon?: IconName;
  trailingIcon?: IconName;
  variant?: 'body' | 'label' | 'caption';
  color?: ColorName;
  /** Occupies one text line in the layout. Unless the text is large, the target overflows it. */
  isInline?: boolean;
  isDisabled?: boolean;
}

export function LinkButton({
  label,
  onPress,
  icon,
  trailingIcon,
  variant = 'body',
  color = 'accentText',
  isInline = false,
  isDisabled = false,
}: LinkButtonProps): ReactElement {
  const { isStacked } = useLayout();
  const foreground = isDisabled ? 'textSecondary' : color;

  return (
    <Container
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      $isInline={isInline && !isStacked}
    >
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <AppText variant={variant} weight={600} color={foreground}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={foreground} />}
    </Container>
  );
}

const Container = styled(Touchable)<{ $isInline: boolean }>`
  min-width: ${SIZES.touchTarget}px;
  max-width: 100%;
  min-height: ${SIZES.touchTarget}px;
  flex-direction: row;
  align-items: center;
  gap: 4px;
  margin: ${({ $isInline }) => ($isInline ? -12 : 0)}px 0;
`;
