import path from 'node:path';

import { expect, type Page } from '@playwright/test';

type TextMatcher = string | RegExp;

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');
const CONTROL_SELECTOR = '[role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';
const MIN_TARGET_SIZE = 48;

// Neighbors differ in one property, and the last variant is the one in which a flow continues.
const VARIANTS = [
  { width: 360, height: 640, colorScheme: 'light' },
  { width: 360, height: 640, colorScheme: 'dark' },
  { width: 412, height: 892, colorScheme: 'dark' },
  { width: 412, height: 892, colorScheme: 'light' },
] as const;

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

/** Runs in the page. Returns the markup of each control that is too small or has no name. */
function findInvalidControls(controls: HTMLElement[], minSize: number): string[] {
  return controls
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .filter(
      ({ offsetWidth, offsetHeight, ariaLabel, textContent }) =>
        Math.min(offsetWidth, offsetHeight) < minSize || !(ariaLabel || textContent),
    )
    .map(({ outerHTML }) => outerHTML.slice(0, 120));
}

/** Drives the preview through a flow and captures its states. */
export class Walkthrough {
  /** The controls of all captured states that are too small or have no accessible name. */
  readonly invalidControls: string[] = [];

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

  /** Asserts that `expectedText` shows, as text or as a label, and saves one image for each variant. */
  async captureState(stateName: string, expectedText: TextMatcher): Promise<void> {
    const { page } = this;
    const matches = page.getByText(expectedText).or(page.getByLabel(expectedText));
    await expect(matches.filter({ visible: true }).last()).toBeVisible();
    for (const { width, height, colorScheme } of VARIANTS) {
      await page.setViewportSize({ width, height });
      await page.emulateMedia({ colorScheme });
      await page.evaluate(waitForLayout);
      const fileName = `${stateName}.${width}x${height}.${colorScheme}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, this.directoryName, fileName) });
    }
    const controls = page.locator(CONTROL_SELECTOR);
    const invalidControls = await controls.evaluateAll(findInvalidControls, MIN_TARGET_SIZE);
    this.invalidControls.push(...invalidControls.map((markup) => `${stateName}: ${markup}`));
  }
}
