import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { isSignedOutOfCloud } from '../../domain/isSignedOutOfCloud';
import { useSyncSelector } from '../useSyncSelector';

interface CloudAccountState {
  hasCloudAccount: boolean;
  /** Also runs whenever the screen gains focus. */
  refreshCloudAccount: () => void;
}

/** An unreadable account counts as existing, so that deleting its data stays reachable. */
export function useCloudAccount(): CloudAccountState {
  const readHasCloudAccount = useSyncSelector((state) => state.hasCloudAccount);
  const isSignedOut = useSyncSelector(isSignedOutOfCloud);
  const [isAccountStored, setIsAccountStored] = useState(false);

  const refreshCloudAccount = useCallback(() => {
    readHasCloudAccount().then(setIsAccountStored, () => setIsAccountStored(true));
  }, [readHasCloudAccount]);
  useFocusEffect(refreshCloudAccount);

  return { hasCloudAccount: isAccountStored && !isSignedOut, refreshCloudAccount };
}
