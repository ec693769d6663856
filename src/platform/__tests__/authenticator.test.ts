import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';

import { authenticator } from '../authenticator';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  cancelAuthenticate: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
}));

test.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
] as const)('at security level %s, hasScreenLock is %s', async (level, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel[level]);

  expect(await authenticator.hasScreenLock()).toBe(expected);
});

test('accepts weak biometrics or the screen lock', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  expect(await authenticator.authenticateUser('Unlock')).toBe('success');
  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock',
    disableDeviceFallback: false,
    biometricsSecurityLevel: 'weak',
  });
});

test.each([
  ['user_cancel', 'canceled'],
  ['app_cancel', 'canceled'],
  ['lockout', 'lockedOut'],
  ['not_enrolled', 'failed'],
  ['timeout', 'failed'],
  ['unknown', 'failed'],
] as const)('maps the error %s to %s', async (error, expected) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });

  expect(await authenticator.authenticateUser('Unlock')).toBe(expected);
});

test('prompts again when an earlier prompt never reported its result', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'app_cancel' });
  jest.mocked(cancelAuthenticate).mockImplementationOnce(async () => {
    jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
  });

  expect(await authenticator.authenticateUser('Unlock')).toBe('success');
});
