import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';

test('a plain copy shows the photo and is copied out after a warning', async ({
  page,
  openScenario,
}) => {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  await openScenario('sample');
  await getButton('Select').click();
  await getButton(/^Drill receipt,/).click();
  await getButton('More').click();
  await getButton('Decrypt').click();

  await getButton(/^Drill receipt\.jpg/).click();
  const photo = page.getByRole('img', { name: 'Drill receipt.jpg' }).locator('img');
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
  await getButton('Copy out').click();
  const download = page.waitForEvent('download');
  await getButton('Copy out unencrypted').click();

  const exportedBytes = await readFile(await (await download).path());
  expect(exportedBytes.equals(await readFile('dev/samples/receipt.jpg'))).toBe(true);
});
