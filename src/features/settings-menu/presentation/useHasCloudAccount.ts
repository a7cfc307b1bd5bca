import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { useSyncStore } from '@/features/sync/presentation/useSyncStore';

/** An unreadable account counts as existing, so that deleting its data stays reachable. */
export function useHasCloudAccount(): boolean {
  const hasCloudAccount = useStore(useSyncStore(), (state) => state.hasCloudAccount);
  const [isAccountStored, setIsAccountStored] = useState(false);

  useFocusEffect(
    useCallback(() => {
      hasCloudAccount().then(setIsAccountStored, () => setIsAccountStored(true));
    }, [hasCloudAccount]),
  );
  return isAccountStored;
}
