import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useLockStatus } from '../overlays/useLockStatus';

/**
 * While `isEnabled`, Android's back button does not navigate. It calls `onBack`, unless the app is
 * locked.
 */
export function useBackButton(isEnabled: boolean, onBack: () => void): void {
  const { isContentHidden } = useLockStatus();
  const handleBack = useEffectEvent(() => {
    if (!isContentHidden()) onBack();
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
