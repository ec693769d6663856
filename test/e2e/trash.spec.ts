import { expect, test } from './support/fixtures';

test('a photo deleted in Viewer can be restored after a reload', async ({ page, openScenario }) => {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  const tile = page.getByRole('button', { name: /^Drill receipt,/ });
  await openScenario('sample');
  await tile.click();
  await getButton('Delete').click();
  await expect(page.getByText('Delete “Drill receipt”?')).toBeVisible();
  await getButton('Delete').last().click();
  await getButton('Undo').waitFor();
  // The toast covers the header and must let a press through.
  await page.getByRole('heading').click({ trial: true, timeout: 3000 });
  await page.keyboard.press('Escape');
  await page.getByRole('tab', { name: 'Trash' }).waitFor();
  await expect(tile).toBeHidden();

  await page.reload();
  await page.getByRole('tab', { name: 'Trash' }).click();
  await tile.click();
  await getButton('Restore').click();

  await expect(page.getByText('Trash is empty')).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(tile).toBeVisible();
});
