import { expect, test } from './support/fixtures';

test('a check names the file that it could not open', async ({ page, openScenario }) => {
  await openScenario('sample', '/backup');

  await page.getByRole('button', { name: 'Check now' }).click();
  await page.getByRole('button', { name: /^1 file could not be checked/ }).click();

  await expect(page.getByRole('button', { name: /^Accountant copy/ })).toContainText(
    'This file was not encrypted to your key.',
  );
});
