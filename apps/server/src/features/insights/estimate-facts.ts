import type { EstimateFacts } from '@city-gas/contract/features/insights';
import type { Conversion } from '@city-gas/rules/bill-arithmetic';
import { addDays, getPeriod } from '@city-gas/rules/calendar';
import { getBillingPeriod } from '@city-gas/rules/insights-estimate';
import { listSegments } from '@city-gas/rules/insights-explanation';
import type { Selectable } from 'kysely';
import type { Database } from '../../db/connection.ts';
import type { DB } from '../../db/schema.ts';
import type { OperationContext } from '../../http/route-context.ts';
import { findUsualUsageM3 } from '../readings/meter-facts.ts';
import { findPreviousReading } from '../readings/previous-reading.ts';
import { listTariffs } from '../tariffs/queries.ts';
import { convertBillRow } from './issued-bills.ts';

async function findLastConversion(db: Database, contractId: number): Promise<Conversion | null> {
  const row = await db
    .selectFrom('bills')
    .selectAll()
    .where('contractId', '=', contractId)
    .where((eb) =>
      eb('segments', 'is not', null).or(
        eb('heatValue', '>', '0').and('correctionFactor', '>', '0'),
      ),
    )
    .orderBy('period', 'desc')
    .orderBy('issuedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!row) return null;
  return listSegments(convertBillRow(row)).at(-1) ?? null;
}

async function findMeter(
  { db, today }: OperationContext,
  contract: Selectable<DB['contracts']>,
): Promise<EstimateFacts['meter']> {
  // Unlike a submission, a forecast also starts from a reading that was taken in the open window.
  const previous = await findPreviousReading(db, contract, addDays(today, 1));
  if (!previous) return null;
  const { readingStartDay: startDay, readingEndDay: endDay } = contract;
  const schedule = startDay && endDay ? { startDay, endDay } : null;
  return {
    previous,
    usualUsageM3: await findUsualUsageM3(db, contract.id, getPeriod(today)),
    billingPeriod: getBillingPeriod(schedule, previous.readOn, today),
  };
}

export async function loadEstimateFacts(
  context: OperationContext,
  contractId: number,
): Promise<EstimateFacts> {
  const { db, today } = context;
  const contract = await db
    .selectFrom('contracts')
    .selectAll()
    .where('id', '=', contractId)
    .executeTakeFirstOrThrow();
  return {
    today,
    pricing: {
      tariffs: await listTariffs(db),
      conversion: await findLastConversion(db, contractId),
    },
    meter: await findMeter(context, contract),
  };
}
