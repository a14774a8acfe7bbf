import { addMonths, type Period } from './calendar.ts';
import { acceptValue, refuseWith, type Verdict } from './verdict.ts';
import { parseWholeNumber } from './whole-number.ts';

const MAX_USAGE_M3 = 9999;
/** The largest value of five wheels. It is the upper bound when no previous value is known. */
const MAX_METER_VALUE = 99_999;
/** Typing the three red wheels too multiplies a reading by this. */
const DECIMAL_WHEELS_FACTOR = 1000;

const UNUSUAL_USAGE_FACTOR = 2;
const UNUSUAL_USAGE_MARGIN_M3 = 30;
/** A heated home in midwinter. It applies to a contract that has no bills. */
const DEFAULT_USUAL_USAGE_M3 = 150;

export interface ReadingBaseline {
  previousValue: number | null;
  usualUsageM3: number | null;
}

export function parseReading(input: string): Verdict<'required' | 'readingInvalid', number> {
  return parseWholeNumber(input, 'readingInvalid');
}

/** Returns `null` if `previousValue` is unknown or above `value`. */
export function getUsageM3(value: number, previousValue: number | null): number | null {
  return previousValue === null || value < previousValue ? null : value - previousValue;
}

/**
 * Returns the highest usage among the latest bill and the bills of the same season a year before
 * `period`. `bills` is ordered newest first.
 */
export function getUsualUsageM3(
  bills: { period: Period; usageM3: number }[],
  period: Period,
): number | null {
  if (bills.length === 0) return null;
  const season = [-13, -12, -11].map((monthOffset) => addMonths(period, monthOffset));
  const comparable = bills.filter((bill, index) => index === 0 || season.includes(bill.period));
  return Math.max(...comparable.map((bill) => bill.usageM3));
}

function isUsageUnusual(usageM3: number, usualUsageM3: number | null): boolean {
  const usual = usualUsageM3 ?? DEFAULT_USUAL_USAGE_M3;
  return usageM3 > usual * UNUSUAL_USAGE_FACTOR + UNUSUAL_USAGE_MARGIN_M3;
}

function checkReadingBounds(
  value: number,
  previousValue: number | null,
): Verdict<'readingBelowPrevious' | 'readingTooHigh', number> {
  if (previousValue !== null && value < previousValue) {
    return refuseWith('readingBelowPrevious', { previous: previousValue });
  }
  const maximum = previousValue === null ? MAX_METER_VALUE : previousValue + MAX_USAGE_M3;
  return value > maximum ? refuseWith('readingTooHigh', { maximum }) : acceptValue(value);
}

type ReadingValueRefusal =
  | 'readingBelowPrevious'
  | 'readingTooHigh'
  | 'readingHasDecimalDigits'
  | 'readingUnusual';

/** `isUsageConfirmed` waives the plausibility checks, never the bounds. */
export function checkReadingValue(
  value: number,
  { previousValue, usualUsageM3 }: ReadingBaseline,
  isUsageConfirmed: boolean,
): Verdict<ReadingValueRefusal, number> {
  const bounds = checkReadingBounds(value, previousValue);
  const usageM3 = getUsageM3(value, previousValue) ?? 0;
  if (bounds.ok && (isUsageConfirmed || !isUsageUnusual(usageM3, usualUsageM3))) return bounds;

  const suggested = Math.floor(value / DECIMAL_WHEELS_FACTOR);
  if (suggested > 0 && checkReadingBounds(suggested, previousValue).ok) {
    return refuseWith('readingHasDecimalDigits', { suggested });
  }
  return bounds.ok ? refuseWith('readingUnusual', { usageM3 }) : bounds;
}

/** Parses `input`, and applies only the checks that a confirmation cannot waive. */
export function checkReadingInput(input: string, baseline: ReadingBaseline) {
  const parsed = parseReading(input);
  return parsed.ok ? checkReadingValue(parsed.value, baseline, true) : parsed;
}
