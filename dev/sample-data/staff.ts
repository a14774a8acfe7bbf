import { Secret, TOTP } from 'otpauth';
import { hashPassword } from '../../apps/server/src/features/accounts/passwords.ts';
import type { Services } from '../../apps/server/src/services.ts';

export const SAMPLE_STAFF_PASSWORD = 'onnuri-console';

export const sampleStaff = [
  { loginId: 'admin', name: '한지원', role: 'admin' },
  { loginId: 'billing', name: '박수진', role: 'billing' },
  { loginId: 'dispatch', name: '최민호', role: 'dispatch' },
  { loginId: 'safety', name: '정태영', role: 'safety' },
] as const;

const getTotpSecret = (loginId: string) => Secret.fromUTF8(`sample TOTP key of ${loginId}`);

/** Returns the code that the member's authenticator app would show now. */
export function getSampleTotpCode(loginId: string): string {
  return TOTP.generate({ secret: getTotpSecret(loginId) });
}

export async function loadSampleStaff({ db, cipher, clock }: Services): Promise<void> {
  const passwordHash = await hashPassword(SAMPLE_STAFF_PASSWORD);
  const rows = sampleStaff.map((member) => ({
    ...member,
    passwordHash,
    totpSecretEncrypted: cipher.encrypt(getTotpSecret(member.loginId).base32),
    createdAt: clock.now(),
  }));
  await db.insertInto('staff').values(rows).execute();
}
