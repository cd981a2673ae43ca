import { defineConfig } from 'vitest/config';
import base from '../vitest.config.mts';

export default defineConfig({
  resolve: base.resolve,
  test: {
    include: ['anki/*.test.ts'],
    globalSetup: 'anki/setup.ts',
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
