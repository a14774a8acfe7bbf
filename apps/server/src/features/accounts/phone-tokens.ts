import type { VerificationPurpose } from '@city-gas/rules/accounts';
import { RequestError } from '../../http/request-error.ts';
import type { OperationContext } from '../../http/route-context.ts';
import { hashToken } from '../../http/tokens.ts';

type PhoneTokenContext = OperationContext & { body: { phoneToken: string } };

/** Returns the phone number that the request's phone token proves, and leaves the token valid. */
export async function getVerifiedPhone(
  { db, now, body }: PhoneTokenContext,
  purpose: VerificationPurpose,
): Promise<string> {
  const { phone } = await db
    .selectFrom('phoneVerifications')
    .select('phone')
    .where('tokenHash', '=', hashToken(body.phoneToken))
    .where('purpose', '=', purpose)
    .where('expiresAt', '>', now)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new RequestError('phoneTokenInvalid'));
  return phone;
}

/** Like `getVerifiedPhone`, but uses the token up. A refusal of the request rolls that back. */
export async function consumePhoneToken(
  context: PhoneTokenContext,
  purpose: VerificationPurpose,
): Promise<string> {
  const phone = await getVerifiedPhone(context, purpose);
  await context.db
    .deleteFrom('phoneVerifications')
    .where('tokenHash', '=', hashToken(context.body.phoneToken))
    .execute();
  return phone;
}
