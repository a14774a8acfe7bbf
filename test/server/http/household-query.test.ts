import { expect, vi } from 'vitest';
import { yearOfBillsQuery } from '../../../apps/server/src/features/bills/year-of-bills.ts';
import { hashToken } from '../../../apps/server/src/http/tokens.ts';
import { createBill, createHousehold } from '../../support/factories.ts';
import { test } from '../../support/server-test.ts';
import type { TestServer } from '../../support/test-server.ts';

async function createCaller(server: TestServer) {
  const { user, contract, params } = await createHousehold(server);
  const bill = await createBill(server, contract, { period: '2026-05' });
  return { token: user.token, params, year: '2026', billId: bill.id };
}

/** Calls the query directly, since HTTP requests need not arrive in one turn of the event loop. */
async function listBillIds({ services }: TestServer, { token, params, year }) {
  const credentials = { services, tokenHash: hashToken(token), now: services.clock.now(), params };
  const { bills } = await yearOfBillsQuery.execute(credentials, { year });
  return bills.map(([id]) => id);
}

test('concurrent reads share one statement', async ({ server }) => {
  const callers = [await createCaller(server), await createCaller(server)];
  const query = vi.spyOn(server.services.pool, 'query');

  await Promise.all(callers.map((caller) => listBillIds(server, caller)));

  expect(query).toHaveBeenCalledOnce();
});

test('each of 20 concurrent callers gets their own bills', async ({ server }) => {
  const callers = await Array.fromAsync({ length: 20 }, () => createCaller(server));

  const billIds = await Promise.all(callers.map((caller) => listBillIds(server, caller)));

  expect(billIds).toEqual(callers.map((caller) => [caller.billId]));
});

test('each read of a batch has its own parameters', async ({ server }) => {
  const caller = await createCaller(server);

  const billIds = await Promise.all([
    listBillIds(server, { ...caller, year: '2025' }),
    listBillIds(server, caller),
  ]);

  expect(billIds).toEqual([[], [caller.billId]]);
});

test('each read of a batch is authorized on its own', async ({ server }) => {
  const owner = await createCaller(server);
  const stranger = await createCaller(server);

  const results = await Promise.allSettled([
    listBillIds(server, { ...owner, token: 'unknown-token' }),
    listBillIds(server, { ...owner, token: stranger.token }),
    listBillIds(server, owner),
  ]);

  expect(results).toMatchObject([
    { reason: { problem: { code: 'unauthenticated' } } },
    { reason: { problem: { code: 'notLinked' } } },
    { value: [owner.billId] },
  ]);
});
