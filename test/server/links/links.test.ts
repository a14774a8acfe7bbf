import { expect } from 'vitest';
import {
  createBill,
  createContract,
  createHousehold,
  createUser,
} from '../../support/factories.ts';
import { test } from '../../support/server-test.ts';

function linkNumber({ api }, { customerNo, payerName }) {
  return api('POST /links', { body: { customerNo, payerName } });
}

test('a number and a name are matched as people type them', async ({ server }) => {
  await createContract(server, { customerNo: '0012345678' });

  const link = await linkNumber(await createUser(server), {
    customerNo: '0012-345 678',
    payerName: '홍 길동'.normalize('NFD'),
  });

  expect(link).toMatchObject({ customerNo: '0012345678', payerName: '홍길동', isDefault: true });
});

test.for([{ payerName: '홍길순' }, { customerNo: '9999999999' }])(
  '%j gets the mismatch error',
  async (mistake, { server }) => {
    const attempt = linkNumber(await createUser(server), {
      ...(await createContract(server)),
      ...mistake,
    });

    await expect(attempt).rejects.toMatchObject({
      code: 'linkMismatch',
      message: 'Customer number and name do not match.',
    });
  },
);

test('after five mismatches an account waits for the hour to end', async ({ server }) => {
  const contract = await createContract(server);
  const user = await createUser(server);
  await Promise.allSettled(
    Array.from({ length: 5 }, () => linkNumber(user, { ...contract, payerName: '김철수' })),
  );

  await expect(linkNumber(user, contract)).rejects.toMatchObject({ code: 'rateLimited' });
  server.setSeoulTime('2026-06-16T11:05');
  await expect(linkNumber(user, contract)).resolves.toMatchObject({
    customerNo: contract.customerNo,
  });
});

test('concurrent requests never link a sixth number', async ({ server }) => {
  server.services.settings.limits.linkAttemptsPerHour = 100;
  const user = await createUser(server);
  const contracts = await Promise.all(Array.from({ length: 9 }, () => createContract(server)));

  const results = await Promise.allSettled(contracts.map((contract) => linkNumber(user, contract)));

  expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(
    Array(4).fill('linkLimitReached'),
  );
  expect((await user.api('GET /links')).items).toHaveLength(5);
});

test('a number is linked once for each user', async ({ server }) => {
  const { user, contract } = await createHousehold(server);

  await expect(linkNumber(user, contract)).rejects.toMatchObject({ code: 'alreadyLinked' });
});

test('removing the default number makes another the default', async ({ server }) => {
  const user = await createUser(server);
  const first = await linkNumber(user, await createContract(server));
  const second = await linkNumber(user, await createContract(server));

  await user.api('DELETE /links/:no', { params: { no: first.customerNo } });

  expect((await user.api('GET /links')).items).toEqual([{ ...second, isDefault: true }]);
});

test('a removal that is retried after a lost reply succeeds', async ({ server }) => {
  const { api, params } = await createHousehold(server);
  const request = { params, idempotencyKey: 'removal-1' };
  await api('DELETE /links/:no', request);

  await expect(api('DELETE /links/:no', request)).resolves.toEqual({});
});

test("a former tenant's name links their own contract, not the newcomer's", async ({ server }) => {
  const former = await createContract(server, { endsOn: '2026-03-31' });
  const current = await createContract(server, {
    customerNo: former.customerNo,
    payerName: '김철수',
    startsOn: '2026-04-01',
  });
  await createBill(server, former, { id: 'former', period: '2026-03' });
  await createBill(server, current, { id: 'current' });
  const user = await createUser(server);

  await linkNumber(user, former);

  const { items } = await user.api('GET /customers/:no/bills', {
    params: { no: former.customerNo },
    query: { year: 2026 },
  });
  expect(items.map((bill) => bill.id)).toEqual(['former']);
});

test('those already linked are told who joined, by a masked name', async ({ server }) => {
  const { user, contract } = await createHousehold(server);

  await linkNumber(await createUser(server, { name: '김영희' }), contract);
  await server.runDueWork();

  expect(server.inbox).toMatchObject([{ to: user.phone, text: expect.stringContaining('김*희') }]);
});

test('an account can link at most 20 times a day', async ({ server }) => {
  const contract = await createContract(server);
  const user = await createUser(server);
  for (let count = 0; count < 20; count++) {
    await linkNumber(user, contract);
    await user.api('DELETE /links/:no', { params: { no: contract.customerNo } });
  }

  await expect(linkNumber(user, contract)).rejects.toMatchObject({ code: 'rateLimited' });
});

test('the account names its default number', async ({ server }) => {
  const { api, params } = await createHousehold(server);

  await api('PUT /links/:no/default', { params });

  expect((await api('GET /me')).defaultCustomerNo).toBe(params.no);
});
