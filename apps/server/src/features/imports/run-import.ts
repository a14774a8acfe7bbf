import { on } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { ImportRun, ImportSummary } from '@city-gas/contract/features/imports';
import type { ImportKind } from '@city-gas/rules/imports';
import type { Database } from '../../db/connection.ts';
import type { AuditEvent } from '../../http/audit.ts';
import { RequestError } from '../../http/request-error.ts';
import { formatImport, recordProgress, selectImport } from './history.ts';
import type { ImportSource } from './input/source.ts';

/** Also stops a small workbook whose one distant cell expands to billions of empty cells. */
const resourceLimits = { maxOldGenerationSizeMb: 256, maxYoungGenerationSizeMb: 96 };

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

export type ThreadMessage =
  | { type: 'progress'; progress: ImportProgress }
  | { type: 'done'; importId: number };

/**
 * Runs an import for the API or the command line. It runs in a worker thread with connections of its
 * own, so that it takes neither the event loop nor the pool from customers' requests.
 */
export async function runImport(
  db: Database,
  job: ImportJob,
  onProgress?: ProgressListener,
): Promise<ImportRun> {
  const thread = new Worker(new URL('import-thread.ts', import.meta.url), {
    workerData: job,
    resourceLimits,
  });
  const messages = on(thread, 'message', { close: ['exit'] }) as AsyncIterable<[ThreadMessage]>;
  try {
    for await (const [message] of messages) {
      if (message.type === 'done') {
        return formatImport(await selectImport(db, message.importId).executeTakeFirstOrThrow());
      }
      onProgress?.(message.progress);
      await recordProgress(db, message.progress);
    }
    throw new Error('The import thread exited without a result.');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    throw new RequestError('bodyTooLarge', {
      detail: 'The file needs too much memory to read. Save it as CSV.',
    });
  } finally {
    await thread.terminate();
  }
}
