import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createTimingConfig, DURATIONS } from '@/infrastructure/theme/motion';

const ACTIVATION_DISTANCE = 8;
const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

interface SheetDrag {
  dragGesture: PanGesture;
  dragOffset: SharedValue<number>;
}

/** The offset always returns to zero, because the owner may keep the sheet open. */
export function useSheetDrag(onClose: (() => void) | undefined): SheetDrag {
  const dragOffset = useSharedValue(0);
  const timingConfig = createTimingConfig(DURATIONS.sheet);

  const dragGesture = Gesture.Pan()
    .enabled(onClose !== undefined)
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(translationY, 0));
    })
    .onEnd(({ translationY, velocityY }) => {
      'worklet';
      dragOffset.set(withTiming(0, timingConfig));
      if (onClose && (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY))
        scheduleOnRN(onClose);
    });

  return { dragGesture, dragOffset };
}
