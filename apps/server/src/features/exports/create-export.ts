import { Readable } from 'node:stream';
import type { ExportQuery } from '@city-gas/contract/features/exports';
import { getSeoulDate, getSeoulTime } from '@city-gas/rules/calendar';
import { type ExportKind, MAX_WORKSHEET_ROW_COUNT } from '@city-gas/rules/exports';
import { stringify } from 'csv-stringify';
import XlsxWriteStream from 'xlsx-write-stream';
import type { Cipher } from '../../cipher.ts';
import type { Database } from '../../db/connection.ts';
import { appendAuditEntry, type AuditEvent } from '../../http/audit.ts';
import { RequestError } from '../../http/request-error.ts';
import type { Exporter, ExportRow, RowSource } from './kinds/exporter.ts';
import { mandateExporter } from './kinds/mandates.ts';
import { paymentExporter } from './kinds/payments.ts';
import { readingExporter } from './kinds/readings.ts';
import { visitExporter } from './kinds/visits.ts';

const exporters: Record<ExportKind, Exporter> = {
  payments: paymentExporter,
  readings: readingExporter,
  mandates: mandateExporter,
  visits: visitExporter,
};

interface ExportJob extends ExportQuery {
  kind: ExportKind;
  /** Only mandates have encrypted columns. */
  cipher: Cipher | undefined;
  auditEvent: Omit<AuditEvent, 'data'>;
}

function formatCell({ kind, format, cipher }: ExportJob, row: ExportRow, column: string) {
  const value = row[column];
  if (value instanceof Date) return `${getSeoulDate(value)} ${getSeoulTime(value)}`;
  if (value instanceof Buffer) return cipher?.decrypt(value);
  if (format === 'csv' || typeof value !== 'string') return value;
  return exporters[kind].codeNames?.[column]?.[value]?.ko ?? value;
}

async function* readTable(db: Database, job: ExportJob, sources: RowSource[]) {
  const { headers } = exporters[job.kind];
  const columns = Object.keys(headers);
  yield job.format === 'csv' ? columns : Object.values(headers);
  for (const source of sources) {
    for await (const rows of source.readPages()) {
      // Logged before the rows leave, so that a download that is broken off is logged too.
      if (rows.length > 0) await appendAuditEntry(db, { ...job.auditEvent, data: rows });
      yield* rows.map((row) => columns.map((column) => formatCell(job, row, column)));
    }
  }
}

async function assertRowsFitWorksheet(sources: RowSource[]): Promise<void> {
  let rowCount = 0;
  for (const source of sources) rowCount += await source.countRows();
  if (rowCount > MAX_WORKSHEET_ROW_COUNT) throw new RequestError('exportTooLarge');
}

function createCsvWriter() {
  return stringify({
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    escape_formulas: true,
    // A negative amount starts like a formula, but must stay a number.
    cast: { number: (value) => ({ value: String(value), escape_formulas: false }) },
  });
}

/** Returns the file's content as a stream, for the API or the command line. */
export async function createExport(db: Database, job: ExportJob): Promise<Readable> {
  if (job.to < job.from) throw new RequestError('exportRangeReversed', { field: 'to' });
  const sources = exporters[job.kind].listSources(db, job);
  if (job.format === 'xlsx') await assertRowsFitWorksheet(sources);
  const writer = job.format === 'xlsx' ? new XlsxWriteStream() : createCsvWriter();
  return Readable.from(readTable(db, job, sources)).compose(writer);
}
