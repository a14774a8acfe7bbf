import { getSeoulInstant } from '@city-gas/rules/calendar';
import { expect } from 'vitest';
import {
  createBill,
  createContract,
  createHousehold,
  createLink,
  createOfficeClient,
} from '../../support/factories.ts';
import { test } from '../../support/server-test.ts';
import { TODAY } from '../../support/test-server.ts';

test("each of a number's contracts shows only its own records", async ({ server }) => {
  const office = await createOfficeClient(server, 'billing');
  const { contract: leaver, params } = await createHousehold(server, { endsOn: '2026-03-31' });
  await createContract(server, {
    customerNo: params.no,
    payerName: '이새롬',
    startsOn: '2026-04-01',
  });
  const bill = await createBill(server, leaver, { period: '2026-03' });

  const current = await office('GET /office/customers/:no', { params, query: {} });
  const former = await office('GET /office/customers/:no', {
    params,
    query: { contractId: String(leaver.id) },
  });

  expect(current).toMatchObject({
    contract: { payerName: '이새롬' },
    money: { bills: [] },
    links: [],
  });
  expect(former).toMatchObject({
    contract: { hasEnded: true },
    money: { bills: [{ id: bill.id }] },
    links: [{ userName: '홍길동' }],
  });
});

test('a contract of another number is not found', async ({ server }) => {
  const office = await createOfficeClient(server, 'billing');
  const { params } = await createHousehold(server);
  const otherContract = await createContract(server);

  const customer = office('GET /office/customers/:no', {
    params,
    query: { contractId: String(otherContract.id) },
  });

  await expect(customer).rejects.toMatchObject({ code: 'notFound' });
});

test('credit on one bill does not reduce what another owes', async ({ server }) => {
  const office = await createOfficeClient(server, 'billing');
  const { contract, params } = await createHousehold(server);
  await createBill(server, contract, { amountKrw: 10_000, paidKrw: 12_000 });
  await createBill(server, contract, { amountKrw: 30_000, paidKrw: 5000 });

  const { money } = await office('GET /office/customers/:no', { params, query: {} });

  expect(money).toMatchObject({ owedKrw: 25_000, creditKrw: 2000 });
});

test('a corrected bill shows its earlier values', async ({ server }) => {
  const office = await createOfficeClient(server, 'billing');
  const { contract, params } = await createHousehold(server);
  const { id, period, dueDate } = await createBill(server, contract, { amountKrw: 38_120 });
  await server.db
    .insertInto('billRevisions')
    .values({
      billId: id,
      period,
      dueDate,
      usageM3: '50.5',
      amountKrw: 45_000,
      replacedAt: getSeoulInstant(TODAY),
    })
    .execute();

  const { money } = await office('GET /office/customers/:no', { params, query: {} });

  expect(money?.bills).toMatchObject([
    { amountKrw: 38_120, revisions: [{ amountKrw: 45_000, usageM3: 50.5 }] },
  ]);
});

test('the safety role sees no bills or payments', async ({ server }) => {
  const office = await createOfficeClient(server, 'safety');
  const { contract, params } = await createHousehold(server);
  await createBill(server, contract);

  expect(await office('GET /office/customers/:no', { params, query: {} })).toMatchObject({
    money: null,
  });
});

test("a linked user's messages about another number are left out", async ({ server }) => {
  const office = await createOfficeClient(server, 'billing');
  const { contract, user, params } = await createHousehold(server);
  const otherContract = await createContract(server);
  await createLink(server, user, otherContract);
  const message = { type: 'billIssued', userId: user.id, createdAt: getSeoulInstant(TODAY) };
  await server.db
    .insertInto('messages')
    .values([
      {
        ...message,
        refId: 'a',
        contractId: contract.id,
        state: 'sent',
        messengerStatus: 'failed',
        smsStatus: 'delivered',
      },
      { ...message, refId: 'b', contractId: otherContract.id },
    ])
    .execute();

  const { messages } = await office('GET /office/customers/:no', { params, query: {} });

  expect(messages).toMatchObject([
    { state: 'sent', push: null, messenger: 'failed', sms: 'delivered' },
  ]);
});

test("only a contract's own messages stay on its page after the recipient unlinks", async ({
  server,
}) => {
  const office = await createOfficeClient(server, 'billing');
  const { contract, user, params } = await createHousehold(server);
  const message = { refId: 'a', userId: user.id, createdAt: getSeoulInstant(TODAY) };
  await server.db
    .insertInto('messages')
    .values([
      { ...message, type: 'billIssued', contractId: contract.id },
      { ...message, type: 'paymentRefunded', contractId: null },
    ])
    .execute();
  const linked = await office('GET /office/customers/:no', { params, query: {} });

  await office('DELETE /office/links/:id', { params: { id: linked.links[0].id } });

  const unlinked = await office('GET /office/customers/:no', { params, query: {} });
  expect(linked.messages).toHaveLength(2);
  expect(unlinked.messages).toMatchObject([{ type: 'billIssued', userName: '홍길동' }]);
});
