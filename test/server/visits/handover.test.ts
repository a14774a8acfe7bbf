import { expect } from 'vitest';
import { createMandate } from '../../support/auto-debit.ts';
import {
  createBill,
  createContract,
  createHousehold,
  createLink,
  createUser,
} from '../../support/factories.ts';
import { test } from '../../support/server-test.ts';
import { type TestServer, TODAY } from '../../support/test-server.ts';
import {
  createCentre,
  createVisit,
  decideVisit,
  safetyCheckBooking,
} from '../../support/visits.ts';

const confirmedToday = { state: 'confirmed', date: TODAY } as const;
const completion = { state: 'done', version: 1, handoverReading: 1339 } as const;

async function completeMoveIn(
  server: TestServer,
  user: { id: string },
  details: { customerNo: string; shouldEndPrevious?: boolean },
) {
  const visit = await createVisit(server, { ...confirmedToday, type: 'moveIn', userId: user.id });
  return decideVisit(server, visit, { ...completion, payerName: '이새봄', ...details });
}

test('booking a move-out does not end the contract', async ({ server }) => {
  await createCentre(server);
  const { api, params } = await createHousehold(server);

  await api('POST /customers/:no/visits', {
    params,
    body: { ...safetyCheckBooking, type: 'moveOut' },
  });

  expect((await api('GET /links')).items).toMatchObject([{ endsOn: null }]);
});

test('completing a move-out ends the contract on the day of the visit', async ({ server }) => {
  const { api, contract } = await createHousehold(server);
  const visit = await createVisit(server, {
    ...confirmedToday,
    type: 'moveOut',
    contractId: contract.id,
  });
  server.setSeoulTime('2026-06-17T09:00');

  await decideVisit(server, visit, completion);

  expect((await api('GET /links')).items).toMatchObject([{ endsOn: TODAY }]);
});

test('completing a move-out ends auto-debit', async ({ server }) => {
  const contract = await createContract(server);
  await createMandate(server, contract);
  const visit = await createVisit(server, {
    ...confirmedToday,
    type: 'moveOut',
    contractId: contract.id,
  });

  await decideVisit(server, visit, completion);

  expect(await server.db.selectFrom('autoDebits').select('state').execute()).toEqual([
    { state: 'cancelled' },
  ]);
});

test("completing a move-in ends the previous tenant's auto-debit", async ({ server }) => {
  const contract = await createContract(server);
  await createMandate(server, contract);

  await completeMoveIn(server, await createUser(server), {
    customerNo: contract.customerNo,
    shouldEndPrevious: true,
  });

  expect(await server.db.selectFrom('autoDebits').select('state').execute()).toEqual([
    { state: 'cancelled' },
  ]);
});

test('a move cannot be completed without the handover reading', async ({ server }) => {
  const contract = await createContract(server);
  const visit = await createVisit(server, {
    ...confirmedToday,
    type: 'moveOut',
    contractId: contract.id,
  });

  const decision = decideVisit(server, visit, { state: 'done', version: 1 });

  await expect(decision).rejects.toMatchObject({ code: 'required', field: 'handoverReading' });
});

test('a visit after the end of its contract is cancelled', async ({ server }) => {
  await createCentre(server);
  const { api, contract } = await createHousehold(server, { endsOn: TODAY });
  await createVisit(server, { type: 'supplyStop', contractId: contract.id });

  await server.runDueWork();

  expect((await api('GET /visits')).items).toMatchObject([{ state: 'cancelled' }]);
});

test('completing a move-in opens a contract and links its customer', async ({ server }) => {
  const { customerNo } = await createContract(server, { endsOn: TODAY });
  const newcomer = await createUser(server);

  await completeMoveIn(server, newcomer, { customerNo });

  expect((await newcomer.api('GET /links')).items).toMatchObject([
    { customerNo, payerName: '이새봄', endsOn: null },
  ]);
});

test("the leaver and the newcomer do not see each other's visits", async ({ server }) => {
  await createCentre(server);
  const leaver = await createHousehold(server, { endsOn: TODAY });
  await createVisit(server, { type: 'moveOut', state: 'done', contractId: leaver.contract.id });
  const newcomer = await createUser(server);

  await completeMoveIn(server, newcomer, { customerNo: leaver.params.no });

  expect((await leaver.api('GET /visits')).items).toMatchObject([{ type: 'moveOut' }]);
  expect((await newcomer.api('GET /visits')).items).toMatchObject([{ type: 'moveIn' }]);
});

test("a move-in on a number with another payer's open contract is refused", async ({ server }) => {
  const { customerNo } = await createContract(server);

  const decision = completeMoveIn(server, await createUser(server), { customerNo });

  await expect(decision).rejects.toMatchObject({ code: 'contractOverlaps', field: 'customerNo' });
});

test('staff can end the contract of a tenant who left without a move-out', async ({ server }) => {
  const leaver = await createHousehold(server);

  await completeMoveIn(server, await createUser(server), {
    customerNo: leaver.params.no,
    shouldEndPrevious: true,
  });

  expect((await leaver.api('GET /links')).items).toMatchObject([{ endsOn: TODAY }]);
});

test('a move-in by an account with five links is completed without a link', async ({ server }) => {
  const user = await createUser(server);
  for (let count = 0; count < 5; count++)
    await createLink(server, user, await createContract(server));

  const visit = await completeMoveIn(server, user, { customerNo: '0012345678' });

  expect(visit).toMatchObject({ state: 'done', customerNo: '0012345678', isContactLinked: false });
});

test("a link to the number's settled previous contract moves to the new one", async ({
  server,
}) => {
  const { api, user, params } = await createHousehold(server, { endsOn: '2026-05-31' });

  await completeMoveIn(server, user, { customerNo: params.no });

  expect((await api('GET /links')).items).toMatchObject([{ payerName: '이새봄', endsOn: null }]);
});

test("a link to the number's previous contract stays while it has a debt", async ({ server }) => {
  const { api, user, params, contract } = await createHousehold(server, { endsOn: '2026-05-31' });
  await createBill(server, contract);

  await completeMoveIn(server, user, { customerNo: params.no });

  expect((await api('GET /links')).items).toMatchObject([{ endsOn: '2026-05-31' }]);
});
