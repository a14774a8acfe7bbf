import type { PageQuery } from '@city-gas/contract/pagination';
import { type SelectQueryBuilder, sql, type StringReference } from 'kysely';
import pg from 'pg';
import { z } from 'zod';
import { RequestError } from './request-error.ts';

const DATA_EXCEPTION_CLASS = '22';

const createCursorError = () => new RequestError('invalidValue', { field: 'cursor' });

function decodeCursor(cursor: string, columnCount: number): string[] {
  try {
    const values: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return z.array(z.coerce.string()).length(columnCount).parse(values);
  } catch {
    throw createCursorError();
  }
}

/**
 * Runs `query` with keyset pagination. `order.columns` must be non-null, unique together, and
 * covered by an index.
 */
export async function fetchPage<Schema, Table extends keyof Schema, Row extends object>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  order: { columns: StringReference<Schema, Table>[]; direction: 'asc' | 'desc' },
  { cursor, limit }: PageQuery,
): Promise<{ items: Row[]; next?: string }> {
  const columns = sql.join(order.columns.map((column) => sql.ref(column)));
  let pageQuery = query.limit(limit + 1);
  for (const column of order.columns) pageQuery = pageQuery.orderBy(column, order.direction);
  if (cursor) {
    const operator = sql.raw(order.direction === 'asc' ? '>' : '<');
    const values = sql.join(decodeCursor(cursor, order.columns.length));
    pageQuery = pageQuery.where(sql<boolean>`(${columns}) ${operator} (${values})`);
  }

  const rows = await pageQuery
    .select(sql<string>`json_build_array(${columns})::text`.as('sortKey'))
    .$castTo<Row & { sortKey: string }>()
    .execute()
    .catch((error: unknown) => {
      // PostgreSQL is the one that finds a cursor value of the wrong type for its column.
      const isDataException =
        error instanceof pg.DatabaseError && error.code?.startsWith(DATA_EXCEPTION_CLASS);
      throw cursor && isDataException ? createCursorError() : error;
    });
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (!lastItem || rows.length <= limit) return { items };
  return { items, next: Buffer.from(lastItem.sortKey).toString('base64url') };
}
