import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';

import { shareSheet } from '../shareSheet';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({ contentUri: uri.replace('file://', 'content://provider') })),
}));

test('shares a file whose name has URI delimiters', async () => {
  await shareSheet.shareFile('/files/Policy #12.jpg.gpg', 'application/octet-stream');

  expect(shareAsync).toHaveBeenCalledWith('file:///files/Policy%20%2312.jpg.gpg', {
    mimeType: 'application/octet-stream',
  });
});

test('gives the viewer a content URI with a read grant and no write grant', async () => {
  await shareSheet.openInOtherApp('/cache/Scan [1].pdf', 'application/pdf');

  expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
    data: 'content://provider/cache/Scan%20%5B1%5D.pdf',
    type: 'application/pdf',
    flags: 1,
  });
});

test.each([
  ['noViewerApp', 'android.content.ActivityNotFoundException: No Activity found to handle Intent'],
  ['storageFailed', 'java.lang.SecurityException: Permission Denial'],
])('rejects with %s after "%s"', async (code, message) => {
  jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error(message));

  await expect(
    shareSheet.openInOtherApp('/cache/Scan.pdf', 'application/pdf'),
  ).rejects.toMatchObject({ code });
});
