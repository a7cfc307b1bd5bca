import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenCaptureBlocker } from '../services/deviceServices';

const MAX_BLUR_INTENSITY = 1;

export const nativeScreenCaptureBlocker: ScreenCaptureBlocker = {
  setBlockingEnabled(isEnabled) {
    if (Platform.OS === 'ios') {
      return isEnabled
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync();
    }
    // Android hides the preview through FLAG_SECURE, which also blocks screenshots.
    return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  },
};
