import type { Page } from '@playwright/test';

import { TOAST_DURATIONS_MS } from '@/constants/motion';

const EVENT_TYPE = 'expiretoasts';

/** Keeps each toast until `expireToasts`, so that all variants of a state show the same toasts. */
export async function suspendToastTimers(page: Page): Promise<void> {
  await page.addInitScript(
    ({ eventType, durationsMs }) => {
      window.setTimeout = new Proxy(window.setTimeout, {
        apply: (setTimer, _receiver, [callback, delayMs, ...callbackArguments]) =>
          durationsMs.includes(delayMs)
            ? window.addEventListener(eventType, callback, { once: true })
            : setTimer(callback, delayMs, ...callbackArguments),
      });
    },
    { eventType: EVENT_TYPE, durationsMs: Object.values(TOAST_DURATIONS_MS) },
  );
}

export async function expireToasts(page: Page): Promise<void> {
  await page.evaluate((eventType) => window.dispatchEvent(new Event(eventType)), EVENT_TYPE);
}
