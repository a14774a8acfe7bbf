import { getEarliestSchedulableDueDate } from '@city-gas/rules/auto-debit';
import { addMinutes } from '@city-gas/rules/calendar';
import { chooseBilledContract } from '@city-gas/rules/contracts';
import type { ImportRow } from '@city-gas/rules/import-columns';
import { sql } from 'kysely';
import { buildTextArray } from '../../../db/arrays.ts';
import type { Database } from '../../../db/connection.ts';
import { blockMandateChanges, buildSchedulableCondition } from '../../auto-debit/schedule.ts';
import { hasChanges, type ImportContext, type Importer, refuseRow } from './importer.ts';

/** A mandate's `updated_at` is the start of its request, which precedes the commit by less than this. */
const MANDATE_COMMIT_MARGIN_MINUTES = 10;

/** Omits the columns that identify the bill or its contract. */
function listCorrectableColumns(columnNames: string[]): string[] {
  return columnNames.filter((name) => !['id', 'customerNo', 'contractStartsOn'].includes(name));
}

async function loadContractsByNo(db: Database, rows: ImportRow<'bills'>[]) {
  const contracts = await db
    .selectFrom('contracts')
    .leftJoin('autoDebits', (join) =>
      join
        .onRef('autoDebits.contractId', '=', 'contracts.id')
        .on('autoDebits.state', '=', 'active'),
    )
    .select(['contracts.id', 'customerNo', 'startsOn', 'endsOn'])
    .select(sql<boolean>`auto_debits.id is not null`.as('hasMandate'))
    .where(
      'customerNo',
      '=',
      sql<string>`any(${buildTextArray(rows.map((row) => row.customerNo))})`,
    )
    .execute();
  return Map.groupBy(contracts, (contract) => contract.customerNo);
}

async function loadBillsById(db: Database, rows: ImportRow<'bills'>[], columnNames: string[]) {
  const bills = await db
    .selectFrom('bills')
    .innerJoin('contracts', 'contracts.id', 'bills.contractId')
    .select(['bills.id', 'contractId', 'customerNo', 'startsOn'])
    .select(listCorrectableColumns(columnNames).map((name) => db.dynamic.ref(`bills.${name}`)))
    .where('bills.id', '=', sql<string>`any(${buildTextArray(rows.map((row) => row.id))})`)
    .execute();
  return new Map(bills.map((bill) => [bill.id, bill]));
}

/** A correction releases no bill, because the bank may have the debit order already. */
async function scheduleCorrectedBills({ db, today }: ImportContext): Promise<void> {
  await sql`
    update bills set is_debit_scheduled = true
    from staged_rows
    where staged_rows.id = bills.id and not bills.is_debit_scheduled
      and ${buildSchedulableCondition(today)}`.execute(db);
}

/** A mandate that changed during the import could not schedule or release its uncommitted bills. */
async function applyMandateChanges({ db, now, today }: ImportContext): Promise<void> {
  const changedSince = addMinutes(now, -MANDATE_COMMIT_MARGIN_MINUTES);
  await sql`
    update bills set is_debit_scheduled = ${buildSchedulableCondition(today)}
    where contract_id in (select contract_id from auto_debits where updated_at >= ${changedSince})
      and issued_at = ${now} and paid_krw < amount_krw`.execute(db);
}

export const billImporter: Importer<'bills'> = {
  keyColumns: ['id'],
  stagingQuery: sql`select bills.*, customer_no, starts_on from bills, contracts`,
  directTable: 'bills',
  getAmountKrw: (row) => row.amountKrw,

  async createPlanner({ db, now, today }, rows, columnNames) {
    const [contractsByNo, billsById] = await Promise.all([
      loadContractsByNo(db, rows),
      loadBillsById(db, rows, columnNames),
    ]);
    const earliestDebitDate = getEarliestSchedulableDueDate(today);
    const issuedAt = now.toISOString();

    return ({ rowNo: _rowNo, customerNo, contractStartsOn, ...bill }) => {
      const contracts = contractsByNo.get(customerNo);
      if (!contracts) return refuseRow('customerNo', 'customerUnknown', { text: customerNo });
      if (bill.usageStartsOn && bill.usageEndsOn && bill.usageEndsOn < bill.usageStartsOn) {
        return refuseRow('usageEndsOn', 'endsBeforeStart', { text: bill.usageEndsOn });
      }

      const stored = billsById.get(bill.id);
      const choice = chooseBilledContract(contracts, {
        period: bill.period,
        contractStartsOn,
        currentContractId: stored?.contractId,
      });
      if (!choice.ok) {
        const column = contractStartsOn ? 'contractStartsOn' : 'period';
        return refuseRow(column, choice.reason, {
          ...choice.values,
          text: contractStartsOn ?? bill.period,
        });
      }

      const { id: contractId, hasMandate } = choice.value;
      if (!stored) {
        const isDebitScheduled =
          hasMandate && bill.amountKrw > 0 && bill.dueDate >= earliestDebitDate;
        return {
          action: 'create',
          record: Object.assign(bill, { contractId, issuedAt, isDebitScheduled }),
        };
      }
      if (stored.contractId !== contractId) {
        const values = { text: bill.id, customerNo: stored.customerNo, startsOn: stored.startsOn };
        return refuseRow('id', 'billOfAnotherContract', values);
      }
      return hasChanges(stored, bill)
        ? { action: 'update', record: { ...stored, ...bill } }
        : { action: 'skip' };
    };
  },

  async applyStagedRows(context, columnNames) {
    const { db, now } = context;
    const assignments = listCorrectableColumns(columnNames).map(
      (name) => sql`${sql.ref(name)} = staged_rows.${sql.ref(name)}`,
    );
    await blockMandateChanges(db);
    // Locks in ID order, as payments do, so that the two cannot deadlock.
    await sql`
      insert into bill_revisions (bill_id, period, usage_m3, amount_krw, due_date, replaced_at)
      select id, period, usage_m3, amount_krw, due_date, ${now} from bills
      where id in (select id from staged_rows)
      order by id
      for no key update`.execute(db);
    await sql`
      update bills set ${sql.join(assignments)}
      from staged_rows where staged_rows.id = bills.id`.execute(db);
    await scheduleCorrectedBills(context);
    await applyMandateChanges(context);
  },
};
