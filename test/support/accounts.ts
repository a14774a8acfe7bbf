import type { RequestOf } from '@city-gas/contract/types';
import { CODE_RESEND_SECONDS, type VerificationPurpose } from '@city-gas/rules/accounts';
import type { Page } from '@playwright/test';
import type { InboxMessage } from '../../dev/stand-ins/senders.ts';
import { createTerms } from './notices.ts';
import { advanceClock } from './payments.ts';
import type { TestServer } from './test-server.ts';

export const newAccount = {
  name: '홍길동',
  phone: '01000001234',
  loginId: 'gildong',
  password: 'warm kitchen table',
};

function findLatestCode(inbox: Pick<InboxMessage, 'to' | 'text'>[], phone: string) {
  return inbox.findLast((message) => message.to === phone)?.text.match(/\b\d{6}\b/)?.[0];
}

/** Delivers the due messages, and returns the code of the last one to `phone`. */
export async function receiveCode(server: TestServer, phone: string): Promise<string> {
  await server.runDueWork();
  const code = findLatestCode(server.inbox, phone);
  if (!code) throw new Error(`The inbox has no verification code for ${phone}`);
  return code;
}

export async function requestCode(
  server: TestServer,
  purpose: VerificationPurpose,
  phone = newAccount.phone,
) {
  const { id } = await server.api('POST /auth/verifications', { body: { phone, purpose } });
  return { id, code: await receiveCode(server, phone) };
}

export function confirmCode(server: TestServer, { id, code }: { id: string; code: string }) {
  return server.api('POST /auth/verifications/:id/confirm', { params: { id }, body: { code } });
}

/** Returns a phone token, and moves the clock past the resend interval. */
export async function verifyPhone(
  server: TestServer,
  purpose: VerificationPurpose,
  phone = newAccount.phone,
) {
  const { phoneToken } = await confirmCode(server, await requestCode(server, purpose, phone));
  advanceClock(server, CODE_RESEND_SECONDS / 60);
  return phoneToken;
}

/** Publishes terms and verifies the phone, and returns a valid body for `POST /auth/signup`. */
export async function prepareSignUp(
  server: TestServer,
  { phone, ...account } = newAccount,
): Promise<RequestOf<'POST /auth/signup'>['body']> {
  const { service, privacy } = await createTerms(server);
  const phoneToken = await verifyPhone(server, 'signUp', phone);
  return { ...account, phoneToken, isAtLeast14: true, agreedTermsIds: [service, privacy] };
}

/** Creates a signed-in app account through the API. */
export async function createAppUser(
  server: TestServer,
  overrides: Partial<typeof newAccount> = {},
) {
  const account = { ...newAccount, ...overrides };
  const { token } = await server.api('POST /auth/signup', {
    body: await prepareSignUp(server, account),
  });
  const api = server.createClient(token);
  const { id } = await api('GET /me');
  return { ...account, id, token, api };
}

/** Signs in through the API, and returns a client with the new token. */
export async function signIn(
  server: TestServer,
  { loginId, password }: { loginId: string; password: string },
) {
  const { token } = await server.api('POST /auth/login', { body: { loginId, password } });
  return server.createClient(token);
}

/** Completes the phone number and code screens in English. `readCode` runs once the code is queued. */
export async function verifyPhoneInBrowser(
  page: Page,
  phone: string,
  readCode: (phone: string) => Promise<string>,
) {
  await page.getByRole('textbox', { name: 'Mobile number' }).fill(phone);
  await page.getByRole('button', { name: 'Send the code' }).click();
  const codeInput = page.getByRole('textbox', { name: 'Code' });
  await codeInput.waitFor();
  await codeInput.fill(await readCode(phone));
  await page.getByRole('button', { name: 'Confirm the code' }).click();
}

/** Goes from Sign in to the screen that links a first number, in English. Terms must be published. */
export async function signUpInBrowser(
  page: Page,
  readCode: (phone: string) => Promise<string>,
  account = newAccount,
) {
  await page.getByRole('button', { name: 'Sign up' }).click();
  await page.getByRole('checkbox', { name: 'Agree to all' }).click();
  await page.getByRole('button', { name: 'Agree and continue' }).click();
  await verifyPhoneInBrowser(page, account.phone, readCode);
  await page.getByRole('textbox', { name: 'Name' }).fill(account.name);
  await page.getByRole('textbox', { name: 'ID' }).fill(account.loginId);
  await page.getByRole('textbox', { name: 'Password' }).fill(account.password);
  await page.getByRole('button', { name: 'Create my account' }).click();
  await page.waitForURL('**/links/new?onboarding=1');
}
