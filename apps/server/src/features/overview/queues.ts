import type { QueueSummary } from '@city-gas/contract/features/overview';
import type { Holidays } from '@city-gas/rules/calendar';
import { MAX_QUEUE_COUNT, type QueueKind } from '@city-gas/rules/overview';
import { unconfirmedVisitStates } from '@city-gas/rules/visits';
import { type Expression, sql } from 'kysely';
import type { OperationContext } from '../../http/route-context.ts';
import { selectBillsMissingResult } from '../auto-debit/missing-results.ts';

/** Selects the instant at which each item of the queue began to wait. */
function selectWaitingItems(
  context: OperationContext,
  kind: QueueKind,
  holidays: Holidays,
): Expression<{ since: Date }> {
  const { db, today } = context;
  const reports = db.selectFrom('reports').select('createdAt as since');
  const requests = db.selectFrom('requests').select('createdAt as since');
  switch (kind) {
    case 'gasSmellReports':
      return reports.where('state', '=', 'received').where('kind', '=', 'gasSmell');
    case 'diggingReports':
      return reports.where('state', '=', 'received').where('kind', '=', 'digging');
    case 'acknowledgedReports':
      return reports.where('state', '=', 'acknowledged');
    case 'unconfirmedVisits':
      return db
        .selectFrom('visits')
        .select('createdAt as since')
        .where('state', 'in', unconfirmedVisitStates);
    case 'uncompletedVisits':
      return db
        .selectFrom('visits')
        .select(sql<Date>`(date + 1)::timestamp at time zone 'Asia/Seoul'`.as('since'))
        .where('state', '=', 'confirmed')
        .where('date', '<', today);
    case 'paymentIncidents':
      return db
        .selectFrom('paymentIncidents')
        .select('createdAt as since')
        .where('state', '=', 'open');
    case 'missingDebitResults':
      return selectBillsMissingResult(context, holidays).select(
        sql<Date>`due_date::timestamp at time zone 'Asia/Seoul'`.as('since'),
      );
    case 'readings':
      return db
        .selectFrom('readings')
        .select('submittedAt as since')
        .where('state', '=', 'submitted');
    case 'autoDebits':
      return db
        .selectFrom('autoDebits')
        .select('requestedAt as since')
        .where('state', '=', 'applied');
    case 'requests':
      return requests.where('state', '=', 'received');
    case 'requestsInReview':
      return requests.where('state', '=', 'inReview');
    case 'linkReports':
      return db
        .selectFrom('linkReports')
        .select('createdAt as since')
        .where('state', '=', 'received');
  }
}

export async function summarizeQueue(
  context: OperationContext,
  kind: QueueKind,
): Promise<QueueSummary> {
  const holidays = await context.services.holidayCache.getHolidays(context.db);
  const oldestItems = sql<{
    since: Date;
  }>`(${selectWaitingItems(context, kind, holidays)} order by since limit ${MAX_QUEUE_COUNT})`;
  const { count, oldest } = await context.db
    .selectFrom(oldestItems.as('items'))
    .select((eb) => [
      eb.fn.countAll<number>().as('count'),
      eb.fn.min<Date | null>('since').as('oldest'),
    ])
    .executeTakeFirstOrThrow();
  const longestWaitSeconds =
    oldest && Math.max(Math.floor((context.now.getTime() - oldest.getTime()) / 1000), 0);
  return { kind, count, longestWaitSeconds };
}
