import clamp from 'lodash/clamp';
import { useState } from 'react';
import type { AccessibilityProps, LayoutChangeEvent } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import { MONTHS_PER_YEAR } from '@/features/summary/domain/period';
import { playHaptic } from '@/infrastructure/theme/playHaptic';

/** A drag that first travels this far horizontally selects months; a vertical one scrolls. */
const DRAG_DISTANCE = 8;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface MonthSelection {
  gesture: ComposedGesture;
  onPlotLayout: (event: LayoutChangeEvent) => void;
  accessibilityProps: AccessibilityProps;
}

/** Selects a month by a tap, a horizontal drag or a screen reader's adjust gesture. */
export function useMonthSelection(
  selectedMonthIndex: number,
  onSelectMonth: (monthIndex: number) => void,
): MonthSelection {
  const [plotWidth, setPlotWidth] = useState(1);

  function selectMonth(requestedIndex: number): void {
    const monthIndex = clamp(requestedIndex, 0, MONTHS_PER_YEAR - 1);
    if (monthIndex === selectedMonthIndex) return;
    playHaptic('selection');
    onSelectMonth(monthIndex);
  }

  function selectTouchedMonth({ x }: { x: number }): void {
    selectMonth(Math.floor((x / plotWidth) * MONTHS_PER_YEAR));
  }

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_DISTANCE)
    .onStart(selectTouchedMonth);
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_DISTANCE, DRAG_DISTANCE])
    .failOffsetY([-DRAG_DISTANCE, DRAG_DISTANCE])
    .onUpdate(selectTouchedMonth);

  return {
    gesture: Gesture.Race(dragGesture, tapGesture),
    onPlotLayout: (event) => setPlotWidth(event.nativeEvent.layout.width),
    accessibilityProps: {
      accessible: true,
      accessibilityRole: 'adjustable',
      accessibilityActions: ACCESSIBILITY_ACTIONS,
      onAccessibilityAction: ({ nativeEvent }) =>
        selectMonth(selectedMonthIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)),
    },
  };
}
