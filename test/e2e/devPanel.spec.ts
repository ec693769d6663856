import { downloadSecretKey } from './support/downloads';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 1000 } });

test('a reload keeps the key that the scenario generated', async ({ page, openScenario }) => {
  await openScenario('empty');
  const secretKey = await downloadSecretKey(page);

  await page.reload();

  expect(secretKey).toContain('PRIVATE KEY BLOCK');
  expect(await downloadSecretKey(page)).toBe(secretKey);
});
