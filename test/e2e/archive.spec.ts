import { expect, test } from './support/fixtures';

// Metro bundles jszip's browser build, which has no `Buffer` of its own. Jest runs its Node.js build.
test('zips a photo with its note and unzips both', async ({ page, openScenario }) => {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  await openScenario('sample');

  await getButton('Select').click();
  await getButton(/^Home policy,/).click();
  await getButton('Zip').click();
  await getButton(/^Home policy,.*ZIP/).click();
  await getButton('Unzip').click();
  await getButton('Unzip here').click();

  await expect(page.getByText(/^2 files unzipped/)).toBeVisible();
});

test('shows the directory that a ZIP was unzipped into, above Home', async ({
  page,
  openScenario,
}) => {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  await openScenario('sample');

  for (const name of [/^Move 2026/, 'Unzip', /^Health/, 'Unzip here'])
    await getButton(name).click();

  await expect(getButton(/^Old lease,/)).toBeVisible();
  await getButton('Back').click();
  await expect(page.getByRole('heading', { name: 'Sealfolio' })).toBeVisible();
});
