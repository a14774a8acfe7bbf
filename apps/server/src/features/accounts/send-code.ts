import { randomInt } from 'node:crypto';
import { CODE_LENGTH } from '@city-gas/rules/accounts';
import { addMinutes } from '@city-gas/rules/calendar';
import { consumeRateLimits } from '../../http/rate-limit.ts';
import type { RouteContext } from '../../http/route-context.ts';
import { enqueueMessage } from '../outbox/enqueue.ts';
import { getCodeLimits } from './limits.ts';

type SendCodeContext = RouteContext<'POST /auth/verifications'>;

export function consumeCodeBudgets({ services, db, now, request, body }: SendCodeContext) {
  const limits = getCodeLimits(body.phone, request.ip, services.settings.limits.codesPerDay);
  return consumeRateLimits(db, limits, now);
}

/** Behaves the same whether or not the phone number has an account, so it reveals nothing. */
export async function sendCode({ services, db, now, body }: SendCodeContext) {
  const { phone, purpose, language } = body;
  const expiresInSeconds = services.settings.limits.codeLifetimeSeconds;
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await db
    .deleteFrom('phoneVerifications')
    .where('phone', '=', phone)
    .where('purpose', '=', purpose)
    .where('tokenHash', 'is', null)
    .execute();
  const { id } = await db
    .insertInto('phoneVerifications')
    .values({
      phone,
      purpose,
      codeEncrypted: services.cipher.encrypt(code),
      expiresAt: addMinutes(now, expiresInSeconds / 60),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await enqueueMessage(db, [{ phone, language }], { type: 'verificationCode', refId: id, now });
  return { id, expiresInSeconds };
}
