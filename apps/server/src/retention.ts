import { type CalendarDate, getSeoulInstant } from '@city-gas/rules/calendar';

const retentionYears = { complaint: 3, contract: 5 };

/** Returns the instant before which a record of `kind` has outlived its legal retention period. */
export function getRetentionCutoff(kind: keyof typeof retentionYears, today: CalendarDate): Date {
  const year = Number(today.slice(0, 4)) - retentionYears[kind];
  // That year has no February 29, and overflowing into March would shorten the period.
  const monthAndDay = today.slice(5).replace('02-29', '02-28');
  return getSeoulInstant(`${year}-${monthAndDay}`);
}
