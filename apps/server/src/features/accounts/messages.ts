import type { NotNull } from 'kysely';
import type { Settings } from '../../settings.ts';
import type { MessageDefinition } from '../outbox/message-definition.ts';

/** The app hash is for Android's SMS Retriever. The origin-bound line (iOS, WebOTP) must be last. */
function buildAutofillLines({ androidAppHash, domain }: Settings['codeAutofill'], code: string) {
  const hashLine = androidAppHash ? `\n${androidAppHash}` : '';
  const domainLine = domain ? `\n@${domain} #${code}` : '';
  return hashLine + domainLine;
}

export const verificationCodeMessage: MessageDefinition = {
  type: 'verificationCode',
  templates: {
    ko: { title: '인증번호', body: '인증번호 #{code}#{autofillLines}' },
    en: { title: 'Verification code', body: 'Code #{code}#{autofillLines}' },
  },
  async loadVariables({ services, db, now }, verificationIds) {
    const verifications = await db
      .selectFrom('phoneVerifications')
      .select(['id', 'codeEncrypted'])
      .where('id', 'in', verificationIds)
      .where('expiresAt', '>', now)
      .where('codeEncrypted', 'is not', null)
      .$narrowType<{ codeEncrypted: NotNull }>()
      .execute();
    return new Map(
      verifications.map(({ id, codeEncrypted }) => {
        const code = services.cipher.decrypt(codeEncrypted);
        const autofillLines = buildAutofillLines(services.settings.codeAutofill, code);
        return [id, () => ({ code, autofillLines })];
      }),
    );
  },
};
