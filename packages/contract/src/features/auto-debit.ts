import { autoDebitStates, debitRejectionReasons } from '@city-gas/rules/auto-debit';
import { bankCodes, parseAccountNo } from '@city-gas/rules/banks';
import { MAX_NAME_LENGTH } from '@city-gas/rules/contracts';
import { z } from 'zod';
import type { EndpointTable, ErrorTable } from '../endpoint.ts';
import {
  amountKrw,
  applyRule,
  calendarDate,
  contractId,
  createTextInput,
  customerNoInput,
  householdParams,
  idParams,
  instant,
  period,
  uuidInput,
  version,
} from '../fields.ts';
import { createListSchema, pageQuery } from '../pagination.ts';

export const bankCode = z.enum(bankCodes);
export const accountNoInput = z
  .string()
  .transform(applyRule(parseAccountNo))
  .describe('10 to 16 digits; spaces and hyphens are ignored');

const state = z.enum(autoDebitStates);
const rejectionReason = z.enum(debitRejectionReasons);

const autoDebit = z.object({
  id: z.uuid(),
  customerNo: z.string(),
  bank: bankCode,
  accountMasked: z.string(),
  holderName: z.string().describe('Masked for customers'),
  state,
  rejectionReason: rejectionReason.nullable(),
  requestedAt: instant,
  updatedAt: instant,
});
export type AutoDebit = z.infer<typeof autoDebit>;

const officeAutoDebit = autoDebit.extend({ contractId, payerName: z.string(), version });
export type OfficeAutoDebit = z.infer<typeof officeAutoDebit>;

const officeAutoDebitDetail = officeAutoDebit.extend({
  accountNo: z.string(),
  birthDate: z.string(),
  applicantName: z.string(),
  applicantIp: z.string(),
  termsVersion: z.int(),
});

const billMissingResult = z.object({
  id: z.string(),
  customerNo: z.string(),
  contractId,
  payerName: z.string(),
  period,
  dueDate: calendarDate,
  owedKrw: amountKrw,
});

export const errors = {
  autoDebitExists: { status: 409, title: 'The contract already has a live auto-debit mandate.' },
  autoDebitNotActive: { status: 409, title: 'Only an active auto-debit can be cancelled.' },
  accountNoInvalid: { status: 422, title: 'An account number has 10 to 16 digits.' },
  birthDateInvalid: { status: 422, title: 'A date of birth is a past date written YYYYMMDD.' },
} satisfies ErrorTable;

export const endpoints = {
  'GET /customers/:no/auto-debit': {
    summary: "Get the contract's latest auto-debit mandate",
    access: 'household',
    params: householdParams,
    response: z.object({ mandate: autoDebit.nullable(), hasContractEnded: z.boolean() }),
  },
  'POST /customers/:no/auto-debit': {
    summary: 'Apply for auto-debit',
    access: 'household',
    params: householdParams,
    body: z.object({
      bank: bankCode,
      accountNo: accountNoInput,
      holderName: createTextInput(MAX_NAME_LENGTH),
      birthDate: z.string().max(20, 'birthDateInvalid').describe('YYYYMMDD or YYYY-MM-DD'),
      agreedTermsId: uuidInput,
    }),
    response: autoDebit,
  },
  'DELETE /customers/:no/auto-debit': {
    summary: 'Cancel the active auto-debit',
    access: 'household',
    params: householdParams,
    response: autoDebit,
  },
  'GET /office/auto-debits': {
    summary: 'List mandates: applications oldest first, any other selection newest first',
    access: ['billing'],
    query: pageQuery.extend({ state: state.optional(), customerNo: customerNoInput.optional() }),
    response: createListSchema(officeAutoDebit),
  },
  'GET /office/auto-debits/missing-results': {
    summary: 'List the scheduled bills whose debit result is late, oldest first',
    access: ['billing'],
    query: pageQuery,
    response: createListSchema(billMissingResult),
  },
  'GET /office/auto-debits/:id': {
    summary: 'Get a mandate with its full account number and the evidence of consent',
    access: ['billing'],
    params: idParams,
    response: officeAutoDebitDetail,
  },
  'PATCH /office/auto-debits/:id': {
    summary: 'Activate, reject or cancel a mandate',
    access: ['billing'],
    params: idParams,
    body: z.object({
      state,
      version,
      rejectionReason: rejectionReason.nullish().describe('Required to reject'),
    }),
    response: officeAutoDebit,
  },
} satisfies EndpointTable;
