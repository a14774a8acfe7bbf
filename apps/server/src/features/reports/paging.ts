import type { Sweep } from '../../feature.ts';
import type { OperationContext } from '../../http/route-context.ts';
import { enqueueMessage } from '../outbox/enqueue.ts';
import { getOnCallList } from './on-call.ts';

/**
 * Pages the next on-call phone, starting over after the last. With an empty list the report stays
 * due, so the first phone to be added is paged at once. `db` must hold the report's row lock.
 */
export async function pageNextContact(
  { services, db, now }: OperationContext,
  report: { id: string; pageCount: number },
): Promise<void> {
  const { items: contacts } = await getOnCallList(db);
  const contact = contacts[report.pageCount % contacts.length];
  if (!contact) return;
  const pageCount = report.pageCount + 1;
  await enqueueMessage(db, [{ phone: contact.phone, language: contact.language }], {
    type: 'safetyPage',
    refId: report.id,
    occurrence: String(pageCount),
    now,
  });
  const nextPageAt = new Date(now.getTime() + services.settings.limits.escalationSeconds * 1000);
  await db
    .updateTable('reports')
    .set({ pageCount, nextPageAt })
    .where('id', '=', report.id)
    .execute();
}

export const escalationSweep: Sweep = {
  name: 'escalate-reports',
  interval: 'fiveSeconds',
  run: (context) =>
    context.db.transaction().execute(async (db) => {
      const dueReports = await db
        .selectFrom('reports')
        .select(['id', 'pageCount'])
        .where('nextPageAt', '<=', context.now)
        .orderBy('id')
        .forUpdate()
        .execute();
      for (const report of dueReports) await pageNextContact({ ...context, db }, report);
    }),
};
