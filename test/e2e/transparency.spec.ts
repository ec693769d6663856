import sharp from 'sharp';

import { expect, test } from './support/fixtures';

test('a transparent PNG gets a white thumbnail', async ({ page, openScenario }) => {
  const create = { width: 64, height: 64, channels: 4, background: '#00000000' } as const;
  const buffer = await sharp({ create }).png().toBuffer();
  await openScenario('empty');

  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Copy in' }).click();
  await (await fileChooserPromise).setFiles({ name: 'scan.png', mimeType: 'image/png', buffer });

  const uri = await page.locator('img[src^="data:image/jpeg"]').getAttribute('src');
  const { channels } = await sharp(Buffer.from(uri?.split(',')[1] ?? '', 'base64')).stats();
  expect(channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});
