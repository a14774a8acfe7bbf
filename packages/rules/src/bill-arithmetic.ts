import Big from 'big.js';

const VAT_RATE = 0.1;

export interface Tariff {
  baseFeeKrw: number;
  /** The energy of a bill that is charged at the cooking rate. The rest is at the heating rate. */
  cookingBandMj: number;
  cookingRateKrwPerMj: number;
  heatingRateKrwPerMj: number;
}

/** A part of the usage period with one correction factor and one heat value (MJ per m³). */
export interface UsageSegment {
  usageM3: number;
  correctionFactor: number;
  heatValue: number;
}

export interface BillCalculation {
  energyMj: number;
  cookingChargeKrw: number;
  heatingChargeKrw: number;
  vatKrw: number;
  /** What the cut to 10 won removed. */
  roundingKrw: number;
  totalKrw: number;
}

function truncateToWon(amount: Big): number {
  return amount.round(0, Big.roundDown).toNumber();
}

function calculateEnergy({ usageM3, correctionFactor, heatValue }: UsageSegment): Big {
  return Big(usageM3).times(correctionFactor).times(heatValue).round(4, Big.roundDown);
}

export function calculateBill(
  segments: UsageSegment[],
  tariff: Tariff,
  discountKrw = 0,
): BillCalculation {
  const energy = segments.map(calculateEnergy).reduce((total, part) => total.plus(part), Big(0));
  const cookingEnergy = energy.lt(tariff.cookingBandMj) ? energy : Big(tariff.cookingBandMj);
  const cookingChargeKrw = truncateToWon(cookingEnergy.times(tariff.cookingRateKrwPerMj));
  const heatingChargeKrw = truncateToWon(
    energy.minus(cookingEnergy).times(tariff.heatingRateKrwPerMj),
  );
  const subtotalKrw = Math.max(
    cookingChargeKrw + heatingChargeKrw + tariff.baseFeeKrw - discountKrw,
    0,
  );
  const vatKrw = truncateToWon(Big(subtotalKrw).times(VAT_RATE));
  const roundingKrw = (subtotalKrw + vatKrw) % 10;
  return {
    energyMj: energy.toNumber(),
    cookingChargeKrw,
    heatingChargeKrw,
    vatKrw,
    roundingKrw,
    totalKrw: subtotalKrw + vatKrw - roundingKrw,
  };
}
