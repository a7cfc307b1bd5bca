import {
  authenticateAsync,
  getEnrolledLevelAsync,
  type LocalAuthenticationError,
  SecurityLevel,
} from 'expo-local-authentication';

import type { DeviceAuthenticator } from '../services/deviceServices';

/** The errors with which iOS and Android, respectively, report a device without a passcode. */
const NO_PASSCODE_ERRORS: LocalAuthenticationError[] = ['passcode_not_set', 'not_enrolled'];

export const nativeDeviceAuthenticator: DeviceAuthenticator = {
  hasPasscode: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  async authenticateUser(promptMessage) {
    const result = await authenticateAsync({ promptMessage });
    if (result.success) return 'authenticated';
    return NO_PASSCODE_ERRORS.includes(result.error) ? 'unavailable' : 'rejected';
  },
};
