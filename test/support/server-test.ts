import { test as baseTest } from 'vitest';
import { startTestServer, type TestServer } from './test-server.ts';

/** Vitest's `test`, with a `server` fixture that is started and stopped for each test. */
export const test = baseTest.extend<{ server: TestServer }>({
  server: async ({}, provide) => {
    const server = await startTestServer();
    await provide(server);
    await server.stop();
  },
});
