import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 1000 } });

test('a shared photo is encrypted into the chosen directory and opens', async ({
  page,
  openScenario,
}) => {
  await openScenario('sample');
  const app = page.frameLocator('iframe');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Share a file to Sealfolio' }).click(),
  ]);
  await fileChooser.setFiles('dev/samples/receipt.jpg');

  await app.getByRole('button', { name: /^Copy into App folder/ }).click();
  await app.getByRole('button', { name: /^House/ }).click();
  await app.getByRole('button', { name: 'Choose this folder' }).click();
  await expect(app.getByRole('button', { name: /^Copy into House/ })).toBeVisible();
  await app.getByRole('button', { name: 'Copy in', exact: true }).click();

  await expect(app.getByText(/original is still where it was/)).toBeVisible();
  await expect(app.getByRole('img', { name: 'receipt' })).toBeVisible();
});
