import { Portal } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, use, useId } from 'react';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { useSheetPresence } from './useSheetPresence';
import { useSheetRegistration } from './useSheetRegistration';
import { SHEET_HOST_NAME } from '../overlays/useSheetStack';

export interface SheetVisibilityProps {
  isVisible: boolean;
  onClose: () => void;
}

/**
 * Renders its content in `OverlayHost`. The content mounts each time the sheet opens, and sees only
 * the screen's navigation object and the contexts above the host.
 */
export function ModalSheet(props: SheetPanelProps): ReactElement | null {
  const navigation = use(NavigationContext);
  const { displayedProps, openCount } = useSheetPresence(props);
  const sheetId = `${useId()}${openCount}`;
  useSheetRegistration(sheetId, props.isVisible);

  if (!displayedProps) return null;
  return (
    <Portal key={sheetId} hostName={SHEET_HOST_NAME}>
      {/* The host renders all portals as one array, so each needs a key. */}
      <NavigationContext key={sheetId} value={navigation}>
        <SheetPanel {...displayedProps} sheetId={sheetId} isVisible={props.isVisible} />
      </NavigationContext>
    </Portal>
  );
}
