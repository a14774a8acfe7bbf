import { expect } from 'vitest';
import { createAppUser, newAccount, signIn, verifyPhone } from '../../support/accounts.ts';
import { createUser } from '../../support/factories.ts';
import { test } from '../../support/server-test.ts';
import type { TestServer } from '../../support/test-server.ts';

const NEW_PASSWORD = 'yellow gas pipe';

async function findAccounts(server: TestServer, name: string) {
  const phoneToken = await verifyPhone(server, 'recovery');
  const { items } = await server.api('POST /auth/recovery/accounts', {
    body: { phoneToken, name },
  });
  return items;
}

async function resetPassword(server: TestServer, loginId: string, phone = newAccount.phone) {
  const phoneToken = await verifyPhone(server, 'recovery', phone);
  return server.api('POST /auth/recovery/password', {
    body: { phoneToken, loginId, newPassword: NEW_PASSWORD },
  });
}

test('the holder of a phone finds their app and website IDs', async ({ server }) => {
  const appUser = await createAppUser(server);
  const websiteUser = await createUser(server, { phone: appUser.phone });

  expect(await findAccounts(server, '홍 길동')).toEqual([
    { source: 'app', loginId: appUser.loginId },
    { source: 'website', loginId: websiteUser.loginId },
  ]);
});

test("the next holder of a phone number does not learn the previous holder's ID", async ({
  server,
}) => {
  await createAppUser(server);

  expect(await findAccounts(server, '김철수')).toEqual([]);
});

test('a reset replaces the password', async ({ server }) => {
  const user = await createAppUser(server);

  await resetPassword(server, user.loginId);

  await expect(signIn(server, user)).rejects.toMatchObject({ code: 'credentialsIncorrect' });
  await expect(signIn(server, { ...user, password: NEW_PASSWORD })).resolves.toBeDefined();
});

test('a reset signs out every device', async ({ server }) => {
  const user = await createAppUser(server);

  await resetPassword(server, user.loginId);

  await expect(user.api('GET /me')).rejects.toMatchObject({ code: 'unauthenticated' });
});

test("a verified phone cannot reset another phone's account", async ({ server }) => {
  const user = await createAppUser(server);

  await expect(resetPassword(server, user.loginId, '01000009999')).rejects.toMatchObject({
    code: 'notFound',
  });
});

test('a website account is sent to the website to reset', async ({ server }) => {
  const user = await createUser(server, { phone: newAccount.phone });

  await expect(resetPassword(server, user.loginId)).rejects.toMatchObject({
    code: 'passwordManagedByWebsite',
  });
});

async function createResetSender(server: TestServer) {
  const phoneToken = await verifyPhone(server, 'recovery');
  return (loginId: string, newPassword = NEW_PASSWORD) =>
    server.api('POST /auth/recovery/password', { body: { phoneToken, loginId, newPassword } });
}

test('ten wrong IDs block resets for the phone, even with a new code', async ({ server }) => {
  const user = await createAppUser(server);
  const sendReset = await createResetSender(server);
  for (let attempt = 0; attempt < 10; attempt++) {
    await expect(sendReset(`guess${attempt}`)).rejects.toMatchObject({ code: 'notFound' });
  }

  await expect(resetPassword(server, user.loginId)).rejects.toMatchObject({ code: 'rateLimited' });
});

test('refused new passwords do not block a reset', async ({ server }) => {
  const { loginId } = await createAppUser(server);
  const sendReset = await createResetSender(server);
  for (let attempt = 0; attempt < 10; attempt++) {
    await expect(sendReset(loginId, 'password')).rejects.toMatchObject({ field: 'newPassword' });
  }

  await expect(sendReset(loginId)).resolves.toHaveProperty('token');
});
