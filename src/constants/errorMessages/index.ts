import { ARCHIVE_MESSAGES } from './archive';
import { BACKUP_MESSAGES } from './backup';
import { CAPTURE_MESSAGES } from './capture';
import { DEVICE_MESSAGES } from './device';
import { FILE_CRYPTOGRAPHY_MESSAGES } from './fileCryptography';
import { HEALTH_MESSAGES } from './health';
import { KEY_MANAGER_MESSAGES } from './keyManager';
import { NOTE_MESSAGES } from './notes';
import { SEND_MESSAGES } from './send';
import { STORAGE_MESSAGES } from './storage';
import { TRANSFER_MESSAGES } from './transfer';

/** Maps each error code to the text that users see. */
export const ERROR_MESSAGES = {
  ...ARCHIVE_MESSAGES,
  ...BACKUP_MESSAGES,
  ...CAPTURE_MESSAGES,
  ...DEVICE_MESSAGES,
  ...FILE_CRYPTOGRAPHY_MESSAGES,
  ...HEALTH_MESSAGES,
  ...KEY_MANAGER_MESSAGES,
  ...NOTE_MESSAGES,
  ...SEND_MESSAGES,
  ...STORAGE_MESSAGES,
  ...TRANSFER_MESSAGES,
  unexpected: 'Something went wrong. Try again.',
};

export type ErrorCode = keyof typeof ERROR_MESSAGES;
