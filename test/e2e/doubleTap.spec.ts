import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

const TAP_INTERVAL_MS = 260;

/** The clock is paused, so the interval between the taps does not depend on the machine. */
async function tapTwice(page: Page, control: Locator, revealedControl: Locator): Promise<void> {
  await control.hover();
  await page.clock.pauseAt(Date.now() + 10_000);
  await control.click();
  await expect(async () => {
    await page.clock.runFor(1);
    expect(await revealedControl.isVisible()).toBe(true);
  }).toPass({ intervals: [50] });
  await page.clock.runFor(TAP_INTERVAL_MS);
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.resume();
}

test.beforeEach(async ({ page, openScenario }) => {
  await page.clock.install();
  await openScenario('sample');
  await page.getByRole('button', { name: /^Drill receipt/ }).click();
});

test('a double tap on More does not press Delete, which slides under the finger', async ({
  page,
}) => {
  const renameRow = page.getByRole('button', { name: 'Rename' });

  await tapTwice(page, page.getByRole('button', { name: 'More' }), renameRow);
  await renameRow.click();

  await expect(page.getByRole('dialog', { name: 'Rename file' })).toBeVisible();
});

test('a later tap on the same point presses the new control', async ({ page }) => {
  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Rename' }).hover();

  await page
    .getByRole('button', { name: 'Delete', exact: true })
    .click({ position: { x: 365, y: 24 } });

  await expect(page.getByRole('dialog', { name: 'Delete “Drill receipt”?' })).toBeVisible();
});
