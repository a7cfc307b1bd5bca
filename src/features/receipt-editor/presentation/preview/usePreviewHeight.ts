import { useWindowDimensions } from 'react-native';

import { useLayout } from '@/infrastructure/theme/useLayout';

const MAX_SMALL_PHONE_HEIGHT = 660;
const SMALL_PHONE_PREVIEW_HEIGHT = 164;
const PHONE_PREVIEW_HEIGHT = 224;
const TABLET_PREVIEW_HEIGHT = 300;
export const COLLAPSED_PREVIEW_HEIGHT = 70;

export function usePreviewHeight(): number {
  const { isTablet } = useLayout();
  const { height } = useWindowDimensions();

  if (height <= MAX_SMALL_PHONE_HEIGHT) return SMALL_PHONE_PREVIEW_HEIGHT;
  return isTablet ? TABLET_PREVIEW_HEIGHT : PHONE_PREVIEW_HEIGHT;
}
