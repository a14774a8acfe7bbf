import { expect, test } from 'vitest';
import { forecastUsage, getBillingPeriod, getPeriodSinceReading } from './insights-estimate.ts';

const midMonth = { startDay: 14, endDay: 18 };
const june = { startsOn: '2026-06-01', endsOn: '2026-06-30' };

test.for([
  ['between two windows', midMonth, '2026-05-16', '2026-06-01', '2026-05-17', '2026-06-18'],
  ["on a window's last day", midMonth, '2026-05-18', '2026-06-18', '2026-05-19', '2026-06-18'],
  [
    'after a reading in the open window',
    midMonth,
    '2026-06-15',
    '2026-06-16',
    '2026-06-16',
    '2026-07-18',
  ],
  [
    'after a window with no reading',
    midMonth,
    '2026-05-18',
    '2026-06-20',
    '2026-06-19',
    '2026-07-18',
  ],
  [
    'with a window that spans two months',
    { startDay: 28, endDay: 3 },
    '2026-06-02',
    '2026-06-10',
    '2026-06-03',
    '2026-07-03',
  ],
  ['with no schedule', null, '2026-05-18', '2026-06-01', '2026-05-19', '2026-06-17'],
  [
    'with no schedule and an old reading',
    null,
    '2026-05-18',
    '2026-06-18',
    '2026-06-18',
    '2026-07-17',
  ],
] as const)(
  'the billing period is one month long %s',
  ([, schedule, readOn, today, startsOn, endsOn]) => {
    expect(getBillingPeriod(schedule, readOn, today)).toEqual({ startsOn, endsOn });
  },
);

test('a forecast extends the daily average to the whole billing period', () => {
  const measuredPeriod = getPeriodSinceReading('2026-05-31', '2026-06-10');

  expect(forecastUsage(13, measuredPeriod, june)).toEqual({ usageM3: 39, isReliable: true });
});

test('on the day of the last reading, the usage counts as one day and is marked unreliable', () => {
  const measuredPeriod = getPeriodSinceReading('2026-05-31', '2026-05-31');

  expect(forecastUsage(1, measuredPeriod, june)).toEqual({ usageM3: 30, isReliable: false });
});
