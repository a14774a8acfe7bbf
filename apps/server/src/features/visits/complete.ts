import type { VisitDecision } from '@city-gas/contract/features/visits';
import { getNextInspectionDate, isHandoverReadingRequired } from '@city-gas/rules/visits';
import { checkVisitCompletable } from '@city-gas/rules/visits-schedule';
import { enforceVerdict, RequestError } from '../../http/request-error.ts';
import type { OperationContext } from '../../http/route-context.ts';
import { endMandate } from '../auto-debit/end-mandate.ts';
import { endContract, openContract } from '../contracts/tenancy.ts';
import { updateVisit } from './change.ts';
import { linkNewTenant } from './link-new-tenant.ts';
import type { VisitRow } from './queries.ts';

type Completion = Extract<VisitDecision, { state: 'done' }>;

function requireField<Field extends keyof Completion>(completion: Completion, field: Field) {
  const value = completion[field];
  if (value === undefined) throw new RequestError('required', { field });
  return value;
}

/** A tenant who left without a move-out visit may still have a mandate on the number. */
async function endPreviousMandates(
  context: OperationContext,
  contract: { id: number; customerNo: string },
) {
  const previousContracts = await context.db
    .selectFrom('contracts')
    .select('id')
    .where('customerNo', '=', contract.customerNo)
    .where('id', '<>', contract.id)
    .where('endsOn', '<=', context.today)
    .execute();
  for (const { id } of previousContracts) await endMandate(context, id);
}

async function completeMoveIn(context: OperationContext, visit: VisitRow, completion: Completion) {
  const handoverReading = requireField(completion, 'handoverReading');
  const contract = await openContract(
    context.db,
    {
      customerNo: requireField(completion, 'customerNo'),
      payerName: requireField(completion, 'payerName'),
      address: visit.address,
      region: visit.region,
      startsOn: visit.date,
      meterStartReading: handoverReading,
    },
    { shouldEndPrevious: completion.shouldEndPrevious },
  );
  await updateVisit(context.db, visit, { state: 'done', handoverReading, contractId: contract.id });
  await endPreviousMandates(context, contract);
  if (visit.userId) await linkNewTenant(context, visit.userId, contract);
}

/** Marks `visit` as done and applies its effect on the contract. */
export async function completeVisit(
  context: OperationContext,
  visit: VisitRow,
  completion: Completion,
): Promise<void> {
  const { db, today } = context;
  enforceVerdict(checkVisitCompletable(visit.date, today));
  const { contractId } = visit;
  if (contractId === null) return completeMoveIn(context, visit, completion);

  const handoverReading = isHandoverReadingRequired(visit.type)
    ? requireField(completion, 'handoverReading')
    : null;
  await updateVisit(db, visit, { state: 'done', handoverReading });
  if (visit.type === 'moveOut') {
    await endContract(db, contractId, visit.date);
    await endMandate(context, contractId);
  }
  if (visit.type === 'safetyCheck') {
    await db
      .updateTable('contracts')
      .set({ inspectionDueOn: getNextInspectionDate(visit.date) })
      .where('id', '=', contractId)
      .execute();
  }
}
