import { DEVICE_MESSAGES } from './device';
import { KEY_MANAGER_MESSAGES } from './keyManager';
import { STORAGE_MESSAGES } from './storage';

/** Maps each error code to the text that users see. */
export const ERROR_MESSAGES = {
  ...DEVICE_MESSAGES,
  ...KEY_MANAGER_MESSAGES,
  ...STORAGE_MESSAGES,
  unexpected: 'Something went wrong. Try again.',
};

export type ErrorCode = keyof typeof ERROR_MESSAGES;
