import { expect } from 'vitest';
import { createAppUser, prepareSignUp, verifyPhone, newAccount } from '../../support/accounts.ts';
import { createUser } from '../../support/factories.ts';
import { createTerms } from '../../support/notices.ts';
import { advanceClock } from '../../support/payments.ts';
import { test } from '../../support/server-test.ts';

test('sign-up stores the password as an argon2id hash', async ({ server }) => {
  await createAppUser(server);

  const user = await server.db.selectFrom('users').select('passwordHash').executeTakeFirstOrThrow();
  expect(user.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

test('sign-up records the agreed versions of the terms and the age declaration', async ({
  server,
}) => {
  await createTerms(server);
  await createAppUser(server);

  const consents = await server.db
    .selectFrom('consents')
    .innerJoin('terms', 'terms.id', 'consents.termsId')
    .innerJoin('users', 'users.id', 'consents.userId')
    .select(['kind', 'version', 'ageConfirmedAt'])
    .orderBy('kind')
    .execute();
  expect(consents).toEqual([
    { kind: 'service', version: 2, ageConfirmedAt: expect.any(Date) },
    { kind: 'privacy', version: 2, ageConfirmedAt: expect.any(Date) },
  ]);
});

test.for([
  { change: { isAtLeast14: false }, code: 'ageNotConfirmed' },
  { change: { agreedTermsIds: [] }, code: 'termsOutdated' },
  { change: { loginId: '홍길동' }, code: 'loginIdInvalid' },
  { change: { password: 'x7#kq2z' }, code: 'passwordTooShort' },
  { change: { password: 'Qwer1234' }, code: 'passwordTooCommon' },
  { change: { password: '87654321' }, code: 'passwordTooCommon' },
  { change: { password: '12341234' }, code: 'passwordTooCommon' },
  { change: { loginId: 'gildong54', password: 'gildong54' }, code: 'passwordTooCommon' },
])('sign-up with $change is refused as $code', async ({ change, code }, { server }) => {
  const body = { ...(await prepareSignUp(server)), ...change };

  await expect(server.api('POST /auth/signup', { body })).rejects.toMatchObject({ code });
});

test('consent to a superseded version is refused', async ({ server }) => {
  const body = await prepareSignUp(server);

  await createTerms(server);

  await expect(server.api('POST /auth/signup', { body })).rejects.toMatchObject({
    code: 'termsOutdated',
  });
});

test('sign-up is closed until the terms are published', async ({ server }) => {
  const phoneToken = await verifyPhone(server, 'signUp');
  const body = { ...newAccount, phoneToken, isAtLeast14: true, agreedTermsIds: [] };

  await expect(server.api('POST /auth/signup', { body })).rejects.toMatchObject({
    code: 'termsNotPublished',
  });
});

test('an ID that is known from the website is refused in any letter case', async ({ server }) => {
  await createUser(server, { loginId: 'GilDong' });

  await expect(createAppUser(server)).rejects.toMatchObject({
    code: 'loginIdTaken',
    field: 'loginId',
  });
});

test('a refused ID does not use up the phone token', async ({ server }) => {
  await createAppUser(server);
  const body = await prepareSignUp(server);
  await expect(server.api('POST /auth/signup', { body })).rejects.toMatchObject({
    code: 'loginIdTaken',
  });

  const retry = server.api('POST /auth/signup', { body: { ...body, loginId: 'gildong2' } });

  await expect(retry).resolves.toHaveProperty('token');
});

test('a phone token creates one account', async ({ server }) => {
  const body = await prepareSignUp(server);

  await Promise.allSettled(
    ['first', 'second', 'third'].map((loginId) =>
      server.api('POST /auth/signup', { body: { ...body, loginId } }),
    ),
  );

  expect(await server.db.selectFrom('users').select('id').execute()).toHaveLength(1);
});

test('a phone token is bound to its purpose', async ({ server }) => {
  const body = {
    ...(await prepareSignUp(server)),
    phoneToken: await verifyPhone(server, 'recovery'),
  };

  await expect(server.api('POST /auth/signup', { body })).rejects.toMatchObject({
    code: 'phoneTokenInvalid',
  });
});

test('a phone token expires after 30 minutes', async ({ server }) => {
  const body = await prepareSignUp(server);

  advanceClock(server, 30);

  await expect(server.api('POST /auth/signup', { body })).rejects.toMatchObject({
    code: 'phoneTokenInvalid',
  });
});
