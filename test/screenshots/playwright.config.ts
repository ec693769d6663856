import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  timeout: 300_000,
  workers: '100%',
  use: {
    // Chromium applies `text-size-adjust`, which simulates the font scale, only to a mobile page.
    isMobile: true,
    // Without transitions, every screenshot shows a final state.
    contextOptions: { reducedMotion: 'reduce' },
  },
});
