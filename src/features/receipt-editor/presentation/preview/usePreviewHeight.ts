import { useLayout } from '@/infrastructure/theme/useLayout';

const PHONE_PREVIEW_HEIGHT = 224;
const TABLET_PREVIEW_HEIGHT = 300;
export const COLLAPSED_PREVIEW_HEIGHT = 70;

export function usePreviewHeight(): number {
  return useLayout().isTablet ? TABLET_PREVIEW_HEIGHT : PHONE_PREVIEW_HEIGHT;
}
