import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['phone/*.test.ts'],
    exclude: ['**/*.phone.test.*'],
    globalSetup: ['phone/support/prebuild.ts'],
    testTimeout: 300_000,
    hookTimeout: 600_000,
  },
});
