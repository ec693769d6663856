import { expect, test } from './support/fixtures';

test('a note whose passphrase prompt was canceled survives a reload', async ({
  page,
  openScenario,
  keychainPrompt,
}) => {
  await openScenario('passphrase-required');
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('button', { name: 'New note' }).click();
  await page.getByLabel('Title').fill('Questions');
  await page.getByLabel('Note text').fill('Policy #A12');
  await page.getByRole('button', { name: 'Save' }).click();
  await keychainPrompt.getByRole('button', { name: 'Cancel' }).click();

  await page.goto('/');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByLabel('Title')).toHaveValue('Questions');
  await expect(page.getByLabel('Note text')).toHaveValue('Policy #A12');
});
