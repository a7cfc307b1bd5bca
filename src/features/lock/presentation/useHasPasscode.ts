import { useEffect, useState } from 'react';

import { subscribeToForeground } from '@/infrastructure/services/subscribeToForeground';
import { useServices } from '@/infrastructure/services/useServices';

/** Returns true while the answer is unknown, because the prompt checks the passcode again. */
export function useHasPasscode(): boolean {
  const { appLifecycle, deviceAuthenticator } = useServices();
  const [hasPasscode, setHasPasscode] = useState(true);

  useEffect(() => {
    function checkPasscode(): void {
      deviceAuthenticator.hasPasscode().then(setHasPasscode, () => setHasPasscode(true));
    }

    checkPasscode();
    return subscribeToForeground(appLifecycle, checkPasscode);
  }, [appLifecycle, deviceAuthenticator]);

  return hasPasscode;
}
