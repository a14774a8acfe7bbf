import { sql } from 'kysely';
import type { Database } from '../../db/connection.ts';
import type { LedgerKind } from '../../db/schema.ts';
import { lockBills } from './lock-bills.ts';

export interface NewLedgerEntry {
  billId: string;
  kind: LedgerKind;
  /** Negative for a reversal or a refund. */
  amountKrw: number;
  reference: string;
  receivedAt: Date;
}

/** Appends `entries` and updates their bills' paid totals. An entry that exists already is ignored. */
export async function postLedgerEntries(db: Database, entries: NewLedgerEntry[]): Promise<void> {
  if (entries.length === 0) return;
  await lockBills(
    db,
    entries.map((entry) => entry.billId),
  );
  const insertEntries = db
    .insertInto('ledgerEntries')
    .values(entries)
    .onConflict((conflict) => conflict.doNothing())
    .returning(['billId', 'amountKrw', 'receivedAt']);
  await db
    .with('inserted', () => insertEntries)
    .with('totals', (query) =>
      query
        .selectFrom('inserted')
        .select([
          'billId',
          sql<number>`sum(amount_krw)`.as('amountKrw'),
          sql<Date>`max(received_at) filter (where amount_krw > 0)`.as('receivedAt'),
        ])
        .groupBy('billId'),
    )
    .updateTable('bills')
    .from('totals')
    .set({
      paidKrw: sql`paid_krw + totals.amount_krw`,
      paidAt: sql`greatest(paid_at, totals.received_at)`,
    })
    .whereRef('bills.id', '=', 'totals.billId')
    .execute();
}
