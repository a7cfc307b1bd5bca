import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { RADIUS, SIZES } from '@/infrastructure/theme/metrics';
import { selectColor } from '@/infrastructure/theme/selectColor';

import { Touchable } from './Touchable';
import { Icon } from '../icons/Icon';
import { AppText } from '../text/AppText';

interface PillButtonProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  hasChevron?: boolean;
  /** `control` matches the corners of an adjacent field or segment picker. */
  radius?: 'full' | 'control';
}

export function PillButton({
  label,
  onPress,
  accessibilityLabel,
  hasChevron = false,
  radius = 'full',
}: PillButtonProps): ReactElement {
  return (
    <Pill
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      $radius={RADIUS[radius]}
      $hasChevron={hasChevron}
    >
      <AppText weight={600} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
      {hasChevron && <Icon name="chevron-down" color="textSecondary" />}
    </Pill>
  );
}

const Pill = styled(Touchable)<{ $radius: number; $hasChevron: boolean }>`
  min-height: ${SIZES.touchTarget}px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 2px;
  padding: 0 ${({ $hasChevron }) => ($hasChevron ? 10 : 16)}px 0 16px;
  border: 1px solid ${selectColor('border')};
  border-radius: ${({ $radius }) => $radius}px;
  background-color: ${selectColor('surface')};
`;
