import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 1000 } });

async function downloadSecretKey(page: Page): Promise<string> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Download test secret key' }).click(),
  ]);
  return readFile(await download.path(), 'utf8');
}

test('a reload keeps the key that the scenario generated', async ({ page, openScenario }) => {
  await openScenario('empty');
  const secretKey = await downloadSecretKey(page);

  await page.reload();

  expect(secretKey).toContain('PRIVATE KEY BLOCK');
  expect(await downloadSecretKey(page)).toBe(secretKey);
});
