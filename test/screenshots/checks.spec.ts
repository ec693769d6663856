import { expect, test } from '@playwright/test';

import { findAccessibilityDefects, findLayoutDefects } from './support/findDefects';

const ELLIPSIS_STYLE = 'width: 40px; overflow: hidden; text-overflow: ellipsis';

const DEFECTIVE_MARKUP = {
  'button-name': '<button style="width: 48px; height: 48px"></button>',
  'color-contrast': '<p style="color: #888">Faint</p>',
  'target-size': '<p role="button" style="height: 47px">Save</p>',
  'horizontal-overflow':
    '<div style="width: 40px; overflow: hidden"><p dir="auto" style="width: 80px">Wide</p></div>',
  'truncated-text': `<p dir="auto" style="${ELLIPSIS_STYLE}">Recipients</p>`,
  'broken-word': '<p dir="auto" style="width: 40px; overflow-wrap: break-word">Recipients</p>',
};

for (const [ruleName, markup] of Object.entries(DEFECTIVE_MARKUP)) {
  test(`the checks report ${ruleName}`, async ({ page }) => {
    await page.setContent(markup);

    const defects = [...(await findLayoutDefects(page)), ...(await findAccessibilityDefects(page))];

    expect(defects).toEqual([expect.stringContaining(ruleName)]);
  });
}
