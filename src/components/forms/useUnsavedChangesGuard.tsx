import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';

import { DiscardSheet } from '../sheets/DiscardSheet';

interface UnsavedChangesGuard {
  /** Must be rendered by the guarded screen. */
  discardSheet: ReactElement;
  /** Calls `navigate` with the guard disabled, as after a save. `navigate` must be synchronous. */
  bypassGuard: (navigate: () => void) => void;
  /** Guards an exit that removes no route, such as selecting another item in a split view. */
  confirmDiscard: (onDiscard: () => void) => void;
}

/** Asks for confirmation before any navigation removes a screen with unsaved changes. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const [pendingExit, setPendingExit] = useState<{ onDiscard: () => void } | null>(null);
  const isBypassedRef = useRef(false);

  function bypassGuard(navigate: () => void): void {
    isBypassedRef.current = true;
    navigate();
    isBypassedRef.current = false;
  }

  function confirmDiscard(onDiscard: () => void): void {
    if (hasUnsavedChanges && !isBypassedRef.current) setPendingExit({ onDiscard });
    else onDiscard();
  }

  function discardChanges(): void {
    setPendingExit(null);
    if (pendingExit) bypassGuard(pendingExit.onDiscard);
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    confirmDiscard(() => navigation.dispatch(data.action)),
  );

  return {
    discardSheet: (
      <DiscardSheet
        isVisible={pendingExit !== null}
        onDiscard={discardChanges}
        onClose={() => setPendingExit(null)}
      />
    ),
    bypassGuard,
    confirmDiscard,
  };
}
