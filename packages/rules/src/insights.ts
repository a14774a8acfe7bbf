import type { RateLine, UsageSegment } from './bill-arithmetic.ts';
import { formatNumber, formatUsage, formatWon } from './format.ts';
import type { Language, Localized } from './languages.ts';

export const readingMethods = ['staff', 'customer', 'estimated'] as const;
export type ReadingMethod = (typeof readingMethods)[number];

/** In the order in which a bill lists them. */
export const billLineKinds = [
  'usageCharge',
  'baseFee',
  'discount',
  'vat',
  'lateFee',
  'rounding',
] as const;
export type BillLineKind = (typeof billLineKinds)[number];

export const billLineNames: Record<BillLineKind | RateLine['kind'], Localized> = {
  cooking: { ko: '취사용 요금', en: 'Gas at the cooking rate' },
  heating: { ko: '난방용 요금', en: 'Gas at the heating rate' },
  usageCharge: { ko: '사용요금', en: 'Gas used' },
  baseFee: { ko: '기본요금', en: 'Base fee' },
  discount: { ko: '경감', en: 'Discount' },
  vat: { ko: '부가세', en: 'VAT' },
  lateFee: { ko: '연체료', en: 'Late fee' },
  rounding: { ko: '절사', en: 'Rounding' },
};

/** `543.2747 MJ`, with a no-break space. */
export function formatEnergy(energyMj: number): string {
  return `${formatNumber(energyMj)}\u00A0MJ`;
}

/** `13㎥ × 0.9846 × 42.444`. */
export function formatSegment({ usageM3, correctionFactor, heatValue }: UsageSegment): string {
  return `${formatUsage(usageM3)} × ${correctionFactor} × ${heatValue}`;
}

/** `516 MJ × 23.2186원`. */
export function formatRateLine(line: RateLine, language: Language): string {
  return `${formatEnergy(line.energyMj)} × ${formatWon(line.rateKrwPerMj, language)}`;
}

export function hasTariffChange(rateLines: RateLine[]): boolean {
  return new Set(rateLines.map((line) => line.startsOn)).size > 1;
}
