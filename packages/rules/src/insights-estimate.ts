import { calculateBill, calculateEnergyMj, type Conversion } from './bill-arithmetic.ts';
import { addDays, addMonths, type CalendarDate, getPeriod } from './calendar.ts';
import {
  getCurrentOrNextWindow,
  getWindowOfPeriod,
  type ReadingSchedule,
} from './reading-window.ts';
import { countDays, type DateRange, findTariffOn, type Tariff } from './tariffs.ts';

/** The length of a billing period for a contract that has no reading schedule. */
const DEFAULT_PERIOD_DAYS = 30;
const MIN_RELIABLE_DAY_COUNT = 7;

interface Pricing {
  tariffs: Tariff[];
  /** From the contract's latest bill that states one. The current month's is not known yet. */
  conversion: Conversion | null;
}

/** Excludes discounts and late fees. Returns `null` unless a tariff covers all of `usagePeriod`. */
export function estimateAmountKrw(
  usageM3: number,
  usagePeriod: DateRange,
  { tariffs, conversion }: Pricing,
): number | null {
  const tariff = findTariffOn(tariffs, usagePeriod.endsOn);
  if (!tariff) return null;
  const energyMj = calculateEnergyMj([
    {
      usageM3,
      correctionFactor: conversion?.correctionFactor ?? tariff.defaultCorrectionFactor,
      heatValue: conversion?.heatValue ?? tariff.defaultHeatValue,
    },
  ]);
  return calculateBill({ energyMj, usagePeriod }, tariffs)?.totalKrw ?? null;
}

/** Returns the days after `readOn` up to `today`, or `today` alone if there are none. */
export function getPeriodSinceReading(readOn: CalendarDate, today: CalendarDate): DateRange {
  return { startsOn: readOn < today ? addDays(readOn, 1) : today, endsOn: today };
}

function getUnscheduledPeriod(readOn: CalendarDate, today: CalendarDate): DateRange {
  const periodCount = Math.ceil(
    countDays(getPeriodSinceReading(readOn, today)) / DEFAULT_PERIOD_DAYS,
  );
  const endsOn = addDays(readOn, periodCount * DEFAULT_PERIOD_DAYS);
  return { startsOn: addDays(endsOn, 1 - DEFAULT_PERIOD_DAYS), endsOn };
}

/** Returns the usage period that the next reading will close. `readOn` is the last reading's date. */
export function getBillingPeriod(
  schedule: ReadingSchedule | null,
  readOn: CalendarDate,
  today: CalendarDate,
): DateRange {
  if (!schedule) return getUnscheduledPeriod(readOn, today);
  const window = getCurrentOrNextWindow(schedule, today);
  const getAdjacentWindow = (monthOffset: number) =>
    getWindowOfPeriod(schedule, addMonths(getPeriod(window.start), monthOffset));

  if (readOn >= window.start) {
    return { startsOn: addDays(readOn, 1), endsOn: getAdjacentWindow(1).end };
  }
  // If the last window passed without a known reading, its usage belongs to an earlier bill.
  const lastWindow = getAdjacentWindow(-1);
  const lastClosedOn = readOn < lastWindow.start ? lastWindow.end : readOn;
  return { startsOn: addDays(lastClosedOn, 1), endsOn: window.end };
}

/** Extends the daily average of `usageM3`, measured over `measuredPeriod`, to `billingPeriod`. */
export function forecastUsage(
  usageM3: number,
  measuredPeriod: DateRange,
  billingPeriod: DateRange,
) {
  const measuredDayCount = countDays(measuredPeriod);
  return {
    usageM3: Math.round((usageM3 * countDays(billingPeriod)) / measuredDayCount),
    isReliable: measuredDayCount >= MIN_RELIABLE_DAY_COUNT,
  };
}
