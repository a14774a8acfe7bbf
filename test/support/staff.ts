import { createApiClient } from '@city-gas/contract/client';
import type { StaffRole } from '@city-gas/rules/staff';
import { Secret, TOTP } from 'otpauth';
import { hashPassword } from '../../apps/server/src/features/accounts/passwords.ts';
import { STAFF_SESSION_COOKIE } from '../../apps/server/src/http/authenticate.ts';
import { generateToken, hashToken } from '../../apps/server/src/http/tokens.ts';
import type { TestServer } from './test-server.ts';

const password = 'correct horse battery';
const passwordHash = hashPassword(password);

let memberCount = 0;

export function generateTotpCode(totpKey: string, timestamp = Date.now()): string {
  return new TOTP({ secret: totpKey }).generate({ timestamp });
}

/** Returns a client that calls the server as a browser on the console's origin does. */
export function createCookieClient(server: TestServer, sessionToken: string, origin = server.url) {
  return createApiClient({
    baseURL: server.url,
    proxy: false,
    timeout: 60_000,
    headers: { cookie: `${STAFF_SESSION_COOKIE}=${sessionToken}`, origin },
  });
}

/** Creates an enrolled staff member, with a session that outlasts any move of the test's clock. */
export async function createStaffMember(server: TestServer, role: StaffRole) {
  memberCount += 1;
  const totpKey = new Secret().base32;
  const loginId = `${role}${memberCount}`;
  const member = await server.db
    .insertInto('staff')
    .values({
      loginId,
      name: '김담당',
      role,
      passwordHash: await passwordHash,
      totpSecretEncrypted: server.services.cipher.encrypt(totpKey),
      createdAt: server.standIns.clock.now(),
    })
    .returning(['id', 'loginId', 'name'])
    .executeTakeFirstOrThrow();
  const sessionToken = generateToken();
  await server.db
    .insertInto('staffSessions')
    .values({
      tokenHash: hashToken(sessionToken),
      staffId: member.id,
      expiresAt: new Date('2099-01-01'),
    })
    .execute();
  return {
    ...member,
    password,
    totpKey,
    sessionToken,
    api: createCookieClient(server, sessionToken),
    getCredentials: () => ({ loginId, password, code: generateTotpCode(totpKey) }),
  };
}
