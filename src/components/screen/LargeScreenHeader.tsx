import { type ReactElement, type ReactNode, use } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';

import { DURATIONS } from '@/infrastructure/theme/motion';
import { getTextStyle, TEXT_VARIANTS } from '@/infrastructure/theme/typography';
import { useTimingValue } from '@/infrastructure/theme/useTimingValue';

import { HeaderRow } from './HeaderRow';
import { IsScrolledContext } from './useScreenScroll';
import { FittedText } from '../text/FittedText';

interface LargeScreenHeaderProps {
  title: string;
  actions?: ReactNode;
}

/** The header of a tab's first screen. Its title shrinks to a heading when the content scrolls. */
export function LargeScreenHeader({ title, actions }: LargeScreenHeaderProps): ReactElement {
  const { fontFamily } = useTheme();
  const isScrolled = use(IsScrolledContext);
  const collapsedScale =
    TEXT_VARIANTS.heading.fontSize / getTextStyle(fontFamily, 'titleLarge').fontSize;
  const scale = useTimingValue(isScrolled ? collapsedScale : 1, DURATIONS.selection);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <HeaderRow>
      <Animated.View style={[{ flex: 1, transformOrigin: 'left center' }, scaleStyle]}>
        <FittedText role="heading" variant="titleLarge">
          {title}
        </FittedText>
      </Animated.View>
      {actions}
    </HeaderRow>
  );
}
