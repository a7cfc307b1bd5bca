import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { createTimingConfig, DURATIONS } from '@/infrastructure/theme/motion';
import { useIsMotionReduced } from '@/infrastructure/theme/useIsMotionReduced';

import { INITIAL_ZOOM, panImage, scaleImage, type Zoom, type ZoomBounds } from '../../domain/zoom';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;

/** Combines pinch, pan and double tap. The callbacks run on the UI thread. */
export function useZoomGesture(bounds: ZoomBounds): {
  gesture: ComposedGesture;
  zoom: SharedValue<Zoom>;
} {
  const isMotionReduced = useIsMotionReduced();
  const timingConfig = createTimingConfig(DURATIONS.sheet);
  const zoom = useSharedValue({ ...INITIAL_ZOOM });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    'worklet';
    zoom.set(scaleImage(zoom.get(), scaleChange, { x: focalX, y: focalY }, bounds));
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      zoom.set(panImage(zoom.get(), { x: changeX, y: changeY }, bounds));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      'worklet';
      const factor = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      const targetZoom = scaleImage(INITIAL_ZOOM, factor, { x, y }, bounds);
      zoom.set(isMotionReduced ? targetZoom : withTiming({ ...targetZoom }, timingConfig));
    });

  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), zoom };
}
