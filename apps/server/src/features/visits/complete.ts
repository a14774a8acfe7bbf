import type { VisitDecision } from '@city-gas/contract/features/visits';
import { getNextInspectionDate, openVisitStates } from '@city-gas/rules/visits';
import { RequestError } from '../../http/request-error.ts';
import type { OperationContext } from '../../http/route-context.ts';
import { endContract, openContract } from '../contracts/tenancy.ts';
import { cancelVisit, updateVisit } from './change.ts';
import { linkNewTenant } from './link-new-tenant.ts';
import type { VisitRow } from './queries.ts';

type Completion = Extract<VisitDecision, { state: 'done' }>;

function requireField<Field extends keyof Completion>(completion: Completion, field: Field) {
  const value = completion[field];
  if (value === undefined) throw new RequestError('required', { field });
  return value;
}

async function completeMoveIn(context: OperationContext, visit: VisitRow, completion: Completion) {
  const handoverReading = requireField(completion, 'handoverReading');
  const contract = await openContract(context.db, {
    customerNo: requireField(completion, 'customerNo'),
    payerName: requireField(completion, 'payerName'),
    address: visit.address,
    region: visit.region,
    startsOn: visit.date,
    meterStartReading: handoverReading,
  });
  await updateVisit(context.db, visit, { state: 'done', handoverReading, contractId: contract.id });
  if (visit.userId) await linkNewTenant(context, visit.userId, contract);
}

async function completeMoveOut(
  context: OperationContext,
  visit: VisitRow & { contractId: number },
  completion: Completion,
) {
  const { db } = context;
  const handoverReading = requireField(completion, 'handoverReading');
  await updateVisit(db, visit, { state: 'done', handoverReading });
  await endContract(db, visit.contractId, visit.date);

  // A later visit would send a technician to the next tenant, to stop their supply for example.
  const laterVisits = await db
    .selectFrom('visits')
    .selectAll()
    .where('contractId', '=', visit.contractId)
    .where('date', '>', visit.date)
    .where('state', 'in', openVisitStates)
    .forUpdate()
    .execute();
  for (const laterVisit of laterVisits) await cancelVisit(context, laterVisit);
}

/** Marks `visit` as done and applies its effect on the contract. */
export async function completeVisit(
  context: OperationContext,
  visit: VisitRow,
  completion: Completion,
): Promise<void> {
  const { contractId } = visit;
  if (contractId === null) return completeMoveIn(context, visit, completion);
  if (visit.type === 'moveOut') return completeMoveOut(context, { ...visit, contractId }, completion);

  await updateVisit(context.db, visit, { state: 'done' });
  if (visit.type === 'safetyCheck') {
    await context.db
      .updateTable('contracts')
      .set({ inspectionDueOn: getNextInspectionDate(visit.date) })
      .where('id', '=', contractId)
      .execute();
  }
}
