import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: 'test/support/template-database.ts',
    env: {
      // Far from Seoul, so that any dependence on the host's time zone fails a test.
      TZ: 'America/Los_Angeles',
      // Many tests start a process or a thread, which would compile the server again.
      NODE_COMPILE_CACHE: path.join(tmpdir(), 'node-compile-cache'),
    },
    // Each test has its own database and services, so files can share loaded modules.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // PostgreSQL allows 100 connections by default, and the fault run alone takes about 60.
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
      {
        extends: true,
        test: {
          name: 'server',
          include: ['packages/**/*.test.ts', 'test/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'test/{phone,s3,faults}/**'],
        },
      },
      {
        extends: true,
        test: { name: 'faults', include: ['test/faults/*.test.ts'], sequence: { groupOrder: 1 } },
      },
    ],
  },
});
