import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '@/types/documents';
import { AppError } from '@/utils/errors';

import { convertPathToUri } from './fileUris';
import { mapStorageErrors } from './nativeErrors';

const ACTION_VIEW = 'android.intent.action.VIEW';
const FLAG_GRANT_READ_URI_PERMISSION = 1;

/**
 * Resolves when the viewer's activity ends. `path` must be in the internal files or cache
 * directory, the only ones that expo-file-system's FileProvider serves.
 */
async function startViewerActivity(path: string, mimeType: string): Promise<void> {
  try {
    await startActivityAsync(ACTION_VIEW, {
      data: new File(convertPathToUri(path)).contentUri,
      type: mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } catch (error) {
    // This failure has no error code of its own; the message names the exception class.
    if (!String(error).includes('ActivityNotFoundException')) throw error;
    throw new AppError('noViewerApp', `No activity handles ACTION_VIEW (mimeType=${mimeType})`, {
      cause: error,
    });
  }
}

export const shareSheet: ShareSheet = {
  shareFile: (path, mimeType) =>
    mapStorageErrors(() => shareAsync(convertPathToUri(path), { mimeType })),
  openInOtherApp: (path, mimeType) => mapStorageErrors(() => startViewerActivity(path, mimeType)),
};
