import { addMonths, type CalendarDate, getFirstDate, getPeriod } from '@city-gas/rules/calendar';
import type { Tariff } from '@city-gas/rules/tariffs';
import type { OperationContext } from '../../apps/server/src/http/route-context.ts';

/** The rates rose five months before `today`, so a recent bill's price differs from last year's. */
export function buildSampleTariffs(today: CalendarDate): Tariff[] {
  const getMonthStart = (monthOffset: number) =>
    getFirstDate(addMonths(getPeriod(today), monthOffset));
  const sharedValues = {
    baseFeeKrw: 900,
    cookingBandMj: 516,
    defaultCorrectionFactor: 0.9846,
    defaultHeatValue: 42.5,
  };
  return [
    {
      ...sharedValues,
      effectiveOn: getMonthStart(-36),
      cookingRateKrwPerMj: 21.0961,
      heatingRateKrwPerMj: 21.8063,
    },
    {
      ...sharedValues,
      effectiveOn: getMonthStart(-5),
      cookingRateKrwPerMj: 22.5084,
      heatingRateKrwPerMj: 23.2186,
    },
  ];
}

export async function loadSampleTariffs({ db, today }: OperationContext): Promise<void> {
  await db.insertInto('tariffs').values(buildSampleTariffs(today)).execute();
}
