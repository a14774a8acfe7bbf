import { addDays, type CalendarDate, getSeoulInstant } from '@city-gas/rules/calendar';
import { type SelectQueryBuilder, sql, type StringReference } from 'kysely';
import type { Database } from '../../../db/connection.ts';
import { fetchPage } from '../../../http/pagination.ts';

const PAGE_ROW_COUNT = 500;

/** A `Buffer` is the value of an encrypted column. */
export type ExportRow = Record<string, string | number | Date | Buffer | null>;

/** Both dates are inclusive. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

export interface RowSource<Row = ExportRow> {
  countRows(): Promise<number>;
  readPages(): AsyncIterable<Row[]>;
}

export interface Exporter {
  /** Maps each column, in order, to its Korean header. */
  headers: Record<string, string>;
  /** Maps a column of codes to the names of those codes. */
  codeNames?: Record<string, Record<string, { ko: string }>>;
  listSources(db: Database, range: DateRange): RowSource[];
}

/** Reads page by page, so that a slow download holds no connection. */
export function createRowSource<Schema, Table extends keyof Schema, Row extends object>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  orderColumns: StringReference<Schema, Table>[],
): RowSource<Row> {
  return {
    async countRows() {
      const countQuery = query.clearSelect().select(sql`count(*)`.as('rowCount'));
      const { rowCount } = await countQuery
        .$castTo<{ rowCount: number }>()
        .executeTakeFirstOrThrow();
      return rowCount;
    },
    async *readPages() {
      const order = { columns: orderColumns, direction: 'asc' } as const;
      let cursor: string | undefined;
      do {
        const page = await fetchPage(query, order, { cursor, limit: PAGE_ROW_COUNT });
        yield page.items;
        cursor = page.next;
      } while (cursor);
    },
  };
}

export function buildRangeCondition(instantColumn: string, { from, to }: DateRange) {
  const instant = sql.ref(instantColumn);
  return sql<boolean>`${instant} >= ${getSeoulInstant(from)} and ${instant} < ${getSeoulInstant(addDays(to, 1))}`;
}
