import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import styled from 'styled-components/native';

import { RADIUS } from '@/infrastructure/theme/metrics';
import { DURATIONS } from '@/infrastructure/theme/motion';
import { selectColor } from '@/infrastructure/theme/selectColor';
import { useTimingValue } from '@/infrastructure/theme/useTimingValue';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** Only the drawing. The enclosing row is the control. */
export function SwitchMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const offset = useTimingValue(isChecked ? THUMB_TRAVEL : 0, DURATIONS.selection);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <Track $isChecked={isChecked}>
      <Animated.View style={thumbStyle}>
        <Thumb />
      </Animated.View>
    </Track>
  );
}

const Track = styled.View<{ $isChecked: boolean }>`
  width: ${THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING}px;
  align-items: flex-start;
  padding: ${TRACK_PADDING}px;
  border-radius: ${RADIUS.full}px;
  background-color: ${({ theme, $isChecked }) => theme.colors[$isChecked ? 'primary' : 'borderStrong']};
`;

const Thumb = styled.View`
  width: ${THUMB_SIZE}px;
  height: ${THUMB_SIZE}px;
  border-radius: ${RADIUS.full}px;
  background-color: ${selectColor('onGradient')};
`;
