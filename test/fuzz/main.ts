import { parseArgs } from 'node:util';
import { createRestorableScenario, type Scenario } from '../access/restorable-scenario.ts';
import { listSamples, type Sample } from '../access/samples/list-samples.ts';
import createTemplateDatabase from '../support/template-database.ts';
import { startTestServer } from '../support/test-server.ts';
import type { FuzzCase } from './field-cases.ts';
import { measureMemory, type MemorySample, summarizeGrowth } from './memory.ts';
import { runCases, selectCases } from './run-cases.ts';
import { listFileCases } from './transport-cases.ts';

const ROUND_COUNT = 9;
/** Each import starts a process, which takes as long as a hundred other requests. */
const MAX_CASES_PER_IMPORT_ROUTE = 100;

const { values: flags } = parseArgs({
  options: { seed: { type: 'string', default: '1' }, route: { type: 'string', default: '' } },
});

/** Returns one round's share of the route's cases. */
async function listRoundCases(sample: Sample, seed: number, roundIndex: number) {
  const isInRound = (_: FuzzCase, index: number) => index % ROUND_COUNT === roundIndex;
  const fileCases = listFileCases(sample);
  if (sample.key.startsWith('POST /office/imports/')) {
    const cases = await selectCases(sample, seed, MAX_CASES_PER_IMPORT_ROUTE);
    return [...cases, ...fileCases].filter(isInRound);
  }
  const cases = await selectCases(sample, seed, Infinity);
  // Every round repeats the files, so that a leak in the image decoder accumulates.
  return [...cases.filter(isInRound), ...fileCases];
}

async function runRound(scenario: Scenario, roundIndex: number) {
  const samples = listSamples(scenario.ids).filter(({ key }) => key.includes(flags.route));
  if (samples.length === 0) throw new Error(`--route "${flags.route}" matches no route.`);
  const faults: string[] = [];
  let requestCount = 0;
  for (const [index, sample] of samples.entries()) {
    const cases = await listRoundCases(sample, Number(flags.seed) + index, roundIndex);
    faults.push(...(await runCases(scenario, sample, cases)));
    requestCount += cases.length;
  }
  return { routeCount: samples.length, requestCount, faults };
}

const dropTemplateDatabase = await createTemplateDatabase();
const server = await startTestServer().finally(dropTemplateDatabase);
try {
  const scenario = await createRestorableScenario(server);
  const memorySamples: MemorySample[] = [];
  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex++) {
    const { routeCount, requestCount, faults } = await runRound(scenario, roundIndex);
    const memory = measureMemory();
    memorySamples.push(memory);
    console.log(
      `Round ${roundIndex + 1}: ${requestCount} requests to ${routeCount} routes, ${faults.length} faults,`,
      `${memory.retainedMegabytes} MB retained, ${memory.residentMegabytes} MB resident`,
    );
    for (const fault of faults) console.error(fault);
    if (faults.length > 0) process.exitCode = 1;
  }
  for (const { name, growthMegabytes, limitMegabytes } of summarizeGrowth(memorySamples)) {
    console.log(`${name} grew by ${growthMegabytes} MB. The limit is ${limitMegabytes} MB.`);
    if (growthMegabytes > limitMegabytes) process.exitCode = 1;
  }
} finally {
  await server.stop();
}
