import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { ToastMessage } from './ToastMessage';
import { useSheetStack } from './useSheetStack';
import { useBottomBarHeight } from '../layout/useBottomBarHeight';

/** Above the bottom bar, this distance clears the scan button and the buttons of an action bar. */
const BOTTOM_CLEARANCE = 34;
const TOP_CLEARANCE = 8;

const TOAST_CONFIG: ToastConfig = {
  message: ({ props, isVisible, hide }) => (
    <ToastMessage {...props} isVisible={isVisible} onHide={hide} />
  ),
};

export function ToastHost(): ReactElement {
  const { sheetIds } = useSheetStack();
  const defaultPosition = sheetIds.length > 0 ? 'top' : 'bottom';
  const topOffset = useSafeAreaInsets().top + TOP_CLEARANCE;
  const bottomOffset = useBottomBarHeight() + BOTTOM_CLEARANCE;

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
