import { addMinutes } from '@city-gas/rules/calendar';
import type { OperationContext } from '../../http/route-context.ts';
import { generateToken, hashToken } from '../../http/tokens.ts';

export async function createSession(
  { services, db, now }: OperationContext,
  userId: string,
): Promise<{ token: string }> {
  const token = generateToken();
  const expiresAt = addMinutes(now, services.settings.limits.sessionDays * 24 * 60);
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, expiresAt })
    .execute();
  return { token };
}
