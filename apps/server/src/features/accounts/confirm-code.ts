import { timingSafeEqual } from 'node:crypto';
import { addMinutes } from '@city-gas/rules/calendar';
import { RequestError } from '../../http/request-error.ts';
import type { RouteContext } from '../../http/route-context.ts';
import { generateToken, hashToken } from '../../http/tokens.ts';

/** Long enough to choose an ID and a password without hurry. */
const PHONE_TOKEN_LIFETIME_MINUTES = 30;

type ConfirmContext = RouteContext<'POST /auth/verifications/:id/confirm'>;

const createExpiredError = () => new RequestError('codeExpired', { field: 'code' });

/** Counts the attempt before comparing, so that concurrent guesses cannot exceed the limit. */
export async function checkCode({ services, db, now, params, body }: ConfirmContext) {
  const { codeAttempts } = services.settings.limits;
  const verification = await db
    .updateTable('phoneVerifications')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('id', '=', params.id)
    .where('expiresAt', '>', now)
    .where('attemptCount', '<', codeAttempts)
    .returning(['codeEncrypted', 'attemptCount'])
    .executeTakeFirst();
  if (!verification?.codeEncrypted) throw createExpiredError();

  const expectedCode = services.cipher.decrypt(verification.codeEncrypted);
  if (timingSafeEqual(Buffer.from(expectedCode), Buffer.from(body.code))) return;
  const remainingAttempts = codeAttempts - verification.attemptCount;
  if (remainingAttempts === 0) throw createExpiredError();
  throw new RequestError('codeIncorrect', { field: 'code', values: { remainingAttempts } });
}

export async function issuePhoneToken({ db, now, params }: ConfirmContext) {
  const phoneToken = generateToken();
  await db
    .updateTable('phoneVerifications')
    .set({
      codeEncrypted: null,
      tokenHash: hashToken(phoneToken),
      expiresAt: addMinutes(now, PHONE_TOKEN_LIFETIME_MINUTES),
    })
    .where('id', '=', params.id)
    .where('tokenHash', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(createExpiredError);
  return { phoneToken };
}
