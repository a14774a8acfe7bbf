import type { OfficeVisit } from '@city-gas/contract/features/visits';
import { addDays, type CalendarDate } from '@city-gas/rules/calendar';
import type { Region } from '@city-gas/rules/regions';
import { openVisitStates, unconfirmedVisitStates, type VisitState } from '@city-gas/rules/visits';
import { checkVisitCompletable } from '@city-gas/rules/visits-schedule';
import type { InferResult } from 'kysely';
import type { Database } from '../../db/connection.ts';
import { fetchPage } from '../../http/pagination.ts';
import { createNotFoundError } from '../../http/request-error.ts';
import type { OperationContext, RouteContext } from '../../http/route-context.ts';
import { getTechnician } from './queries.ts';

const RECENT_TECHNICIAN_DAYS = 14;
const MAX_RECENT_ASSIGNMENT_COUNT = 1000;

function selectOfficeVisits(db: Database) {
  return db
    .selectFrom('visits')
    .leftJoin('contracts', 'contracts.id', 'visits.contractId')
    .leftJoin('users', 'users.id', 'visits.userId')
    .leftJoin('links', (join) =>
      join
        .onRef('links.userId', '=', 'visits.userId')
        .onRef('links.contractId', '=', 'visits.contractId'),
    )
    .selectAll('visits')
    .select([
      'contracts.customerNo',
      // The booker may have deleted their account.
      (eb) => eb.fn.coalesce('users.name', 'contracts.payerName').as('contactName'),
      'users.phone as contactPhone',
      'links.id as linkId',
    ]);
}

function convertOfficeVisit(
  row: InferResult<ReturnType<typeof selectOfficeVisits>>[number],
  today: CalendarDate,
): OfficeVisit {
  return {
    ...row,
    contractId: row.contractId?.toString() ?? null,
    technician: getTechnician(row),
    isContactLinked: row.linkId !== null,
    isCompletable: checkVisitCompletable(row.date, today).ok,
    createdAt: row.createdAt.toISOString(),
  };
}

function expandStateFilter(filter: VisitState | 'open' | 'unconfirmed'): readonly VisitState[] {
  if (filter === 'open') return openVisitStates;
  return filter === 'unconfirmed' ? unconfirmedVisitStates : [filter];
}

export async function listOfficeVisits({ db, today, query }: RouteContext<'GET /office/visits'>) {
  let visits = selectOfficeVisits(db);
  if (query.date) visits = visits.where('visits.date', '=', query.date);
  if (query.region) visits = visits.where('visits.region', '=', query.region);
  if (query.state) visits = visits.where('visits.state', 'in', expandStateFilter(query.state));
  const page = await fetchPage(
    visits,
    { columns: ['visits.date', 'visits.slot', 'visits.id'], direction: 'asc' },
    query,
  );
  return { ...page, items: page.items.map((row) => convertOfficeVisit(row, today)) };
}

export async function getOfficeVisit(
  { db, today }: OperationContext,
  id: string,
): Promise<OfficeVisit> {
  const row = await selectOfficeVisits(db)
    .where('visits.id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
  return convertOfficeVisit(row, today);
}

export async function listOpenVisitsOfDay(
  { db, today }: OperationContext,
  { region, date }: { region: Region; date: CalendarDate },
): Promise<OfficeVisit[]> {
  const rows = await selectOfficeVisits(db)
    .where('visits.region', '=', region)
    .where('visits.date', '=', date)
    .where('visits.state', 'in', openVisitStates)
    .orderBy('visits.slot')
    .orderBy('visits.address')
    .execute();
  return rows.map((row) => convertOfficeVisit(row, today));
}

export function listRecentTechnicians({ db, today }: OperationContext, region: Region) {
  const assignments = db
    .selectFrom('visits')
    .select(['technicianName as name', 'technicianStaffNo as staffNo'])
    .where('region', '=', region)
    .where('date', '>=', addDays(today, -RECENT_TECHNICIAN_DAYS))
    .where('technicianName', 'is not', null)
    .orderBy('date', 'desc')
    .limit(MAX_RECENT_ASSIGNMENT_COUNT);
  return db
    .selectFrom(assignments.as('assignments'))
    .selectAll()
    .distinct()
    .orderBy('name')
    .$narrowType<{ name: string; staffNo: string }>()
    .execute();
}
