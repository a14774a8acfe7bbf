import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from './calendar.ts';
import { chooseHomePriority } from './home.ts';

const TODAY = '2026-06-16';
const generateDate = (min, max) => fc.integer({ min, max }).map((offset) => addDays(TODAY, offset));
const generateBill = (status, dueDate) =>
  fc.record({ status: fc.constant(status), dueDate, owedKrw: fc.constant(1000) });
const generateReading = (start, isRead) =>
  fc.record({ start, end: generateDate(0, 5) }).map((window) => ({
    readingWindow: window,
    lastReadWindowStart: isRead ? window.start : '2026-05-10',
  }));

// In the order of priority: facts for which each case applies, and facts that just miss it.
const cases = {
  overdueBill: {
    hit: generateBill('overdue', generateDate(-90, -1)),
    miss: generateBill('autoDebit', generateDate(-5, 7)),
  },
  readingOpen: {
    hit: generateReading(generateDate(-5, 0), false),
    miss: fc.oneof(
      generateReading(generateDate(-5, 0), true),
      generateReading(generateDate(1, 5), false),
    ),
  },
  visitSoon: {
    hit: fc.record({ date: generateDate(0, 3) }),
    miss: fc.option(fc.record({ date: generateDate(4, 30) })),
  },
  billDueSoon: {
    hit: generateBill('unpaid', generateDate(-2, 7)),
    miss: generateBill('unpaid', generateDate(8, 30)),
  },
  requestUpdate: { hit: fc.constant({ id: 'request' }), miss: fc.constant(null) },
};

test('Home shows the first case that applies, and otherwise the current bill', async () => {
  const kinds = Object.keys(cases);
  const scenario = fc
    .subarray(kinds)
    .chain((hitKinds) =>
      fc.tuple(
        fc.constant(hitKinds),
        fc.record(
          Object.fromEntries(
            kinds.map((kind) => [kind, cases[kind][hitKinds.includes(kind) ? 'hit' : 'miss']]),
          ),
        ),
      ),
    );
  await fc.assert(
    fc.property(scenario, ([hitKinds, sample]) => {
      const facts = {
        ...sample.readingOpen,
        owedBills: [sample.overdueBill, sample.billDueSoon],
        latestBill: sample.billDueSoon,
        nextVisit: sample.visitSoon,
        updatedRequest: sample.requestUpdate,
      };
      expect(chooseHomePriority(facts, TODAY).kind).toBe(hitKinds[0] ?? 'currentBill');
    }),
    { seed: 1, numRuns: 2000 },
  );
});
