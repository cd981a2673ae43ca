import { defineConfig } from '@playwright/test';
import browserTests from '../playwright.config';

export default defineConfig(browserTests, {
  testDir: '.',
  globalSetup: '../e2e/support/installBrowser.ts',
  outputDir: '../test-results/soak',
  reporter: 'dot',
  use: { onDisk: true },
});
