import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import { findAccessibilityDefects, findLayoutDefects } from './findDefects';
import { expireToasts } from './toastTimers';

type TextMatcher = string | RegExp;

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');

const SMALL_SCREEN = { width: 360, height: 640 };
const LARGE_SCREEN = { width: 412, height: 892 };

// The size and the font scale affect only the layout, and the color scheme only the contrast.
const DEFAULT_VARIANT = {
  ...LARGE_SCREEN,
  colorScheme: 'light',
  fontScale: 1,
  checks: [findAccessibilityDefects, findLayoutDefects],
} as const;
const VARIANTS = [
  DEFAULT_VARIANT,
  { ...LARGE_SCREEN, colorScheme: 'dark', fontScale: 1, checks: [findAccessibilityDefects] },
  { ...SMALL_SCREEN, colorScheme: 'dark', fontScale: 1, checks: [] },
  { ...SMALL_SCREEN, colorScheme: 'light', fontScale: 1, checks: [findLayoutDefects] },
  { ...SMALL_SCREEN, colorScheme: 'light', fontScale: 1.3, checks: [findLayoutDefects] },
] as const;

type Variant = (typeof VARIANTS)[number];

/** Runs in the page. Like Android's font scale, it scales font sizes and line heights only. */
function setFontScale(fontScale: number): void {
  document.documentElement.style.setProperty('text-size-adjust', `${fontScale * 100}%`);
}

/** Runs in the page. A list needs several frames to measure its rows after a resize. */
async function waitForLayout(): Promise<void> {
  for (let frameIndex = 0; frameIndex < 3; frameIndex += 1) {
    await new Promise(requestAnimationFrame);
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 200 }));
  }
  // A lazy image on a hidden screen never loads.
  const images = [...document.images].filter((image) => image.complete);
  await Promise.allSettled(images.map((image) => image.decode()));
}

/** Runs in the page. `element` is absent if a virtualized list has unmounted it. */
function scrollToElement([element]: Element[]): void {
  // An element beside the viewport is on a neighboring page of Viewer, which must not scroll.
  if (element && element.getBoundingClientRect().left < window.innerWidth) {
    element.scrollIntoView({ block: 'nearest' });
  }
}

/** Drives the preview through a flow and captures its states. */
export class Walkthrough {
  /** What the checks found in all captured states. */
  readonly defects: string[] = [];

  constructor(
    private readonly page: Page,
    private readonly directoryName: string,
  ) {}

  async pressButtons(...names: TextMatcher[]): Promise<void> {
    for (const name of names) {
      await this.page.getByRole('button', { name, exact: true }).last().click();
    }
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  async selectOption(name: TextMatcher): Promise<void> {
    await this.page.getByRole('radio', { name }).last().click();
  }

  async scrollToHeading(name: string): Promise<void> {
    const heading = this.page.getByRole('heading', { name, exact: true });
    await heading.evaluate((element) => element.scrollIntoView());
  }

  /** Presses Android's Back, and waits until the topmost sheet or dialog has closed. */
  async closeOverlay(): Promise<void> {
    const overlay = await this.page.getByRole('dialog').last().elementHandle();
    await this.page.keyboard.press('Escape');
    await overlay?.waitForElementState('hidden');
  }

  /** Asserts that `expectedText` shows, as text or as a label, and captures it without toasts. */
  async captureState(stateName: string, expectedText: TextMatcher): Promise<void> {
    const subject = await this.waitForText(expectedText);
    await this.captureVariants(stateName, async () => {
      await expireToasts(this.page);
      await subject.evaluateAll(scrollToElement);
    });
    await expect(subject, `stateName=${stateName} must last for all variants`).toBeVisible();
  }

  async captureToast(stateName: string, expectedText: TextMatcher): Promise<void> {
    await this.waitForText(expectedText);
    await this.captureVariants(stateName);
    await expireToasts(this.page);
  }

  async waitForText(text: TextMatcher): Promise<Locator> {
    const matches = this.page.getByText(text).or(this.page.getByLabel(text));
    const match = matches.filter({ visible: true }).last();
    await expect(match).toBeVisible();
    return match;
  }

  private async applyVariant({ width, height, colorScheme, fontScale }: Variant): Promise<void> {
    await this.page.setViewportSize({ width, height });
    await this.page.emulateMedia({ colorScheme });
    await this.page.evaluate(setFontScale, fontScale);
    await this.page.evaluate(waitForLayout);
  }

  private async captureVariants(stateName: string, preparePage?: () => Promise<void>) {
    const { page } = this;
    for (const variant of VARIANTS) {
      const { width, height, colorScheme, fontScale, checks } = variant;
      await this.applyVariant(variant);
      await preparePage?.();
      const variantName = fontScale === 1 ? colorScheme : 'large-text';
      const fileName = `${stateName}.${width}x${height}.${variantName}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, this.directoryName, fileName) });
      for (const findDefects of checks) {
        this.defects.push(...(await findDefects(page)).map((defect) => `${fileName}: ${defect}`));
      }
    }
    await this.applyVariant(DEFAULT_VARIANT);
  }
}
