import { expect, test } from './support/fixtures';

test('a long press selects a file without moving the list', async ({ page, openScenario }) => {
  await openScenario('sample');
  const tile = page.getByRole('button', { name: /^Identity card,/ });
  await tile.hover();
  const initialBox = await tile.boundingBox();

  await tile.click({ delay: 800 });

  await expect(page.getByRole('heading', { name: '1 selected' })).toBeVisible();
  expect(await tile.boundingBox()).toEqual(initialBox);
});

test('the camera targets the directory on screen', async ({ page, openScenario }) => {
  await openScenario('sample');
  await page.getByRole('button', { name: /^Tax 2026,/ }).click();
  await page.waitForURL(/\/directory\//);
  const directoryId = new URL(page.url()).pathname.split('/').at(-1);

  await page.getByRole('button', { name: 'Open camera' }).click();

  await expect(page).toHaveURL(`/camera?directoryId=${directoryId}`);
});

test('scrolling 10,000 files keeps a bounded number of tiles', async ({ page, openScenario }) => {
  test.slow();
  await openScenario('large');
  await page.getByRole('button', { name: /^Identity card,/ }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await page.getByText(/^Scan 00[5-9]/).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [100] });

  expect(await page.getByText(/^Scan \d+$/).count()).toBeLessThan(100);
});

test('files reappear where they were after scrolling far and back', async ({
  page,
  openScenario,
}) => {
  test.slow();
  await openScenario('medium');
  const tile = page.getByRole('button', { name: /^Identity card,/ });
  await tile.hover();
  const list = page.getByTestId('file-list');
  const initialBox = await tile.boundingBox();
  const initialOffset = await list.evaluate(({ scrollTop }) => scrollTop);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await page.getByText(/^Scan 00[89]/).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [100] });

  await list.evaluate((element, offset) => (element.scrollTop = offset), initialOffset);

  await expect(tile).toBeVisible();
  await expect.poll(() => tile.boundingBox()).toEqual(initialBox);
});

test('the large grid shows two files in a row', async ({ page, openScenario }) => {
  const getWidth = async (name: RegExp) =>
    (await page.getByRole('button', { name }).boundingBox())?.width;
  await openScenario('sample');
  const directoryWidth = await getWidth(/^Health,/);

  await page.getByRole('button', { name: 'Sort' }).click();
  await page.getByRole('radio', { name: 'Large grid' }).click();

  await expect.poll(() => getWidth(/^Home policy,/)).toBe(directoryWidth);
});

test('tiles have one height, whether their names take one line or two', async ({
  page,
  openScenario,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openScenario('sample');
  await page.getByRole('button', { name: /^Tax 2026,/ }).click();

  const getHeight = (name: RegExp) =>
    page.getByRole('button', { name }).evaluate((tile) => tile.clientHeight);

  await expect(async () => {
    expect(await getHeight(/^Insurance premium,/)).toBe(await getHeight(/^Questions,/));
  }).toPass();
});
