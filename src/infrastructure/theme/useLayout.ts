import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { SPACING } from './metrics';

const MIN_TABLET_WIDTH = 768;
const MIN_WIDE_WIDTH = 1100;
const MAX_INLINE_FONT_SCALE = 1.3;

/** Replaces the window's width for a screen inside a pane of a split view. */
export const PaneWidthContext = createContext<number | null>(null);

interface Layout {
  /** The sidebar replaces the bottom bar. */
  isTablet: boolean;
  /** A list and its detail pane fit side by side. */
  isWide: boolean;
  /** The font scale is so large that horizontal groups become vertical. */
  isStacked: boolean;
  screenMargin: number;
}

export function useLayout(): Layout {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const width = use(PaneWidthContext) ?? windowWidth;
  const isTablet = width >= MIN_TABLET_WIDTH;

  return {
    isTablet,
    isWide: width >= MIN_WIDE_WIDTH,
    isStacked: fontScale > MAX_INLINE_FONT_SCALE,
    screenMargin: isTablet ? SPACING.tabletScreenMargin : SPACING.screenMargin,
  };
}
