import { type CalendarDate, getPeriod, getSeoulDate, type Period } from './calendar.ts';
import type { VisitState } from './visits.ts';

export const moveStepKinds = ['finalReading', 'finalBill', 'autoDebit', 'newNumber'] as const;
export type MoveStepKind = (typeof moveStepKinds)[number];

/** `waiting` is on the supplier or on an earlier step, and `actionNeeded` is on the customer. */
export const moveStepStatuses = ['waiting', 'actionNeeded', 'done'] as const;
export type MoveStepStatus = (typeof moveStepStatuses)[number];

export interface MoveStep {
  kind: MoveStepKind;
  status: MoveStepStatus;
}

export interface MoveFacts {
  moveOutState: VisitState;
  /** `null` when the new home is outside the supplier's area. */
  moveInState: VisitState | null;
  hasFinalBill: boolean;
  /** The total owed on the old contract. */
  owedKrw: number;
  hasAutoDebit: boolean;
  isNewNumberLinked: boolean;
}

/** A bill with no usage dates counts as final if it was issued after the move, for its month or later. */
export function isFinalBill(
  bill: { period: Period; usageEndsOn: CalendarDate | null; issuedAt: Date },
  movedOutOn: CalendarDate,
): boolean {
  if (bill.usageEndsOn) return bill.usageEndsOn >= movedOutOn;
  return bill.period >= getPeriod(movedOutOn) && getSeoulDate(bill.issuedAt) >= movedOutOn;
}

function getFinalBillStatus(facts: MoveFacts): MoveStepStatus {
  if (facts.moveOutState !== 'done' || !facts.hasFinalBill) return 'waiting';
  return facts.owedKrw > 0 ? 'actionNeeded' : 'done';
}

function getAutoDebitStatus(facts: MoveFacts): MoveStepStatus {
  if (!facts.hasAutoDebit) return 'done';
  // Completing the move-out ends the mandate, so one that remains was applied for afterwards.
  return facts.moveOutState === 'done' ? 'actionNeeded' : 'waiting';
}

function getNewNumberStatus(facts: MoveFacts): MoveStepStatus {
  if (facts.moveInState !== 'done') return 'waiting';
  return facts.isNewNumberLinked ? 'done' : 'actionNeeded';
}

/** Returns the checklist of a move. The steps of a cancelled visit are omitted. */
export function listMoveSteps(facts: MoveFacts): MoveStep[] {
  const steps: MoveStep[] = [];
  if (facts.moveOutState !== 'cancelled') {
    steps.push(
      { kind: 'finalReading', status: facts.moveOutState === 'done' ? 'done' : 'waiting' },
      { kind: 'finalBill', status: getFinalBillStatus(facts) },
      { kind: 'autoDebit', status: getAutoDebitStatus(facts) },
    );
  }
  if (facts.moveInState !== null && facts.moveInState !== 'cancelled') {
    steps.push({ kind: 'newNumber', status: getNewNumberStatus(facts) });
  }
  return steps;
}
