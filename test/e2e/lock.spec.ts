import { expect, test } from './support/fixtures';

test('the keyboard reaches only the lock screen after Lock now', async ({ page, openScenario }) => {
  await openScenario('locked');
  await page.getByRole('button', { name: 'Unlock' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Lock now' }).click();
  await expect(page.getByRole('heading', { name: 'Sealfolio is locked' })).toBeVisible();

  await page.keyboard.press('Tab');
  await expect(page.getByRole('button', { name: 'Unlock' })).toBeFocused();
  await page.keyboard.press('Enter');

  await expect(page.getByRole('button', { name: 'Lock now' })).toBeInViewport();
});
