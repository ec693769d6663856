import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

/** Returns the content of the download that `startDownload` causes. */
export async function readDownload(
  page: Page,
  startDownload: () => Promise<void>,
): Promise<Buffer> {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
  return readFile(await download.path());
}

/** Needs a viewport that is wide enough for the dev panel. */
export async function downloadSecretKey(page: Page): Promise<string> {
  const button = page.getByRole('button', { name: 'Download test secret key' });
  return (await readDownload(page, () => button.click())).toString();
}
