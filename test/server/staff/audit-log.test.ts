import { randomUUID } from 'node:crypto';
import { addMinutes } from '@city-gas/rules/calendar';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { createContract, createOfficeClient } from '../../support/factories.ts';
import { test } from '../../support/server-test.ts';
import { createStaffMember } from '../../support/staff.ts';
import type { TestServer } from '../../support/test-server.ts';

/** The age is in real time, which the table's trigger uses. */
async function createEntry(server: TestServer, ageDays: number) {
  return server.db
    .insertInto('auditLog')
    .values({
      occurredAt: addMinutes(new Date(), -ageDays * 24 * 60),
      actorId: randomUUID(),
      actorName: '김담당',
      ip: '127.0.0.1',
      action: 'GET /office/customers',
      customerNos: [],
    })
    .returning('id')
    .executeTakeFirstOrThrow();
}

test("a customer's log lists who saw them, in a search or on their page", async ({ server }) => {
  const office = await createOfficeClient(server);
  const clerk = await createStaffMember(server, 'billing');
  const { customerNo } = await createContract(server, { payerName: '김영희' });
  const otherContract = await createContract(server);
  await clerk.api('GET /office/customers', { query: { q: '김영희' } });
  await clerk.api('GET /office/customers/:no', { params: { no: customerNo }, query: {} });
  await clerk.api('GET /office/customers/:no', {
    params: { no: otherContract.customerNo },
    query: {},
  });

  const { items } = await office('GET /office/audit-log', { query: { customerNo } });

  expect(items).toMatchObject([
    { actorId: clerk.id, ip: '127.0.0.1', action: 'GET /office/customers/:no' },
    { actorId: clerk.id, ip: '127.0.0.1', action: 'GET /office/customers' },
  ]);
});

test("a member's log lists their sign-ins and nobody else's", async ({ server }) => {
  const office = await createOfficeClient(server);
  const clerk = await createStaffMember(server, 'billing');
  const otherClerk = await createStaffMember(server, 'billing');
  await server.api('POST /office/session', { body: clerk.getCredentials() });
  await server.api('POST /office/session', { body: otherClerk.getCredentials() });

  const { items } = await office('GET /office/audit-log', { query: { actorId: clerk.id } });

  expect(items).toMatchObject([{ actorId: clerk.id, action: 'POST /office/session' }]);
});

async function getLatestEntry(server: TestServer) {
  const office = await createOfficeClient(server);
  const { items } = await office('GET /office/audit-log', { query: {} });
  return items[0];
}

test('a request that the role does not allow is logged with its customer', async ({ server }) => {
  const dispatcher = await createStaffMember(server, 'dispatch');

  await expect(
    dispatcher.api('GET /office/auto-debits', { query: { customerNo: '00-1234-5678' } }),
  ).rejects.toThrow();

  expect(await getLatestEntry(server)).toMatchObject({
    actorId: dispatcher.id,
    action: 'GET /office/auto-debits',
    customerNos: ['0012345678'],
    refusalCode: 'forbidden',
  });
});

test('a write that is rolled back is logged', async ({ server }) => {
  const clerk = await createStaffMember(server, 'billing');

  await expect(
    clerk.api('DELETE /office/links/:id', { params: { id: randomUUID() } }),
  ).rejects.toThrow();

  expect(await getLatestEntry(server)).toMatchObject({
    actorId: clerk.id,
    refusalCode: 'notFound',
  });
});

test('a failed sign-in is logged under the member whose ID was used', async ({ server }) => {
  const clerk = await createStaffMember(server, 'billing');
  const body = { ...clerk.getCredentials(), password: 'incorrect password' };

  await expect(server.api('POST /office/session', { body })).rejects.toThrow();

  expect(await getLatestEntry(server)).toMatchObject({
    actorId: clerk.id,
    refusalCode: 'staffCredentialsIncorrect',
  });
});

test('a sign-in with an unknown ID is logged without that ID', async ({ server }) => {
  const body = { loginId: 'a password in the ID field', password: 'x', code: '000000' };

  await expect(server.api('POST /office/session', { body })).rejects.toThrow();

  expect(await getLatestEntry(server)).toMatchObject({
    actorName: 'Unknown ID',
    target: '/office/session',
  });
});

test('a request with no credentials is not logged', async ({ server }) => {
  await expect(server.api('GET /office/staff')).rejects.toThrow();

  expect(await getLatestEntry(server)).toBeUndefined();
});

test.for(["update audit_log set actor_name = 'x'", 'delete from audit_log', 'truncate audit_log'])(
  'the database rejects: %s',
  async (statement, { server }) => {
    await createEntry(server, 729);

    await expect(sql.raw(statement).execute(server.db)).rejects.toThrow('append-only');
  },
);

test("entries are kept for two years, even if the server's clock is ahead", async ({ server }) => {
  await createEntry(server, 732);
  const keptEntry = await createEntry(server, 729);
  server.standIns.clock.setTime(addMinutes(new Date(), 30 * 24 * 60));

  await server.runDueWork();

  expect(await server.db.selectFrom('auditLog').select('id').execute()).toEqual([keptEntry]);
});
