import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Database } from '../../db/connection.ts';

/** Short enough that an idle worker's polls seldom fall within it. */
const ACTIVITY_WINDOW = '25 ms';
/** About twice as long as a batch takes. */
export const THROTTLE_DELAY_MS = 75;

/** The connections of imports have an `application_name` of their own. */
async function isDatabaseBusy(db: Database): Promise<boolean> {
  const { rows } = await sql`
    select from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend'
      and application_name <> current_setting('application_name')
      and (state = 'active' or state_change > statement_timestamp() - ${ACTIVITY_WINDOW}::interval)
    limit 1`.execute(db);
  return rows.length > 0;
}

/**
 * Pauses between batches while other sessions use the database. At full speed an import takes more
 * than two CPUs, most of them in PostgreSQL, which has no priorities.
 */
export async function* throttleBatches<Batch>(
  db: Database,
  batches: AsyncIterable<Batch>,
): AsyncIterable<Batch> {
  let isFirstBatch = true;
  for await (const batch of batches) {
    if (!isFirstBatch && (await isDatabaseBusy(db))) await setTimeout(THROTTLE_DELAY_MS);
    isFirstBatch = false;
    yield batch;
  }
}
