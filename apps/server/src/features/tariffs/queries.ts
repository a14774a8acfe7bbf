import type { OfficeTariff } from '@city-gas/contract/features/tariffs';
import type { Selectable } from 'kysely';
import type { Database } from '../../db/connection.ts';
import type { DB } from '../../db/schema.ts';

export function convertTariffRow(row: Selectable<DB['tariffs']>): OfficeTariff {
  return {
    ...row,
    cookingRateKrwPerMj: Number(row.cookingRateKrwPerMj),
    heatingRateKrwPerMj: Number(row.heatingRateKrwPerMj),
    defaultCorrectionFactor: Number(row.defaultCorrectionFactor),
    defaultHeatValue: Number(row.defaultHeatValue),
  };
}

/** Returns every tariff, oldest first. */
export async function listTariffs(db: Database): Promise<OfficeTariff[]> {
  const rows = await db.selectFrom('tariffs').selectAll().orderBy('effectiveOn').execute();
  return rows.map(convertTariffRow);
}
