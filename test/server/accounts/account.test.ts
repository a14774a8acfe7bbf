import { expect } from 'vitest';
import { createAppUser, signIn, verifyPhone } from '../../support/accounts.ts';
import { createUser } from '../../support/factories.ts';
import { test } from '../../support/server-test.ts';

const newPassword = 'yellow gas pipe';
const newPhone = '01000009999';

test('the language is saved to the account', async ({ server }) => {
  const { api } = await createUser(server);

  await api('PATCH /me', { body: { language: 'en' } });

  expect(await api('GET /me')).toMatchObject({ language: 'en' });
});

test('a changed password signs in', async ({ server }) => {
  const user = await createAppUser(server);

  await user.api('PUT /me/password', { body: { password: user.password, newPassword } });

  await expect(signIn(server, { ...user, password: newPassword })).resolves.toBeDefined();
});

test('changing the password signs out the other devices only', async ({ server }) => {
  const user = await createAppUser(server);
  const otherDevice = await signIn(server, user);

  await user.api('PUT /me/password', { body: { password: user.password, newPassword } });

  await expect(otherDevice('GET /me')).rejects.toMatchObject({ code: 'unauthenticated' });
  await expect(user.api('GET /me')).resolves.toBeDefined();
});

test('changing the password needs the current one', async ({ server }) => {
  const { api } = await createAppUser(server);

  const change = api('PUT /me/password', { body: { password: 'incorrect', newPassword } });

  await expect(change).rejects.toMatchObject({ code: 'passwordIncorrect', field: 'password' });
});

test('a website account changes its password on the website', async ({ server }) => {
  const { api, password } = await createUser(server);

  const change = api('PUT /me/password', { body: { password, newPassword } });

  await expect(change).rejects.toMatchObject({ code: 'passwordManagedByWebsite' });
});

test('changing the phone number needs the password', async ({ server }) => {
  const { api } = await createUser(server);
  const phoneToken = await verifyPhone(server, 'phoneChange', newPhone);

  const change = api('PUT /me/phone', { body: { phoneToken, password: 'incorrect' } });

  await expect(change).rejects.toMatchObject({ code: 'passwordIncorrect' });
});

async function createPhoneChanger(server: TestServer) {
  const { api, password } = await createUser(server);
  const phoneToken = await verifyPhone(server, 'phoneChange', newPhone);
  return (typedPassword = password) =>
    api('PUT /me/phone', { body: { phoneToken, password: typedPassword } });
}

test('ten wrong passwords block the correct one', async ({ server }) => {
  const changePhone = await createPhoneChanger(server);
  for (let attempt = 0; attempt < 10; attempt++) {
    await expect(changePhone('incorrect')).rejects.toMatchObject({ code: 'passwordIncorrect' });
  }

  await expect(changePhone()).rejects.toMatchObject({ code: 'rateLimited' });
});

test('a website outage does not count as a wrong password', async ({ server }) => {
  const changePhone = await createPhoneChanger(server);
  server.standIns.authService.faultMode = 'failing';
  for (let attempt = 0; attempt < 10; attempt++) {
    await expect(changePhone()).rejects.toMatchObject({ code: 'serviceUnavailable' });
  }
  server.standIns.authService.faultMode = 'working';

  await expect(changePhone()).resolves.toBeDefined();
});

test("a verified phone number is not overwritten by the website's", async ({ server }) => {
  const user = await createUser(server);
  const phoneToken = await verifyPhone(server, 'phoneChange', newPhone);
  await user.api('PUT /me/phone', { body: { phoneToken, password: user.password } });

  const api = await signIn(server, user);

  expect(await api('GET /me')).toMatchObject({ phone: newPhone });
});

test("an unverified phone number follows the website's", async ({ server }) => {
  const { loginId, name, password } = await createUser(server);
  server.standIns.authService.addAccount({ loginId, name, password, phone: newPhone });

  const api = await signIn(server, { loginId, password });

  expect(await api('GET /me')).toMatchObject({ phone: newPhone });
});
