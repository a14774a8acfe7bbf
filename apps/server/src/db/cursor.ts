import { type Expression, sql } from 'kysely';
import type { Database } from './connection.ts';

const FETCH_ROW_COUNT = 500;

/** Reads a large result in constant memory. `transaction` can run other statements between batches. */
export async function* fetchInBatches<Row>(
  transaction: Database,
  query: Expression<Row>,
): AsyncIterable<Row[]> {
  await sql`declare batches no scroll cursor for ${query}`.execute(transaction);
  while (true) {
    const { rows } = await sql<Row>`fetch ${sql.lit(FETCH_ROW_COUNT)} from batches`.execute(
      transaction,
    );
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close batches`.execute(transaction);
}
