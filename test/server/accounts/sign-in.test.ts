import { expect } from 'vitest';
import { createAppUser, signIn } from '../../support/accounts.ts';
import { createUser } from '../../support/factories.ts';
import { advanceClock } from '../../support/payments.ts';
import { test } from '../../support/server-test.ts';
import type { TestServer } from '../../support/test-server.ts';

/** Returns the error code of each attempt. */
function failSignIns(server: TestServer, loginIds: string[]) {
  return Promise.all(
    loginIds.map((loginId) =>
      signIn(server, { loginId, password: 'incorrect' }).catch((error) => error.code),
    ),
  );
}

test('a website account signs in, and its password is not stored', async ({ server }) => {
  const account = { loginId: 'WebUser', password: 'secret', name: '김순자', phone: '01000005678' };
  server.standIns.authService.addAccount(account);

  const api = await signIn(server, account);

  expect(await api('GET /me')).toMatchObject({
    source: 'website',
    name: '김순자',
    phone: account.phone,
  });
  expect(await server.db.selectFrom('users').select('passwordHash').execute()).toEqual([
    { passwordHash: null },
  ]);
});

test('an app account signs in whatever the letter case of its ID', async ({ server }) => {
  const user = await createAppUser(server);

  const api = await signIn(server, { ...user, loginId: ' GilDong ' });

  expect(await api('GET /me')).toMatchObject({ id: user.id });
});

test('an unknown ID and an incorrect password get the same refusal', async ({ server }) => {
  const user = await createAppUser(server);

  const codes = await failSignIns(server, [user.loginId, 'unknown']);

  expect(codes).toEqual(['credentialsIncorrect', 'credentialsIncorrect']);
});

test('two people who share an ID each reach their own account', async ({ server }) => {
  const appUser = await createAppUser(server);
  const websiteUser = { loginId: appUser.loginId, password: 'secret', name: '김순자', phone: null };
  server.standIns.authService.addAccount(websiteUser);

  const websiteApi = await signIn(server, websiteUser);
  const appApi = await signIn(server, appUser);

  expect(await websiteApi('GET /me')).toMatchObject({ source: 'website', name: '김순자' });
  expect(await appApi('GET /me')).toMatchObject({ source: 'app', name: appUser.name });
});

test('a website outage is a retryable error that locks nobody out', async ({ server }) => {
  const user = await createUser(server);
  server.standIns.authService.faultMode = 'failing';
  for (let attempt = 0; attempt < 11; attempt++) {
    await expect(signIn(server, user)).rejects.toMatchObject({ code: 'serviceUnavailable' });
  }
});

test('an app account signs in during a website outage', async ({ server }) => {
  const user = await createAppUser(server);
  server.standIns.authService.faultMode = 'failing';

  await expect(signIn(server, user)).resolves.toBeDefined();
});

test('guesses at an app password are limited during a website outage too', async ({ server }) => {
  const user = await createAppUser(server);
  server.standIns.authService.faultMode = 'failing';

  expect(await failSignIns(server, Array(11).fill(user.loginId))).toContain('rateLimited');
});

test('ten failures block an ID for a quarter of an hour', async ({ server }) => {
  const user = await createUser(server);
  await failSignIns(server, Array(10).fill(user.loginId));

  await expect(signIn(server, user)).rejects.toMatchObject({ code: 'rateLimited' });
  advanceClock(server, 15);
  await expect(signIn(server, user)).resolves.toBeDefined();
});

test('one address gets 300 failures across all IDs', async ({ server }) => {
  const codes = await failSignIns(
    server,
    Array.from({ length: 301 }, (_, index) => `id${index}`),
  );

  expect(codes.filter((code) => code === 'rateLimited')).toHaveLength(1);
});

test('successful sign-ins are not limited', async ({ server }) => {
  const user = await createUser(server);
  for (let attempt = 0; attempt < 11; attempt++) {
    await expect(signIn(server, user)).resolves.toBeDefined();
  }
});

test('signing out revokes that token alone', async ({ server }) => {
  const user = await createUser(server);
  const secondDevice = await signIn(server, user);

  await secondDevice('POST /auth/logout');

  await expect(secondDevice('GET /me')).rejects.toMatchObject({ code: 'unauthenticated' });
  await expect(user.api('GET /me')).resolves.toBeDefined();
});

test('a token expires after 90 days', async ({ server }) => {
  const api = await signIn(server, await createUser(server));

  advanceClock(server, 90 * 24 * 60);

  await expect(api('GET /me')).rejects.toMatchObject({ code: 'unauthenticated' });
});
