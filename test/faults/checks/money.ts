import { sql } from 'kysely';
import type { Database } from '../../../apps/server/src/db/connection.ts';
import type { CheckResult, RunContext } from '../context.ts';
import { listDifferences, sumByKey, sumValues } from './compare.ts';

/** A refund that became credit is posted under the refund's ID, and any other entry under the payment's. */
async function listAppEntries(db: Database) {
  const { rows } = await sql<{ paymentId: string; billId: string; amountKrw: number }>`
    select coalesce(refunds.payment_id::text, reference) as payment_id, bill_id, entries.amount_krw
    from ledger_entries as entries
    left join payment_refunds as refunds on refunds.id::text = entries.reference
    where kind = 'app'`.execute(db);
  return rows;
}

async function findUnbackedBills(db: Database): Promise<string[]> {
  const entries = await db.selectFrom('ledgerEntries').select(['billId', 'amountKrw']).execute();
  const bills = await db.selectFrom('bills').select(['id', 'paidKrw']).execute();
  return listDifferences(
    'Paid total of',
    sumByKey(entries.map((entry) => [entry.billId, entry.amountKrw])),
    sumByKey(bills.map((bill) => [bill.id, bill.paidKrw])),
  );
}

/** A payment must be approved if, and only if, the gateway charged exactly its amount. */
async function findWrongStatuses(db: Database, chargedKrw: Map<string, number>): Promise<string[]> {
  const payments = await db.selectFrom('payments').select(['id', 'status', 'amountKrw']).execute();
  return payments
    .filter(
      ({ id, status, amountKrw }) => (status === 'approved') !== (chargedKrw.get(id) === amountKrw),
    )
    .map(
      ({ id, status }) => `Payment ${id} is ${status}, with ${chargedKrw.get(id) ?? 0} won charged`,
    );
}

/** Staff must review a wrong amount and a refused refund. Every other incident must have cleared. */
async function findUnexplainedIncidents(db: Database): Promise<string[]> {
  const incidents = await db
    .selectFrom('paymentIncidents')
    .leftJoin('payments', 'payments.id', 'paymentId')
    .select(['kind', 'orderId', 'failureReason'])
    .where('state', '=', 'open')
    .execute();
  return incidents
    .filter(({ kind, failureReason }) => kind !== 'refundRefused' && kind !== failureReason)
    .map(({ kind, orderId }) => `Payment ${orderId} has an open ${kind} incident`);
}

/** Compares what the gateway kept of each order with the ledger, and the ledger with the bills. */
export async function checkMoney({ cluster, journal }: RunContext): Promise<CheckResult> {
  const { db, providers } = cluster;
  const { transactions } = providers.toss.records;
  const charges = transactions.filter(({ status }) => status === 'DONE');
  const refunds = transactions.filter(({ status }) => status !== 'DONE');
  const gatewayKrw = sumByKey(
    transactions.map(({ orderId, status, amount }) => [
      orderId,
      status === 'DONE' ? amount : -amount,
    ]),
  );
  const chargedKrw = sumByKey(charges.map((charge) => [charge.orderId, charge.amount]));
  const entries = await listAppEntries(db);
  const ledgerKrw = sumByKey(entries.map((entry) => [entry.paymentId, entry.amountKrw]));
  const misdirectedEntries = entries
    .filter(({ paymentId, billId }) => !journal.payments.get(paymentId)?.billIds.includes(billId))
    .map(({ paymentId, billId }) => `Payment ${paymentId} paid ${billId}, which was not selected`);

  return {
    violations: [
      ...listDifferences('Won in the ledger for payment', gatewayKrw, ledgerKrw),
      ...misdirectedEntries,
      ...(await findWrongStatuses(db, chargedKrw)),
      ...(await findUnbackedBills(db)),
      ...(await findUnexplainedIncidents(db)),
    ],
    figures: {
      'charges at the gateway': charges.length,
      'refunds at the gateway': refunds.length,
      'won charged': sumValues(chargedKrw.values()),
      'won refunded': sumValues(refunds.map((refund) => refund.amount)),
      'won on bills or in credit': sumValues(ledgerKrw.values()),
    },
  };
}
