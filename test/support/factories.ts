import type { StaffRole } from '@city-gas/rules/staff';
import type { Insertable } from 'kysely';
import type { DB } from '../../apps/server/src/db/schema.ts';
import { createApiKey } from '../../apps/server/src/features/staff/api-keys.ts';
import { generateToken, hashToken } from '../../apps/server/src/http/tokens.ts';
import type { TestServer } from './test-server.ts';

type Overrides<Table extends keyof DB> = Partial<Insertable<DB[Table]>>;

let sequence = 0;

function generateDigits(length: number) {
  sequence += 1;
  return String(sequence).padStart(length, '0');
}

export function createContract(server: TestServer, overrides: Overrides<'contracts'> = {}) {
  return server.db
    .insertInto('contracts')
    .values({
      customerNo: `007${generateDigits(7)}`,
      payerName: '홍길동',
      address: '전남광주통합특별시 서구 온누리로 12, 101동 1203호',
      region: 'gwangju',
      startsOn: '2020-01-01',
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** By default an unpaid bill for May 2026 that is due nine days after `TODAY`. */
export function createBill(
  server: TestServer,
  contract: { id: number },
  overrides: Overrides<'bills'> = {},
) {
  return server.db
    .insertInto('bills')
    .values({
      id: `b-${generateDigits(6)}`,
      contractId: contract.id,
      period: '2026-05',
      usageM3: '42.5',
      amountKrw: 38_120,
      dueDate: '2026-06-25',
      issuedAt: new Date('2026-06-01T09:00:00+09:00'),
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Creates a signed-in website account. `api` calls the server as that user. */
export async function createUser(server: TestServer, overrides: Overrides<'users'> = {}) {
  const user = await server.db
    .insertInto('users')
    .values({
      source: 'website',
      loginId: `user${generateDigits(5)}`,
      name: '홍길동',
      phone: `0100${generateDigits(7)}`,
      createdAt: server.standIns.clock.now(),
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const password = 'correct horse battery';
  server.standIns.authService.addAccount({
    loginId: user.loginId,
    name: user.name,
    phone: user.phone,
    password,
  });
  const token = generateToken();
  await server.db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId: user.id, expiresAt: new Date('2099-01-01') })
    .execute();
  return { ...user, password, token, api: server.createClient(token) };
}

export async function createLink(
  server: TestServer,
  user: { id: string },
  contract: { id: number; customerNo: string },
) {
  const existingLinks = await server.db
    .selectFrom('links')
    .select('id')
    .where('userId', '=', user.id)
    .execute();
  await server.db
    .insertInto('links')
    .values({
      userId: user.id,
      customerNo: contract.customerNo,
      contractId: contract.id,
      position: existingLinks.length + 1,
      linkedAt: new Date('2026-01-01'),
    })
    .execute();
}

/** Creates a contract with one linked user. `params` addresses it in `/customers/:no` paths. */
export async function createHousehold(
  server: TestServer,
  contractOverrides: Overrides<'contracts'> = {},
) {
  const contract = await createContract(server, contractOverrides);
  const user = await createUser(server);
  await createLink(server, user, contract);
  return { contract, user, api: user.api, params: { no: contract.customerNo } };
}

/** Returns a client that calls the office API with a new API key. */
export async function createOfficeClient(server: TestServer, role: StaffRole = 'admin') {
  const now = server.standIns.clock.now();
  const { token } = await createApiKey(server.db, { name: `${role} key`, role }, now);
  return server.createClient(token);
}
