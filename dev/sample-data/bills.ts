import { calculateBill, calculateEnergyMj } from '@city-gas/rules/bill-arithmetic';
import {
  addDays,
  addMonths,
  type CalendarDate,
  getPeriod,
  getSeoulInstant,
} from '@city-gas/rules/calendar';
import { getWindowOfPeriod } from '@city-gas/rules/reading-window';
import type { Tariff } from '@city-gas/rules/tariffs';
import type { SampleHousehold } from './households.ts';

const MONTH_COUNT = 24;
const PAYMENT_TERM_DAYS = 22;
/** A heated flat's usage in m³, from January to December. */
const seasonalUsage = [148, 139, 104, 66, 39, 21, 14, 11, 13, 27, 63, 118];

/** Two years of bills that follow from consecutive meter readings, oldest first. */
export function buildSampleBills(
  household: SampleHousehold,
  lastReadOn: CalendarDate,
  tariffs: Tariff[],
) {
  const seed = Number(household.customerNo.slice(-2));
  const readDay = Number(lastReadOn.slice(-2));
  const getReadDate = (period: string) =>
    getWindowOfPeriod({ startDay: readDay, endDay: readDay }, period).end;
  let meterValue = 400 + seed * 137;

  return Array.from({ length: MONTH_COUNT }, (_, index) => {
    const period = addMonths(getPeriod(lastReadOn), index + 1 - MONTH_COUNT);
    const usageStartsOn = addDays(getReadDate(addMonths(period, -1)), 1);
    const usageEndsOn = getReadDate(period);
    const variation = 0.75 + (seed % 4) * 0.1 + ((seed * 7 + index * 5) % 11) * 0.02;
    const usageM3 = Math.round((seasonalUsage[Number(period.slice(5)) - 1] ?? 0) * variation);
    const segment = {
      usageM3,
      correctionFactor: 0.9846,
      heatValue: (42_400 + ((index * 37) % 200)) / 1000,
    };
    const energyMj = calculateEnergyMj([segment]);
    const usagePeriod = { startsOn: usageStartsOn, endsOn: usageEndsOn };
    const calculation = calculateBill({ energyMj, usagePeriod }, tariffs);
    if (!calculation) throw new Error(`tariffs do not cover usageStartsOn ${usageStartsOn}`);
    meterValue += usageM3;
    return {
      id: `${household.customerNo}-${period}`,
      period,
      usageM3,
      amountKrw: calculation.totalKrw,
      dueDate: addDays(usageEndsOn, PAYMENT_TERM_DAYS),
      issuedAt: getSeoulInstant(addDays(usageEndsOn, 1), '09:00'),
      usageStartsOn,
      usageEndsOn,
      previousReading: meterValue - usageM3,
      currentReading: meterValue,
      readingMethod: index === MONTH_COUNT - 4 ? ('estimated' as const) : ('staff' as const),
      correctionFactor: segment.correctionFactor,
      heatValue: segment.heatValue,
      energyMj,
      baseFeeKrw: calculation.baseFeeKrw,
      usageChargeKrw: calculation.usageChargeKrw,
      vatKrw: calculation.vatKrw,
      roundingKrw: calculation.roundingKrw,
    };
  });
}
