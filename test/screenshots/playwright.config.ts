import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  timeout: 300_000,
  // Without transitions, every screenshot shows a final state.
  use: { contextOptions: { reducedMotion: 'reduce' } },
});
