import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';

test('a photo that is copied in is copied out as an OpenPGP message', async ({
  page,
  openScenario,
}) => {
  await openScenario('empty');
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Copy in' }).click();
  await (await fileChooserPromise).setFiles('dev/samples/receipt.jpg');
  await expect(page.getByText('original is still where it was')).toBeVisible();

  await page.getByRole('button', { name: 'Select', exact: true }).click();
  await page.getByRole('button', { name: /^receipt,/ }).click();
  await page.getByRole('button', { name: 'More' }).click();
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('dialog').getByRole('button', { name: 'Copy out' }).click();
  const download = await downloadPromise;

  expect(download.suggestedFilename()).toBe('receipt.jpg.asc');
  expect(await readFile(await download.path(), 'utf8')).toMatch(/^-----BEGIN PGP MESSAGE-----/);
});
