import { createApiKey } from '../../apps/server/src/features/staff/api-keys.ts';
import { checkInvariants } from './checks/invariants.ts';
import { checkIsolation } from './checks/isolation.ts';
import { checkMessages } from './checks/messages.ts';
import { checkMoney } from './checks/money.ts';
import { checkReports } from './checks/reports.ts';
import { checkWrites } from './checks/writes.ts';
import { createUnreliableClient } from './client.ts';
import { startCluster } from './cluster/cluster.ts';
import type { CheckResult, RunContext, RunSize } from './context.ts';
import { drainWork, waitForScheduler } from './drain.ts';
import { loadInitialData } from './initial-data.ts';
import { injectPermanentFaults } from './injectors/providers.ts';
import { createJournal, type Journal } from './journal.ts';
import { createRandom } from './random.ts';
import { runTraffic } from './traffic.ts';

interface RunOptions extends RunSize {
  seed: number;
  /** Takes up to a few minutes of real time. */
  shouldWaitForScheduler: boolean;
  onPhaseStart?: (description: string) => void;
}

function summarizeFaults({ faultCounts, unexpectedErrors }: Journal): CheckResult {
  return {
    violations: [...unexpectedErrors].map(([message, count]) => `${count} × ${message}`),
    figures: Object.fromEntries([...faultCounts].sort(([a], [b]) => a.localeCompare(b))),
  };
}

/** Returns the result of each check, by its title. Disposing of `resources` stops the cluster. */
export async function runFaults(
  resources: AsyncDisposableStack,
  options: RunOptions,
): Promise<Record<string, CheckResult>> {
  const { seed, paymentCount, shouldWaitForScheduler, onPhaseStart } = options;

  onPhaseStart?.('Starting two servers and two workers');
  const journal = createJournal();
  const cluster = await startCluster(resources, journal);
  const random = createRandom(String(seed));
  const apiKey = await createApiKey(
    cluster.db,
    { name: 'Staff', role: 'admin' },
    cluster.clock.now(),
  );
  const office = createUnreliableClient(
    { cluster, journal, random },
    { getToken: () => apiKey.token },
  );
  const context: RunContext = {
    cluster,
    journal,
    random,
    office,
    households: [],
    pendingCallbacks: [],
  };
  await loadInitialData(context, options);

  onPhaseStart?.(`Making ${paymentCount} payments under faults, with seed ${seed}`);
  injectPermanentFaults(cluster.providers);
  await runTraffic(context, seed, options);

  if (shouldWaitForScheduler) {
    onPhaseStart?.('Waiting for the scheduler to close the pending payments');
    await waitForScheduler(context);
  }
  onPhaseStart?.('Draining the remaining work');
  await drainWork(cluster);

  onPhaseStart?.('Checking');
  return {
    '1. Every won is accounted for once': await checkMoney(context),
    '2. Every acknowledged write is stored once': await checkWrites(context),
    '3. Slots, links, readings and imports keep their invariants': await checkInvariants(context),
    "4. No reply held another contract's data": await checkIsolation(context),
    '5. Every due message was sent or is recorded as failed': await checkMessages(context),
    '6. Every smell report was acknowledged or escalated': checkReports(context),
    'The faults caused no crash, SQL error or unexpected refusal': summarizeFaults(journal),
  };
}
