import { addDays, type CalendarDate, countDaysBetween } from './calendar.ts';
import { acceptValue, refuseWith, type Verdict } from './verdict.ts';

/** Applies from `effectiveOn` until the next tariff's date. Amounts exclude VAT. */
export interface Tariff {
  effectiveOn: CalendarDate;
  baseFeeKrw: number;
  /** The energy of a bill that is charged at the cooking rate. The rest is at the heating rate. */
  cookingBandMj: number;
  cookingRateKrwPerMj: number;
  heatingRateKrwPerMj: number;
  /** Used only for estimates, and only if none of the contract's bills states its own. */
  defaultCorrectionFactor: number;
  defaultHeatValue: number;
}

export const tariffFields = [
  'cookingRateKrwPerMj',
  'heatingRateKrwPerMj',
  'cookingBandMj',
  'baseFeeKrw',
  'defaultCorrectionFactor',
  'defaultHeatValue',
] as const;
export type TariffField = (typeof tariffFields)[number];

/** Wide enough for any real tariff, and narrow enough to catch a missing decimal point. */
const fieldLimits: Record<TariffField, { minimum: number; maximum: number; decimals: number }> = {
  baseFeeKrw: { minimum: 0, maximum: 100_000, decimals: 0 },
  cookingBandMj: { minimum: 0, maximum: 100_000, decimals: 0 },
  cookingRateKrwPerMj: { minimum: 1, maximum: 200, decimals: 4 },
  heatingRateKrwPerMj: { minimum: 1, maximum: 200, decimals: 4 },
  defaultCorrectionFactor: { minimum: 0.5, maximum: 2, decimals: 4 },
  defaultHeatValue: { minimum: 20, maximum: 200, decimals: 4 },
};

export function checkTariffValue(
  field: TariffField,
  value: number,
): Verdict<'tariffValueInvalid', number> {
  const limits = fieldLimits[field];
  const isInRange = limits.minimum <= value && value <= limits.maximum;
  return isInRange && Number(value.toFixed(limits.decimals)) === value
    ? acceptValue(value)
    : refuseWith('tariffValueInvalid', limits);
}

/** Both dates are inclusive. */
export interface DateRange {
  startsOn: CalendarDate;
  endsOn: CalendarDate;
}

export function countDays({ startsOn, endsOn }: DateRange): number {
  return countDaysBetween(startsOn, endsOn) + 1;
}

/** `tariffs` is in ascending order of `effectiveOn`. */
export function findTariffOn<Row extends Tariff>(
  tariffs: Row[],
  date: CalendarDate,
): Row | undefined {
  return tariffs.findLast((tariff) => tariff.effectiveOn <= date);
}

export interface TariffSpan extends DateRange {
  tariff: Tariff;
}

/**
 * Cuts `range` at each tariff change. `tariffs` is in ascending order of `effectiveOn`. Returns no
 * spans unless every day of `range` has a tariff.
 */
export function splitByTariff(tariffs: Tariff[], range: DateRange): TariffSpan[] {
  if (!findTariffOn(tariffs, range.startsOn)) return [];
  return tariffs
    .map((tariff, index) => {
      const replacedOn = tariffs[index + 1]?.effectiveOn;
      return {
        tariff,
        startsOn: tariff.effectiveOn > range.startsOn ? tariff.effectiveOn : range.startsOn,
        endsOn: replacedOn && replacedOn <= range.endsOn ? addDays(replacedOn, -1) : range.endsOn,
      };
    })
    .filter((span) => span.startsOn <= span.endsOn);
}
