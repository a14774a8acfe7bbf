import type { StaffRole } from '@city-gas/rules/staff';
import type { Page } from '@playwright/test';
import { STAFF_SESSION_COOKIE } from '../../apps/server/src/http/authenticate.ts';
import { createStaffMember } from './staff.ts';
import type { TestServer } from './test-server.ts';

/** Creates a staff member with `role`, and opens the console at `path` as that member. */
export async function openConsole(page: Page, server: TestServer, role: StaffRole, path = '/') {
  const member = await createStaffMember(server, role);
  await page
    .context()
    .addCookies([{ name: STAFF_SESSION_COOKIE, value: member.sessionToken, url: server.url }]);
  await page.goto(`${server.url}/console/#${path}`);
  return member;
}
