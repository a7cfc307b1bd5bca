import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';

import type { Direction } from '@/core/records/fields';
import { DURATIONS } from '@/infrastructure/theme/motion';
import { useTimingValue } from '@/infrastructure/theme/useTimingValue';

import { SERIES_COLORS } from './chartStyles';

const BAR_RADIUS = 3;

interface ChartBarProps {
  direction: Direction;
  /** Negative for a bar below the zero line. */
  height: number;
  width: number;
  /** In milliseconds. */
  delay: number;
}

export function ChartBar({ direction, height, width, delay }: ChartBarProps): ReactElement {
  const backgroundColor = useTheme().colors[SERIES_COLORS[direction]];
  const animatedHeight = useTimingValue(height, DURATIONS.chart, 0, delay);
  const heightStyle = useAnimatedStyle(() => ({
    height: Math.abs(animatedHeight.get()),
    bottom: Math.min(animatedHeight.get(), 0),
  }));

  return (
    <Animated.View
      style={[{ width, flexShrink: 1, borderRadius: BAR_RADIUS, backgroundColor }, heightStyle]}
    />
  );
}
