import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useLockStatus } from '../overlays/useLockStatus';

/** Has the screen reader speak `message` when it appears or changes. iOS ignores `aria-live`. */
export function useAnnouncement(message: string | undefined): void {
  const { isContentHidden } = useLockStatus();

  useEffect(() => {
    if (message && !isContentHidden()) AccessibilityInfo.announceForAccessibility(message);
  }, [isContentHidden, message]);
}
