import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify/sync';
import { sql } from 'kysely';
import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import type { Database } from '../../db/connection.ts';
import type { TableRecord } from './kinds/importer.ts';

/** A transaction together with its pg client, which COPY needs. */
export interface CopyTransaction {
  db: Database;
  client: pg.PoolClient;
}

export interface CopyData {
  columnNames: string[];
  csv: string;
}

/** A property that only some of the records have is NULL in the others. */
export function serializeRecords(records: TableRecord[]): CopyData {
  const columnNames = Object.keys(Object.assign({}, ...records));
  const rows = records.map((record) => columnNames.map((name) => record[name]));
  return {
    columnNames,
    csv: stringify(rows, { cast: { boolean: String, date: (date) => date.toISOString() } }),
  };
}

export async function copyIntoTable(
  { db, client }: CopyTransaction,
  table: string,
  { columnNames, csv }: CopyData,
): Promise<void> {
  if (csv === '') return;
  const columns = sql.join(columnNames.map((name) => sql.ref(name)));
  const statement = sql`copy ${sql.table(table)} (${columns}) from stdin (format csv)`.compile(db);
  await pipeline([csv], client.query(copyFrom(statement.sql)));
}
