import type { OfficeCentre } from '@city-gas/contract/features/centres';
import type { Region } from '@city-gas/rules/regions';
import type { Selectable } from 'kysely';
import type { Database } from '../../db/connection.ts';
import type { DB } from '../../db/schema.ts';
import { RequestError } from '../../http/request-error.ts';

function convertCentre(row: Selectable<DB['centres']>): OfficeCentre {
  return { ...row, id: row.region, capacity: { am: row.amCapacity, pm: row.pmCapacity } };
}

export async function listCentres(db: Database): Promise<OfficeCentre[]> {
  const rows = await db.selectFrom('centres').selectAll().orderBy('region').execute();
  return rows.map(convertCentre);
}

export async function getCentre(db: Database, region: Region): Promise<OfficeCentre> {
  const row = await db
    .selectFrom('centres')
    .selectAll()
    .where('region', '=', region)
    .executeTakeFirstOrThrow(() => new RequestError('centreMissing'));
  return convertCentre(row);
}

/**
 * Serializes the bookings and capacity changes of `regions` until the transaction ends. The fixed
 * order prevents a deadlock between two moves in opposite directions.
 */
export async function lockCentres(db: Database, regions: Region[]): Promise<void> {
  await db
    .selectFrom('centres')
    .select('region')
    .where('region', 'in', regions)
    .orderBy('region')
    .forNoKeyUpdate()
    .execute();
}
