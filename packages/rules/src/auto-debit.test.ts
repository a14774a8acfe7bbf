import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { getDebitResultCutoff, parseBirthDate } from './auto-debit.ts';
import { addDays, rollToBusinessDay } from './calendar.ts';

const TODAY = '2026-06-16';

test.for(['19540315', '1954-03-15', '1954.03.15.', '1954 03 15'])('%s is a birth date', (input) => {
  expect(parseBirthDate(input, TODAY)).toEqual({ ok: true, value: '1954-03-15' });
});

test.for(['540315', '19540230', '19541301', '19540300', '20260617', ''])(
  '"%s" is not a birth date',
  (input) => {
    expect(parseBirthDate(input, TODAY)).toMatchObject({ reason: 'birthDateInvalid' });
  },
);

test('a result is late once the business day after its debit has passed', async () => {
  const holidays = new Set(['2026-09-24', '2026-09-25', '2026-10-05']);
  const date = fc.nat(30).map((dayCount) => addDays('2026-09-14', dayCount));
  const property = fc.property(date, date, (dueDate, today) => {
    const answerDate = rollToBusinessDay(
      addDays(rollToBusinessDay(dueDate, holidays), 1),
      holidays,
    );

    expect(dueDate <= getDebitResultCutoff(today, holidays)).toBe(answerDate < today);
  });
  await fc.assert(property, { seed: 1, numRuns: 1000 });
});
