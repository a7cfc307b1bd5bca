import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useIsMotionReduced } from '@/infrastructure/theme/useIsMotionReduced';

const PRESSED_OPACITY: ViewStyle = { opacity: 0.72 };
const PRESSED_SCALE: ViewStyle = { transform: [{ scale: 0.98 }] };

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with press feedback. Its default role is `button`. */
export function Touchable({
  style,
  role = 'button',
  ...pressableProps
}: TouchableProps): ReactElement {
  const isMotionReduced = useIsMotionReduced();

  return (
    <Pressable
      role={role}
      style={({ pressed }) => [
        style,
        pressed && PRESSED_OPACITY,
        pressed && !isMotionReduced && PRESSED_SCALE,
      ]}
      {...pressableProps}
    />
  );
}
