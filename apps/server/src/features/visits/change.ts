import type { Visit } from '@city-gas/contract/features/visits';
import { checkContractCovers } from '@city-gas/rules/contracts';
import type { VisitTime } from '@city-gas/rules/visits';
import type { Updateable } from 'kysely';
import type { Database } from '../../db/connection.ts';
import type { DB } from '../../db/schema.ts';
import { enforceVerdict } from '../../http/request-error.ts';
import type { OperationContext } from '../../http/route-context.ts';
import { reserveSlot } from './capacity.ts';
import { announceVisit } from './messages.ts';
import type { VisitRow } from './queries.ts';

/** The caller must hold the row lock of `visit`, as for every function in this file. */
export function updateVisit(
  db: Database,
  visit: VisitRow,
  changes: Updateable<DB['visits']>,
): Promise<VisitRow> {
  return db
    .updateTable('visits')
    .set({ ...changes, version: visit.version + 1 })
    .where('id', '=', visit.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function confirmVisit(
  context: OperationContext,
  visit: VisitRow,
  technician?: Visit['technician'],
): Promise<void> {
  const confirmedVisit = await updateVisit(context.db, visit, {
    state: 'confirmed',
    technicianName: technician?.name,
    technicianStaffNo: technician?.staffNo,
  });
  await announceVisit(context, confirmedVisit, 'visitConfirmed');
}

/** The new time needs a new confirmation, so the technician is unassigned. */
export async function rescheduleVisit(
  context: OperationContext,
  visit: VisitRow,
  { date, slot }: VisitTime,
): Promise<void> {
  if (date === visit.date && slot === visit.slot) return;
  const contract = await context.db
    .selectFrom('contracts')
    .select(['startsOn', 'endsOn'])
    .where('id', '=', visit.contractId)
    .executeTakeFirst();
  if (contract) enforceVerdict(checkContractCovers(contract, date));

  await reserveSlot(context, visit.region, { date, slot });
  const changedVisit = await updateVisit(context.db, visit, {
    state: 'changed',
    date,
    slot,
    technicianName: null,
    technicianStaffNo: null,
  });
  await announceVisit(context, changedVisit, 'visitChanged');
}

export async function cancelVisit(
  context: OperationContext,
  visit: VisitRow,
  cancelReason: string | null = null,
): Promise<void> {
  const cancelledVisit = await updateVisit(context.db, visit, {
    state: 'cancelled',
    cancelReason,
    technicianName: null,
    technicianStaffNo: null,
  });
  await announceVisit(context, cancelledVisit, 'visitCancelled');
}
