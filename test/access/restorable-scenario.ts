import type { TestServer } from '../support/test-server.ts';
import { createCentre } from '../support/visits.ts';
import { createScenario } from './scenario.ts';
import { takeSnapshot } from './snapshot.ts';

/** Seeds an empty database, and returns the scenario with the means to return to its state. */
export async function createRestorableScenario(server: TestServer) {
  await createCentre(server);
  const scenario = await createScenario(server);
  const seededAt = server.standIns.clock.now();
  // Frozen, so that the verification code does not expire during a long run.
  const restoreClock = () => server.standIns.clock.freezeTime(seededAt);
  restoreClock();
  return { ...scenario, ...(await takeSnapshot(server.services.pool)), restoreClock };
}

export type Scenario = Awaited<ReturnType<typeof createRestorableScenario>>;
