import {
  accountSources,
  MAX_LOGIN_ID_LENGTH,
  parseNewLoginId,
  parseVerificationCode,
  verificationPurposes,
} from '@city-gas/rules/accounts';
import { MAX_NAME_LENGTH } from '@city-gas/rules/contracts';
import { termsKinds } from '@city-gas/rules/notices';
import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  parseNewPassword,
} from '@city-gas/rules/passwords';
import { z } from 'zod';
import type { EndpointTable, ErrorTable } from '../endpoint.ts';
import {
  applyRule,
  createTextInput,
  emptyResponse,
  idParams,
  instant,
  language,
  mobilePhoneInput,
  uuidInput,
} from '../fields.ts';
import { createListSchema } from '../pagination.ts';

export const passwordInput = z.string().min(1, 'required').max(MAX_PASSWORD_LENGTH);
export const newPasswordInput = z
  .string()
  .transform(applyRule(parseNewPassword))
  .meta({ minLength: MIN_PASSWORD_LENGTH, maxLength: MAX_PASSWORD_LENGTH });

const loginIdInput = createTextInput(MAX_LOGIN_ID_LENGTH);
const phoneToken = z.string().max(100).describe('From POST /auth/verifications/:id/confirm');
const session = z.object({ token: z.string() });

const account = z.object({
  id: z.uuid(),
  source: z.enum(accountSources),
  loginId: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  language,
  defaultCustomerNo: z.string().nullable(),
  createdAt: instant,
});
export type Account = z.infer<typeof account>;

const recoveredAccount = account.pick({ source: true, loginId: true });
export type RecoveredAccount = z.infer<typeof recoveredAccount>;

const verification = z.object({ id: z.uuid(), expiresInSeconds: z.int() });

export const errors = {
  credentialsIncorrect: { status: 401, title: 'ID or password incorrect.' },
  loginIdTaken: { status: 409, title: 'The ID is already in use.' },
  passwordManagedByWebsite: {
    status: 409,
    title: 'The password of a website account is changed on the website.',
  },
  loginIdInvalid: {
    status: 422,
    title: 'An ID has 4 to 20 Latin letters, digits, dots, hyphens or underscores.',
  },
  passwordTooShort: { status: 422, title: 'The password is shorter than the minimum length.' },
  passwordTooCommon: { status: 422, title: 'The password is too easy to guess.' },
  passwordIncorrect: { status: 422, title: 'The current password is incorrect.' },
  ageNotConfirmed: { status: 422, title: 'Sign-up is for people aged 14 or older.' },
  codeMalformed: { status: 422, title: 'A verification code has 6 digits.' },
  codeIncorrect: { status: 422, title: 'The verification code is incorrect.' },
  codeExpired: { status: 422, title: 'The code has expired, was used, or has no attempts left.' },
  phoneTokenInvalid: {
    status: 422,
    title: 'The phone token has expired, was used, or is for another purpose.',
  },
} satisfies ErrorTable;

export const endpoints = {
  'POST /auth/login': {
    summary: 'Sign in with an app account or a website account',
    access: 'public',
    body: z.object({ loginId: loginIdInput, password: passwordInput }),
    response: session,
  },
  'POST /auth/logout': {
    summary: 'Revoke the token of this request',
    access: 'user',
    response: emptyResponse,
  },
  'POST /auth/verifications': {
    summary: 'Send a verification code by text message',
    access: 'public',
    body: z.object({
      phone: mobilePhoneInput,
      purpose: z.enum(verificationPurposes),
      language: language.default('ko'),
    }),
    response: verification,
  },
  'POST /auth/verifications/:id/confirm': {
    summary: 'Exchange a verification code for a single-use phone token',
    access: 'public',
    params: idParams,
    body: z.object({
      code: z.string().transform(applyRule(parseVerificationCode)).describe('6 digits'),
    }),
    response: z.object({ phoneToken: z.string() }),
  },
  'POST /auth/signup': {
    summary: 'Create an app account and sign in',
    access: 'public',
    body: z.object({
      phoneToken,
      name: createTextInput(MAX_NAME_LENGTH),
      loginId: z.string().transform(applyRule(parseNewLoginId)),
      password: newPasswordInput,
      isAtLeast14: z.boolean().refine((isConfirmed) => isConfirmed, 'ageNotConfirmed'),
      agreedTermsIds: z.array(uuidInput).max(termsKinds.length),
      language: language.default('ko'),
    }),
    response: session,
  },
  'POST /auth/recovery/accounts': {
    summary: 'List the accounts with a verified phone number and the given name',
    access: 'public',
    body: z.object({ phoneToken, name: createTextInput(MAX_NAME_LENGTH) }),
    response: createListSchema(recoveredAccount),
  },
  'POST /auth/recovery/password': {
    summary: 'Reset a password, revoke every token of the account, and sign in',
    access: 'public',
    body: z.object({ phoneToken, loginId: loginIdInput, newPassword: newPasswordInput }),
    response: session,
  },
  'GET /me': { summary: 'Get the signed-in account', access: 'user', response: account },
  'PATCH /me': {
    summary: 'Set the language of messages',
    access: 'user',
    body: z.object({ language }),
    response: account,
  },
  'PUT /me/password': {
    summary: 'Change the password and revoke every other token',
    access: 'user',
    body: z.object({ password: passwordInput, newPassword: newPasswordInput }),
    response: emptyResponse,
  },
  'PUT /me/phone': {
    summary: 'Change the phone number',
    access: 'user',
    body: z.object({ phoneToken, password: passwordInput }),
    response: account,
  },
} satisfies EndpointTable;
