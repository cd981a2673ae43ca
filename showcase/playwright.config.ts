import { defineConfig } from '@playwright/test';
import browserTests from '../playwright.config';

export default defineConfig(browserTests, {
  testDir: '.',
  globalSetup: '../e2e/support/installBrowser.ts',
  outputDir: '../test-results/showcase',
  use: { deviceScaleFactor: 1.5 },
});
