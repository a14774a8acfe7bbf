import {
  MAX_LOGIN_ID_LENGTH,
  normalizeLoginId,
  parseNewLoginId,
  parseVerificationCode,
} from '@city-gas/rules/accounts';
import { MAX_NAME_LENGTH } from '@city-gas/rules/contracts';
import { staffRoles } from '@city-gas/rules/staff';
import { z } from 'zod';
import type { EndpointTable, ErrorTable } from '../endpoint.ts';
import {
  applyRule,
  calendarDate,
  createTextInput,
  customerNoInput,
  emptyResponse,
  idParams,
  instant,
  uuidInput,
  version,
} from '../fields.ts';
import { createListSchema, pageQuery } from '../pagination.ts';
import { newPasswordInput, passwordInput } from './accounts.ts';

const role = z.enum(staffRoles);
const nameInput = createTextInput(MAX_NAME_LENGTH);
const codeInput = z
  .string()
  .transform(applyRule(parseVerificationCode))
  .describe('A 6-digit TOTP code');
const setupToken = z.string().max(100);

const staffSession = z.object({ id: z.uuid(), name: z.string(), role });
export type StaffSession = z.infer<typeof staffSession>;

const staffMember = staffSession.extend({
  loginId: z.string(),
  isSetUp: z.boolean(),
  isDisabled: z.boolean(),
  version,
  createdAt: instant,
});
export type StaffMember = z.infer<typeof staffMember>;

const staffInvitation = z.object({ id: z.uuid(), name: z.string(), setupToken });
export type StaffInvitation = z.infer<typeof staffInvitation>;

const apiKey = z.object({
  id: z.uuid(),
  name: z.string(),
  role,
  createdAt: instant,
  revokedAt: instant.nullable(),
});
export type ApiKey = z.infer<typeof apiKey>;

const auditEntry = z.object({
  id: z.string(),
  occurredAt: instant,
  actorId: z.string(),
  actorName: z.string(),
  ip: z.string(),
  action: z.string(),
  target: z.string().nullable(),
  customerNos: z.array(z.string()),
  refusalCode: z.string().nullable().describe('The error code, if the request was refused'),
});
export type AuditEntry = z.infer<typeof auditEntry>;

export const errors = {
  staffCredentialsIncorrect: { status: 401, title: 'The ID, password or code is incorrect.' },
  staffLoginIdTaken: { status: 409, title: 'A staff member already has this ID.' },
  lastAdmin: { status: 409, title: 'At least one admin must be able to sign in.' },
  totpCodeIncorrect: { status: 422, title: 'The TOTP code is incorrect.' },
  totpCodeUsed: { status: 422, title: 'The TOTP code was already used.' },
  setupTokenInvalid: { status: 422, title: 'The setup token has expired or was already used.' },
} satisfies ErrorTable;

export const endpoints = {
  'POST /office/session': {
    summary: 'Sign in to the console and set the session cookie',
    access: 'public',
    body: z.object({
      loginId: z.string().max(MAX_LOGIN_ID_LENGTH).transform(normalizeLoginId),
      password: passwordInput,
      code: codeInput,
    }),
    response: staffSession,
  },
  'GET /office/session': {
    summary: 'Get the signed-in staff member or API key',
    access: staffRoles,
    response: staffSession,
    isAudited: false,
  },
  'DELETE /office/session': {
    summary: 'Sign out of the console',
    access: staffRoles,
    response: emptyResponse,
  },
  'PUT /office/password': {
    summary: "Change the signed-in staff member's password and end their other sessions",
    access: staffRoles,
    body: z.object({ currentPassword: passwordInput, newPassword: newPasswordInput }),
    response: emptyResponse,
  },
  'POST /office/setup/start': {
    summary: 'Get the TOTP key that a setup token enrols',
    access: 'public',
    body: z.object({ setupToken }),
    response: z.object({
      loginId: z.string(),
      name: z.string(),
      totpKey: z.string(),
      totpUri: z.string(),
    }),
  },
  'POST /office/setup/complete': {
    summary: 'Set the password, confirm the TOTP key and sign in',
    access: 'public',
    body: z.object({ setupToken, newPassword: newPasswordInput, code: codeInput }),
    response: staffSession,
  },
  'GET /office/staff': {
    summary: 'List all staff members',
    access: ['admin'],
    response: createListSchema(staffMember),
    isAudited: false,
  },
  'POST /office/staff': {
    summary: 'Add a staff member and issue their setup token',
    access: ['admin'],
    body: z.object({
      loginId: z.string().transform(applyRule(parseNewLoginId)),
      name: nameInput,
      role,
    }),
    response: staffInvitation,
  },
  'PATCH /office/staff/:id': {
    summary: "Change a staff member's name or role, or disable or enable them",
    access: ['admin'],
    params: idParams,
    body: z.object({
      version,
      name: nameInput.optional(),
      role: role.optional(),
      isDisabled: z.boolean().optional(),
    }),
    response: staffMember,
  },
  'POST /office/staff/:id/reset': {
    summary: "Revoke a staff member's password, TOTP key and sessions, and issue a setup token",
    access: ['admin'],
    params: idParams,
    response: staffInvitation,
  },
  'GET /office/api-keys': {
    summary: 'List all API keys',
    access: ['admin'],
    response: createListSchema(apiKey),
    isAudited: false,
  },
  'POST /office/api-keys': {
    summary: 'Create an API key. Only this response contains its token',
    access: ['admin'],
    body: z.object({ name: nameInput, role }),
    response: z.object({ id: z.uuid(), token: z.string() }),
  },
  'DELETE /office/api-keys/:id': {
    summary: 'Revoke an API key',
    access: ['admin'],
    params: idParams,
    response: emptyResponse,
  },
  'GET /office/audit-log': {
    summary: 'List who saw or changed whose data, newest first',
    access: ['admin'],
    query: pageQuery.extend({
      customerNo: customerNoInput.optional(),
      actorId: uuidInput.optional(),
      date: calendarDate.optional(),
    }),
    response: createListSchema(auditEntry),
  },
} satisfies EndpointTable;
