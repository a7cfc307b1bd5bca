import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';

import type { ColorName } from '@/infrastructure/theme/colors';
import { RADIUS } from '@/infrastructure/theme/metrics';
import { DURATIONS } from '@/infrastructure/theme/motion';
import { selectColor } from '@/infrastructure/theme/selectColor';
import { useTimingValue } from '@/infrastructure/theme/useTimingValue';

interface ProportionBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  height?: number;
}

export function ProportionBar({
  fraction,
  color = 'accent',
  height = 5,
}: ProportionBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = useTimingValue(clamp(fraction, 0, 1) * 100, DURATIONS.selection);
  const widthStyle = useAnimatedStyle(() => ({ width: `${percent.get()}%` }));

  return (
    <Track>
      <Animated.View
        style={[{ height, borderRadius: RADIUS.full, backgroundColor: colors[color] }, widthStyle]}
      />
    </Track>
  );
}

const Track = styled.View`
  border-radius: ${RADIUS.full}px;
  background-color: ${selectColor('surfaceMuted')};
  overflow: hidden;
`;
