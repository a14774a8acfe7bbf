import Big from 'big.js';
import { sumAmounts, VAT_RATE } from './bill-arithmetic.ts';
import type { BillExplanation } from './insights-explanation.ts';
import { countDays } from './tariffs.ts';

export const comparisonBases = ['lastMonth', 'lastYear'] as const;
export const monthOffsetOfBasis = { lastMonth: -1, lastYear: -12 };

/** `usage` replaces `days` and `dailyUse` when a usage period is unknown. */
export const differenceCauses = ['days', 'dailyUse', 'usage', 'price', 'other'] as const;
export type DifferenceCause = (typeof differenceCauses)[number];

export interface BillFigures {
  amountKrw: number;
  usageM3: number;
  dayCount: number | null;
  /** The average usage charge per m³, with VAT. `null` without usage or without a stated charge. */
  priceKrwPerM3: number | null;
}

interface DifferencePart {
  cause: DifferenceCause;
  amountKrw: number;
}

interface Difference {
  differenceKrw: number;
  /** They add up to `differenceKrw`. Empty if the bills lack the detail to split it. */
  parts: DifferencePart[];
  /** The largest part in the direction of the difference. */
  mainCause: DifferenceCause | null;
}

function findUsageChargeKrw({ lines, usageM3 }: BillExplanation): number | null {
  const chargeKrw = lines.find((line) => line.kind === 'usageCharge')?.amountKrw ?? null;
  return usageM3 === 0 ? (chargeKrw ?? 0) : chargeKrw;
}

function calculatePrice(bills: BillExplanation[], usageM3: number): number | null {
  const charges = bills.map(findUsageChargeKrw);
  if (usageM3 === 0 || !charges.every((chargeKrw) => chargeKrw !== null)) return null;
  return (charges.reduce((total, chargeKrw) => total + chargeKrw) * (1 + VAT_RATE)) / usageM3;
}

/** Sums the bills of one month. Several bills have no day count, because their periods can overlap. */
export function summarizeBills(bills: BillExplanation[]): BillFigures {
  const usageM3 = bills.reduce((total, bill) => total.plus(bill.usageM3), Big(0)).toNumber();
  const usagePeriod = bills.length === 1 ? bills[0]?.usagePeriod : null;
  return {
    amountKrw: sumAmounts(bills),
    usageM3,
    dayCount: usagePeriod ? countDays(usagePeriod) : null,
    priceKrwPerM3: calculatePrice(bills, usageM3),
  };
}

function createPart(cause: DifferenceCause, exactKrw: number): DifferencePart {
  // Math.round returns -0 for a small negative number.
  return { cause, amountKrw: Math.round(exactKrw) || 0 };
}

/** Changes one factor of days × daily use × price at a time, in that order. */
function splitUsageCharge(current: BillFigures, earlier: BillFigures): DifferencePart[] {
  // A month without usage has no price of its own, so the price counts as unchanged.
  const earlierPrice = earlier.usageM3 === 0 ? current.priceKrwPerM3 : earlier.priceKrwPerM3;
  const currentPrice = current.usageM3 === 0 ? earlier.priceKrwPerM3 : current.priceKrwPerM3;
  if (earlierPrice === null || currentPrice === null) return [];

  const pricePart = createPart('price', current.usageM3 * (currentPrice - earlierPrice));
  if (current.dayCount === null || earlier.dayCount === null) {
    return [createPart('usage', (current.usageM3 - earlier.usageM3) * earlierPrice), pricePart];
  }
  const usageAtEarlierRate = (earlier.usageM3 / earlier.dayCount) * current.dayCount;
  return [
    createPart('days', (usageAtEarlierRate - earlier.usageM3) * earlierPrice),
    createPart('dailyUse', (current.usageM3 - usageAtEarlierRate) * earlierPrice),
    pricePart,
  ];
}

export function compareBills(current: BillFigures, earlier: BillFigures): Difference {
  const differenceKrw = current.amountKrw - earlier.amountKrw;
  const usageParts = splitUsageCharge(current, earlier);
  if (usageParts.length === 0) return { differenceKrw, parts: [], mainCause: null };

  const parts = [...usageParts, createPart('other', differenceKrw - sumAmounts(usageParts))];
  const sign = Math.sign(differenceKrw);
  const mainPart = parts.reduce((largest, part) =>
    part.amountKrw * sign > largest.amountKrw * sign ? part : largest,
  );
  return { differenceKrw, parts, mainCause: differenceKrw === 0 ? null : mainPart.cause };
}
