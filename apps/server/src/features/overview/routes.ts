import { queueKinds, roleOfQueue, roleOfSetupStep } from '@city-gas/rules/overview';
import { isRoleAllowed } from '@city-gas/rules/staff';
import type { Router } from '../../http/router.ts';
import { listCollectionDays } from './collections.ts';
import { summarizeQueue } from './queues.ts';
import { listSetupSteps } from './setup-steps.ts';

export function addOverviewRoutes(router: Router): void {
  router.add('GET /office/overview', async (context) => {
    const { actor, today } = context;
    const kinds = queueKinds.filter((kind) => isRoleAllowed(actor.role, [roleOfQueue[kind]]));
    const setupSteps = await listSetupSteps(context);
    return {
      today,
      setupSteps: setupSteps.filter(({ kind }) =>
        isRoleAllowed(actor.role, [roleOfSetupStep[kind]]),
      ),
      // One query at a time, so that the front page takes one pooled connection.
      queues: await Array.fromAsync(kinds, (kind) => summarizeQueue(context, kind)),
    };
  });

  router.add('GET /office/collections', async ({ db, query }) => ({
    days: await listCollectionDays(db, query.period),
  }));
}
