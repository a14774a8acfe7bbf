import type { ExpressionBuilder } from 'kysely';
import { Secret, TOTP } from 'otpauth';
import type { DB } from '../../db/schema.ts';
import { RequestError } from '../../http/request-error.ts';
import type { OperationContext } from '../../http/route-context.ts';
import type { Router } from '../../http/router.ts';
import { hashToken } from '../../http/tokens.ts';
import { assertUncommonPassword, hashPassword } from '../accounts/passwords.ts';
import { signInMember } from './sessions.ts';
import { findTotpStep } from './totp.ts';

const createTokenError = () => new RequestError('setupTokenInvalid');

function matchSetupToken(setupToken: string, now: Date) {
  return (eb: ExpressionBuilder<DB, 'staff'>) =>
    eb('setupTokenHash', '=', hashToken(setupToken))
      .and('setupExpiresAt', '>', now)
      .and('disabledAt', 'is', null);
}

/** The key is generated on first use, so that issuing a setup token needs no encryption key. */
async function getEnrolment({ db, services, now }: OperationContext, setupToken: string) {
  const newSecret = services.cipher.encrypt(new Secret().base32);
  const { totpSecretEncrypted, ...member } = await db
    .updateTable('staff')
    .set((eb) => ({
      totpSecretEncrypted: eb.fn.coalesce('totpSecretEncrypted', eb.val(newSecret)),
    }))
    .where(matchSetupToken(setupToken, now))
    .returning(['loginId', 'name', 'totpSecretEncrypted'])
    .$narrowType<{ totpSecretEncrypted: Buffer }>()
    .executeTakeFirstOrThrow(createTokenError);
  return { ...member, totpKey: services.cipher.decrypt(totpSecretEncrypted) };
}

export function addSetupRoutes(router: Router): void {
  router.add('POST /office/setup/start', async (context) => {
    const enrolment = await getEnrolment(context, context.body.setupToken);
    const totp = new TOTP({
      issuer: context.services.settings.supplier.name.ko,
      label: enrolment.loginId,
      secret: enrolment.totpKey,
    });
    return { ...enrolment, totpUri: totp.toString() };
  });

  router.add('POST /office/setup/complete', {
    async prepare(context) {
      const { setupToken, newPassword, code } = context.body;
      const { loginId, totpKey } = await getEnrolment(context, setupToken);
      assertUncommonPassword(newPassword, loginId, 'newPassword');
      const totpLastStep = findTotpStep(totpKey, code);
      if (totpLastStep === null) throw new RequestError('totpCodeIncorrect', { field: 'code' });
      return { totpLastStep, passwordHash: await hashPassword(newPassword) };
    },
    async handle(context, credentials) {
      const member = await context.db
        .updateTable('staff')
        .set({ ...credentials, setupTokenHash: null, setupExpiresAt: null })
        .where(matchSetupToken(context.body.setupToken, context.now))
        .returning(['id', 'name', 'role'])
        .executeTakeFirstOrThrow(createTokenError);
      await signInMember(context, member);
      return member;
    },
  });
}
