import type { JsonRow } from '@city-gas/contract/features/imports';
import { addMonths, type Period } from '@city-gas/rules/calendar';
import type { ImportKind } from '@city-gas/rules/imports';
import { safetyCheckBooking } from '../support/visits.ts';
import type { RunContext } from './context.ts';
import { generateSerial, type Household } from './households.ts';
import type { ImportRecord } from './journal.ts';
import type { Random } from './random.ts';

/** Its bills are due nine days after the run starts, so they are announced as new. */
export const CURRENT_PERIOD = '2026-05';

export function buildContractRow({ contract }: Household, endsOn: string | null = null): JsonRow {
  const { address } = safetyCheckBooking;
  return {
    ...contract,
    endsOn,
    address,
    region: 'gwangju',
    readingStartDay: 14,
    readingEndDay: 28,
  };
}

export function generateBillRow(
  random: Random,
  { contract }: Household,
  period: Period = CURRENT_PERIOD,
): JsonRow {
  return {
    id: `bill-${generateSerial()}`,
    customerNo: contract.customerNo,
    contractStartsOn: contract.startsOn,
    period,
    usageM3: 20,
    amountKrw: random.drawInteger(1000, 20_000) * 10,
    dueDate: `${addMonths(period, 1)}-25`,
  };
}

/** Uploads `rows` as a CSV file, and records the outcome. Rejects if the import is refused. */
export async function importRows(
  { office, journal }: RunContext,
  kind: ImportKind,
  rows: JsonRow[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const lines = [Object.keys(firstRow), ...rows.map(Object.values)].map((cells) =>
    cells.map((cell) => `"${cell ?? ''}"`).join(),
  );
  const record: ImportRecord = { kind, rows, summary: undefined };
  journal.imports.push(record);
  const { summary } = await office('POST /office/imports/files/:kind', {
    params: { kind },
    query: { fileName: `${kind}.csv` },
    body: new TextEncoder().encode(lines.join('\n')).buffer,
  });
  record.summary = summary;
}

/** Lists the rows of the acknowledged imports of one kind, oldest first. */
export function listImportedRows({ journal }: RunContext, kind: ImportKind): JsonRow[] {
  return journal.imports
    .filter((record) => record.kind === kind && record.summary)
    .flatMap((record) => record.rows);
}
