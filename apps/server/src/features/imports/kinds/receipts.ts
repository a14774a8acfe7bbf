import { getSeoulInstant } from '@city-gas/rules/calendar';
import type { ImportRow } from '@city-gas/rules/import-columns';
import type { ImportError } from '@city-gas/rules/import-errors';
import { MAX_LISTED_ERROR_COUNT } from '@city-gas/rules/imports';
import { type RawBuilder, sql } from 'kysely';
import { buildTextArray } from '../../../db/arrays.ts';
import type { Database } from '../../../db/connection.ts';
import { fetchInBatches } from '../../../db/cursor.ts';
import { recordDebitResults } from '../../auto-debit/record-results.ts';
import { lockBills } from '../../ledger/lock-bills.ts';
import { postLedgerEntries } from '../../ledger/post-entries.ts';
import { type ImportContext, type Importer, refuseRow } from './importer.ts';

/** Keeps `bills.paid_krw` within its `integer` column. */
const MAX_PAID_KRW = 2_000_000_000;

type ReceiptRow = ImportRow<'receipts'>;
type Receipt = Pick<ReceiptRow, 'billId' | 'kind' | 'amountKrw'> & { reference: string };

/** A file may write a reversal with either sign. */
function getSignedAmountKrw({ kind, amountKrw }: ReceiptRow): number {
  return kind === 'reversal' ? -Math.abs(amountKrw) : amountKrw;
}

function isAmountConsistent({ kind, result, amountKrw }: ReceiptRow): boolean {
  if (amountKrw === 0) return kind === 'autoDebit' && (!result || result === 'bounced');
  return kind === 'reversal' || (amountKrw > 0 && result !== 'bounced');
}

async function loadReceiptsByBillId(db: Database, billIds: RawBuilder<string[]>) {
  const { rows } = await sql<Receipt>`
    select bill_id, kind, reference, amount_krw from ledger_entries where bill_id = any(${billIds})
    union all
    select bill_id, 'autoDebit', reference, 0 from debit_bounces where bill_id = any(${billIds})`.execute(
    db,
  );
  return Map.groupBy(rows, (receipt) => receipt.billId);
}

/**
 * A reversal can take back only as much as has not been refunded, of bank money and of the app
 * payments that reconciliation found cancelled or missing at the gateway.
 */
async function findExcessReversals({ db }: ImportContext): Promise<ImportError[]> {
  const { rows } = await sql<ImportError>`
    with totals as (
      select bill_id, sum(amount_krw) as amount_krw, max(row_no) filter (where kind = 'reversal') as row_no
      from staged_rows group by bill_id having sum(amount_krw) < 0
    ), lost_payments as (
      select order_id from payment_incidents
      where kind = 'missingCharge' or (kind = 'refundMismatch' and gateway_krw > expected_krw)
    )
    select row_no, 'amountKrw' as "column", 'reversalExceedsReceipts' as cause, '{}'::json as "values"
    from totals join bills on bills.id = totals.bill_id
    where -totals.amount_krw > least(bills.paid_krw, (
      select coalesce(sum(amount_krw), 0) from ledger_entries
      where bill_id = bills.id and (
        kind in ('bankCounter', 'autoDebit', 'reversal')
        or (kind = 'app' and reference in (select order_id from lost_payments))
      )
    ))
    order by row_no
    limit ${MAX_LISTED_ERROR_COUNT}`.execute(db);
  return rows;
}

async function findExcessTotals({ db }: ImportContext): Promise<ImportError[]> {
  const { rows } = await sql<ImportError>`
    select max(row_no) as row_no, 'amountKrw' as "column", 'receiptsTooLarge' as cause, '{}'::json as "values"
    from staged_rows join bills on bills.id = staged_rows.bill_id
    group by bills.id
    having bills.paid_krw + sum(staged_rows.amount_krw) > ${MAX_PAID_KRW}
    order by 1
    limit ${MAX_LISTED_ERROR_COUNT}`.execute(db);
  return rows;
}

async function postStagedReceipts(context: ImportContext): Promise<void> {
  const { db } = context;
  // The batches lock bills in ID order, as payments do. A bill's reversals come last, so that its paid
  // total is never negative between two batches.
  const receiptQuery = sql<Receipt & { receivedOn: string }>`
    select bill_id, kind, reference, amount_krw, received_on from staged_rows
    order by bill_id, amount_krw desc`;
  for await (const receipts of fetchInBatches(db, receiptQuery)) {
    const entries = receipts
      .filter((receipt) => receipt.amountKrw !== 0)
      .map(({ receivedOn, ...entry }) => ({ ...entry, receivedAt: getSeoulInstant(receivedOn) }));
    const debits = receipts.filter((receipt) => receipt.kind === 'autoDebit');
    await lockBills(
      db,
      receipts.map((receipt) => receipt.billId),
    );
    await postLedgerEntries(db, entries);
    await recordDebitResults(
      context,
      debits.map((debit) => debit.billId),
    );
  }
  await sql`
    insert into debit_bounces (bill_id, reference, bounced_on)
    select bill_id, reference, received_on from staged_rows where amount_krw = 0`.execute(db);
}

export const receiptImporter: Importer<'receipts'> = {
  keyColumns: ['receiptNo', 'billId', 'kind'],
  stagingQuery: sql`
    select bill_id, kind, reference, amount_krw, null::date as received_on, customer_no, 0 as row_no
    from ledger_entries, contracts`,
  getAmountKrw: getSignedAmountKrw,

  async createPlanner({ db }, rows) {
    const billIds = buildTextArray(rows.map((row) => row.billId));
    const bills = await db
      .selectFrom('bills')
      .innerJoin('contracts', 'contracts.id', 'bills.contractId')
      .select(['bills.id', 'customerNo', 'startsOn'])
      .where('bills.id', '=', sql<string>`any(${billIds})`)
      .execute();
    const contractsByBillId = new Map(bills.map(({ id, ...contract }) => [id, contract]));
    const receiptsByBillId = await loadReceiptsByBillId(db, billIds);

    return (row) => {
      const { rowNo, billId, kind, receiptNo: reference, receivedOn } = row;
      const contract = contractsByBillId.get(billId);
      if (!contract) return refuseRow('billId', 'billUnknown', { text: billId });
      const { customerNo } = contract;
      if (row.customerNo && row.customerNo !== customerNo) {
        return refuseRow('billId', 'billOfAnotherContract', { ...contract, text: billId });
      }
      if (!isAmountConsistent(row))
        return refuseRow('amountKrw', 'amountContradictsKind', { text: row.amountKrw });

      const amountKrw = getSignedAmountKrw(row);
      const stored = receiptsByBillId
        .get(billId)
        ?.find((receipt) => receipt.kind === kind && receipt.reference === reference);
      if (!stored) {
        return {
          action: 'create',
          record: { billId, kind, reference, amountKrw, receivedOn, customerNo, rowNo },
        };
      }
      return stored.amountKrw === amountKrw
        ? { action: 'skip' }
        : refuseRow('receiptNo', 'receiptChanged', {
            text: reference,
            amountKrw: stored.amountKrw,
          });
    };
  },

  findConflicts: async (context) => [
    ...(await findExcessReversals(context)),
    ...(await findExcessTotals(context)),
  ],
  applyStagedRows: postStagedReceipts,
};
