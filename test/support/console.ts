import { randomBytes } from 'node:crypto';
import type { StaffRole } from '@city-gas/rules/staff';
import type { Page } from '@playwright/test';
import { STAFF_SESSION_COOKIE } from '../../apps/server/src/http/authenticate.ts';
import { generateToken, hashToken } from '../../apps/server/src/http/tokens.ts';
import type { TestServer } from './test-server.ts';

/**
 * Creates a staff member with `role`, and opens the console at `path` as that member. The session is
 * inserted directly, so that it outlasts any move of the test's clock.
 */
export async function openConsole(page: Page, server: TestServer, role: StaffRole, path = '/') {
  const member = await server.db
    .insertInto('staff')
    .values({
      loginId: `${role}-${randomBytes(4).toString('hex')}`,
      name: '김담당',
      role,
      passwordHash: 'unused',
      createdAt: server.standIns.clock.now(),
    })
    .returning(['id', 'name'])
    .executeTakeFirstOrThrow();
  const token = generateToken();
  await server.db
    .insertInto('staffSessions')
    .values({ tokenHash: hashToken(token), staffId: member.id, expiresAt: new Date('2099-01-01') })
    .execute();
  await page.context().addCookies([{ name: STAFF_SESSION_COOKIE, value: token, url: server.url }]);
  await page.goto(`${server.url}/console/#${path}`);
  return member;
}
