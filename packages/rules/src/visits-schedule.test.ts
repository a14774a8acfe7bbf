import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, getSeoulDate, getSeoulTime } from './calendar.ts';
import { checkVisitChangeable, checkVisitDate, listBookableDates } from './visits-schedule.ts';

const options = { seed: 20260616, numRuns: 1000 };
const anyInstant = fc.date({
  min: new Date('2024-01-01'),
  max: new Date('2040-01-01'),
  noInvalidDate: true,
});
const anyDayOffset = fc.integer({ min: -5, max: 40 });
const seoulDateFormat = new Intl.DateTimeFormat('sv-SE', { timeZone: 'Asia/Seoul' });

test('a date is bookable exactly when it is 1 to 30 Seoul days ahead', async () => {
  await fc.assert(
    fc.property(anyInstant, anyDayOffset, (now, dayOffset) => {
      const date = seoulDateFormat.format(now.getTime() + dayOffset * 86_400_000);

      expect(checkVisitDate(date, getSeoulDate(now)).ok).toBe(dayOffset >= 1 && dayOffset <= 30);
    }),
    options,
  );
});

test('the calendar lists exactly the bookable dates', async () => {
  await fc.assert(
    fc.property(anyInstant.map(getSeoulDate), anyDayOffset, (today, dayOffset) => {
      const date = addDays(today, dayOffset);

      expect(listBookableDates(today).includes(date)).toBe(checkVisitDate(date, today).ok);
    }),
    options,
  );
});

test('a visit is changeable until 17:00 Seoul time on the day before', async () => {
  await fc.assert(
    fc.property(anyInstant, fc.integer({ min: -1, max: 3 }), (now, dayOffset) => {
      const date = addDays(getSeoulDate(now), dayOffset);
      const expected = dayOffset > 1 || (dayOffset === 1 && getSeoulTime(now) < '17:00');

      expect(checkVisitChangeable({ date, state: 'confirmed' }, now).ok).toBe(expected);
    }),
    options,
  );
});
