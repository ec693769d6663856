import path from 'node:path';

import { test as previewTest } from '@test/e2e/support/fixtures';

import { PreviewDevice } from './PreviewDevice';
import { suspendToastTimers } from './toastTimers';
import { Walkthrough } from './Walkthrough';

export { expect } from '@playwright/test';

const SYSTEM_BAR_INSETS = { top: 36, bottom: 22 };

export const test = previewTest.extend<{ app: Walkthrough; device: PreviewDevice }>({
  app: async ({ page }, provideFixture, { file }) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SYSTEM_BAR_INSETS });
    await suspendToastTimers(page);
    await provideFixture(new Walkthrough(page, path.basename(file, '.spec.ts')));
  },
  device: ({ page }, provideFixture) => provideFixture(new PreviewDevice(page)),
});
