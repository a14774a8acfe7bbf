import type { Holidays } from '@city-gas/rules/calendar';
import type { Database } from '../../db/connection.ts';

/** How long an edit to the holiday table takes to reach other server processes. */
const TTL_MS = 5_000;

export interface HolidayCache {
  /** `db` is the caller's transaction, if it has one, so that no second connection is needed. */
  getHolidays(db: Database): Promise<Holidays>;
  invalidate(): void;
}

export function createHolidayCache(): HolidayCache {
  let cached: { holidays: Holidays; expiresAt: number } | undefined;
  return {
    async getHolidays(db) {
      if (cached && performance.now() < cached.expiresAt) return cached.holidays;
      const rows = await db.selectFrom('holidays').select('date').execute();
      cached = {
        holidays: new Set(rows.map((row) => row.date)),
        expiresAt: performance.now() + TTL_MS,
      };
      return cached.holidays;
    },
    invalidate() {
      cached = undefined;
    },
  };
}
