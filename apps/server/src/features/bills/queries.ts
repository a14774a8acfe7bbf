import type { Bill, BillDetail, LedgerEntry } from '@city-gas/contract/features/bills';
import { getCreditKrw } from '@city-gas/rules/bills';
import { maskName } from '@city-gas/rules/format';
import { sql } from 'kysely';
import type { Database } from '../../db/connection.ts';
import { createNotFoundError } from '../../http/request-error.ts';
import type { OperationContext } from '../../http/route-context.ts';
import { BILL_TUPLE_SQL, type BillTuple, convertBillTuple } from './bill-tuple.ts';
import { loadOverdueCutoff } from './overdue-cutoff.ts';

const tupleColumn = sql.raw<BillTuple>(BILL_TUPLE_SQL).as('tuple');

export async function listOwedBills(
  context: OperationContext,
  contract: { id: number; customerNo: string },
): Promise<Bill[]> {
  const unsettledBills = await context.db
    .selectFrom('bills')
    .select(tupleColumn)
    .where('contractId', '=', contract.id)
    .whereRef('paidKrw', '<>', 'amountKrw')
    .orderBy('period')
    .orderBy('id')
    .execute();
  const overdueCutoff = await loadOverdueCutoff(context);
  return unsettledBills
    .map(({ tuple }) => convertBillTuple(tuple, contract.customerNo, overdueCutoff))
    .filter((bill) => bill.owedKrw > 0);
}

export async function listBilledYears(db: Database, contractId: number): Promise<number[]> {
  const rows = await db
    .selectFrom('bills')
    .select(sql<number>`left(period, 4)::integer`.as('year'))
    .distinct()
    .where('contractId', '=', contractId)
    .orderBy('year')
    .execute();
  return rows.map((row) => row.year);
}

async function listLedgerEntries(
  db: Database,
  bill: { id: string; contractId: number },
): Promise<LedgerEntry[]> {
  const rows = await db
    .selectFrom('ledgerEntries as entries')
    .leftJoin('payments', (join) =>
      join
        .on('payments.contractId', '=', bill.contractId)
        .on('entries.reference', '=', sql<string>`payments.id::text`),
    )
    .leftJoin('users', 'users.id', 'payments.userId')
    .select(['entries.id', 'entries.kind', 'entries.amountKrw', 'entries.receivedAt'])
    .select(['payments.id as paymentId', 'payments.receiptNo', 'users.name as payerName'])
    .where('entries.billId', '=', bill.id)
    .orderBy('entries.receivedAt')
    .orderBy('entries.id')
    .execute();
  return rows.map((row) => ({
    ...row,
    receivedAt: row.receivedAt.toISOString(),
    payerName: row.payerName && maskName(row.payerName),
  }));
}

/** Throws `notFound` unless the user is linked to the bill's contract. */
export async function getBillDetail(
  context: OperationContext,
  userId: string,
  billId: string,
): Promise<BillDetail> {
  const row = await context.db
    .selectFrom('bills')
    .innerJoin('links', 'links.contractId', 'bills.contractId')
    .select([tupleColumn, 'bills.id', 'bills.contractId', 'amountKrw', 'paidKrw', 'customerNo'])
    .where('bills.id', '=', billId)
    .where('links.userId', '=', userId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return {
    ...convertBillTuple(row.tuple, row.customerNo, await loadOverdueCutoff(context)),
    creditKrw: getCreditKrw(row),
    entries: await listLedgerEntries(context.db, row),
  };
}
