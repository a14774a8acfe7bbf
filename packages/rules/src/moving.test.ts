import { expect, test } from 'vitest';
import { listMoveSteps, type MoveFacts } from './moving.ts';

const settledMove: MoveFacts = {
  moveOutState: 'done',
  moveInState: 'done',
  hasFinalBill: true,
  owedKrw: 0,
  hasAutoDebit: false,
  isNewNumberLinked: true,
};

test('auto-debit continues until the move-out', () => {
  const steps = listMoveSteps({ ...settledMove, hasAutoDebit: true, moveOutState: 'confirmed' });

  expect(steps).toContainEqual({ kind: 'autoDebit', status: 'waiting' });
});

test('the customer is asked to end a mandate that remains after the move-out', () => {
  const steps = listMoveSteps({ ...settledMove, hasAutoDebit: true });

  expect(steps).toContainEqual({ kind: 'autoDebit', status: 'actionNeeded' });
});

test('the customer is asked to link a new number that could not be linked for them', () => {
  const steps = listMoveSteps({ ...settledMove, isNewNumberLinked: false });

  expect(steps).toContainEqual({ kind: 'newNumber', status: 'actionNeeded' });
});

test('a move whose visits are both cancelled has no steps', () => {
  expect(
    listMoveSteps({ ...settledMove, moveOutState: 'cancelled', moveInState: 'cancelled' }),
  ).toEqual([]);
});
