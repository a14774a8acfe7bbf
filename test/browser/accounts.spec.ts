import { expect, type Page } from '@playwright/test';
import {
  createAppUser,
  receiveCode,
  signIn,
  signUpInBrowser,
  verifyPhoneInBrowser,
} from '../support/accounts.ts';
import { getButton, getVisibleText, openApp, test } from '../support/browser-test.ts';
import { createBill, createContract, createHousehold, createUser } from '../support/factories.ts';
import { createTerms } from '../support/notices.ts';
import { advanceClock } from '../support/payments.ts';

const getField = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

async function signInInBrowser(page: Page, user: { loginId: string; password: string }) {
  await getField(page, 'ID').fill(user.loginId);
  await getField(page, 'Password').fill(user.password);
  await getButton(page, 'Sign in').click();
}

test('acceptance 1: a new customer signs up, links a number, and Home shows the current bill', async ({
  page,
  server,
}) => {
  await createTerms(server);
  const contract = await createContract(server);
  await createBill(server, contract);
  await openApp(page, server, '/');

  await signUpInBrowser(page, (phone) => receiveCode(server, phone));
  await getField(page, 'Customer number').fill(contract.customerNo);
  await getField(page, 'Payer’s name').fill(contract.payerName);
  await getButton(page, 'Link this number').click();

  await expect(getVisibleText(page, 'May 2026 bill')).toBeVisible();
  await expect(getVisibleText(page, '₩38,120')).toBeVisible();
});

test('a wrong password and a website outage show different messages', async ({ page, server }) => {
  const user = await createUser(server);
  await openApp(page, server, '/');

  await signInInBrowser(page, { ...user, password: 'incorrect' });
  await expect(page.getByRole('alert')).toHaveText('ID or password incorrect.');

  server.standIns.authService.faultMode = 'failing';
  await signInInBrowser(page, user);
  await expect(page.getByRole('alert')).toHaveText('Request failed, please try again.');
});

test('a code that does not arrive can be resent after 60 seconds', async ({ page, server }) => {
  const phone = '01000001234';
  await page.clock.install();
  await openApp(page, server, '/find-account');
  await getField(page, 'Mobile number').fill(phone);
  await getButton(page, 'Send the code').click();
  await expect(getButton(page, /Send a new code/)).toBeDisabled();

  advanceClock(server, 1);
  await page.clock.fastForward('01:00');
  await getButton(page, 'Send a new code').click();

  await expect(getButton(page, /Send a new code \(in/)).toBeVisible();
  await getField(page, 'Code').fill(await receiveCode(server, phone));
  await getButton(page, 'Confirm the code').click();
  await expect(getField(page, 'Name')).toBeVisible();
});

test('a customer finds their ID, resets the password and arrives signed in', async ({
  page,
  server,
}) => {
  const user = await createAppUser(server);
  await openApp(page, server, '/');

  await getButton(page, 'Find ID or password').click();
  await verifyPhoneInBrowser(page, user.phone, (phone) => receiveCode(server, phone));
  await getField(page, 'Name').fill(user.name);
  await getButton(page, 'Find my ID').click();
  await getButton(page, `Reset the password: ${user.loginId}`).click();
  await getField(page, 'New password').fill('yellow gas pipe');
  await getButton(page, 'Reset and sign in').click();

  await expect(getButton(page, 'Link a customer number')).toBeVisible();
});

test('a customer changes their phone number and password', async ({ page, server }) => {
  const user = await createAppUser(server);
  await openApp(page, server, '/account', user);

  await getButton(page, 'Change mobile number').click();
  await verifyPhoneInBrowser(page, '01000009999', (phone) => receiveCode(server, phone));
  await getField(page, 'Password').fill(user.password);
  await getButton(page, 'Use the new number').click();
  await expect(getVisibleText(page, '010-0000-9999')).toBeVisible();

  await getButton(page, 'Change password').click();
  await getField(page, 'Current password').fill(user.password);
  await getField(page, 'New password').fill('yellow gas pipe');
  await getButton(page, 'Save the new password').click();
  await expect(getButton(page, 'Sign out')).toBeVisible();
  await expect(signIn(server, { ...user, password: 'yellow gas pipe' })).resolves.toBeDefined();
});

test('the language chosen before signing in is saved to the account', async ({ page, server }) => {
  const user = await createUser(server, { language: 'en' });
  await openApp(page, server, '/');

  await getButton(page, '한국어').click();
  await getField(page, '아이디').fill(user.loginId);
  await getField(page, '비밀번호').fill(user.password);
  await getButton(page, '로그인').click();

  await expect.poll(() => user.api('GET /me')).toMatchObject({ language: 'ko' });
});

test('signing out revokes the token and wipes the cached data', async ({ page, server }) => {
  const { user, contract } = await createHousehold(server);
  const readStorage = () => page.evaluate(() => JSON.stringify(sessionStorage));
  await openApp(page, server, '/');
  await signInInBrowser(page, user);
  await expect.poll(readStorage).toContain(contract.customerNo);

  await getButton(page, 'Menu').click();
  await getButton(page, 'Sign out').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect.poll(readStorage).not.toContain(contract.customerNo);
  // Only the session that `createHousehold` made is left.
  expect(await server.db.selectFrom('sessions').selectAll().execute()).toHaveLength(1);
});

test('the deletion address leads a signed-out visitor through Sign in', async ({
  page,
  server,
}) => {
  const user = await createAppUser(server);
  await openApp(page, server, '/delete-account');

  await signInInBrowser(page, user);
  await expect(getVisibleText(page, 'Kept by law')).toBeVisible();
  await getField(page, 'Password').fill(user.password);
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Yes, delete it').click();

  await expect(page).toHaveURL(/\/sign-in$/);
  expect(await server.db.selectFrom('users').select('id').execute()).toEqual([]);
});
