import { once } from 'node:events';
import type { Writable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { sql } from 'kysely';
import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import type { Database } from '../../db/connection.ts';
import type { TableRecord } from './kinds/importer.ts';

/**
 * PostgreSQL checks foreign keys when a COPY ends, which takes nearly as long as the COPY itself. With
 * several short ones, it does so while later batches are being parsed.
 */
export const BATCHES_PER_COPY = 20;

/** A transaction together with its pg client, which COPY needs. */
export interface CopyTransaction {
  db: Database;
  client: pg.PoolClient;
}

export interface CopyData {
  columnNames: string[];
  csv: string;
}

/** Formats a field for COPY's CSV format. csv-stringify took a fifth of an import's CPU time. */
function formatField(value: unknown): string {
  if (value === null || value === undefined) return '';
  if (typeof value === 'number' || typeof value === 'boolean') return String(value);
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return /[",\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** A property that only some of the records have is NULL in the others. */
export function serializeRecords(records: TableRecord[]): CopyData {
  const columnNames = Object.keys(Object.assign({}, ...records));
  const lines = records.map((record) =>
    columnNames.map((name) => formatField(record[name])).join(),
  );
  return { columnNames, csv: lines.join('\n') };
}

/**
 * Keeps one COPY open across consecutive writes to the same columns, so that PostgreSQL seldom waits for
 * a round trip between batches. Call `flush` before any other statement on the connection.
 */
export function createCopyWriter({ db, client }: CopyTransaction) {
  let openCopy: { statement: string; stream: Writable; batchCount: number } | undefined;

  async function flush(): Promise<void> {
    if (openCopy) await finished(openCopy.stream.end());
    openCopy = undefined;
  }

  async function writeRecords(table: string, { columnNames, csv }: CopyData): Promise<void> {
    if (csv === '') return;
    const columns = sql.join(columnNames.map((name) => sql.ref(name)));
    const statement = sql`copy ${sql.table(table)} (${columns}) from stdin (format csv)`.compile(
      db,
    ).sql;
    if (openCopy?.statement !== statement || openCopy.batchCount === BATCHES_PER_COPY)
      await flush();
    openCopy ??= { statement, stream: client.query(copyFrom(statement)), batchCount: 0 };
    openCopy.batchCount += 1;
    if (!openCopy.stream.write(`${csv}\n`)) await once(openCopy.stream, 'drain');
  }

  return { writeRecords, flush };
}
