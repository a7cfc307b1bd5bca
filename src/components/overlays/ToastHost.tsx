import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useLayout } from '@/infrastructure/theme/useLayout';

import { ToastMessage } from './ToastMessage';
import { useSheetStack } from './useSheetStack';
import { useBottomBarHeight } from '../layout/useBottomBarHeight';

/** Above the bottom bar, this distance clears the scan button and the buttons of an action bar. */
const BOTTOM_CLEARANCE = 34;
/** At a large font scale, an action bar has two rows of buttons. */
const STACKED_BOTTOM_CLEARANCE = 84;
const TOP_CLEARANCE = 8;

const TOAST_CONFIG: ToastConfig = {
  message: ({ props, isVisible, hide }) => (
    <ToastMessage {...props} isVisible={isVisible} onHide={hide} />
  ),
};

export function ToastHost(): ReactElement {
  const { sheetIds } = useSheetStack();
  const { isStacked } = useLayout();
  const defaultPosition = sheetIds.length > 0 ? 'top' : 'bottom';
  const topOffset = useSafeAreaInsets().top + TOP_CLEARANCE;
  const bottomClearance = isStacked ? STACKED_BOTTOM_CLEARANCE : BOTTOM_CLEARANCE;
  const bottomOffset = useBottomBarHeight() + bottomClearance;

  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position={defaultPosition}
      topOffset={topOffset}
      bottomOffset={bottomOffset}
    />
  );
}
