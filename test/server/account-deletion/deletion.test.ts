import { sql } from 'kysely';
import { expect } from 'vitest';
import { createAppUser, signIn } from '../../support/accounts.ts';
import { createMandate } from '../../support/auto-debit.ts';
import { createHousehold, createUser } from '../../support/factories.ts';
import { createPendingPayment, decideAtGateway } from '../../support/payments.ts';
import { test } from '../../support/server-test.ts';
import type { TestServer } from '../../support/test-server.ts';
import { createVisit } from '../../support/visits.ts';

function deleteAccount({ api, password }: { api: TestServer['api']; password: string }) {
  return api('POST /me/deletion', { body: { password } });
}

test('a deleted account has no valid token and cannot sign in', async ({ server }) => {
  const user = await createAppUser(server);

  await deleteAccount(user);

  await expect(user.api('GET /me')).rejects.toMatchObject({ code: 'unauthenticated' });
  await expect(signIn(server, user)).rejects.toMatchObject({ code: 'credentialsIncorrect' });
});

test('a website account that signs in again starts with no links', async ({ server }) => {
  const { user } = await createHousehold(server);
  await deleteAccount(user);

  const api = await signIn(server, user);

  expect(await api('GET /links')).toEqual({ items: [] });
});

test('deletion needs the password', async ({ server }) => {
  const user = await createUser(server);

  await expect(deleteAccount({ ...user, password: 'incorrect' })).rejects.toMatchObject({
    code: 'passwordIncorrect',
  });
});

test('a pending payment blocks deletion', async ({ server }) => {
  const { user } = await createPendingPayment(server);

  await expect(deleteAccount(user)).rejects.toMatchObject({ code: 'deletionBlockedByPayment' });
});

test('an approved payment is kept without its payer', async ({ server }) => {
  const { user, payment } = await createPendingPayment(server);
  await decideAtGateway(server, payment, 'approve');

  await deleteAccount(user);

  expect(await server.db.selectFrom('payments').select(['status', 'userId']).execute()).toEqual([
    { status: 'approved', userId: null },
  ]);
});

test('an upcoming visit blocks deletion', async ({ server }) => {
  const { user, contract } = await createHousehold(server);
  await createVisit(server, { userId: user.id, contractId: contract.id });

  await expect(deleteAccount(user)).rejects.toMatchObject({ code: 'deletionBlockedByVisit' });
});

test('an active mandate continues, with its evidence of consent', async ({ server }) => {
  const { user, contract } = await createHousehold(server);
  await createMandate(server, contract, { userId: user.id });

  await deleteAccount(user);

  expect(await server.db.selectFrom('autoDebits').selectAll().execute()).toMatchObject([
    { state: 'active', userId: null, applicantName: '홍길동' },
  ]);
});

test('every foreign key to users or sessions is indexed and yields to a deletion', async ({
  server,
}) => {
  const { rows } = await sql`
    select conname from pg_constraint
    where contype = 'f' and confrelid in ('users'::regclass, 'sessions'::regclass) and (
      confdeltype not in ('c', 'n')
      or not exists (select from pg_index where indrelid = conrelid and indkey[0] = conkey[1])
    )`.execute(server.db);

  expect(rows).toEqual([]);
});
