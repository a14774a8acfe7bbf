import { checkAccountDeletion } from '@city-gas/rules/account-deletion';
import { enforceVerdict } from '../../http/request-error.ts';
import type { Router } from '../../http/router.ts';
import { reauthenticateUser } from '../accounts/reauthenticate.ts';
import { getDeletionFacts } from './queries.ts';

export function addAccountDeletionRoutes(router: Router): void {
  router.add('GET /me/deletion', getDeletionFacts);

  router.add('POST /me/deletion', {
    prepare: reauthenticateUser,
    async handle(context) {
      const { db, userId } = context;
      // Conflicts with the foreign key lock of a payment or booking that is being inserted.
      await db.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();
      enforceVerdict(checkAccountDeletion(await getDeletionFacts(context)));
      // Foreign keys do the rest: personal rows cascade, and retained records lose their user_id.
      await db.deleteFrom('users').where('id', '=', userId).execute();
      return {};
    },
  });
}
