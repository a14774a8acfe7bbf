import { test as baseTest } from 'vitest';
import { startTestServer } from '../support/test-server.ts';
import { createRestorableScenario, type Scenario } from './restorable-scenario.ts';

/** Vitest's `test`, with a `scenario` that is seeded once for a file and restored after each test. */
export const test = baseTest.extend<{ fileScenario: Scenario; scenario: Scenario }>({
  fileScenario: [
    async ({}, provide) => {
      const server = await startTestServer();
      try {
        await provide(await createRestorableScenario(server));
      } finally {
        await server.stop();
      }
    },
    { scope: 'file' },
  ],
  scenario: async ({ fileScenario }, provide) => {
    await provide(fileScenario);
    fileScenario.restoreClock();
    await fileScenario.restoreRows();
  },
});
