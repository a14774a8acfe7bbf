import { addDays, getSeoulInstant } from '@city-gas/rules/calendar';
import { sql } from 'kysely';
import { fetchPage } from '../../http/pagination.ts';
import type { Router } from '../../http/router.ts';

export function addAuditRoutes(router: Router): void {
  router.add('GET /office/audit-log', async ({ db, query }) => {
    const { actorId, customerNo, date } = query;
    let entries = db.selectFrom('auditLog').selectAll();
    if (actorId) entries = entries.where('actorId', '=', actorId);
    if (date) {
      entries = entries
        .where('occurredAt', '>=', getSeoulInstant(date))
        .where('occurredAt', '<', getSeoulInstant(addDays(date, 1)));
    }
    if (customerNo) {
      // The array subquery uses the GIN index. A plain filter is planned as a scan in time order.
      entries = entries.where(
        sql<boolean>`id = any(array(select id from audit_log where customer_nos @> ${[customerNo]}))`,
      );
    }
    const { items, next } = await fetchPage(
      entries,
      { columns: ['occurredAt', 'id'], direction: 'desc' },
      query,
    );
    return {
      items: items.map((entry) => ({
        ...entry,
        id: String(entry.id),
        occurredAt: entry.occurredAt.toISOString(),
      })),
      next,
    };
  });
}
