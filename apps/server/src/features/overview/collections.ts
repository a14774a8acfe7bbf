import type { CollectionDay } from '@city-gas/contract/features/overview';
import {
  addDays,
  countDaysBetween,
  getFirstDate,
  getLastDate,
  type Period,
} from '@city-gas/rules/calendar';
import { sql } from 'kysely';
import type { Database } from '../../db/connection.ts';
import type { LedgerKind } from '../../db/schema.ts';
import type { Sweep } from '../../feature.ts';

export async function listCollectionDays(db: Database, period: Period): Promise<CollectionDay[]> {
  const firstDate = getFirstDate(period);
  const lastDate = getLastDate(period);
  const totals = await db
    .selectFrom('collectionTotals')
    .select(['date', 'kind', sql<number>`sum(amount_krw)::bigint`.as('amountKrw')])
    .where((eb) => eb.between('date', firstDate, lastDate))
    .groupBy(['date', 'kind'])
    .execute();

  return Array.from({ length: countDaysBetween(firstDate, lastDate) + 1 }, (_, dayIndex) => {
    const date = addDays(firstDate, dayIndex);
    const getTotal = (kind: LedgerKind) =>
      totals.find((total) => total.date === date && total.kind === kind)?.amountKrw ?? 0;
    return {
      date,
      appKrw: getTotal('app'),
      autoDebitKrw: getTotal('autoDebit'),
      bankCounterKrw: getTotal('bankCounter'),
      returnedKrw: getTotal('reversal') + getTotal('refund'),
    };
  });
}

/** Merges the partial sums of each date and kind into one row. */
export const collectionMergeSweep: Sweep = {
  name: 'merge-collection-totals',
  interval: 'hour',
  async run({ db }) {
    await sql`
      with partial_sums as (
        delete from collection_totals
        where id in (
          select id from collection_totals
          where (date, kind) in (
            select date, kind from collection_totals group by date, kind having count(*) > 1
          )
          for update skip locked
        )
        returning date, kind, amount_krw
      )
      insert into collection_totals (date, kind, amount_krw)
      select date, kind, sum(amount_krw) from partial_sums group by date, kind
    `.execute(db);
  },
};
