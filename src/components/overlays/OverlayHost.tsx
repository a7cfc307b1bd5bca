import { PortalHost, PortalProvider } from '@gorhom/portal';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ToastHost } from './ToastHost';
import { SHEET_HOST_NAME, SheetStackContext } from './useSheetStack';
import { Column } from '../layout/Column';

/**
 * Renders sheets and toasts above `children`. They are ordinary views, not native modals, so a
 * later sibling such as the lock screen covers them.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [sheetIds, setSheetIds] = useState<string[]>([]);

  return (
    <SheetStackContext value={{ sheetIds, setSheetIds }}>
      <PortalProvider shouldAddRootHost={false}>
        <Column flex={1} style={{ overflow: 'hidden' }}>
          <Column flex={1} collapsable={false} aria-hidden={sheetIds.length > 0}>
            {children}
          </Column>
          <View collapsable={false} pointerEvents="box-none" style={StyleSheet.absoluteFill}>
            <PortalHost name={SHEET_HOST_NAME} />
          </View>
          <ToastHost />
        </Column>
      </PortalProvider>
    </SheetStackContext>
  );
}
