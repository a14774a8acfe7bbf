import { consumeRateLimits, releaseRateLimits } from '../../http/rate-limit.ts';
import { RequestError, throwServiceUnavailable } from '../../http/request-error.ts';
import type { OperationContext } from '../../http/route-context.ts';
import { getPasswordFailureLimits } from './limits.ts';
import { verifyPassword } from './passwords.ts';
import { getCredentials } from './queries.ts';

type PasswordContext = OperationContext & { userId: string; body: { password: string } };

async function isPasswordCorrect({ services, db, userId, body }: PasswordContext) {
  const { loginId, passwordHash } = await getCredentials(db, userId);
  if (passwordHash) return verifyPassword(passwordHash, body.password);
  const result = await services.authService
    .verifyCredentials(loginId, body.password)
    .catch(throwServiceUnavailable);
  return result.status === 'accepted';
}

/** A `prepare` step that requires the current password, for changes that a token alone may not make. */
export async function reauthenticateUser(context: PasswordContext): Promise<void> {
  const limits = getPasswordFailureLimits(context.userId);
  await consumeRateLimits(context.db, limits, context.now);
  const isCorrect = await isPasswordCorrect(context).catch(async (error: unknown) => {
    // An outage is not a failed attempt.
    await releaseRateLimits(context.db, limits);
    throw error;
  });
  if (!isCorrect) throw new RequestError('passwordIncorrect', { field: 'password' });
  await releaseRateLimits(context.db, limits);
}
