import Big from 'big.js';
import { countDaysBetween } from './calendar.ts';
import {
  countDays,
  type DateRange,
  splitByTariff,
  type Tariff,
  type TariffSpan,
} from './tariffs.ts';

export const VAT_RATE = 0.1;
const ENERGY_DECIMALS = 4;

export const rateKinds = ['cooking', 'heating'] as const;

/** Converts metered volume to energy. `heatValue` is in MJ per m³. */
export interface Conversion {
  correctionFactor: number;
  heatValue: number;
}

/** A part of the usage period with one meter, one correction factor and one heat value. */
export interface UsageSegment extends Conversion {
  usageM3: number;
}

/** Energy that is charged at one rate. */
export interface RateLine extends DateRange {
  kind: (typeof rateKinds)[number];
  energyMj: number;
  rateKrwPerMj: number;
  amountKrw: number;
}

interface BillInputs {
  energyMj: number;
  usagePeriod: DateRange;
  discountKrw?: number;
}

interface BillCalculation {
  rateLines: RateLine[];
  usageChargeKrw: number;
  baseFeeKrw: number;
  vatKrw: number;
  /** What the truncation to 10 won removed. */
  roundingKrw: number;
  totalKrw: number;
}

export function sumAmounts(items: { amountKrw: number }[]): number {
  return items.reduce((total, item) => total + item.amountKrw, 0);
}

function truncateToWon(amount: Big): number {
  return amount.round(0, Big.roundDown).toNumber();
}

function truncateEnergy(energy: Big): Big {
  return energy.round(ENERGY_DECIMALS, Big.roundDown);
}

export function calculateEnergyMj(segments: UsageSegment[]): number {
  return segments
    .map(({ usageM3, correctionFactor, heatValue }) =>
      truncateEnergy(Big(usageM3).times(correctionFactor).times(heatValue)),
    )
    .reduce((total, energy) => total.plus(energy), Big(0))
    .toNumber();
}

/** Subtracts two cumulative shares, so that the shares of all spans add up to `totalMj` exactly. */
function prorateByDays(totalMj: number, span: DateRange, usagePeriod: DateRange): Big {
  const getCumulativeShare = (dayCount: number) =>
    truncateEnergy(Big(totalMj).times(dayCount).div(countDays(usagePeriod)));
  const daysBefore = countDaysBetween(usagePeriod.startsOn, span.startsOn);
  return getCumulativeShare(daysBefore + countDays(span)).minus(getCumulativeShare(daysBefore));
}

function calculateRateLines(span: TariffSpan, { energyMj, usagePeriod }: BillInputs): RateLine[] {
  const { tariff, startsOn, endsOn } = span;
  const spanEnergy = prorateByDays(energyMj, span, usagePeriod);
  const cookingBand = prorateByDays(tariff.cookingBandMj, span, usagePeriod);
  const cookingEnergy = spanEnergy.lt(cookingBand) ? spanEnergy : cookingBand;
  const createLine = (kind: RateLine['kind'], energy: Big, rateKrwPerMj: number): RateLine => ({
    kind,
    startsOn,
    endsOn,
    energyMj: energy.toNumber(),
    rateKrwPerMj,
    amountKrw: truncateToWon(energy.times(rateKrwPerMj)),
  });
  return [
    createLine('cooking', cookingEnergy, tariff.cookingRateKrwPerMj),
    createLine('heating', spanEnergy.minus(cookingEnergy), tariff.heatingRateKrwPerMj),
  ].filter((line) => line.energyMj > 0);
}

/**
 * The base fee is that of the last day's tariff. Returns `null` unless `tariffs` covers every day
 * of the usage period.
 */
export function calculateBill(inputs: BillInputs, tariffs: Tariff[]): BillCalculation | null {
  const spans = splitByTariff(tariffs, inputs.usagePeriod);
  const baseFeeKrw = spans.at(-1)?.tariff.baseFeeKrw;
  if (baseFeeKrw === undefined) return null;

  const rateLines = spans.flatMap((span) => calculateRateLines(span, inputs));
  const usageChargeKrw = sumAmounts(rateLines);
  const subtotalKrw = Math.max(usageChargeKrw + baseFeeKrw - (inputs.discountKrw ?? 0), 0);
  const vatKrw = truncateToWon(Big(subtotalKrw).times(VAT_RATE));
  const roundingKrw = (subtotalKrw + vatKrw) % 10;
  const totalKrw = subtotalKrw + vatKrw - roundingKrw;
  return { rateLines, usageChargeKrw, baseFeeKrw, vatKrw, roundingKrw, totalKrw };
}
