import { createContext, useState } from 'react';
import { Platform, type ScrollViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '@/infrastructure/theme/metrics';
import { useLayout } from '@/infrastructure/theme/useLayout';

import { useContentBottomPadding } from './useContentBottomPadding';

const TITLE_COLLAPSE_OFFSET = 24;

/** Tells `LargeScreenHeader` to collapse its title. */
export const IsScrolledContext = createContext(false);

export const SCROLL_CONTENT_STYLE: ViewStyle = { flexGrow: 1, gap: SPACING.cardGap };

interface ScreenScrollOptions extends Pick<ScrollViewProps, 'onScroll'> {
  hasFooter: boolean;
}

interface ScreenScroll {
  isScrolled: boolean;
  contentPadding: ViewStyle;
  scrollProps: Pick<
    ScrollViewProps,
    'onScroll' | 'scrollEventThrottle' | 'keyboardShouldPersistTaps' | 'keyboardDismissMode'
  >;
}

export function useScreenScroll({ hasFooter, onScroll }: ScreenScrollOptions): ScreenScroll {
  const { screenMargin } = useLayout();
  const bottomPadding = useContentBottomPadding();
  const [isScrolled, setIsScrolled] = useState(false);

  return {
    isScrolled,
    contentPadding: {
      paddingTop: SPACING.cardGap,
      paddingHorizontal: screenMargin,
      paddingBottom: hasFooter ? SPACING.screenMargin : bottomPadding,
    },
    scrollProps: {
      scrollEventThrottle: 16,
      keyboardShouldPersistTaps: 'handled',
      keyboardDismissMode: Platform.OS === 'ios' ? 'interactive' : 'none',
      onScroll: (event) => {
        setIsScrolled(event.nativeEvent.contentOffset.y > TITLE_COLLAPSE_OFFSET);
        onScroll?.(event);
      },
    },
  };
}
