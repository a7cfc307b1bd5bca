import { useStore } from 'zustand';

import { useLockStatus } from '@/components/overlays/useLockStatus';
import { useDeviceSetting } from '@/features/settings/presentation/useDeviceSetting';

import { useProStore } from './useProStore';

interface ProGate {
  isProOwned: boolean;
  /** Without Pro, opens the purchase sheet and runs `action` if Pro is unlocked there. */
  runProAction: (action: () => void) => void;
}

export function useProGate(): ProGate {
  const isProOwned = useDeviceSetting('proOwned');
  const runProAction = useStore(useProStore(), (state) => state.runProAction);
  const { runWhenUnlocked } = useLockStatus();

  return {
    isProOwned,
    // The app lock can engage while the store's payment dialog is open.
    runProAction: (action) => runProAction(() => runWhenUnlocked(action)),
  };
}
