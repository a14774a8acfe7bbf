import type { CalendarDate } from '@city-gas/rules/calendar';
import { checkReadingSchedule } from '@city-gas/rules/contracts';
import { importColumns, type ImportRow } from '@city-gas/rules/import-columns';
import type { ImportError } from '@city-gas/rules/import-errors';
import { MAX_LISTED_ERROR_COUNT } from '@city-gas/rules/imports';
import { type Selectable, sql } from 'kysely';
import { buildTextArray } from '../../../db/arrays.ts';
import type { Contracts } from '../../../db/schema.ts';
import {
  hasChanges,
  type ImportContext,
  type Importer,
  refuseRow,
  type RowPlan,
  type RowRefusal,
} from './importer.ts';

type ContractValues = Omit<ImportRow<'contracts'>, 'rowNo'>;

function findContradiction(contract: ContractValues): RowRefusal | undefined {
  const { startsOn, endsOn, readingStartDay: startDay, readingEndDay: endDay } = contract;
  if (endsOn && endsOn < startsOn) return refuseRow('endsOn', 'endsBeforeStart', { text: endsOn });
  if (!startDay && !endDay) return undefined;
  if (!startDay) return refuseRow('readingStartDay', 'required');
  if (!endDay) return refuseRow('readingEndDay', 'required');
  const verdict = checkReadingSchedule({ startDay, endDay });
  return verdict.ok ? undefined : refuseRow('readingEndDay', verdict.reason, { text: endDay });
}

function planContract(
  { rowNo, ...values }: ImportRow<'contracts'>,
  stored: Selectable<Contracts> | undefined,
  today: CalendarDate,
): RowPlan {
  // The stored start reading and date describe the old meter.
  const isMeterReplaced = stored?.meterNo && values.meterNo && stored.meterNo !== values.meterNo;
  const meterDefaults = isMeterReplaced ? { meterStartReading: 0, meterStartsOn: today } : {};
  const contract = { ...stored, ...meterDefaults, ...values };
  contract.meterStartReading ??= 0;

  const refusal = findContradiction(contract);
  if (refusal) return refusal;
  if (stored && !hasChanges(stored, contract)) return { action: 'skip' };
  return { action: stored ? 'update' : 'create', record: { ...contract, rowNo } };
}

/** Reports what `contracts_do_not_overlap` would refuse, with row numbers. */
async function findOverlaps({ db }: ImportContext): Promise<ImportError[]> {
  const { rows } = await sql<ImportError>`
    with merged as (
      select customer_no, starts_on, ends_on, row_no from staged_rows
      union all
      select customer_no, starts_on, ends_on, null from contracts
      where customer_no in (select customer_no from staged_rows)
        and not exists (select from staged_rows where staged_rows.id = contracts.id)
    ), successions as (
      select *, lead(starts_on) over tenancies as next_starts_on, lead(row_no) over tenancies as next_row_no
      from merged
      window tenancies as (partition by customer_no order by starts_on)
    )
    select coalesce(next_row_no, row_no) as row_no,
      case when next_row_no is null then 'endsOn' else 'startsOn' end as "column",
      'contractOverlaps' as cause,
      json_build_object('earlierStartsOn', starts_on, 'laterStartsOn', next_starts_on) as "values"
    from successions
    where next_starts_on < coalesce(ends_on, 'infinity')
    order by 1
    limit ${MAX_LISTED_ERROR_COUNT}`.execute(db);
  return rows;
}

export const contractImporter: Importer<'contracts'> = {
  keyColumns: ['customerNo', 'startsOn'],
  stagingQuery: sql`select *, 0 as row_no from contracts`,

  async createPlanner({ db, today }, rows) {
    const contracts = await db
      .selectFrom('contracts')
      .selectAll()
      .where(
        'customerNo',
        '=',
        sql<string>`any(${buildTextArray(rows.map((row) => row.customerNo))})`,
      )
      .execute();
    const contractsByNo = Map.groupBy(contracts, (contract) => contract.customerNo);
    return (row) => {
      const stored = contractsByNo
        .get(row.customerNo)
        ?.find(({ startsOn }) => startsOn === row.startsOn);
      return planContract(row, stored, today);
    };
  },

  findConflicts: findOverlaps,

  async applyStagedRows({ db }, columnNames) {
    const allColumns = sql.join(Object.keys(importColumns.contracts).map((name) => sql.ref(name)));
    // Only the input's columns are assigned, so that a change that staff made meanwhile survives.
    const meterColumns = columnNames.includes('meterNo')
      ? ['meterStartReading', 'meterStartsOn']
      : [];
    const assignments = [...new Set([...columnNames, ...meterColumns])].map(
      (name) => sql`${sql.ref(name)} = excluded.${sql.ref(name)}`,
    );
    await sql`
      insert into contracts (${allColumns}) select ${allColumns} from staged_rows
      on conflict (customer_no, starts_on) do update set ${sql.join(assignments)}`.execute(db);
  },
};
