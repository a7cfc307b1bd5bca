import { type ReactElement, type Ref, useState } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { SCROLL_CONTENT_STYLE, useScreenScroll } from './useScreenScroll';

/** The distance below the caret that shows the rest of the field and its error message. */
const CARET_CLEARANCE = 40;

interface FormScreenProps extends ScreenFrameProps, Pick<ScrollViewProps, 'onScroll'> {
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** Keeps the focused field above the keyboard and above `footer`. */
export function FormScreen({
  children,
  footer,
  onScroll,
  scrollRef,
  ...frameProps
}: FormScreenProps): ReactElement {
  const { isScrolled, contentPadding, scrollProps } = useScreenScroll({
    hasFooter: Boolean(footer),
    onScroll,
  });
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <ScreenFrame
      {...frameProps}
      isScrolled={isScrolled}
      footer={
        <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</View>
      }
    >
      <KeyboardAwareScrollView
        {...scrollProps}
        ref={scrollRef}
        bottomOffset={footerHeight + CARET_CLEARANCE}
        contentContainerStyle={[SCROLL_CONTENT_STYLE, contentPadding]}
      >
        {children}
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}
