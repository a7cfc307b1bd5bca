import without from 'lodash/without';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

import { useSheetStack } from '../overlays/useSheetStack';

/**
 * Keeps `sheetId` in the sheet stack while `isVisible`. Opening a sheet dismisses the keyboard and
 * the toast, which would cover its buttons.
 */
export function useSheetRegistration(sheetId: string, isVisible: boolean): void {
  const { setSheetIds } = useSheetStack();

  useEffect(() => {
    if (!isVisible) return;
    Keyboard.dismiss();
    Toast.hide();
    setSheetIds((sheetIds) => [...sheetIds, sheetId]);
    return () => setSheetIds((sheetIds) => without(sheetIds, sheetId));
  }, [isVisible, setSheetIds, sheetId]);
}
