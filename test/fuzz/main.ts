import { parseArgs } from 'node:util';
import { createRestorableScenario, type Scenario } from '../access/restorable-scenario.ts';
import { listSamples } from '../access/samples/list-samples.ts';
import createTemplateDatabase from '../support/template-database.ts';
import { startTestServer } from '../support/test-server.ts';
import { runCases, selectCases } from './run-cases.ts';

const MEGABYTE = 1024 * 1024;
const WARM_UP_CASES_PER_ROUTE = 20;
/** Each import starts a thread, which takes as long as a hundred other requests. */
const MAX_CASES_PER_IMPORT_ROUTE = 100;
const MAX_GROWTH_MEGABYTES = 20;

const { values: flags } = parseArgs({
  options: { seed: { type: 'string', default: '1' }, route: { type: 'string', default: '' } },
});

function measureMemory() {
  if (!globalThis.gc) throw new Error('Start Node with --expose-gc.');
  // The second collection accounts for the buffers that the first released.
  globalThis.gc();
  globalThis.gc();
  const { heapUsed, external, rss } = process.memoryUsage();
  return {
    retainedMegabytes: Math.round((heapUsed + external) / MEGABYTE),
    residentMegabytes: Math.round(rss / MEGABYTE),
  };
}

async function runRound(scenario: Scenario, casesPerRoute: number) {
  const samples = listSamples(scenario.ids).filter(({ key }) => key.includes(flags.route));
  let requestCount = 0;
  let faultCount = 0;
  for (const [index, sample] of samples.entries()) {
    const routeLimit = sample.key.startsWith('POST /office/imports/')
      ? MAX_CASES_PER_IMPORT_ROUTE
      : Infinity;
    const cases = await selectCases(
      sample,
      Number(flags.seed) + index,
      Math.min(casesPerRoute, routeLimit),
    );
    const faults = await runCases(scenario, sample, cases);
    for (const fault of faults) console.error(fault);
    requestCount += cases.length;
    faultCount += faults.length;
  }
  return { routeCount: samples.length, requestCount, faultCount, ...measureMemory() };
}

const dropTemplateDatabase = await createTemplateDatabase();
const server = await startTestServer().finally(dropTemplateDatabase);
try {
  const scenario = await createRestorableScenario(server);
  const warmUp = await runRound(scenario, WARM_UP_CASES_PER_ROUTE);
  const fullRun = await runRound(scenario, Infinity);
  console.table({ warmUp, fullRun });
  const growthMegabytes = fullRun.retainedMegabytes - warmUp.retainedMegabytes;
  console.log(
    `Retained memory grew by ${growthMegabytes} MB. The limit is ${MAX_GROWTH_MEGABYTES} MB.`,
  );
  const hasFaults = warmUp.faultCount + fullRun.faultCount > 0;
  if (hasFaults || growthMegabytes > MAX_GROWTH_MEGABYTES) process.exitCode = 1;
} finally {
  await server.stop();
}
