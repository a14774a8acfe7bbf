import Big from 'big.js';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateBill, calculateEnergyMj } from './bill-arithmetic.ts';
import { addDays } from './calendar.ts';
import type { Tariff } from './tariffs.ts';

const busanTariff: Tariff = {
  effectiveOn: '2025-01-01',
  cookingRateKrwPerMj: 23.2186,
  heatingRateKrwPerMj: 23.2186,
  cookingBandMj: 516,
  baseFeeKrw: 900,
  defaultCorrectionFactor: 1,
  defaultHeatValue: 43,
};
const usagePeriod = { startsOn: '2026-04-21', endsOn: '2026-05-20' };

// The two cases are from the tests of github.com/mahlernim/ha-busan-city-gas.
test.for([
  {
    segments: [{ usageM3: 13, correctionFactor: 0.9846, heatValue: 42.444 }],
    expected: { energyMj: 543.2747, lines: [11_980, 633], vatKrw: 1351, totalKrw: 14_860 },
  },
  {
    segments: [
      { usageM3: 8, correctionFactor: 0.9846, heatValue: 42.535 },
      { usageM3: 10, correctionFactor: 0.9845, heatValue: 42.367 },
    ],
    expected: { energyMj: 752.1427, lines: [11_980, 5482], vatKrw: 1836, totalKrw: 20_190 },
  },
])('a published bill totals $expected.totalKrw won', ({ segments, expected }) => {
  const energyMj = calculateEnergyMj(segments);

  const bill = calculateBill({ energyMj, usagePeriod }, [busanTariff]);

  const lines = bill?.rateLines.map((line) => line.amountKrw);
  expect({ ...bill, energyMj, lines }).toMatchObject(expected);
});

test('across a tariff change, the energy and the cooking band are prorated by days', () => {
  const tariffs = [
    { ...busanTariff, cookingRateKrwPerMj: 20, heatingRateKrwPerMj: 21 },
    { ...busanTariff, effectiveOn: '2026-05-01', cookingRateKrwPerMj: 22, heatingRateKrwPerMj: 23 },
  ];

  expect(calculateBill({ energyMj: 900, usagePeriod }, tariffs)?.rateLines).toMatchObject([
    { kind: 'cooking', endsOn: '2026-04-30', energyMj: 172, amountKrw: 3440 },
    { kind: 'heating', endsOn: '2026-04-30', energyMj: 128, amountKrw: 2688 },
    { kind: 'cooking', startsOn: '2026-05-01', energyMj: 344, amountKrw: 7568 },
    { kind: 'heating', startsOn: '2026-05-01', energyMj: 256, amountKrw: 5888 },
  ]);
});

test('the rate lines hold all of the energy, wherever the tariff changes', async () => {
  const energies = fc.nat(100_000_000).map((value) => value / 10_000);
  const changeOffsets = fc.uniqueArray(fc.integer({ min: -5, max: 35 }), { maxLength: 4 });
  const property = fc.property(energies, changeOffsets, (energyMj, dayOffsets) => {
    const revisions = dayOffsets
      .toSorted((left, right) => left - right)
      .map((offset) => ({ ...busanTariff, effectiveOn: addDays(usagePeriod.startsOn, offset) }));

    const bill = calculateBill({ energyMj, usagePeriod }, [busanTariff, ...revisions]);

    const total = bill?.rateLines.reduce((sum, line) => sum.plus(line.energyMj), Big(0));
    expect(total?.toNumber()).toBe(energyMj);
  });
  await fc.assert(property, { seed: 1 });
});

test("the base fee is that of the last day's tariff", () => {
  const revision = { ...busanTariff, effectiveOn: usagePeriod.endsOn, baseFeeKrw: 1000 };

  expect(calculateBill({ energyMj: 0, usagePeriod }, [busanTariff, revision])?.totalKrw).toBe(1100);
});

test('a discount is taken off before VAT', () => {
  const bill = calculateBill({ energyMj: 543.2747, usagePeriod, discountKrw: 3000 }, [busanTariff]);

  expect(bill).toMatchObject({ vatKrw: 1051, totalKrw: 11_560 });
});

test('a discount never makes the total negative', () => {
  expect(
    calculateBill({ energyMj: 10, usagePeriod, discountKrw: 9000 }, [busanTariff])?.totalKrw,
  ).toBe(0);
});

test('nothing is calculated for a period that starts before the first tariff', () => {
  const lateTariff = { ...busanTariff, effectiveOn: '2026-04-22' };

  expect(calculateBill({ energyMj: 500, usagePeriod }, [lateTariff])).toBeNull();
});
