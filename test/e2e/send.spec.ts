import { expect, test } from './support/fixtures';

test('selected photos are sent as one encrypted PDF', async ({ page, openScenario }) => {
  await openScenario('sample');
  await page.getByRole('button', { name: 'Select', exact: true }).click();
  await page.getByRole('button', { name: /^Home policy,/ }).click();
  await page.getByRole('button', { name: /^Drill receipt,/ }).click();

  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Accountant' }).click();
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Encrypt and send' }).click();

  expect((await downloadPromise).suggestedFilename()).toMatch(/^Document [\d-]+\.pdf\.gpg$/);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
