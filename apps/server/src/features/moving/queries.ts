import type { Move } from '@city-gas/contract/features/moving';
import { liveAutoDebitStates } from '@city-gas/rules/auto-debit';
import { sumBalances } from '@city-gas/rules/bills';
import { isFinalBill, listMoveSteps } from '@city-gas/rules/moving';
import type { Database } from '../../db/connection.ts';
import { type CustomerContext, getVisit } from '../visits/queries.ts';

const MAX_LISTED_MOVES = 5;

interface MoveRow {
  id: string;
  moveOutId: string;
  moveInId: string | null;
  contractId: number;
  customerNo: string;
}

async function hasAutoDebit(db: Database, contractId: number): Promise<boolean> {
  const mandate = await db
    .selectFrom('autoDebits')
    .select('id')
    .where('contractId', '=', contractId)
    .where('state', 'in', liveAutoDebitStates)
    .executeTakeFirst();
  return mandate !== undefined;
}

async function isLinkedToVisit({ db, userId }: CustomerContext, visitId: string): Promise<boolean> {
  const link = await db
    .selectFrom('visits')
    .innerJoin('links', 'links.contractId', 'visits.contractId')
    .select('links.id')
    .where('visits.id', '=', visitId)
    .where('links.userId', '=', userId)
    .executeTakeFirst();
  return link !== undefined;
}

/** Derives the checklist from the visits, bills, mandate and links, so it cannot go stale. */
export async function loadMove(context: CustomerContext, row: MoveRow): Promise<Move> {
  const { db } = context;
  const moveOut = await getVisit(context, row.moveOutId);
  const moveIn = row.moveInId === null ? null : await getVisit(context, row.moveInId);
  const bills = await db
    .selectFrom('bills')
    .select(['period', 'usageEndsOn', 'issuedAt', 'amountKrw', 'paidKrw'])
    .where('contractId', '=', row.contractId)
    .execute();
  const { owedKrw } = sumBalances(bills);

  const steps = listMoveSteps({
    moveOutState: moveOut.state,
    moveInState: moveIn?.state ?? null,
    hasFinalBill: bills.some((bill) => isFinalBill(bill, moveOut.date)),
    owedKrw,
    hasAutoDebit: await hasAutoDebit(db, row.contractId),
    isNewNumberLinked: moveIn !== null && (await isLinkedToVisit(context, moveIn.id)),
  });
  return { id: row.id, customerNo: row.customerNo, moveOut, moveIn, owedKrw, steps };
}

/** A move is listed while its old contract is linked and one of its visits is not cancelled. */
export async function listMoves(context: CustomerContext): Promise<Move[]> {
  const { db, userId } = context;
  const rows = await db
    .selectFrom('moves')
    .innerJoin('visits', 'visits.id', 'moves.moveOutId')
    .innerJoin('links', 'links.contractId', 'visits.contractId')
    .select(['moves.id', 'moveOutId', 'moveInId', 'links.contractId', 'links.customerNo'])
    .where('moves.userId', '=', userId)
    .where('links.userId', '=', userId)
    .orderBy('moves.createdAt', 'desc')
    .limit(MAX_LISTED_MOVES)
    .execute();
  const moves = await Promise.all(rows.map((row) => loadMove(context, row)));
  return moves.filter((move) => move.steps.length > 0);
}
