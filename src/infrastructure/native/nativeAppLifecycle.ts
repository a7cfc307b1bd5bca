import { AppState } from 'react-native';

import type { AppLifecycle } from '../services/deviceServices';

export const nativeAppLifecycle: AppLifecycle = {
  subscribeToState(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'unknown' && state !== 'extension') listener(state);
    });
    return () => subscription.remove();
  },
};
