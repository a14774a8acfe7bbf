import type { CustomerMoney } from '@city-gas/contract/features/customers';
import { getBillStatus, getOwedKrw, sumBalances } from '@city-gas/rules/bills';
import type { Database } from '../../db/connection.ts';
import type { OperationContext } from '../../http/route-context.ts';
import { loadOverdueCutoff } from '../bills/overdue-cutoff.ts';

async function listRevisions(db: Database, contractId: number) {
  const rows = await db
    .selectFrom('billRevisions')
    .innerJoin('bills', 'bills.id', 'billRevisions.billId')
    .selectAll('billRevisions')
    .where('bills.contractId', '=', contractId)
    .orderBy('billRevisions.id', 'desc')
    .execute();
  return rows.map((row) => ({
    ...row,
    usageM3: Number(row.usageM3),
    replacedAt: row.replacedAt.toISOString(),
  }));
}

async function listLedgerEntries(db: Database, contractId: number) {
  const rows = await db
    .selectFrom('ledgerEntries')
    .innerJoin('bills', 'bills.id', 'ledgerEntries.billId')
    .selectAll('ledgerEntries')
    .select('bills.period')
    .where('bills.contractId', '=', contractId)
    .orderBy('ledgerEntries.receivedAt', 'desc')
    .orderBy('ledgerEntries.id', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, receivedAt: row.receivedAt.toISOString() }));
}

async function listPayments(db: Database, contractId: number) {
  const rows = await db
    .selectFrom('payments')
    .leftJoin('users', 'users.id', 'payments.userId')
    .leftJoin('paymentRefunds', (join) =>
      join
        .onRef('paymentRefunds.paymentId', '=', 'payments.id')
        .on('paymentRefunds.state', '=', 'refunded'),
    )
    .select([
      'payments.id',
      'payments.method',
      'payments.issuer',
      'payments.amountKrw',
      'payments.status',
      'payments.receiptNo',
      'payments.createdAt',
      'paymentRefunds.amountKrw as refundedKrw',
      'users.name as userName',
    ])
    .where('payments.contractId', '=', contractId)
    .orderBy('payments.createdAt', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export async function getMoney(
  context: OperationContext,
  contractId: number,
): Promise<CustomerMoney> {
  const { db } = context;
  const overdueCutoff = await loadOverdueCutoff(context);
  const bills = await db
    .selectFrom('bills')
    .select(['id', 'period', 'usageM3', 'amountKrw', 'paidKrw', 'dueDate', 'isDebitScheduled'])
    .where('contractId', '=', contractId)
    .orderBy('period', 'desc')
    .orderBy('id', 'desc')
    .execute();
  const revisions = await listRevisions(db, contractId);
  const latestMandate = await db
    .selectFrom('autoDebits')
    .select('state')
    .where('contractId', '=', contractId)
    .orderBy('requestedAt', 'desc')
    .limit(1)
    .executeTakeFirst();

  return {
    ...sumBalances(bills),
    autoDebitState: latestMandate?.state ?? null,
    bills: bills.map((bill) => ({
      ...bill,
      usageM3: Number(bill.usageM3),
      owedKrw: getOwedKrw(bill),
      status: getBillStatus(bill, overdueCutoff),
      revisions: revisions.filter((revision) => revision.billId === bill.id),
    })),
    ledgerEntries: await listLedgerEntries(db, contractId),
    payments: await listPayments(db, contractId),
  };
}
