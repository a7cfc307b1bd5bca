import { PortalHost, PortalProvider } from '@gorhom/portal';
import { type ReactElement, type ReactNode, useState } from 'react';
import styled from 'styled-components/native';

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
        <Column flex={1}>
          <Column flex={1} collapsable={false} aria-hidden={sheetIds.length > 0}>
            {children}
          </Column>
          <Layer>
            <PortalHost name={SHEET_HOST_NAME} />
          </Layer>
          <Layer>
            <ToastHost />
          </Layer>
        </Column>
      </PortalProvider>
    </SheetStackContext>
  );
}

const Layer = styled.View.attrs({ collapsable: false, pointerEvents: 'box-none' })`
  position: absolute;
  width: 100%;
  height: 100%;
  overflow: hidden;
`;
