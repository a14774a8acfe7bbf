import { MAX_NAME_LENGTH } from '@city-gas/rules/contracts';
import {
  instalmentCounts,
  instalmentPaymentDays,
  checkAttachmentCount,
  MAX_ATTACHMENT_COUNT,
  MAX_REQUEST_TEXT_LENGTH,
  parseRequestAmount,
  requestKinds,
  requestStates,
} from '@city-gas/rules/requests';
import { z } from 'zod';
import type { EndpointTable, ErrorTable } from '../endpoint.ts';
import {
  applyRule,
  contractId,
  createOptionalTextInput,
  createTextInput,
  customerNoInput,
  emptyResponse,
  householdParams,
  idParams,
  instant,
  uuidInput,
  version,
} from '../fields.ts';
import { createListSchema, pageQuery } from '../pagination.ts';
import { accountNoInput, bankCode } from './auto-debit.ts';
import { storedFile } from './files.ts';
import { readingInput } from './readings.ts';

const amountInput = z
  .union([z.number(), z.string().max(40)])
  .transform(applyRule((input: number | string) => parseRequestAmount(String(input))));

const sharedInput = z.object({
  body: createOptionalTextInput(MAX_REQUEST_TEXT_LENGTH),
  attachments: z
    .array(uuidInput)
    .default([])
    .transform(applyRule(checkAttachmentCount<string>))
    .meta({ maxItems: MAX_ATTACHMENT_COUNT, description: 'IDs returned by POST /files' }),
});

const newRequest = z.discriminatedUnion('kind', [
  sharedInput.extend({
    kind: z.literal('refund'),
    amountKrw: amountInput,
    bank: bankCode,
    accountNo: accountNoInput,
    holderName: createTextInput(MAX_NAME_LENGTH),
  }),
  sharedInput.extend({
    kind: z.literal('instalment'),
    body: createTextInput(MAX_REQUEST_TEXT_LENGTH),
    amountKrw: amountInput,
    instalmentCount: z.literal(instalmentCounts),
    paymentDay: z.literal(instalmentPaymentDays),
    hasPledged: z.boolean().refine((hasPledged) => hasPledged, 'pledgeRequired'),
  }),
  sharedInput.extend({ kind: z.literal('meterReview'), readingValue: readingInput }),
]);
export type NewRequest = z.infer<typeof newRequest>;

/** The fields of the other kinds are `null`. */
const serviceRequest = z.object({
  id: z.uuid(),
  customerNo: z.string(),
  kind: z.enum(requestKinds),
  body: z.string().nullable(),
  attachments: z.array(storedFile),
  amountKrw: z.int().nullable(),
  bank: bankCode.nullable(),
  holderName: z.string().nullable(),
  accountMasked: z.string().nullable(),
  instalmentCount: z.int().nullable(),
  paymentDay: z.int().nullable(),
  readingValue: z.int().nullable(),
  previousValue: z.int().nullable(),
  meterNo: z.string().nullable(),
  state: z.enum(requestStates),
  reply: z.string().nullable(),
  hasUnseenUpdate: z.boolean(),
  version,
  createdAt: instant,
  updatedAt: instant,
});
export type ServiceRequest = z.infer<typeof serviceRequest>;

const officeRequest = serviceRequest.extend({
  contractId,
  payerName: z.string(),
  authorName: z.string().nullable().describe('Null once the account is deleted'),
  authorPhone: z.string().nullable(),
});
export type OfficeRequest = z.infer<typeof officeRequest>;

const officeRequestDetail = officeRequest.extend({
  accountNo: z.string().nullable(),
  creditKrw: z.int().describe("The contract's current credit"),
  owedKrw: z.int().describe('What the contract currently owes'),
});
export type OfficeRequestDetail = z.infer<typeof officeRequestDetail>;

const attachmentParams = idParams.extend({ fileId: uuidInput });

export const errors = {
  tooManyAttachments: { status: 422, title: 'A request can have at most five attachments.' },
  requestAmountInvalid: { status: 422, title: 'The amount is not a positive whole number of won.' },
  refundExceedsCredit: { status: 422, title: "The claim exceeds the contract's credit." },
  instalmentExceedsOwed: { status: 422, title: 'The pledge exceeds what the contract owes.' },
  pledgeRequired: { status: 422, title: 'The customer must agree to the pledge.' },
  meterReviewNotNeeded: {
    status: 422,
    title: 'The value is not below the previous reading. Submit it as an ordinary reading.',
  },
} satisfies ErrorTable;

export const endpoints = {
  'GET /customers/:no/requests': {
    summary: "List the caller's own requests, newest first",
    access: 'household',
    params: householdParams,
    query: pageQuery,
    response: createListSchema(serviceRequest),
  },
  'POST /customers/:no/requests': {
    summary: 'File a refund claim, an instalment pledge or a meter review',
    access: 'household',
    params: householdParams,
    body: newRequest,
    response: serviceRequest,
  },
  'GET /requests/:id': {
    summary: "Get one of the caller's own requests",
    access: 'user',
    params: idParams,
    response: serviceRequest,
  },
  'PUT /requests/:id/seen': {
    summary: 'Record that the author has seen this version of a request',
    access: 'user',
    params: idParams,
    body: z.object({ version }),
    response: emptyResponse,
  },
  'GET /requests/:id/attachments/:fileId': {
    summary: "Download an attachment of one of the caller's own requests",
    access: 'user',
    params: attachmentParams,
    response: 'file',
  },
  'GET /office/requests': {
    summary: 'List requests: open states oldest first, otherwise newest first',
    access: ['billing'],
    query: pageQuery.extend({
      state: z.enum(requestStates).optional(),
      customerNo: customerNoInput.optional(),
    }),
    response: createListSchema(officeRequest),
  },
  'GET /office/requests/:id': {
    summary: "Get a request with its full account number and the contract's balance",
    access: ['billing'],
    params: idParams,
    response: officeRequestDetail,
  },
  'GET /office/customers/:no/requests/:id/attachments/:fileId': {
    summary: 'Download an attachment',
    access: ['billing'],
    params: attachmentParams.extend(householdParams.shape),
    response: 'file',
  },
  'PATCH /office/requests/:id': {
    summary: 'Decide a request. `done` posts a refund to the ledger, or accepts a reviewed reading',
    access: ['billing'],
    params: idParams,
    body: z.object({
      state: z.enum(requestStates),
      version,
      reply: createOptionalTextInput(MAX_REQUEST_TEXT_LENGTH).describe('Required for a rejection'),
    }),
    response: officeRequestDetail,
  },
} satisfies EndpointTable;
