import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';

import { Row } from '@/components/layout/Row';
import { DURATIONS } from '@/infrastructure/theme/motion';
import { useTimingValue } from '@/infrastructure/theme/useTimingValue';

const CHART_HEIGHT = 48;
const BAR_WIDTH = 6;

function MonthBar({ fraction }: { fraction: number }): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = fraction > 0 ? colors.accent : colors.onGradientMuted;
  const height = useTimingValue(
    Math.max(fraction * CHART_HEIGHT, BAR_WIDTH),
    DURATIONS.chart,
    BAR_WIDTH,
  );
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));

  return (
    <Animated.View
      style={[{ width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2, backgroundColor }, heightStyle]}
    />
  );
}

/** Hidden from screen readers, because the month headers state the same distances. */
export function MonthBars({ fractions }: { fractions: readonly number[] }): ReactElement {
  return (
    <Row aria-hidden align="flex-end" style={{ height: CHART_HEIGHT, columnGap: 3 }}>
      {fractions.map((fraction, monthIndex) => (
        <MonthBar key={monthIndex} fraction={fraction} />
      ))}
    </Row>
  );
}
