import { expect } from 'vitest';
import { createBill, createHousehold } from '../../support/factories.ts';
import { test } from '../../support/server-test.ts';
import type { TestServer } from '../../support/test-server.ts';

const plan = {
  amountKrw: 259_290,
  instalmentCount: 3,
  paymentDay: 25,
  body: '병원비가 많이 들었어요.',
} as const;

async function pledgeInstalments(server: TestServer, overrides: object = {}) {
  const { api, params, contract } = await createHousehold(server);
  await createBill(server, contract, { amountKrw: 259_290 });
  return api('POST /customers/:no/requests', {
    params,
    body: { kind: 'instalment', hasPledged: true, ...plan, ...overrides },
  });
}

test('a pledge records the plan that the customer agreed to', async ({ server }) => {
  expect(await pledgeInstalments(server)).toMatchObject({ ...plan, state: 'received' });
});

test.for([
  [{ amountKrw: 259_300 }, { code: 'instalmentExceedsOwed', field: 'amountKrw' }],
  [{ amountKrw: 0 }, { code: 'requestAmountInvalid', field: 'amountKrw' }],
  [{ hasPledged: false }, { code: 'pledgeRequired', field: 'hasPledged' }],
] as const)('a pledge with %j is refused with %j', async ([overrides, expected], { server }) => {
  await expect(pledgeInstalments(server, overrides)).rejects.toMatchObject(expected);
});
