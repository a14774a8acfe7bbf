import { fork } from 'node:child_process';
import { on } from 'node:events';
import { text } from 'node:stream/consumers';
import type { ImportRun, ImportSummary } from '@city-gas/contract/features/imports';
import type { ImportKind } from '@city-gas/rules/imports';
import type { Database } from '../../db/connection.ts';
import type { AuditEvent } from '../../http/audit.ts';
import { RequestError } from '../../http/request-error.ts';
import { formatImport, selectImport } from './history.ts';
import type { ImportSource } from './input/source.ts';

/** Also stops a small workbook whose one distant cell expands to billions of empty cells. */
const HEAP_LIMIT_FLAGS = ['--max-old-space-size=256', '--max-semi-space-size=8'];

export interface ImportJob {
  databaseUrl: string;
  kind: ImportKind;
  source: ImportSource;
  isPreview: boolean;
  auditEvent: Omit<AuditEvent, 'data'>;
}

export interface ImportProgress {
  importId: number;
  progressPercent: number;
  summary: ImportSummary;
}

export type ProgressListener = (progress: ImportProgress) => void;

export type ImportMessage =
  | { type: 'progress'; progress: ImportProgress }
  | { type: 'done'; importId: number }
  | { type: 'error'; error: Error; code: string | undefined };

/**
 * Runs an import for the API or the command line. It runs in a child process with connections of its
 * own, so that it takes neither the event loop nor the pool from customers' requests.
 */
export async function runImport(
  db: Database,
  job: ImportJob,
  onProgress?: ProgressListener,
): Promise<ImportRun> {
  // Not a worker thread: V8 sometimes aborts the whole process when it frees a thread's WebAssembly,
  // which Node uses to strip types.
  const child = fork(new URL('import-process.ts', import.meta.url), {
    env: { ...process.env, PGAPPNAME: 'city-gas-import' },
    execArgv: HEAP_LIMIT_FLAGS,
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
  });
  const errorOutput = child.stderr && text(child.stderr);
  const messages = on(child, 'message', { close: ['close'] }) as AsyncIterable<[ImportMessage]>;
  try {
    child.send(job);
    for await (const [message] of messages) {
      if (message.type === 'error') throw Object.assign(message.error, { code: message.code });
      if (message.type === 'done') {
        return formatImport(await selectImport(db, message.importId).executeTakeFirstOrThrow());
      }
      onProgress?.(message.progress);
    }
  } finally {
    if (child.connected) child.disconnect();
  }
  if ((await errorOutput)?.includes('heap out of memory')) {
    throw new RequestError('bodyTooLarge', {
      detail: 'The file needs too much memory to read. Save it as CSV.',
    });
  }
  throw new Error(
    `The import process ended with ${child.signalCode ?? child.exitCode} and no result`,
  );
}
