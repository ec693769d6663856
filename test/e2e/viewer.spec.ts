import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

const MOVE_STEP_COUNT = 8;
const DARK_SURFACE_COLOR = 'rgb(20, 26, 34)';

/** Each stroke is one finger's start and end, as horizontal offsets from the screen's center. */
async function sendTouches(page: Page, ...strokes: [number, number][]): Promise<void> {
  const client = await page.context().newCDPSession(page);
  const center = await page.evaluate(() => ({ x: innerWidth / 2, y: innerHeight / 2 }));
  for (let step = 0; step <= MOVE_STEP_COUNT; step += 1) {
    const touchPoints = strokes.map(([startX, endX], id) => ({
      id,
      x: center.x + startX + ((endX - startX) * step) / MOVE_STEP_COUNT,
      y: center.y,
    }));
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await client.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

function getScale(photo: Locator): Promise<number> {
  return photo.evaluate((element) => element.getBoundingClientRect().width / element.clientWidth);
}

function getFirstPhoto(page: Page): Locator {
  return page.getByRole('img', { name: 'Home policy' }).locator('img[src^="blob:"]').first();
}

test.beforeEach(async ({ page, openScenario }) => {
  await openScenario('sample');
  await page.getByRole('button', { name: /^Home policy,/ }).click();
  await getFirstPhoto(page).waitFor();
  await page.getByText('Signed by you').waitFor();
});

test('a swipe moves to the next photo and back', async ({ page }) => {
  await sendTouches(page, [160, -160]);
  await expect(page.getByRole('heading', { name: 'Identity card' })).toBeVisible();
  await expect(page.getByText('2 of 4')).toBeVisible();

  await sendTouches(page, [-160, 160]);
  await expect(page.getByRole('heading', { name: 'Home policy' })).toBeVisible();
});

test('a sheet is dark over Viewer, and light again over Index', async ({ page }) => {
  await page.getByRole('button', { name: 'More', exact: true }).click();
  await expect(page.getByRole('dialog')).toHaveCSS('background-color', DARK_SURFACE_COLOR);

  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await expect(page.getByRole('dialog')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
});

test('a pinch zooms in', async ({ page }) => {
  await sendTouches(page, [-30, -130], [30, 130]);

  await expect.poll(() => getScale(getFirstPhoto(page))).toBeGreaterThan(1.5);
});

test('a double tap zooms in', async ({ page }) => {
  await page.getByRole('img', { name: 'Home policy' }).dblclick();

  await expect.poll(() => getScale(getFirstPhoto(page))).toBeGreaterThan(1.5);
});

test('a PDF is read page by page', async ({ page }) => {
  for (const name of [/^Back$/, /^Tax 2026,/, /^Tax return,/]) {
    await page.getByRole('button', { name }).click();
  }
  const getPageImage = (name: string) => page.getByRole('img', { name }).locator('img').last();
  await expect(getPageImage('Page 1 of 4')).toHaveJSProperty('naturalHeight', 3000);

  await sendTouches(page, [160, -160]);
  await expect(page.getByText('Page 2 of 4')).toBeVisible();
  await page.getByRole('button', { name: 'Next page' }).click();
  await page.getByRole('button', { name: 'Next page' }).click();
  await expect(getPageImage('Page 4 of 4')).toBeInViewport();
  await sendTouches(page, [-30, -130], [30, 130]);

  await expect.poll(() => getScale(getPageImage('Page 4 of 4'))).toBeGreaterThan(1.5);
});
