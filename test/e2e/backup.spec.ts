import { expect, test } from './support/fixtures';

test('backs up the sample files, and restoring that backup adds none', async ({
  page,
  openScenario,
}) => {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  await openScenario('sample');

  await getButton('Back up').click();
  await getButton('Choose backup folder').click();
  await expect(page.getByText('All files are backed up')).toBeVisible();
  await getButton(/^Restore a backup/).click();
  await page
    .getByRole('dialog')
    .getByText(/^\d+ files$/)
    .click();
  await getButton('Restore').click();

  await expect(page.getByText('No files to add')).toBeVisible();
});
