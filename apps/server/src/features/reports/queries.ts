import { hash } from 'node:crypto';
import type { Report } from '@city-gas/contract/features/reports';
import type { Selectable } from 'kysely';
import type { Database } from '../../db/connection.ts';
import type { Reports } from '../../db/schema.ts';
import { createNotFoundError } from '../../http/request-error.ts';
import { getOnCallList } from './on-call.ts';

async function listPages(db: Database, reportIds: string[]) {
  if (reportIds.length === 0) return [];
  const { items: contacts } = await getOnCallList(db);
  const messages = await db
    .selectFrom('messages')
    .select(['refId', 'phone', 'state', 'createdAt'])
    // Lets the query use the unique index, whose first column this is.
    .where('userId', 'is', null)
    .where('refId', 'in', reportIds)
    .where('type', '=', 'safetyPage')
    .orderBy('id')
    .$narrowType<{ phone: string }>()
    .execute();
  return messages.map(({ refId, phone, state, createdAt }) => ({
    reportId: refId,
    phone,
    name: contacts.find((contact) => contact.phone === phone)?.name ?? null,
    pagedAt: createdAt.toISOString(),
    state,
  }));
}

export async function loadReportDetails(
  db: Database,
  rows: Selectable<Reports>[],
): Promise<Report[]> {
  const reportIds = rows.map((row) => row.id);
  const pages = await listPages(db, reportIds);
  return rows.map((row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    acknowledgedAt: row.acknowledgedAt?.toISOString() ?? null,
    closedAt: row.closedAt?.toISOString() ?? null,
    pages: pages.filter((page) => page.reportId === row.id),
  }));
}

export async function getReport(db: Database, id: string): Promise<Report> {
  const rows = await db.selectFrom('reports').selectAll().where('id', '=', id).execute();
  const [report] = await loadReportDetails(db, rows);
  if (!report) throw createNotFoundError();
  return report;
}

export async function getSafetyStatus(db: Database) {
  const openReports = await db
    .selectFrom('reports')
    .select(['id', 'kind', 'state'])
    .where('state', 'in', ['received', 'acknowledged'])
    .orderBy('id')
    .execute();
  const unacknowledgedSmellIds = openReports
    .filter(({ kind, state }) => kind === 'gasSmell' && state === 'received')
    .map((report) => report.id);
  const pages = await listPages(db, unacknowledgedSmellIds);
  const onCallList = await getOnCallList(db);
  return {
    unacknowledgedSmellCount: unacknowledgedSmellIds.length,
    onCallCount: onCallList.items.length,
    revision: hash('sha256', JSON.stringify([openReports, pages])),
  };
}
