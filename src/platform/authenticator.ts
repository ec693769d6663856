import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';

import type { AuthenticationResult, Authenticator } from '@/types/adapters';

const RESULTS_BY_ERROR: Partial<Record<LocalAuthenticationError, AuthenticationResult>> = {
  user_cancel: 'canceled',
  app_cancel: 'canceled',
  lockout: 'lockedOut',
};

function showPrompt(promptMessage: string) {
  return authenticateAsync({
    promptMessage,
    disableDeviceFallback: false,
    // `strong` with the screen lock as the fallback throws on API 28 and 29.
    biometricsSecurityLevel: 'weak',
  });
}

export const authenticator: Authenticator = {
  async hasScreenLock() {
    return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
  },

  async authenticateUser(promptMessage) {
    let result = await showPrompt(promptMessage);
    // The library refuses every call while it waits for an earlier prompt, and Android reports no
    // result for some prompts that the app's move to the background interrupted.
    if (!result.success && result.error === 'app_cancel') {
      await cancelAuthenticate();
      result = await showPrompt(promptMessage);
    }
    if (result.success) return 'success';
    return RESULTS_BY_ERROR[result.error] ?? 'failed';
  },
};
