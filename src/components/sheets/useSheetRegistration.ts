import without from 'lodash/without';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { useSheetStack } from '../overlays/useSheetStack';

/** Keeps `sheetId` in the sheet stack while `isVisible`. Opening a sheet dismisses the keyboard. */
export function useSheetRegistration(sheetId: string, isVisible: boolean): void {
  const { setSheetIds } = useSheetStack();

  useEffect(() => {
    if (!isVisible) return;
    Keyboard.dismiss();
    setSheetIds((sheetIds) => [...sheetIds, sheetId]);
    return () => setSheetIds((sheetIds) => without(sheetIds, sheetId));
  }, [isVisible, setSheetIds, sheetId]);
}
