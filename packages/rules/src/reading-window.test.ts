import { expect, test } from 'vitest';
import { getCurrentOrNextWindow } from './reading-window.ts';

test.for([
  ['includes its last day', 10, 15, '2026-06-15', '2026-06-10', '2026-06-15'],
  ['is skipped after its last day', 10, 15, '2026-06-16', '2026-07-10', '2026-07-15'],
  ['can span the end of a year', 29, 3, '2027-01-02', '2026-12-29', '2027-01-03'],
  ['is clamped to a short month', 25, 31, '2027-02-01', '2027-02-25', '2027-02-28'],
])('a window %s', ([, startDay, endDay, today, start, end]) => {
  expect(getCurrentOrNextWindow({ startDay, endDay }, today)).toEqual({ start, end });
});
