import { expect, test } from './support/fixtures';

test('dragging an edge to the middle saves half of the photo', async ({ page, openScenario }) => {
  const getAspectRatio = (name: string) =>
    page
      .getByRole('img', { name, exact: true })
      .locator('img[src^="blob:"]')
      .evaluateAll((images: HTMLImageElement[]) =>
        // The pager also holds the neighbors, which lie outside the viewport.
        images
          .filter((image) => Math.abs(image.getBoundingClientRect().left) < innerWidth / 2)
          .map((image) => image.naturalWidth / image.naturalHeight)
          .at(0),
      );
  await openScenario('sample');
  await page.getByRole('button', { name: /^Home policy(?! note)/ }).click();
  await expect.poll(() => getAspectRatio('Home policy')).toBeCloseTo(0.75);
  await page.getByRole('button', { name: 'More', exact: true }).click();
  await page.getByRole('button', { name: 'Rotate and crop' }).click();

  await page.getByLabel('Bottom edge').dragTo(page.getByLabel('Crop area'), { steps: 50 });
  await page.getByRole('button', { name: 'Save copy' }).click();

  await expect.poll(() => getAspectRatio('Home policy edited')).toBeCloseTo(1.5, 1);
});
