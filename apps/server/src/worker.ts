import { getSeoulDate } from '@city-gas/rules/calendar';
import { features } from './features.ts';
import type { Services } from './services.ts';

/** Runs every sweep once, then sends every message that is due. */
export async function runDueWork(services: Services): Promise<void> {
  for (const sweep of features.flatMap((feature) => feature.sweeps ?? [])) {
    const now = services.clock.now();
    await sweep.run({ services, db: services.db, now, today: getSeoulDate(now) });
  }
}
