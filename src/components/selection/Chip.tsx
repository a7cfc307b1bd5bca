import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import type { IconName } from '@/core/iconName';
import type { ColorName, Tone } from '@/infrastructure/theme/colors';
import { RADIUS, SIZES } from '@/infrastructure/theme/metrics';
import { playHaptic } from '@/infrastructure/theme/playHaptic';
import { useLayout } from '@/infrastructure/theme/useLayout';

import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';

const FILTER_CHIP_HEIGHT = 36;
const TINTED_CHIP_HEIGHT = 32;

type ChipColors = Record<'background' | 'border' | 'foreground', ColorName>;

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  /** `radio` reports `isSelected` to screen readers. */
  role?: 'button' | 'radio';
  isSelected?: boolean;
  /** Selects the smaller, tinted form for an action inside a card. */
  tone?: Tone;
  icon?: IconName;
  trailingIcon?: IconName;
}

function getChipColors(isSelected: boolean, tone: Tone | undefined): ChipColors {
  if (isSelected) return { background: 'primary', border: 'primary', foreground: 'onPrimary' };
  if (tone) return { background: `${tone}Tint`, border: `${tone}Tint`, foreground: `${tone}Text` };
  return { background: 'surface', border: 'border', foreground: 'text' };
}

export function Chip({
  label,
  onPress,
  accessibilityLabel,
  role = 'button',
  isSelected = false,
  tone,
  icon,
  trailingIcon,
}: ChipProps): ReactElement {
  const { isStacked } = useLayout();
  const colors = getChipColors(isSelected, tone);
  const height = tone ? TINTED_CHIP_HEIGHT : FILTER_CHIP_HEIGHT;

  function handlePress(): void {
    playHaptic('selection');
    onPress();
  }

  return (
    <TouchTarget
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'radio' ? isSelected : undefined}
      onPress={handlePress}
      $height={height}
    >
      <Pill
        gap={6}
        $colors={colors}
        style={{
          minHeight: height,
          paddingLeft: icon ? 10 : 14,
          paddingRight: trailingIcon || tone ? 10 : 14,
        }}
      >
        {icon && <Icon name={icon} size={16} color={colors.foreground} />}
        <AppText
          variant={tone ? 'caption' : 'label'}
          weight={tone ? 600 : 500}
          color={colors.foreground}
          numberOfLines={isStacked && tone ? 2 : 1}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={colors.foreground} />}
      </Pill>
    </TouchTarget>
  );
}

/** The negative margin reduces the touch target to the pill's height in the layout. */
const TouchTarget = styled(Touchable)<{ $height: number }>`
  max-width: 100%;
  align-self: flex-start;
  margin: ${({ $height }) => ($height - SIZES.touchTarget) / 2}px 0;
  padding: ${({ $height }) => (SIZES.touchTarget - $height) / 2}px 0;
`;

const Pill = styled(Row)<{ $colors: ChipColors }>`
  border: 1px solid ${({ theme, $colors }) => theme.colors[$colors.border]};
  border-radius: ${RADIUS.sheet}px;
  background-color: ${({ theme, $colors }) => theme.colors[$colors.background]};
`;
