import { expect, test } from './support/fixtures';

test('the preview takes the shape of each aspect ratio', async ({ page, openScenario }) => {
  await openScenario('empty', '/camera');
  const getEdgeRatio = async () => {
    const box = await page.getByRole('img', { name: 'Camera preview' }).boundingBox();
    return box ? box.height / box.width : 0;
  };

  for (const [name, expectedRatio] of Object.entries({ '4:3': 4 / 3, '16:9': 16 / 9, '1:1': 1 })) {
    await expect.poll(getEdgeRatio).toBeCloseTo(expectedRatio, 1);
    await page.getByRole('button', { name: `Aspect ratio ${name}` }).click();
  }
});

test('a photo whose prompt was canceled is signed from its notice', async ({
  page,
  openScenario,
  keychainPrompt,
}) => {
  await openScenario('passphrase-required', '/camera');
  await page.getByRole('button', { name: 'Take photo' }).click();
  await keychainPrompt.getByRole('button', { name: 'Cancel' }).click();

  const signButton = page.getByRole('button', { name: 'Sign', exact: true });
  await signButton.click();
  await keychainPrompt.getByRole('button', { name: 'Confirm' }).click();

  await expect(page.getByText('Signing 1 photo')).toBeHidden();
  await expect(signButton).toBeHidden();
});
