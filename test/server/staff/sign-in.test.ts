import { expect } from 'vitest';
import { test } from '../../support/server-test.ts';
import { createCookieClient, createStaffMember, generateTotpCode } from '../../support/staff.ts';
import type { TestServer } from '../../support/test-server.ts';

type Credentials = { loginId: string; password: string; code: string };

const signIn = (server: TestServer, body: Credentials) =>
  server.api('POST /office/session', { body });

async function getSessionCookie(server: TestServer, credentials: Credentials, headers = {}) {
  const response = await server.app.inject({
    method: 'POST',
    url: '/office/session',
    headers,
    body: credentials,
  });
  const [cookie] = response.cookies;
  if (!cookie) throw new Error(`Sign-in set no cookie: ${response.body}`);
  return cookie;
}

test('a password and a TOTP code start a session', async ({ server }) => {
  const member = await createStaffMember(server, 'billing');

  const cookie = await getSessionCookie(server, member.getCredentials());

  const session = await createCookieClient(server, cookie.value)('GET /office/session');
  expect(session).toEqual({ id: member.id, name: member.name, role: 'billing' });
});

test('a sign-in that is retried after a lost reply sets the same cookie', async ({ server }) => {
  const credentials = (await createStaffMember(server, 'billing')).getCredentials();
  const headers = { 'idempotency-key': 'sign-in-1' };
  const lostCookie = await getSessionCookie(server, credentials, headers);

  expect(await getSessionCookie(server, credentials, headers)).toEqual(lostCookie);
});

test('the key of a sign-in yields no cookie without its password', async ({ server }) => {
  const credentials = (await createStaffMember(server, 'billing')).getCredentials();
  const headers = { 'idempotency-key': 'sign-in-1' };
  await getSessionCookie(server, credentials, headers);

  const retry = getSessionCookie(server, { ...credentials, password: 'another password' }, headers);

  await expect(retry).rejects.toThrow(/set no cookie.+idempotencyKeyReused/);
});

test('the cookie of an HTTPS console is HttpOnly, Secure and SameSite', async ({ server }) => {
  const member = await createStaffMember(server, 'billing');
  server.services.settings.consoleOrigin = 'https://console.example';

  const cookie = await getSessionCookie(server, member.getCredentials());

  expect(cookie).toMatchObject({
    httpOnly: true,
    secure: true,
    sameSite: 'Strict',
    path: '/office',
  });
});

test.for(['loginId', 'password', 'code'] as const)(
  'an incorrect %s gets the same error',
  async (field, { server }) => {
    const member = await createStaffMember(server, 'billing');
    const incorrectValues = {
      loginId: 'nobody',
      password: 'another password',
      code: generateTotpCode(member.totpKey, Date.now() - 120_000),
    };

    const attempt = signIn(server, { ...member.getCredentials(), [field]: incorrectValues[field] });

    await expect(attempt).rejects.toMatchObject({
      code: 'staffCredentialsIncorrect',
      field: undefined,
    });
  },
);

test('a code signs in once, even when it is sent twice at the same time', async ({ server }) => {
  const credentials = (await createStaffMember(server, 'billing')).getCredentials();

  const results = await Promise.allSettled([
    signIn(server, credentials),
    signIn(server, credentials),
  ]);

  expect(results.filter((result) => result.status === 'rejected')).toMatchObject([
    { reason: { code: 'totpCodeUsed' } },
  ]);
});

test('five failures lock an ID for 15 minutes', async ({ server }) => {
  const member = await createStaffMember(server, 'billing');
  for (let failureCount = 0; failureCount < 5; failureCount++) {
    const failure = signIn(server, { ...member.getCredentials(), password: 'another password' });
    await expect(failure).rejects.toMatchObject({ code: 'staffCredentialsIncorrect' });
  }

  await expect(signIn(server, member.getCredentials())).rejects.toMatchObject({
    code: 'rateLimited',
  });
  server.setSeoulTime('2026-06-16T10:17');
  await expect(signIn(server, member.getCredentials())).resolves.toMatchObject({ id: member.id });
});

test('a session expires after 13 hours', async ({ server }) => {
  const member = await createStaffMember(server, 'billing');
  const cookie = await getSessionCookie(server, member.getCredentials());

  server.setSeoulTime('2026-06-16T23:02');

  await expect(
    createCookieClient(server, cookie.value)('GET /office/session'),
  ).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('signing out revokes the session on the server', async ({ server }) => {
  const { api } = await createStaffMember(server, 'billing');

  await api('DELETE /office/session');

  await expect(api('GET /office/session')).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('a session cannot write from another origin', async ({ server }) => {
  const { sessionToken } = await createStaffMember(server, 'admin');
  const api = createCookieClient(server, sessionToken, 'https://elsewhere.example');

  const write = api('POST /office/api-keys', { body: { name: 'ERP', role: 'admin' } });

  await expect(write).rejects.toMatchObject({ code: 'forbidden' });
});

test('a changed password replaces the old one', async ({ server }) => {
  const member = await createStaffMember(server, 'safety');
  const newPassword = 'a longer new phrase';

  await member.api('PUT /office/password', {
    body: { currentPassword: member.password, newPassword },
  });

  await expect(signIn(server, member.getCredentials())).rejects.toMatchObject({
    code: 'staffCredentialsIncorrect',
  });
  await expect(
    signIn(server, { ...member.getCredentials(), password: newPassword }),
  ).resolves.toMatchObject({ id: member.id });
});

test('changing the password ends the other sessions', async ({ server }) => {
  const member = await createStaffMember(server, 'safety');
  const otherCookie = await getSessionCookie(server, member.getCredentials());

  await member.api('PUT /office/password', {
    body: { currentPassword: member.password, newPassword: 'a longer new phrase' },
  });

  await expect(
    createCookieClient(server, otherCookie.value)('GET /office/session'),
  ).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('changing the password needs the current one', async ({ server }) => {
  const { api } = await createStaffMember(server, 'safety');

  const change = api('PUT /office/password', {
    body: { currentPassword: 'another password', newPassword: 'a longer new phrase' },
  });

  await expect(change).rejects.toMatchObject({
    code: 'passwordIncorrect',
    field: 'currentPassword',
  });
});
