import {
  cardIssuers,
  incidentKinds,
  incidentStates,
  MAX_BILLS_PER_PAYMENT,
  MAX_INCIDENT_NOTE_LENGTH,
  paymentMethods,
  paymentStatuses,
} from '@city-gas/rules/pay';
import { z } from 'zod';
import type { EndpointTable, ErrorTable } from '../endpoint.ts';
import {
  amountKrw,
  calendarDate,
  contractId,
  createTextInput,
  emptyResponse,
  householdParams,
  idParams,
  instant,
  language,
  period,
  version,
} from '../fields.ts';
import { createListSchema, pageQuery } from '../pagination.ts';
import { bill, billId } from './bills.ts';

const method = z.enum(paymentMethods);
const issuer = z.enum(cardIssuers);
const client = z.enum(['app', 'browser']).describe("Where the gateway's page returns to");
const gatewayTxId = z.string().max(200);

const payment = z.object({
  id: z.uuid(),
  url: z.string().nullable().describe("The gateway's page. Only the payer gets it."),
  status: z.enum(paymentStatuses),
  failureReason: z.enum(['refused', 'expired', 'amountMismatch']).nullable(),
  amountKrw,
  receiptNo: z.string().optional(),
  customerNo: z.string(),
  billIds: z.array(z.string()),
  bills: z.array(z.object({ id: z.string(), period, amountKrw })),
  method,
  issuer: issuer.nullable(),
  gatewayTxId: z.string().nullable(),
  payerName: z.string().nullable().describe('Masked. Null once the account is deleted.'),
  isOwn: z.boolean(),
  hasUnseenResult: z.boolean(),
  refund: z.object({ amountKrw, state: z.enum(['pending', 'refunded', 'credited']) }).nullable(),
  createdAt: instant,
  approvedAt: instant.nullable(),
});
export type Payment = z.infer<typeof payment>;

const checkout = z.object({
  owedBills: z.array(bill),
  pendingPayments: z.array(payment),
  lastMethod: method.nullable(),
  lastIssuer: issuer.nullable(),
});
export type Checkout = z.infer<typeof checkout>;

const incident = z.object({
  id: z.uuid(),
  kind: z.enum(incidentKinds),
  state: z.enum(incidentStates),
  version,
  orderId: z.string().nullable(),
  unreconciledDate: calendarDate
    .nullable()
    .describe('Set instead of `orderId` for `reconciliationFailed`'),
  customerNo: z.string().nullable(),
  contractId: contractId.nullable(),
  receiptNo: z.string().nullable(),
  expectedKrw: amountKrw.nullable(),
  gatewayKrw: amountKrw.nullable(),
  note: z.string().nullable(),
  createdAt: instant,
  resolvedAt: instant.nullable(),
});
export type PaymentIncident = z.infer<typeof incident>;

export const errors = {
  noBillSelected: { status: 422, title: 'Select at least one bill.' },
  issuerRequired: { status: 422, title: 'A card payment needs an issuer.' },
  amountBelowMinimum: { status: 422, title: "The total is below the gateway's minimum." },
  billsOfSeveralContracts: { status: 422, title: 'A payment covers one customer number.' },
  billNotPayable: { status: 409, title: 'A bill is already paid or scheduled for auto-debit.' },
  totalChanged: { status: 409, title: 'The amount is not the total that the bills are owed.' },
  paymentPending: { status: 409, title: 'A bill already has a pending payment.' },
  paymentConfirming: {
    status: 409,
    title: 'The payment is being confirmed and cannot be cancelled.',
  },
} satisfies ErrorTable;

export const endpoints = {
  'GET /customers/:no/checkout': {
    summary: "Get the owed bills, the pending payments and the caller's last payment method",
    access: 'household',
    params: householdParams,
    response: checkout,
  },
  'GET /customers/:no/payments': {
    summary: "List the household's payments, newest first",
    access: 'household',
    params: householdParams,
    query: pageQuery,
    response: createListSchema(payment),
  },
  'POST /payments': {
    summary: "Start a payment and get the URL of the gateway's page",
    access: 'user',
    body: z.object({
      billIds: z
        .array(billId)
        .min(1, 'noBillSelected')
        .max(MAX_BILLS_PER_PAYMENT)
        .refine((ids) => new Set(ids).size === ids.length, 'billIds must be unique'),
      method,
      issuer: issuer.nullish(),
      amountKrw: amountKrw.describe('The total that the customer saw'),
      client: client.default('browser'),
      language: language.default('ko').describe("The language of the gateway's page"),
    }),
    response: payment,
  },
  'GET /payments/:id': {
    summary: 'Get a payment, after asking the gateway if its result can still change',
    access: 'user',
    params: idParams,
    response: payment,
  },
  'POST /payments/:id/cancel': {
    summary: "Cancel the caller's pending payment, unless the gateway has decided it",
    access: 'user',
    params: idParams,
    response: payment,
  },
  'PUT /payments/:id/seen': {
    summary: 'Record that the payer has seen the receipt',
    access: 'user',
    params: idParams,
    response: emptyResponse,
  },
  'GET /payments/:id/return/:client': {
    summary: "Return from the gateway's page to the app",
    access: 'public',
    params: idParams.extend({ client }),
    query: z.object({ gatewayTxId: gatewayTxId.optional() }),
    response: 'redirect',
  },
  'POST /payments/callback': {
    summary: 'Prompt the server to ask the gateway about a payment',
    access: 'public',
    body: z.object({
      paymentId: z.string().max(64),
      status: z.string().max(32).describe("Ignored: only the gateway's own answer counts"),
      gatewayTxId: gatewayTxId.nullish(),
    }),
    response: emptyResponse,
  },
  'GET /office/payment-incidents': {
    summary: 'List the payments that need attention, newest first',
    access: ['billing'],
    query: pageQuery.extend({ state: z.enum(incidentStates).optional() }),
    response: createListSchema(incident),
  },
  'GET /office/payment-incidents/:id': {
    summary: 'Get a payment incident',
    access: ['billing'],
    params: idParams,
    response: incident,
  },
  'PATCH /office/payment-incidents/:id': {
    summary: 'Resolve a payment incident',
    access: ['billing'],
    params: idParams,
    body: z.object({
      state: z.enum(incidentStates),
      version,
      note: createTextInput(MAX_INCIDENT_NOTE_LENGTH),
    }),
    response: incident,
  },
} satisfies EndpointTable;
