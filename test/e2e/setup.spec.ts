import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 360, height: 640 } });

test('a new user finishes Setup check on a small phone, and a reload skips it', async ({
  page,
  openScenario,
  keychainPrompt,
}) => {
  await openScenario('key-manager-missing', '/camera');
  await expect(page.getByText('not installed')).toBeInViewport({ ratio: 1 });
  await page.getByRole('button', { name: 'Install key manager' }).click();
  for (const name of ['Connect', 'Choose my key']) {
    await page.getByRole('button', { name }).click();
    await keychainPrompt.getByRole('button', { name: 'Confirm' }).click();
  }

  await expect(page.getByText('Uninstalling Sealfolio deletes its files')).toBeInViewport({
    ratio: 1,
  });
  await page.getByRole('button', { name: 'Finish setup' }).click();
  await expect(page.getByRole('button', { name: 'Open camera' })).toBeVisible();

  await page.reload();
  await expect(page.getByRole('button', { name: 'Open camera' })).toBeVisible();
});
