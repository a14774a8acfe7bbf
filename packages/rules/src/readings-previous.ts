import type { CalendarDate } from './calendar.ts';

export const previousReadingSources = ['meterStart', 'billed', 'estimated', 'accepted'] as const;

export interface PreviousReading {
  value: number;
  readOn: CalendarDate;
  source: (typeof previousReadingSources)[number];
}

/** The latest value of each kind that the current meter had before the window. */
export interface MeterHistory {
  meterStart?: PreviousReading;
  billed?: PreviousReading;
  accepted?: PreviousReading & { acceptedOn: CalendarDate };
}

/** Returns `null` if no earlier value of the meter is known. */
export function selectPreviousReading({
  meterStart,
  billed,
  accepted,
}: MeterHistory): PreviousReading | null {
  // An estimate made while a reading was under review must not override that reading.
  const isEstimateSuperseded =
    billed?.source === 'estimated' && accepted && accepted.acceptedOn >= billed.readOn;

  // The earlier candidate wins a tie: a bill that ends on the day of a replacement is the old meter's.
  let latest: PreviousReading | null = null;
  for (const candidate of [meterStart, isEstimateSuperseded ? undefined : billed, accepted]) {
    if (candidate && (!latest || candidate.readOn > latest.readOn)) latest = candidate;
  }
  return latest;
}
