import { FILE_CRYPTOGRAPHY_MESSAGES } from './fileCryptography';
import { ARCHIVE_MESSAGES } from './archive';
import { NOTE_MESSAGES } from './notes';
import { TRANSFER_MESSAGES } from './transfer';
import { CAPTURE_MESSAGES } from './capture';
import { DEVICE_MESSAGES } from './device';
import { KEY_MANAGER_MESSAGES } from './keyManager';
import { STORAGE_MESSAGES } from './storage';

/** Maps each error code to the text that users see. */
export const ERROR_MESSAGES = {
  ...CAPTURE_MESSAGES,
  ...TRANSFER_MESSAGES,
  ...NOTE_MESSAGES,
  ...ARCHIVE_MESSAGES,
  ...FILE_CRYPTOGRAPHY_MESSAGES,
  ...DEVICE_MESSAGES,
  ...KEY_MANAGER_MESSAGES,
  ...STORAGE_MESSAGES,
  unexpected: 'Something went wrong. Try again.',
};

export type ErrorCode = keyof typeof ERROR_MESSAGES;
