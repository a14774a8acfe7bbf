import { MAX_NAME_LENGTH } from '@city-gas/rules/contracts';
import { linkReportStates, MAX_NICKNAME_LENGTH } from '@city-gas/rules/links';
import { z } from 'zod';
import type { EndpointTable, ErrorTable } from '../endpoint.ts';
import {
  calendarDate,
  contractId,
  createOptionalTextInput,
  createTextInput,
  customerNoInput,
  emptyResponse,
  householdParams,
  idParams,
  instant,
  region,
  version,
} from '../fields.ts';
import { createListSchema, pageQuery } from '../pagination.ts';

export const link = z.object({
  customerNo: z.string(),
  payerName: z.string(),
  address: z.string(),
  region,
  nickname: z.string().nullable(),
  isDefault: z.boolean(),
  endsOn: calendarDate.nullable(),
  hasEnded: z.boolean(),
  hasOwedBills: z.boolean(),
  linkedAt: instant,
});
export type Link = z.infer<typeof link>;

const member = z.object({
  id: z.uuid(),
  name: z.string().describe('Masked, unless it is the caller'),
  isSelf: z.boolean(),
  isReported: z.boolean().describe('Always false for the caller'),
  linkedAt: instant,
  lastPaidAt: instant.nullable(),
});
export type Member = z.infer<typeof member>;

const linkReportState = z.enum(linkReportStates);

const linkReport = z.object({
  id: z.uuid(),
  customerNo: z.string(),
  contractId,
  payerName: z.string(),
  reportedName: z.string(),
  reportedPhone: z.string().nullable(),
  reporterName: z.string().nullable(),
  reporterPhone: z.string().nullable(),
  state: linkReportState,
  version,
  createdAt: instant,
});

const affectedCustomer = z.object({ customerNo: z.string() });

export const errors = {
  linkBlocked: { status: 403, title: 'Staff removed this link after a report by the household.' },
  linkMismatch: { status: 422, title: 'Customer number and name do not match.' },
  alreadyLinked: { status: 409, title: 'The customer number is already linked to this account.' },
  linkLimitReached: { status: 409, title: 'An account can link at most five customer numbers.' },
} satisfies ErrorTable;

export const endpoints = {
  'GET /links': {
    summary: 'List the linked customer numbers',
    access: 'user',
    response: createListSchema(link),
  },
  'POST /links': {
    summary: 'Link a customer number',
    access: 'user',
    body: z.object({ customerNo: customerNoInput, payerName: createTextInput(MAX_NAME_LENGTH) }),
    response: link,
  },
  'PATCH /links/:no': {
    summary: 'Set or clear the nickname of a linked number',
    access: 'household',
    params: householdParams,
    body: z.object({ nickname: createOptionalTextInput(MAX_NICKNAME_LENGTH) }),
    response: link,
  },
  'PUT /links/:no/default': {
    summary: 'Make a linked number the default',
    access: 'household',
    params: householdParams,
    response: link,
  },
  'DELETE /links/:no': {
    summary: 'Remove a linked number',
    // Not `household`: a retry must reach its stored result after the link is gone.
    access: 'user',
    params: householdParams,
    response: emptyResponse,
  },
  'GET /customers/:no/members': {
    summary: 'List who is linked to a number',
    access: 'household',
    params: householdParams,
    response: createListSchema(member),
  },
  'POST /customers/:no/members/:id/report': {
    summary: "Report a stranger's link to staff",
    access: 'household',
    params: householdParams.extend(idParams.shape),
    response: emptyResponse,
  },
  'GET /office/link-reports': {
    summary: 'List reported links, oldest first',
    access: ['billing'],
    query: pageQuery.extend({ state: linkReportState.optional() }),
    response: createListSchema(linkReport),
  },
  'PATCH /office/link-reports/:id': {
    summary: 'Remove and block a reported link, or dismiss the report',
    access: ['billing'],
    params: idParams,
    body: z.object({ state: linkReportState, version }),
    response: affectedCustomer,
  },
  'DELETE /office/links/:id': {
    summary: 'Remove a link',
    access: ['billing'],
    params: idParams,
    response: affectedCustomer,
  },
} satisfies EndpointTable;
