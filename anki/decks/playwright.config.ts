import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';

export default defineConfig(base, {
  testDir: '.',
  globalSetup: '../../e2e/support/installBrowser.ts',
  outputDir: '../../test-results/decks',
  workers: 1,
});
