import { expect } from 'vitest';
import { createMandate } from '../../support/auto-debit.ts';
import { createContract, createHousehold, createOfficeClient } from '../../support/factories.ts';
import { createTerms } from '../../support/notices.ts';
import { test } from '../../support/server-test.ts';
import type { TestServer } from '../../support/test-server.ts';

async function prepareApplication(server: TestServer) {
  const { autoDebit: agreedTermsId } = await createTerms(server);
  return {
    bank: '034',
    accountNo: '123-456-7890123',
    holderName: '홍길동',
    birthDate: '19540315',
    agreedTermsId,
  } as const;
}

test('the household sees an application with the account and holder masked', async ({ server }) => {
  const { api, params } = await createHousehold(server);

  await api('POST /customers/:no/auto-debit', { params, body: await prepareApplication(server) });

  const { mandate } = await api('GET /customers/:no/auto-debit', { params });
  expect(mandate).toMatchObject({
    state: 'applied',
    accountMasked: '****0123',
    holderName: '홍*동',
  });
  expect(JSON.stringify(mandate)).not.toMatch(/1234567890123|1954-03-15/);
});

test('the account number and birth date are encrypted at rest', async ({ server }) => {
  const { api, params } = await createHousehold(server);

  await api('POST /customers/:no/auto-debit', { params, body: await prepareApplication(server) });

  const row = await server.db.selectFrom('autoDebits').selectAll().executeTakeFirstOrThrow();
  expect(Object.values(row).map(String).join()).not.toMatch(/1234567890123|1954-03-15/);
});

test('billing staff see the full account and the evidence of consent', async ({ server }) => {
  const { api, params } = await createHousehold(server);
  const { id } = await api('POST /customers/:no/auto-debit', {
    params,
    body: await prepareApplication(server),
  });
  const office = await createOfficeClient(server, 'billing');

  expect(await office('GET /office/auto-debits/:id', { params: { id } })).toMatchObject({
    accountNo: '1234567890123',
    birthDate: '1954-03-15',
    applicantName: '홍길동',
    applicantIp: '127.0.0.1',
    termsVersion: 1,
  });
});

test.for([
  { change: { accountNo: '123456789' }, code: 'accountNoInvalid' },
  { change: { birthDate: '20260617' }, code: 'birthDateInvalid' },
  { change: { agreedTermsId: '00000000-0000-0000-0000-000000000000' }, code: 'termsOutdated' },
])('an application with $change is refused as $code', async ({ change, code }, { server }) => {
  const { api, params } = await createHousehold(server);
  const body = { ...(await prepareApplication(server)), ...change };

  await expect(api('POST /customers/:no/auto-debit', { params, body })).rejects.toMatchObject({
    code,
  });
});

test('concurrent applications leave one mandate', async ({ server }) => {
  const { api, params } = await createHousehold(server);
  const body = await prepareApplication(server);

  const results = await Promise.allSettled(
    [1, 2].map(() => api('POST /customers/:no/auto-debit', { params, body })),
  );

  expect(results.filter((result) => result.status === 'rejected')).toMatchObject([
    { reason: { code: 'autoDebitExists' } },
  ]);
});

test('a customer can apply again after a rejection', async ({ server }) => {
  const { api, params, contract } = await createHousehold(server);
  await createMandate(server, contract, { state: 'rejected', rejectionReason: 'noSuchAccount' });

  const mandate = await api('POST /customers/:no/auto-debit', {
    params,
    body: await prepareApplication(server),
  });

  expect(mandate.state).toBe('applied');
});

test('an ended contract cannot apply', async ({ server }) => {
  const { api, params } = await createHousehold(server, { endsOn: '2026-05-31' });

  const application = api('POST /customers/:no/auto-debit', {
    params,
    body: await prepareApplication(server),
  });

  await expect(application).rejects.toMatchObject({ code: 'contractEnded' });
});

test("the next tenant does not see the previous tenant's mandate", async ({ server }) => {
  const previousContract = await createContract(server, { endsOn: '2026-05-31' });
  await createMandate(server, previousContract);
  const { api, params } = await createHousehold(server, {
    customerNo: previousContract.customerNo,
    startsOn: '2026-06-01',
  });

  expect(await api('GET /customers/:no/auto-debit', { params })).toMatchObject({ mandate: null });
});

test('an application cannot be cancelled before it is active', async ({ server }) => {
  const { api, params, contract } = await createHousehold(server);
  await createMandate(server, contract, { state: 'applied' });

  await expect(api('DELETE /customers/:no/auto-debit', { params })).rejects.toMatchObject({
    code: 'autoDebitNotActive',
  });
});

test('an ended mandate is deleted after five years, and a live one is not', async ({ server }) => {
  const contract = await createContract(server);
  await createMandate(server, contract, { state: 'cancelled', updatedAt: new Date('2021-06-01') });
  await createMandate(server, contract, { state: 'active', updatedAt: new Date('2021-06-01') });

  await server.runDueWork();

  expect(await server.db.selectFrom('autoDebits').select('state').execute()).toEqual([
    { state: 'active' },
  ]);
});
