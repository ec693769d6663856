import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';

import type { AuthenticationResult, Authenticator } from '@/types/adapters';

const RESULTS_BY_ERROR: Partial<Record<LocalAuthenticationError, AuthenticationResult>> = {
  user_cancel: 'canceled',
  // The result of a call made while another prompt is open.
  app_cancel: 'canceled',
  lockout: 'lockedOut',
};

export const authenticator: Authenticator = {
  async hasScreenLock() {
    return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
  },

  async authenticateUser(promptMessage) {
    const result = await authenticateAsync({
      promptMessage,
      disableDeviceFallback: false,
      // `strong` with the screen lock as the fallback throws on API 28 and 29.
      biometricsSecurityLevel: 'weak',
    });
    if (result.success) return 'success';
    return RESULTS_BY_ERROR[result.error] ?? 'failed';
  },
};
