import type { EndpointKey } from '@city-gas/contract/types';
import type { Database } from '../src/db/connection.ts';
import { appendAuditEntry } from '../src/http/audit.ts';
import { createAuditEvent } from './audit-event.ts';
import { runWithDatabase } from './database.ts';

/** Runs `change` in a transaction, and logs it under the equivalent endpoint `action`. */
export function runAuditedChange<Result>(
  action: EndpointKey,
  change: (transaction: Database, now: Date) => Promise<Result>,
): Promise<Result> {
  const event = createAuditEvent(action);
  return runWithDatabase((db) =>
    db.transaction().execute(async (transaction) => {
      await appendAuditEntry(transaction, { ...event, data: null });
      return change(transaction, event.now);
    }),
  );
}
