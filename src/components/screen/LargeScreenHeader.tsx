import { type ReactElement, type ReactNode, use } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';

import { DURATIONS } from '@/infrastructure/theme/motion';
import { getTextStyle, TEXT_VARIANTS } from '@/infrastructure/theme/typography';
import { useIsNarrow } from '@/infrastructure/theme/useIsNarrow';
import { useLayout } from '@/infrastructure/theme/useLayout';
import { useTimingValue } from '@/infrastructure/theme/useTimingValue';

import { HeaderRow } from './HeaderRow';
import { IsScrolledContext } from './useScreenScroll';
import { FittedText } from '../text/FittedText';

/** Leaves room for two actions on a narrow phone and at a large font scale. */
const COMPACT_FONT_SIZE = 28;

interface LargeScreenHeaderProps {
  title: string;
  actions?: ReactNode;
}

/** The header of a tab's first screen. Its title shrinks to a heading when the content scrolls. */
export function LargeScreenHeader({ title, actions }: LargeScreenHeaderProps): ReactElement {
  const { fontFamily } = useTheme();
  const isScrolled = use(IsScrolledContext);
  const { isStacked } = useLayout();
  const isCompact = useIsNarrow() || isStacked;
  const fontSize = isCompact ? COMPACT_FONT_SIZE : getTextStyle(fontFamily, 'titleLarge').fontSize;
  const collapsedScale = TEXT_VARIANTS.heading.fontSize / fontSize;
  const scale = useTimingValue(isScrolled ? collapsedScale : 1, DURATIONS.selection);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <HeaderRow>
      <Animated.View style={[{ flex: 1, transformOrigin: 'left center' }, scaleStyle]}>
        <FittedText role="heading" variant="titleLarge" style={{ fontSize }}>
          {title}
        </FittedText>
      </Animated.View>
      {actions}
    </HeaderRow>
  );
}
