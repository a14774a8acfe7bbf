import type { Tariff } from '@city-gas/rules/bill-arithmetic';

export const sampleTariff: Tariff = {
  baseFeeKrw: 900,
  cookingBandMj: 516,
  cookingRateKrwPerMj: 22.5084,
  heatingRateKrwPerMj: 23.2186,
};
