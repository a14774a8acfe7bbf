import type { Visit } from '@city-gas/contract/features/visits';
import { openVisitStates } from '@city-gas/rules/visits';
import { checkVisitChangeable } from '@city-gas/rules/visits-schedule';
import type { InferResult, Selectable } from 'kysely';
import type { Database } from '../../db/connection.ts';
import type { DB } from '../../db/schema.ts';
import { createNotFoundError } from '../../http/request-error.ts';
import type { OperationContext } from '../../http/route-context.ts';

const MAX_LISTED_VISITS = 50;

export type VisitRow = Selectable<DB['visits']>;

export interface CustomerContext extends OperationContext {
  userId: string;
}

export function getTechnician(row: VisitRow): Visit['technician'] {
  const { technicianName: name, technicianStaffNo: staffNo } = row;
  return name && staffNo ? { name, staffNo } : null;
}

/** A user sees the visits of each linked contract, and the move-ins that they booked. */
function selectVisibleIds(db: Database, userId: string) {
  const ownMoveIns = db
    .selectFrom('visits')
    .select('id')
    .where('userId', '=', userId)
    .where('type', '=', 'moveIn');
  return db
    .selectFrom('links')
    .innerJoin('visits', 'visits.contractId', 'links.contractId')
    .select('visits.id')
    .where('links.userId', '=', userId)
    .union(ownMoveIns);
}

function selectVisits(db: Database, userId: string) {
  return db
    .selectFrom('visits')
    .innerJoin('centres', 'centres.region', 'visits.region')
    .leftJoin('contracts', 'contracts.id', 'visits.contractId')
    .selectAll('visits')
    .select(['contracts.customerNo', 'centres.name as centreName', 'centres.phone as centrePhone'])
    .where('visits.id', 'in', selectVisibleIds(db, userId));
}

function convertVisit(row: InferResult<ReturnType<typeof selectVisits>>[number], now: Date): Visit {
  return {
    ...row,
    technician: getTechnician(row),
    isChangeable: checkVisitChangeable(row, now).ok,
    centre: { name: row.centreName, phone: row.centrePhone },
  };
}

/** Open visits come first, so that the limit drops only old history. */
export async function listVisits({ db, now, userId }: CustomerContext): Promise<Visit[]> {
  const rows = await selectVisits(db, userId)
    .orderBy((eb) => eb('state', 'in', openVisitStates), 'desc')
    .orderBy('date', 'desc')
    .orderBy('slot', 'desc')
    .limit(MAX_LISTED_VISITS)
    .execute();
  return rows.map((row) => convertVisit(row, now));
}

export async function getVisit({ db, now, userId }: CustomerContext, id: string): Promise<Visit> {
  const row = await selectVisits(db, userId)
    .where('visits.id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
  return convertVisit(row, now);
}

export function lockVisibleVisit({ db, userId }: CustomerContext, id: string): Promise<VisitRow> {
  return db
    .selectFrom('visits')
    .selectAll()
    .where('id', '=', id)
    .where('id', 'in', selectVisibleIds(db, userId))
    .forUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
}
