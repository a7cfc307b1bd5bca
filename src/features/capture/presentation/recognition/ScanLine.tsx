import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';

import { RADIUS } from '@/infrastructure/theme/metrics';
import { createTimingConfig, DURATIONS } from '@/infrastructure/theme/motion';
import { selectColor } from '@/infrastructure/theme/selectColor';
import { useIsMotionReduced } from '@/infrastructure/theme/useIsMotionReduced';

const GLOW_HEIGHT = 64;
const LINE_HEIGHT = 3;
const LINE_OVERHANG = 20;
const STATIC_POSITION = 0.6;
const INFINITE_REPEAT_COUNT = -1;

function createSweepAnimation(): number {
  const config = {
    ...createTimingConfig(DURATIONS.recognitionLoop),
    easing: Easing.inOut(Easing.quad),
  };
  return withRepeat(
    withTiming(1, config),
    INFINITE_REPEAT_COUNT,
    true,
    undefined,
    ReduceMotion.Never,
  );
}

/** Sweeps up and down over its parent, whose height is `height`. It is static under reduced motion. */
export function ScanLine({ height }: { height: number }): ReactElement {
  const { accent } = useTheme().colors;
  const isMotionReduced = useIsMotionReduced();
  const position = useSharedValue(isMotionReduced ? STATIC_POSITION : 0);

  useEffect(() => {
    position.set(isMotionReduced ? STATIC_POSITION : createSweepAnimation());
  }, [isMotionReduced, position]);

  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: position.get() * (height - LINE_HEIGHT) - GLOW_HEIGHT }],
  }));

  return (
    <Clip style={StyleSheet.absoluteFill}>
      <Animated.View style={sweepStyle}>
        <LinearGradient
          colors={[`${accent}00`, `${accent}59`]}
          style={{ height: GLOW_HEIGHT, marginHorizontal: LINE_OVERHANG }}
        />
        <Line />
      </Animated.View>
    </Clip>
  );
}

const Clip = styled.View`
  margin: 0 -${LINE_OVERHANG}px;
  overflow: hidden;
`;

const Line = styled.View`
  height: ${LINE_HEIGHT}px;
  border-radius: ${RADIUS.full}px;
  background-color: ${selectColor('accent')};
`;
