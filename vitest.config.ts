import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/**/*.test.ts', 'test/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'test/phone/**', 'test/s3/**'],
    globalSetup: 'test/support/template-database.ts',
    // Far from Seoul, so that any dependence on the host's time zone fails a test.
    env: { TZ: 'America/Los_Angeles' },
    // Each test has its own database and services, so files can share loaded modules.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
