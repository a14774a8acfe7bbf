import { normalizeLoginId } from '@city-gas/rules/accounts';
import { sql } from 'kysely';
import { consumeRateLimits, releaseRateLimits } from '../../http/rate-limit.ts';
import { RequestError, throwServiceUnavailable } from '../../http/request-error.ts';
import type { RouteContext } from '../../http/route-context.ts';
import type { WebsiteAccount } from '../../ports/auth-service.ts';
import { getSignInFailureLimits } from './limits.ts';
import { verifyPassword } from './passwords.ts';
import { createSession } from './sessions.ts';

type SignInContext = RouteContext<'POST /auth/login'>;

type Identity =
  | { source: 'app'; id: string; passwordHash: string }
  | { source: 'website'; account: WebsiteAccount };

/** Tries the app account with this ID, then the website's. Only failures are rate-limited. */
export async function verifyCredentials(context: SignInContext): Promise<Identity> {
  const { services, db, now, request, body } = context;
  const limits = getSignInFailureLimits(body.loginId, request.ip);
  await consumeRateLimits(db, limits, now);

  const appUser = await db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('loginId', '=', normalizeLoginId(body.loginId))
    .where('source', '=', 'app')
    .executeTakeFirst();
  if (appUser?.passwordHash && (await verifyPassword(appUser.passwordHash, body.password))) {
    await releaseRateLimits(db, limits);
    return { source: 'app', id: appUser.id, passwordHash: appUser.passwordHash };
  }

  const result = await services.authService
    .verifyCredentials(body.loginId, body.password)
    .catch(async (error: unknown) => {
      // An outage is not a failed attempt, unless the attempt has tested an app account's password.
      if (!appUser) await releaseRateLimits(db, limits);
      return throwServiceUnavailable(error);
    });
  if (result.status === 'refused') throw new RequestError('credentialsIncorrect');
  await releaseRateLimits(db, limits);
  return { source: 'website', account: result.account };
}

/** Fails if the password was changed after `verifyCredentials` accepted the old one. */
function lockAppUser({ db }: SignInContext, user: { id: string; passwordHash: string }) {
  return db
    .selectFrom('users')
    .select('id')
    .where('id', '=', user.id)
    .where('passwordHash', '=', user.passwordHash)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new RequestError('credentialsIncorrect'));
}

function upsertWebsiteUser({ db, now }: SignInContext, { loginId, name, phone }: WebsiteAccount) {
  return db
    .insertInto('users')
    .values({ source: 'website', loginId, name, phone, createdAt: now })
    .onConflict((conflict) =>
      conflict.columns(['loginId', 'source']).doUpdateSet({
        name,
        phone: sql`case when users.phone_verified_at is null then excluded.phone else users.phone end`,
      }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function signIn(context: SignInContext, identity: Identity) {
  const { id } =
    identity.source === 'app'
      ? await lockAppUser(context, identity)
      : await upsertWebsiteUser(context, identity.account);
  return createSession(context, id);
}
