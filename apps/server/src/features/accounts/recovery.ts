import { normalizeLoginId } from '@city-gas/rules/accounts';
import { normalizeName } from '@city-gas/rules/identifiers';
import type { Database } from '../../db/connection.ts';
import { consumeRateLimits, releaseRateLimits } from '../../http/rate-limit.ts';
import { RequestError } from '../../http/request-error.ts';
import type { RouteContext } from '../../http/route-context.ts';
import { getAccountLookupLimits } from './limits.ts';
import { assertUncommonPassword, hashPassword } from './passwords.ts';
import { consumePhoneToken, getVerifiedPhone } from './phone-tokens.ts';
import { createSession } from './sessions.ts';

type ResetContext = RouteContext<'POST /auth/recovery/password'>;

function listUsersByPhone(db: Database, phone: string) {
  return db
    .selectFrom('users')
    .select(['id', 'source', 'loginId', 'name'])
    .where('phone', '=', phone)
    .orderBy('createdAt')
    .execute();
}

/** The name must match too, because carriers reassign phone numbers. */
export async function findAccounts(context: RouteContext<'POST /auth/recovery/accounts'>) {
  const { db, now, body } = context;
  const phone = await getVerifiedPhone(context, 'recovery');
  await consumeRateLimits(db, getAccountLookupLimits(phone), now);
  const users = await listUsersByPhone(db, phone);
  return users
    .filter((user) => normalizeName(user.name) === normalizeName(body.name))
    .map(({ source, loginId }) => ({ source, loginId }));
}

/** A wrong ID counts as a lookup, so that the next holder of a phone number cannot guess freely. */
export async function preparePasswordReset(context: ResetContext) {
  const { db, now } = context;
  const { loginId, newPassword } = context.body;
  const phone = await getVerifiedPhone(context, 'recovery');
  const limits = getAccountLookupLimits(phone);
  await consumeRateLimits(db, limits, now);
  const users = await listUsersByPhone(db, phone);
  const matches = users.filter(
    (user) => normalizeLoginId(user.loginId) === normalizeLoginId(loginId),
  );
  if (matches.length === 0) throw new RequestError('notFound');
  await releaseRateLimits(db, limits);

  const appUser = matches.find((user) => user.source === 'app');
  if (!appUser) throw new RequestError('passwordManagedByWebsite');
  assertUncommonPassword(newPassword, loginId, 'newPassword');
  return { userId: appUser.id, passwordHash: await hashPassword(newPassword) };
}

export async function resetPassword(
  context: ResetContext,
  { userId, passwordHash }: { userId: string; passwordHash: string },
) {
  const { db } = context;
  await consumePhoneToken(context, 'recovery');
  await db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
  return createSession(context, userId);
}
