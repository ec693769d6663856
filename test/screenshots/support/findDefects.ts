import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { SIZES } from '@/constants/layout';
import { getDisplayName } from '@/utils/attachmentNames';
import { LONG_NAME, SAMPLE_FILES } from '@dev/scenarios/sampleFiles';

const AXE_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'role-img-alt',
];

/** Users choose the names of files and directories, so these may be truncated. */
const ENTRY_NAMES = [
  ...SAMPLE_FILES.flatMap(({ path }) => path.split('/').map(getDisplayName)),
  'Signatures',
  'Unreadable',
  'Receipt signature',
];

/** Describes each control without an accessible name and each text with a contrast under 4.5:1. */
export async function findAccessibilityDefects(page: Page): Promise<string[]> {
  // Injecting axe takes longer than an analysis, so it is injected once for each document.
  const isInjected = await page.evaluate(() => 'axe' in window);
  const { violations } = await new AxeBuilder({ page, axeSource: isInjected ? ';' : undefined })
    .setLegacyMode()
    .withRules(AXE_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

interface LayoutLimits {
  minTargetSize: number;
  entryNames: string[];
  longName: string;
}

/** Runs in the page, so it can use nothing from this module. */
function inspectLayout({ minTargetSize, entryNames, longName }: LayoutLimits): string[] {
  const controlSelector =
    'input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider]';
  // react-native-web gives every outermost `Text` this attribute.
  const textSelector = '[dir=auto]:not(input, textarea)';

  function isTargetSmall({ offsetWidth, offsetHeight }: HTMLElement): boolean {
    return Math.min(offsetWidth, offsetHeight) < minTargetSize;
  }

  function isOverflowing(element: HTMLElement): boolean {
    const { left, right } = element.getBoundingClientRect();
    // A transparent border only extends the touch target.
    const tolerance = element.clientLeft + 1;
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX } = getComputedStyle(parent);
      if (overflowX === 'auto') return false;
      const bounds = parent.getBoundingClientRect();
      const excess = Math.max(bounds.left - left, right - bounds.right);
      if (overflowX === 'hidden' && excess > tolerance) return true;
    }
    return false;
  }

  function isTruncated(element: HTMLElement): boolean {
    const { textContent, scrollWidth, clientWidth, scrollHeight, clientHeight } = element;
    if (entryNames.includes(textContent) || textContent.includes(longName)) return false;
    const { textOverflow, fontSize } = getComputedStyle(element);
    const hasHiddenLine = scrollHeight - clientHeight > parseFloat(fontSize);
    return textOverflow === 'ellipsis' && (scrollWidth > clientWidth || hasHiddenLine);
  }

  function hasBrokenWord({ childNodes }: HTMLElement): boolean {
    const range = document.createRange();
    const textNodes = [...childNodes].filter((node) => node instanceof Text);
    return textNodes.some((node) =>
      [...node.data.matchAll(/(?<!\S)[A-Za-z]+(?=[.,:?]?(\s|$))/g)].some(({ 0: word, index }) => {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
      }),
    );
  }

  const rules = [
    ['target-size', controlSelector, isTargetSmall],
    ['horizontal-overflow', `${controlSelector}, ${textSelector}`, isOverflowing],
    ['truncated-text', textSelector, isTruncated],
    ['broken-word', textSelector, hasBrokenWord],
  ] as const;
  return rules.flatMap(([ruleName, selector, isDefective]) =>
    [...document.querySelectorAll<HTMLElement>(selector)]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
      .filter(isDefective)
      .map(({ ariaLabel, textContent }) => `${ruleName}: ${ariaLabel ?? textContent}`),
  );
}

/** Describes each small target, horizontal overflow, truncated text and word broken across lines. */
export function findLayoutDefects(page: Page): Promise<string[]> {
  return page.evaluate(inspectLayout, {
    minTargetSize: SIZES.touchTarget,
    entryNames: ENTRY_NAMES,
    longName: LONG_NAME,
  });
}
