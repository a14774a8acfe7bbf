import Big from 'big.js';
import {
  calculateBill,
  calculateEnergyMj,
  type RateLine,
  sumAmounts,
  type UsageSegment,
} from './bill-arithmetic.ts';
import type { CalendarDate } from './calendar.ts';
import { type BillLineKind, billLineKinds, type ReadingMethod } from './insights.ts';
import type { DateRange, Tariff } from './tariffs.ts';

/** The discount and the rounding are positive here, though they are deducted. */
type LineAmounts = Record<`${BillLineKind}Krw`, number | null>;

interface MeteredBill {
  amountKrw: number;
  usageM3: number;
  meterNo: string | null;
  readingMethod: ReadingMethod | null;
  previousReading: number | null;
  currentReading: number | null;
  correctionFactor: number | null;
  heatValue: number | null;
  energyMj: number | null;
}

/** A bill as the supplier issued it. A detail that the supplier did not give is `null`. */
export interface IssuedBill extends MeteredBill, LineAmounts {
  usageStartsOn: CalendarDate | null;
  usageEndsOn: CalendarDate | null;
  segments: UsageSegment[] | null;
}

export interface BillExplanation extends MeteredBill {
  usagePeriod: DateRange | null;
  /** Whether `currentReading - previousReading` is `usageM3`. After a meter change it is not. */
  isUsageVerified: boolean;
  /** Empty unless the segments reproduce both `usageM3` and `energyMj`. */
  segments: (UsageSegment & { energyMj: number })[];
  /** The breakdown of the usage charge. Empty unless the tariffs reproduce that charge. */
  rateLines: RateLine[];
  /** Deductions are negative. */
  lines: { kind: BillLineKind; amountKrw: number }[];
  /** Whether `lines` add up to `amountKrw`. */
  isTotalVerified: boolean;
}

function getUsagePeriod({ usageStartsOn: startsOn, usageEndsOn: endsOn }: IssuedBill) {
  return startsOn && endsOn && startsOn <= endsOn ? { startsOn, endsOn } : null;
}

/** Returns the segments that the supplier stated, in chronological order. */
export function listSegments(bill: IssuedBill): UsageSegment[] {
  const { segments, usageM3, correctionFactor, heatValue } = bill;
  if (segments) return segments;
  return correctionFactor && heatValue ? [{ usageM3, correctionFactor, heatValue }] : [];
}

function explainEnergy(bill: IssuedBill): Pick<BillExplanation, 'energyMj' | 'segments'> {
  const segments = listSegments(bill);
  const usageM3 = segments.reduce((total, segment) => total.plus(segment.usageM3), Big(0));
  const energyMj = calculateEnergyMj(segments);
  const isEnergyReproduced = bill.energyMj === null || bill.energyMj === energyMj;
  if (segments.length === 0 || !usageM3.eq(bill.usageM3) || !isEnergyReproduced) {
    return { energyMj: bill.energyMj, segments: [] };
  }
  return {
    energyMj,
    segments: segments.map((segment) => ({ ...segment, energyMj: calculateEnergyMj([segment]) })),
  };
}

function listLines(amounts: LineAmounts): BillExplanation['lines'] {
  return billLineKinds.flatMap((kind) => {
    const amountKrw = amounts[`${kind}Krw`];
    const isDeduction = kind === 'discount' || kind === 'rounding';
    return amountKrw ? [{ kind, amountKrw: isDeduction ? -amountKrw : amountKrw }] : [];
  });
}

/** A calculated figure is used only where it reproduces one that the supplier stated. */
function explainCharges(
  bill: IssuedBill,
  calculation: ReturnType<typeof calculateBill>,
): Pick<BillExplanation, 'rateLines' | 'lines'> {
  const statedLines = listLines(bill);
  if (!calculation) return { rateLines: [], lines: statedLines };

  const calculated = { ...bill, ...calculation };
  const calculatedLines = listLines(calculated);
  const isContradicted = billLineKinds.some((kind) => {
    const statedKrw = bill[`${kind}Krw`];
    return statedKrw !== null && statedKrw !== calculated[`${kind}Krw`];
  });
  if (!isContradicted && sumAmounts(calculatedLines) === bill.amountKrw) {
    return { rateLines: calculation.rateLines, lines: calculatedLines };
  }
  const isChargeReproduced = calculation.usageChargeKrw === bill.usageChargeKrw;
  return { rateLines: isChargeReproduced ? calculation.rateLines : [], lines: statedLines };
}

export function explainBill(bill: IssuedBill, tariffs: Tariff[]): BillExplanation {
  const { amountKrw, usageM3, previousReading, currentReading } = bill;
  const usagePeriod = getUsagePeriod(bill);
  const { energyMj, segments } = explainEnergy(bill);
  const calculation =
    usagePeriod && energyMj !== null
      ? calculateBill({ energyMj, usagePeriod, discountKrw: bill.discountKrw ?? 0 }, tariffs)
      : null;
  const { rateLines, lines } = explainCharges(bill, calculation);
  return {
    amountKrw,
    usageM3,
    usagePeriod,
    meterNo: bill.meterNo,
    readingMethod: bill.readingMethod,
    previousReading,
    currentReading,
    isUsageVerified: previousReading !== null && previousReading + usageM3 === currentReading,
    correctionFactor: bill.correctionFactor,
    heatValue: bill.heatValue,
    energyMj,
    segments,
    rateLines,
    lines,
    isTotalVerified: sumAmounts(lines) === amountKrw,
  };
}

/** Returns the lines to display: the rate lines, if there are any, replace the usage charge. */
export function listItemizedLines({ rateLines, lines }: BillExplanation) {
  if (rateLines.length === 0) return lines;
  return [...rateLines, ...lines.filter((line) => line.kind !== 'usageCharge')];
}
