import { RequestError } from '../../http/request-error.ts';
import type { Router } from '../../http/router.ts';
import { preparePasswordChange, verifyCredentials } from './credentials.ts';
import { endAllSessions, endCurrentSession, signInMember, startSession } from './sessions.ts';

// Both updates match on the verified hash, so they fail if a reset commits during `prepare`.
export function addSessionRoutes(router: Router): void {
  router.add('POST /office/session', {
    prepare: verifyCredentials,
    async handle(context, { staffId, passwordHash, totpStep }) {
      const member = await context.db
        .updateTable('staff')
        .set({ totpLastStep: totpStep })
        .where('id', '=', staffId)
        .where('passwordHash', '=', passwordHash)
        .where('totpLastStep', '<', totpStep)
        .returning(['id', 'name', 'role'])
        .executeTakeFirstOrThrow(() => new RequestError('totpCodeUsed', { field: 'code' }));
      await signInMember(context, member);
      return member;
    },
  });

  router.add('GET /office/session', ({ actor }) => actor);

  router.add('DELETE /office/session', async (context) => {
    await endCurrentSession(context);
    return {};
  });

  router.add('PUT /office/password', {
    prepare: preparePasswordChange,
    async handle(context, { currentHash, newHash }) {
      const { id } = await context.db
        .updateTable('staff')
        .set({ passwordHash: newHash })
        .where('id', '=', context.actor.id)
        .where('passwordHash', '=', currentHash)
        .returning('id')
        .executeTakeFirstOrThrow(() => new RequestError('versionConflict'));
      await endAllSessions(context.db, id);
      await startSession(context, id);
      return {};
    },
  });
}
