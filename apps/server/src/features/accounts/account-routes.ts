import { RequestError } from '../../http/request-error.ts';
import type { Router } from '../../http/router.ts';
import { assertUncommonPassword, hashPassword } from './passwords.ts';
import { consumePhoneToken } from './phone-tokens.ts';
import { getAccount, getCredentials } from './queries.ts';
import { reauthenticateUser } from './reauthenticate.ts';

export function addAccountRoutes(router: Router): void {
  router.add('GET /me', ({ db, userId }) => getAccount(db, userId));

  router.add('PATCH /me', async ({ db, userId, body }) => {
    await db
      .updateTable('users')
      .set({ language: body.language })
      .where('id', '=', userId)
      .execute();
    return getAccount(db, userId);
  });

  router.add('PUT /me/password', {
    async prepare(context) {
      const { loginId, passwordHash } = await getCredentials(context.db, context.userId);
      if (!passwordHash) throw new RequestError('passwordManagedByWebsite');
      await reauthenticateUser(context);
      assertUncommonPassword(context.body.newPassword, loginId, 'newPassword');
      return hashPassword(context.body.newPassword);
    },
    async handle({ db, userId, tokenHash }, passwordHash) {
      await db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
      await db
        .deleteFrom('sessions')
        .where('userId', '=', userId)
        .where('tokenHash', '<>', tokenHash)
        .execute();
      return {};
    },
  });

  router.add('PUT /me/phone', {
    prepare: reauthenticateUser,
    async handle(context) {
      const { db, now, userId } = context;
      const phone = await consumePhoneToken(context, 'phoneChange');
      await db
        .updateTable('users')
        .set({ phone, phoneVerifiedAt: now })
        .where('id', '=', userId)
        .execute();
      return getAccount(db, userId);
    },
  });
}
