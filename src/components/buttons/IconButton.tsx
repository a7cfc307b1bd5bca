import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import type { IconName } from '@/core/iconName';
import type { ColorName } from '@/infrastructure/theme/colors';
import { RADIUS, SIZES } from '@/infrastructure/theme/metrics';

import { Touchable } from './Touchable';
import { CountBadge } from '../badges/CountBadge';
import { Icon } from '../icons/Icon';

const VARIANT_COLORS = {
  bordered: { background: 'surface', border: 'border' },
  plain: { background: 'transparent', border: 'transparent' },
  translucent: { background: 'onGradientMuted', border: 'transparent' },
} as const;

type IconButtonVariant = keyof typeof VARIANT_COLORS;

interface IconButtonProps {
  icon: IconName;
  /** The name for screen readers. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  color?: ColorName;
  badgeCount?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'bordered',
  color = 'text',
  badgeCount = 0,
  isLoading = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Circle
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      $variant={variant}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={22} color={isDisabled ? 'borderStrong' : color} />
      )}
      <BadgeAnchor>
        <CountBadge count={badgeCount} />
      </BadgeAnchor>
    </Circle>
  );
}

const Circle = styled(Touchable)<{ $variant: IconButtonVariant }>`
  width: ${SIZES.touchTarget}px;
  height: ${SIZES.touchTarget}px;
  align-items: center;
  justify-content: center;
  border: 1px solid ${({ theme, $variant }) => theme.colors[VARIANT_COLORS[$variant].border]};
  border-radius: ${RADIUS.full}px;
  background-color: ${({ theme, $variant }) => theme.colors[VARIANT_COLORS[$variant].background]};
`;

const BadgeAnchor = styled.View`
  position: absolute;
  top: -3px;
  right: -3px;
`;
