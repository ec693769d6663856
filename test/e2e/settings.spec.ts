import { expect, test } from './support/fixtures';

const DARK_THEME_TEXT_COLOR = 'rgb(241, 245, 249)';

test('the theme applies at once and survives a reload', async ({ page, openScenario }) => {
  const heading = page.getByRole('heading', { name: 'Settings' });
  const settingsTab = page.getByRole('tab', { name: 'Settings' });
  await openScenario('empty');
  await settingsTab.click();

  await page.getByRole('button', { name: 'Theme' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(heading).toHaveCSS('color', DARK_THEME_TEXT_COLOR);

  await page.goto('/');
  await settingsTab.click();
  await expect(heading).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
});
