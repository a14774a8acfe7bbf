import { signUpTermsKinds } from '@city-gas/rules/notices';
import { RequestError } from '../../http/request-error.ts';
import type { RouteContext } from '../../http/route-context.ts';
import { checkConsent } from '../notices/terms.ts';
import { assertUncommonPassword, hashPassword } from './passwords.ts';
import { consumePhoneToken, getVerifiedPhone } from './phone-tokens.ts';
import { createSession } from './sessions.ts';

type SignUpContext = RouteContext<'POST /auth/signup'>;

const createTakenError = () => new RequestError('loginIdTaken', { field: 'loginId' });

/** Checks the phone token first, so that an unverified caller cannot make the server hash. */
export async function hashSignUpPassword(context: SignUpContext): Promise<string> {
  const { loginId, password } = context.body;
  await getVerifiedPhone(context, 'signUp');
  assertUncommonPassword(password, loginId, 'password');
  return hashPassword(password);
}

export async function signUp(context: SignUpContext, passwordHash: string) {
  const { db, now, body } = context;
  const { loginId, name, language } = body;
  const phone = await consumePhoneToken(context, 'signUp');
  const termsIds = [];
  for (const kind of signUpTermsKinds) {
    termsIds.push(await checkConsent(context, kind, body.agreedTermsIds));
  }

  const existingUser = await db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb(eb.fn('lower', ['loginId']), '=', loginId))
    .executeTakeFirst();
  if (existingUser) throw createTakenError();
  const user = await db
    .insertInto('users')
    .values({
      source: 'app',
      loginId,
      passwordHash,
      name,
      phone,
      language,
      phoneVerifiedAt: now,
      ageConfirmedAt: now,
      createdAt: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(createTakenError);
  await db
    .insertInto('consents')
    .values(termsIds.map((termsId) => ({ userId: user.id, termsId, agreedAt: now })))
    .execute();
  return createSession(context, user.id);
}
