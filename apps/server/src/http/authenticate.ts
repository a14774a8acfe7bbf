import type { Access } from '@city-gas/contract/endpoint';
import { householdParams } from '@city-gas/contract/fields';
import type { CalendarDate } from '@city-gas/rules/calendar';
import type { Region } from '@city-gas/rules/regions';
import { isRoleAllowed, type StaffRole } from '@city-gas/rules/staff';
import type { FastifyRequest } from 'fastify';
import type { Services } from '../services.ts';
import { attributeRequest } from './audit-refusals.ts';
import { prepareHouseholdQuery } from './household-query.ts';
import { RequestError } from './request-error.ts';
import { getBearerTokenHash, hashToken } from './tokens.ts';

export const STAFF_SESSION_COOKIE = 'staff_session';

export interface UserCaller {
  userId: string;
  tokenHash: Buffer;
}

export interface LinkedContract {
  id: number;
  customerNo: string;
  payerName: string;
  address: string;
  region: Region;
  startsOn: CalendarDate;
  endsOn: CalendarDate | null;
}

export interface HouseholdCaller extends UserCaller {
  contract: LinkedContract;
}

/** A staff member or an API key. */
export interface Actor {
  kind: 'staff' | 'apiKey';
  id: string;
  name: string;
  role: StaffRole;
}

export interface OfficeCaller {
  actor: Actor;
}

export type Caller = Partial<HouseholdCaller & OfficeCaller>;

interface Attempt {
  request: FastifyRequest;
  services: Services;
  now: Date;
}

const createUnauthenticatedError = () => new RequestError('unauthenticated');

async function authenticateUser({ request, services, now }: Attempt): Promise<UserCaller> {
  return services.db
    .selectFrom('sessions')
    .select(['userId', 'tokenHash'])
    .where('tokenHash', '=', getBearerTokenHash(request))
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow(createUnauthenticatedError);
}

const contractQuery = prepareHouseholdQuery<Omit<LinkedContract, 'id'>>({
  name: 'linked-contract',
  parameterTypes: {},
  columns: `contracts.customer_no as "customerNo", contracts.payer_name as "payerName", contracts.address,
   contracts.region, contracts.starts_on as "startsOn", contracts.ends_on as "endsOn"`,
});

async function authenticateHousehold({
  request,
  services,
  now,
}: Attempt): Promise<HouseholdCaller> {
  const tokenHash = getBearerTokenHash(request);
  const { data: params } = householdParams.safeParse(request.params);
  if (!params) throw new RequestError('customerNoInvalid', { field: 'no' });
  const { userId, contractId, ...contract } = await contractQuery.execute(
    { services, tokenHash, now, params },
    {},
  );
  return { userId, tokenHash, contract: { id: contractId, ...contract } };
}

async function authenticateApiKey({ request, services }: Attempt): Promise<Actor> {
  const apiKey = await services.db
    .selectFrom('apiKeys')
    .select(['id', 'name', 'role'])
    .where('tokenHash', '=', getBearerTokenHash(request))
    .where('revokedAt', 'is', null)
    .executeTakeFirstOrThrow(createUnauthenticatedError);
  return { kind: 'apiKey', ...apiKey };
}

async function authenticateStaff({ request, services, now }: Attempt): Promise<Actor> {
  const token = request.server.parseCookie(request.headers.cookie ?? '')[STAFF_SESSION_COOKIE];
  if (!token) throw createUnauthenticatedError();
  const staff = await services.db
    .selectFrom('staffSessions')
    .innerJoin('staff', 'staff.id', 'staffSessions.staffId')
    .select(['staff.id', 'staff.name', 'staff.role'])
    .where('staffSessions.tokenHash', '=', hashToken(token))
    .where('staffSessions.expiresAt', '>', now)
    .where('staff.disabledAt', 'is', null)
    .executeTakeFirstOrThrow(createUnauthenticatedError);
  return { kind: 'staff', ...staff };
}

/** CSRF: a browser attaches the cookie by itself, and names the page's origin on every write. */
function assertConsoleOrigin({ request, services }: Attempt): void {
  if (request.method !== 'GET' && request.headers.origin !== services.settings.consoleOrigin) {
    throw new RequestError('forbidden', { detail: 'The Origin header is not the console origin.' });
  }
}

/** Identifies the caller, and throws unless `access` admits them. */
export async function authenticateCaller(access: Access, attempt: Attempt): Promise<Caller> {
  if (access === 'public') return {};
  if (access === 'user') return authenticateUser(attempt);
  if (access === 'household') return authenticateHousehold(attempt);
  const actor = attempt.request.headers.authorization
    ? await authenticateApiKey(attempt)
    : await authenticateStaff(attempt);
  attributeRequest(attempt.request, actor);
  if (actor.kind === 'staff') assertConsoleOrigin(attempt);
  if (!isRoleAllowed(actor.role, access)) throw new RequestError('forbidden');
  return { actor };
}
