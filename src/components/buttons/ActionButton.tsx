import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import type { IconName } from '@/core/iconName';
import type { ColorName } from '@/infrastructure/theme/colors';
import { RADIUS, SIZES } from '@/infrastructure/theme/metrics';

import { Touchable } from './Touchable';
import { Icon } from '../icons/Icon';
import { AppText } from '../text/AppText';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'accentTint', foreground: 'accentText' },
  text: { background: 'transparent', foreground: 'accentText' },
  destructive: { background: 'errorTint', foreground: 'errorText' },
  accent: { background: 'accent', foreground: 'onAccent' },
  textOnGradient: { background: 'transparent', foreground: 'onGradient' },
} as const;

const DISABLED_COLORS = { background: 'surfaceMuted', foreground: 'textSecondary' } as const;

export interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  trailingIcon?: IconName;
  badge?: ReactNode;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  badge,
  isLoading = false,
  isDisabled = false,
}: ActionButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];

  return (
    <Container
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      $background={background}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} color={foreground} />}
      <AppText weight={600} color={foreground} align="center">
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={foreground} />}
      {badge}
    </Container>
  );
}

const Container = styled(Touchable)<{ $background: ColorName }>`
  min-height: ${SIZES.button}px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 4px 16px;
  border-radius: ${RADIUS.card}px;
  background-color: ${({ theme, $background }) => theme.colors[$background]};
`;
