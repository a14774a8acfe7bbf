import path from 'node:path';
import type { ImportKind } from '@city-gas/rules/imports';
import { createOfficeClient } from './factories.ts';
import type { TestServer } from './test-server.ts';

export const CONTRACT_HEADER = 'customerNo,payerName,address,region,startsOn';
export const BILL_HEADER = 'id,customerNo,period,usageM3,amountKrw,dueDate';
export const RECEIPT_HEADER = 'receiptNo,billId,kind,amountKrw,receivedOn';

/** The lines of a UTF-8 file, or the bytes of any file. */
type FileContent = string[] | Uint8Array;

interface FileOptions {
  fileName?: string;
  encoding?: string;
  isPreview?: 'true';
}

export function getSamplePath(fileName: string): string {
  return path.join(import.meta.dirname, '../../docs/samples', fileName);
}

export async function importFile(
  server: TestServer,
  kind: ImportKind,
  content: FileContent,
  options?: FileOptions,
) {
  const office = await createOfficeClient(server, 'billing');
  const bytes = Array.isArray(content) ? Buffer.from(content.join('\n')) : content;
  return office('POST /office/imports/files/:kind', {
    params: { kind },
    query: { fileName: `${kind}.csv`, ...options },
    body: Uint8Array.from(bytes).buffer,
  });
}

export async function previewErrors(
  server: TestServer,
  kind: ImportKind,
  content: FileContent,
  options?: FileOptions,
) {
  const run = await importFile(server, kind, content, { ...options, isPreview: 'true' });
  return run.summary.errors;
}

export function listStoredBills(server: TestServer) {
  return server.db.selectFrom('bills').selectAll().orderBy('id').execute();
}

export function listStoredContracts(server: TestServer) {
  return server.db
    .selectFrom('contracts')
    .selectAll()
    .orderBy('customerNo')
    .orderBy('startsOn')
    .execute();
}

export function generateBillLines(customerNo: string, billCount: number): string[] {
  const rows = Array.from(
    { length: billCount },
    (_, index) => `g-${index},${customerNo},2026-05,1,1000,2026-06-25`,
  );
  return [BILL_HEADER, ...rows];
}
