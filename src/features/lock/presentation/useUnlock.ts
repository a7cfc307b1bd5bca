import { useEffect, useEffectEvent, useState } from 'react';

import { useAsyncAction } from '@/components/forms/useAsyncAction';
import { useToast } from '@/components/overlays/useToast';
import { updateDeviceSettings } from '@/features/settings/data/deviceSettingsStore';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import type { AuthenticationResult } from '@/infrastructure/services/deviceServices';
import { useServices } from '@/infrastructure/services/useServices';

import { useLockStore } from './useLockStore';

interface Unlock {
  /** True if the system could not show its prompt. A cancelled prompt is not a failure. */
  hasPromptFailed: boolean;
  requestUnlock: () => void;
}

/** Prompts once on mount. After a cancel, only `requestUnlock` prompts again. */
export function useUnlock(): Unlock {
  const { database } = useServices();
  const { translate } = useLocalizer();
  const { showInfo } = useToast();
  const store = useLockStore();
  const [hasPromptFailed, setHasPromptFailed] = useState(false);

  const [disableLock] = useAsyncAction(
    async () => {
      await updateDeviceSettings(database, { lockEnabled: false });
      showInfo(translate('lock.passcodeRemoved'));
    },
    { errorMessage: translate('lock.setting.changeFailed') },
  );

  function handleResult(result: AuthenticationResult): void {
    setHasPromptFailed(false);
    if (result === 'unavailable') disableLock();
  }

  function requestUnlock(): void {
    const { unlockApp } = store.getState();
    unlockApp(translate('lock.prompts.unlock')).then(handleResult, () => setHasPromptFailed(true));
  }

  const requestInitialUnlock = useEffectEvent(requestUnlock);
  useEffect(() => requestInitialUnlock(), []);

  return { hasPromptFailed, requestUnlock };
}
