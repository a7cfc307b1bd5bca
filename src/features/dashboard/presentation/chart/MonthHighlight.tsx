import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';

import { MONTHS_PER_YEAR } from '@/features/summary/domain/period';
import { RADIUS } from '@/infrastructure/theme/metrics';
import { DURATIONS } from '@/infrastructure/theme/motion';
import { useTimingValue } from '@/infrastructure/theme/useTimingValue';

const COLUMN_WIDTH_PERCENT = 100 / MONTHS_PER_YEAR;

const HIGHLIGHT_STYLE: ViewStyle = {
  position: 'absolute',
  top: -3,
  bottom: -3,
  width: `${COLUMN_WIDTH_PERCENT}%`,
  borderRadius: RADIUS.small,
};

export function MonthHighlight({ monthIndex }: { monthIndex: number }): ReactElement {
  const backgroundColor = useTheme().colors.onGradientMuted;
  const leftPercent = useTimingValue(monthIndex * COLUMN_WIDTH_PERCENT, DURATIONS.selection);
  const positionStyle = useAnimatedStyle(() => ({ left: `${leftPercent.get()}%` }));

  return <Animated.View style={[HIGHLIGHT_STYLE, { backgroundColor }, positionStyle]} />;
}
