import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import styled from 'styled-components/native';

import { SIZES, SPACING } from '@/infrastructure/theme/metrics';
import { DURATIONS } from '@/infrastructure/theme/motion';
import { selectColor } from '@/infrastructure/theme/selectColor';
import { useLayout } from '@/infrastructure/theme/useLayout';
import { useTimingValue } from '@/infrastructure/theme/useTimingValue';

import { MIN_FOOTER_PADDING, useFooterPadding } from '../layout/useFooterPadding';

const TOP_MARGIN_RATIO = 0.1;
const TABLET_SLIDE_DISTANCE = 24;
const PHONE_FRAME_STYLE: ViewStyle = { flexShrink: 1, width: '100%' };
const TABLET_FRAME_STYLE: ViewStyle = {
  flexShrink: 1,
  width: SIZES.tabletSheetWidth,
  marginBottom: SPACING.tabletScreenMargin,
};

interface SheetOverlayProps {
  isVisible: boolean;
  isTopmost: boolean;
  dragOffset: SharedValue<number>;
  onClose?: () => void;
  children: ReactNode;
}

/** Draws the scrim, and positions `children` above the keyboard with the enter and exit animation. */
export function SheetOverlay({
  isVisible,
  isTopmost,
  dragOffset,
  onClose,
  children,
}: SheetOverlayProps): ReactElement {
  const { isTablet } = useLayout();
  const { height: windowHeight } = useWindowDimensions();
  // The value is negative while the keyboard is open.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const footerPadding = useFooterPadding();
  const keyboardOverlap = isTablet ? 0 : footerPadding - MIN_FOOTER_PADDING;
  const frameHeight = useSharedValue(windowHeight);
  const progress = useTimingValue(isVisible ? 1 : 0, DURATIONS.sheet, 0);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const keyboardStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(-keyboardOffset.get() - keyboardOverlap, 0),
  }));
  const slideStyle = useAnimatedStyle(() => {
    const slideDistance = isTablet ? TABLET_SLIDE_DISTANCE : frameHeight.get();
    return {
      opacity: isTablet ? progress.get() : 1,
      transform: [{ translateY: (1 - progress.get()) * slideDistance + dragOffset.get() }],
    };
  });

  return (
    <View
      style={StyleSheet.absoluteFill}
      pointerEvents={isVisible ? 'auto' : 'box-only'}
      aria-hidden={!isTopmost}
      accessibilityViewIsModal={isTopmost}
      onAccessibilityEscape={onClose}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Scrim tabIndex={-1} onPress={() => onClose?.()} />
      </Animated.View>
      <Animated.View
        pointerEvents="box-none"
        style={[
          {
            flex: 1,
            alignItems: 'center',
            justifyContent: isTablet ? 'center' : 'flex-end',
            paddingTop: windowHeight * TOP_MARGIN_RATIO,
          },
          keyboardStyle,
        ]}
      >
        <Animated.View
          pointerEvents={isVisible ? 'auto' : 'none'}
          style={[isTablet ? TABLET_FRAME_STYLE : PHONE_FRAME_STYLE, slideStyle]}
          onLayout={(event) => frameHeight.set(event.nativeEvent.layout.height)}
        >
          {children}
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const Scrim = styled.Pressable`
  flex: 1;
  background-color: ${selectColor('scrim')};
`;
