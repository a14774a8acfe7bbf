import { parseArgs } from 'node:util';
import { z } from 'zod';
import { runFaults } from './run-faults.ts';

const MAX_PRINTED_VIOLATION_COUNT = 10;

const { values } = parseArgs({
  options: { seed: { type: 'string' }, payments: { type: 'string' } },
});
const flags = z
  .object({
    seed: z.coerce.number().int().default(1),
    payments: z.coerce.number().int().positive().default(10_000),
  })
  .parse(values);

await using resources = new AsyncDisposableStack();
process.on('SIGINT', async () => {
  // Under npm, one Ctrl-C delivers its signal twice.
  if (resources.disposed) return;
  await resources.disposeAsync();
  process.exit(130);
});

const results = await runFaults(resources, {
  seed: flags.seed,
  paymentCount: flags.payments,
  concurrency: 48,
  paymentsPerFault: 150,
  shouldWaitForScheduler: true,
  onPhaseStart: (description) => console.log(`${Math.round(process.uptime())} s: ${description}`),
});

for (const [title, { violations, figures }] of Object.entries(results)) {
  const verdict = violations.length === 0 ? 'PASS' : `FAIL (${violations.length})`;
  console.log(`\n${verdict} ${title}`);
  for (const [name, value] of Object.entries(figures)) {
    console.log(`${value.toLocaleString('en').padStart(16)}  ${name}`);
  }
  for (const violation of violations.slice(0, MAX_PRINTED_VIOLATION_COUNT)) {
    console.log(`  ! ${violation}`);
  }
  if (violations.length > 0) process.exitCode = 1;
}
