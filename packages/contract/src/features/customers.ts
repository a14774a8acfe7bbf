import { autoDebitStates } from '@city-gas/rules/auto-debit';
import { billStatuses } from '@city-gas/rules/bills';
import { MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH } from '@city-gas/rules/contracts';
import { parseSearchTerm } from '@city-gas/rules/customers';
import { channelStatuses, messageStates } from '@city-gas/rules/outbox';
import { cardIssuers, paymentMethods, paymentStatuses } from '@city-gas/rules/pay';
import { readingStates } from '@city-gas/rules/readings';
import { type MessageType, reminderTypeOfMessage } from '@city-gas/rules/reminders';
import { requestKinds, requestStates } from '@city-gas/rules/requests';
import { staffRoles } from '@city-gas/rules/staff';
import { visitSlots, visitStates, visitTypes } from '@city-gas/rules/visits';
import { z } from 'zod';
import type { EndpointTable, ErrorTable } from '../endpoint.ts';
import {
  applyRule,
  calendarDate,
  createOptionalTextInput,
  householdParams,
  instant,
  period,
} from '../fields.ts';
import { createListSchema, pageQuery } from '../pagination.ts';
import { officeContract } from './contracts.ts';
import { ledgerKind } from './ledger.ts';

const contractDetail = officeContract.extend({ hasEnded: z.boolean() });
const contractSummary = contractDetail.omit({
  meterNo: true,
  readingStartDay: true,
  readingEndDay: true,
  inspectionDueOn: true,
});

const billValues = z.object({
  period,
  usageM3: z.number(),
  amountKrw: z.int(),
  dueDate: calendarDate,
});

const money = z.object({
  owedKrw: z.int(),
  creditKrw: z.int(),
  autoDebitState: z.enum(autoDebitStates).nullable(),
  bills: z.array(
    billValues.extend({
      id: z.string(),
      owedKrw: z.int(),
      status: z.enum(billStatuses),
      revisions: z
        .array(billValues.extend({ id: z.int(), replacedAt: instant }))
        .describe('The values before each correction'),
    }),
  ),
  ledgerEntries: z.array(
    z.object({
      id: z.int(),
      period,
      kind: ledgerKind,
      amountKrw: z.int(),
      reference: z.string(),
      receivedAt: instant,
    }),
  ),
  payments: z.array(
    z.object({
      id: z.uuid(),
      method: z.enum(paymentMethods),
      issuer: z.enum(cardIssuers).nullable(),
      amountKrw: z.int(),
      refundedKrw: z.int().nullable(),
      status: z.enum(paymentStatuses),
      receiptNo: z.string().nullable(),
      userName: z.string().nullable(),
      createdAt: instant,
    }),
  ),
});
export type CustomerMoney = z.infer<typeof money>;

const channelStatus = z.enum(channelStatuses).nullable();

const customer = z.object({
  contracts: z.array(contractSummary).describe('Every contract of the number, newest first'),
  contract: contractDetail.describe('The contract that all other properties belong to'),
  money: money.nullable().describe('Null for the safety role'),
  links: z.array(
    z.object({
      id: z.uuid(),
      userName: z.string(),
      loginId: z.string(),
      phone: z.string().nullable(),
      linkedAt: instant,
    }),
  ),
  visits: z.array(
    z.object({
      id: z.uuid(),
      type: z.enum(visitTypes),
      date: calendarDate,
      slot: z.enum(visitSlots),
      state: z.enum(visitStates),
      technicianName: z.string().nullable(),
      note: z.string().nullable(),
    }),
  ),
  readings: z.array(
    z.object({ id: z.uuid(), value: z.int(), state: z.enum(readingStates), submittedAt: instant }),
  ),
  requests: z.array(
    z.object({
      id: z.uuid(),
      kind: z.enum(requestKinds),
      state: z.enum(requestStates),
      createdAt: instant,
    }),
  ),
  messages: z.array(
    z.object({
      id: z.int(),
      type: z.enum(Object.keys(reminderTypeOfMessage) as MessageType[]),
      userName: z.string(),
      state: z.enum(messageStates),
      push: channelStatus,
      messenger: channelStatus,
      sms: channelStatus,
      reason: z.string().nullable(),
      createdAt: instant,
    }),
  ),
});
export type Customer = z.infer<typeof customer>;

export const errors = {
  searchTermTooShort: { status: 422, title: 'A search needs at least 4 digits or 2 letters.' },
  searchTooBroad: {
    status: 422,
    title: 'Too many contracts match `q` to filter them by `address`.',
  },
} satisfies ErrorTable;

export const endpoints = {
  'GET /office/customers': {
    summary: 'Find contracts by customer number, payer name or phone number',
    access: staffRoles,
    query: pageQuery.extend({
      q: z
        .string()
        .max(MAX_NAME_LENGTH)
        .transform(applyRule(parseSearchTerm))
        .describe("The start of a customer number or a payer's name, or a linked user's phone"),
      address: createOptionalTextInput(MAX_ADDRESS_LENGTH).describe('A part of the address'),
    }),
    response: createListSchema(contractSummary),
  },
  'GET /office/customers/:no': {
    summary: 'Get the records of one contract of a customer number',
    access: staffRoles,
    params: householdParams,
    query: z.object({
      contractId: z
        .string()
        .max(20)
        .optional()
        .describe('By default, the latest contract that has started'),
    }),
    response: customer,
  },
} satisfies EndpointTable;
