import { unknownActor } from '@city-gas/rules/staff';
import { attributeRequest } from '../../http/audit-refusals.ts';
import { getClientNetwork } from '../../http/client-network.ts';
import { consumeRateLimits, type RateLimit, releaseRateLimits } from '../../http/rate-limit.ts';
import { createNotFoundError, RequestError } from '../../http/request-error.ts';
import type { RouteContext } from '../../http/route-context.ts';
import { assertUncommonPassword, hashPassword, verifyPassword } from '../accounts/passwords.ts';
import { findTotpStep } from './totp.ts';

const FAILURE_WINDOW_SECONDS = 15 * 60;
const MAX_FAILURES_PER_MEMBER = 5;
/** Higher, because a whole office can share one address. */
const MAX_FAILURES_PER_ADDRESS = 30;

function createFailureLimit(key: string, maxAttempts: number): RateLimit {
  return { key, maxAttempts, windowSeconds: FAILURE_WINDOW_SECONDS };
}

/** Every cause of failure gets the same error, so the response does not confirm a password. */
export async function verifyCredentials(context: RouteContext<'POST /office/session'>) {
  const { db, services, request, body, now } = context;
  const limits = [
    createFailureLimit(
      `staff-sign-in:ip:${getClientNetwork(request.ip)}`,
      MAX_FAILURES_PER_ADDRESS,
    ),
    createFailureLimit(`staff-sign-in:id:${body.loginId}`, MAX_FAILURES_PER_MEMBER),
  ];
  await consumeRateLimits(db, limits, now);

  const member = await db
    .selectFrom('staff')
    .select(['id', 'name', 'disabledAt', 'passwordHash', 'totpSecretEncrypted'])
    .where('loginId', '=', body.loginId)
    .executeTakeFirst();
  // After the rate limit, which thereby bounds the entries that an anonymous caller can cause.
  attributeRequest(request, member ?? unknownActor);
  if (!member?.passwordHash || !member.totpSecretEncrypted || member.disabledAt) {
    // Takes as long as a verification, so the response time does not reveal which IDs exist.
    await hashPassword(body.password);
    throw new RequestError('staffCredentialsIncorrect');
  }
  const isPasswordCorrect = await verifyPassword(member.passwordHash, body.password);
  const totpStep = findTotpStep(services.cipher.decrypt(member.totpSecretEncrypted), body.code);
  if (!isPasswordCorrect || totpStep === null) throw new RequestError('staffCredentialsIncorrect');

  await releaseRateLimits(db, limits);
  return { staffId: member.id, passwordHash: member.passwordHash, totpStep };
}

/** Checks the current and the new password, and returns the hashes of both. */
export async function preparePasswordChange({
  db,
  actor,
  body,
  now,
}: RouteContext<'PUT /office/password'>) {
  const { loginId, passwordHash } = await db
    .selectFrom('staff')
    .select(['loginId', 'passwordHash'])
    .where('id', '=', actor.id)
    .executeTakeFirstOrThrow(createNotFoundError);

  const limits = [createFailureLimit(`staff-password:${actor.id}`, MAX_FAILURES_PER_MEMBER)];
  await consumeRateLimits(db, limits, now);
  if (!passwordHash || !(await verifyPassword(passwordHash, body.currentPassword))) {
    throw new RequestError('passwordIncorrect', { field: 'currentPassword' });
  }
  await releaseRateLimits(db, limits);

  assertUncommonPassword(body.newPassword, loginId, 'newPassword');
  return { currentHash: passwordHash, newHash: await hashPassword(body.newPassword) };
}
