import { type StaffRole, staffRoles } from '@city-gas/rules/staff';
import { createApiKey } from '../../apps/server/src/features/staff/api-keys.ts';
import { STAFF_SESSION_COOKIE } from '../../apps/server/src/http/authenticate.ts';
import { createHousehold } from '../support/factories.ts';
import { createStaffMember } from '../support/staff.ts';
import type { TestServer } from '../support/test-server.ts';
import { CONTRACT_ENDS_ON, type seedHousehold } from './seed-household.ts';
import type { RequestHeaders } from './send-request.ts';

function buildBearerHeaders({ token }: { token: string }): RequestHeaders {
  return { authorization: `Bearer ${token}` };
}

export function buildCookieHeaders(sessionToken: string, origin: string): RequestHeaders {
  return { cookie: `${STAFF_SESSION_COOKIE}=${sessionToken}`, origin };
}

async function createOfficeCaller(server: TestServer, role: StaffRole) {
  const { sessionToken } = await createStaffMember(server, role);
  const apiKey = await createApiKey(server.db, { name: role, role }, server.standIns.clock.now());
  return {
    session: buildCookieHeaders(sessionToken, server.url),
    apiKey: buildBearerHeaders(apiKey),
  };
}

/** Returns the request headers of each kind of caller, by their relation to `household`. */
export async function createCallers(
  server: TestServer,
  household: Awaited<ReturnType<typeof seedHousehold>>,
) {
  const { customerNo, startsOn } = household.contract;
  const otherCustomer = await createHousehold(server);
  const previousTenant = await createHousehold(server, {
    customerNo,
    startsOn: '2010-01-01',
    endsOn: startsOn,
  });
  const nextTenant = await createHousehold(server, {
    customerNo,
    startsOn: CONTRACT_ENDS_ON,
    readingStartDay: 14,
    readingEndDay: 18,
  });
  const office = {} as Record<StaffRole, Awaited<ReturnType<typeof createOfficeCaller>>>;
  for (const role of staffRoles) office[role] = await createOfficeCaller(server, role);
  return {
    owner: buildBearerHeaders(household.user),
    member: buildBearerHeaders(household.member),
    otherCustomer: buildBearerHeaders(otherCustomer.user),
    previousTenant: buildBearerHeaders(previousTenant.user),
    nextTenant: buildBearerHeaders(nextTenant.user),
    office,
  };
}
