import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { Linking } from 'react-native';

import { useAsyncAction } from '@/components/forms/useAsyncAction';
import { useLockStatus } from '@/components/overlays/useLockStatus';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { subscribeToForeground } from '@/infrastructure/services/subscribeToForeground';
import { useServices } from '@/infrastructure/services/useServices';

import { useCapture } from '../useCapture';

/** Returns the function that opens the system settings. The scan resumes if access is granted. */
export function useCameraSettings(preselectedFolderId?: string): () => void {
  const { appLifecycle, documentScanner } = useServices();
  const { translate } = useLocalizer();
  const { runWhenUnlocked } = useLockStatus();
  const navigation = useNavigation();
  const { scanReceipt } = useCapture();
  const [isInSettings, setIsInSettings] = useState(false);

  const [openSettings] = useAsyncAction(
    async () => {
      setIsInSettings(true);
      await Linking.openSettings();
    },
    { errorMessage: translate('capture.errors.settingsFailed') },
  );

  const [resumeScan] = useAsyncAction(
    async () => {
      if (!(await documentScanner.requestCameraPermission())) return;
      navigation.goBack();
      scanReceipt(preselectedFolderId);
    },
    { errorMessage: translate('capture.errors.cameraFailed') },
  );

  const handleReturn = useEffectEvent(() => {
    // Android reports a foreground after each permission request, so only the first one counts.
    setIsInSettings(false);
    runWhenUnlocked(resumeScan);
  });

  useEffect(() => {
    if (isInSettings) return subscribeToForeground(appLifecycle, () => handleReturn());
  }, [appLifecycle, isInSettings]);

  return openSettings;
}
