import { expect } from 'vitest';
import { createOfficeClient } from '../../support/factories.ts';
import { test } from '../../support/server-test.ts';
import { createStaffMember, generateTotpCode } from '../../support/staff.ts';
import type { TestServer } from '../../support/test-server.ts';

/** Adds a member and opens their setup link. `body` completes the setup. */
async function startSetup(server: TestServer) {
  const office = await createOfficeClient(server);
  const { setupToken } = await office('POST /office/staff', {
    body: { loginId: 'saerom', name: '이새롬', role: 'dispatch' },
  });
  const { totpKey } = await server.api('POST /office/setup/start', { body: { setupToken } });
  return {
    totpKey,
    body: { setupToken, newPassword: 'a long first phrase', code: generateTotpCode(totpKey) },
  };
}

test('a member signs in with the password and key of their setup', async ({ server }) => {
  const { totpKey, body } = await startSetup(server);
  await server.api('POST /office/setup/complete', { body });

  const session = await server.api('POST /office/session', {
    body: {
      loginId: 'Saerom',
      password: body.newPassword,
      code: generateTotpCode(totpKey, Date.now() + 30_000),
    },
  });

  expect(session).toMatchObject({ name: '이새롬', role: 'dispatch' });
});

test('reloading the setup page shows the same key', async ({ server }) => {
  const { totpKey, body } = await startSetup(server);

  expect(await server.api('POST /office/setup/start', { body })).toMatchObject({ totpKey });
});

test('a setup needs a current code of its key', async ({ server }) => {
  const { totpKey, body } = await startSetup(server);

  const completion = server.api('POST /office/setup/complete', {
    body: { ...body, code: generateTotpCode(totpKey, 0) },
  });

  await expect(completion).rejects.toMatchObject({ code: 'totpCodeIncorrect' });
});

test('a setup refuses a common password', async ({ server }) => {
  const { body } = await startSetup(server);

  const completion = server.api('POST /office/setup/complete', {
    body: { ...body, newPassword: 'password' },
  });

  await expect(completion).rejects.toMatchObject({ code: 'passwordTooCommon' });
});

test('a used setup link no longer reveals the key', async ({ server }) => {
  const { body } = await startSetup(server);

  await server.api('POST /office/setup/complete', { body });

  await expect(server.api('POST /office/setup/start', { body })).rejects.toMatchObject({
    code: 'setupTokenInvalid',
  });
});

test('a setup link expires after 48 hours', async ({ server }) => {
  const { body } = await startSetup(server);

  server.setSeoulTime('2026-06-18T10:02');

  await expect(server.api('POST /office/setup/complete', { body })).rejects.toMatchObject({
    code: 'setupTokenInvalid',
  });
});

test('a reset revokes the credentials and the sessions', async ({ server }) => {
  const office = await createOfficeClient(server);
  const { api, id, getCredentials } = await createStaffMember(server, 'billing');

  await office('POST /office/staff/:id/reset', { params: { id } });

  await expect(api('GET /office/session')).rejects.toMatchObject({ code: 'unauthenticated' });
  await expect(
    server.api('POST /office/session', { body: getCredentials() }),
  ).rejects.toMatchObject({ code: 'staffCredentialsIncorrect' });
});

test('a reset enrols a new TOTP key', async ({ server }) => {
  const office = await createOfficeClient(server);
  const member = await createStaffMember(server, 'billing');

  const { setupToken } = await office('POST /office/staff/:id/reset', {
    params: { id: member.id },
  });

  const enrolment = await server.api('POST /office/setup/start', { body: { setupToken } });
  expect(enrolment.totpKey).not.toBe(member.totpKey);
});
