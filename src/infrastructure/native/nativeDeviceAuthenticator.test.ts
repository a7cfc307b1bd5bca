import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { nativeDeviceAuthenticator } from './nativeDeviceAuthenticator';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_STRONG: 3 },
}));

it.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
] as const)('maps the security level %s to hasPasscode %s', async (level, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel[level]);

  expect(await nativeDeviceAuthenticator.hasPasscode()).toBe(expected);
});

it.each([
  [{ success: true }, 'authenticated'],
  [{ success: false, error: 'user_cancel' }, 'rejected'],
  [{ success: false, error: 'lockout' }, 'rejected'],
  [{ success: false, error: 'not_available' }, 'rejected'],
  [{ success: false, error: 'passcode_not_set' }, 'unavailable'],
  [{ success: false, error: 'not_enrolled' }, 'unavailable'],
] as const)('maps the prompt result %j to %s', async (promptResult, expectedResult) => {
  jest.mocked(authenticateAsync).mockResolvedValue(promptResult);

  expect(await nativeDeviceAuthenticator.authenticateUser('Unlock')).toBe(expectedResult);
});
