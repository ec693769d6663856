import type { FrameLocator } from '@playwright/test';

import { GnuPgHome } from '@test/support/gnupg';

import { downloadSecretKey, readDownload } from './support/downloads';
import { expect, test } from './support/fixtures';

const PHOTO_NAME = /^\d{4}-\d\d-\d\d \d\d-\d\d-\d\d/;
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

let gnuPgHome: GnuPgHome;

test.use({ viewport: { width: 1280, height: 1000 } });

test.beforeEach(() => {
  gnuPgHome = new GnuPgHome();
});

test.afterEach(() => gnuPgHome.removeHome());

async function pressButtons(app: FrameLocator, ...names: string[]): Promise<void> {
  for (const name of names) await app.getByRole('button', { name, exact: true }).click();
}

test('a new user takes a burst and copies out a photo that GnuPG opens', async ({ page }) => {
  const app = page.frameLocator('iframe');
  const photoTiles = app.getByRole('button', { name: PHOTO_NAME });

  await test.step('finish Setup check', async () => {
    await page.goto('/');
    await app.getByRole('button', { name: 'Connect' }).waitFor({ timeout: 60_000 });
    await pressButtons(app, 'Connect', 'Confirm', 'Choose my key', 'Confirm', 'Finish setup');
  });

  await test.step('take a burst', async () => {
    await pressButtons(app, 'Open camera', 'Burst, 1 photo');
    await app.getByRole('radio', { name: '3 photos' }).click();
    await pressButtons(app, 'Take photo');
    await app.getByText('Photo encrypted').waitFor();
    await pressButtons(app, 'Close camera');

    await expect(photoTiles).toHaveCount(3);
  });

  await test.step('view a photo', async () => {
    await photoTiles.first().click();

    await expect(app.getByText('Valid signature')).toBeVisible();
    const image = app.getByRole('img', { name: PHOTO_NAME }).locator('img[src^="blob:"]').first();
    await expect(image).not.toHaveJSProperty('naturalWidth', 0);
  });

  await test.step('copy it out and decrypt it', async () => {
    const message = await readDownload(page, () => pressButtons(app, 'More', 'Copy out'));
    gnuPgHome.importKey(await downloadSecretKey(page));

    const { output, statusText } = gnuPgHome.runGpg(['-d'], message);

    expect([...output.subarray(0, JPEG_SIGNATURE.length)]).toEqual(JPEG_SIGNATURE);
    expect(statusText).toContain('GOODSIG');
  });
});
