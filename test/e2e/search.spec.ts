import { expect, test } from './support/fixtures';

test('a result jumps to its directory, and Back returns to the results', async ({
  page,
  openScenario,
}) => {
  await openScenario('sample');
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByLabel('Search files').pressSequentially('RÉC');
  await expect(page.getByRole('heading', { name: '2 results' })).toBeVisible();

  await page.getByRole('button', { name: 'Actions for Tool receipt' }).click();
  await page.getByRole('button', { name: 'Show in folder' }).click();
  await expect(page.getByRole('heading', { name: 'Tax 2026' })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('heading', { name: '2 results' })).toBeVisible();
});

test('Viewer pages through the favorites of several directories', async ({
  page,
  openScenario,
}) => {
  await openScenario('sample');
  await page.getByRole('tab', { name: 'Favorites' }).click();

  await page.getByRole('button', { name: /^Lab report,/ }).click();

  await expect(page.getByText(/^2 of 3/)).toBeVisible();
});
