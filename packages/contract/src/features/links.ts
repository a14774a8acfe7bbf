import { MAX_NAME_LENGTH } from '@city-gas/rules/contracts';
import { MAX_NICKNAME_LENGTH } from '@city-gas/rules/links';
import { z } from 'zod';
import type { EndpointTable, ErrorTable } from '../endpoint.ts';
import {
  calendarDate,
  createOptionalTextInput,
  createTextInput,
  customerNoInput,
  emptyResponse,
  householdParams,
  instant,
  region,
} from '../fields.ts';
import { createListSchema } from '../pagination.ts';

const link = z.object({
  customerNo: z.string(),
  payerName: z.string(),
  address: z.string(),
  region,
  nickname: z.string().nullable(),
  isDefault: z.boolean(),
  endsOn: calendarDate.nullable(),
  linkedAt: instant,
});
export type Link = z.infer<typeof link>;

export const errors = {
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
    access: 'household',
    params: householdParams,
    response: emptyResponse,
  },
} satisfies EndpointTable;
