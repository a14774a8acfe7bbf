import { billStatuses, MAX_BILL_ID_LENGTH } from '@city-gas/rules/bills';
import { z } from 'zod';
import type { EndpointTable, ErrorTable } from '../endpoint.ts';
import { amountKrw, calendarDate, householdParams, instant, period, yearInput } from '../fields.ts';
import { createListSchema } from '../pagination.ts';
import { ledgerKind } from './ledger.ts';

export const billId = z.string().min(1).max(MAX_BILL_ID_LENGTH);
export const billParams = z.object({ id: billId });

export const bill = z.object({
  id: z.string(),
  customerNo: z.string(),
  period,
  usageM3: z.number(),
  amountKrw,
  owedKrw: amountKrw,
  dueDate: calendarDate,
  status: z.enum(billStatuses),
  paidAt: instant.nullable(),
});
export type Bill = z.infer<typeof bill>;

const ledgerEntry = z.object({
  id: z.int(),
  kind: ledgerKind,
  amountKrw: z.int32().describe('Negative for a reversal or a refund'),
  receivedAt: instant,
  paymentId: z.uuid().nullable(),
  receiptNo: z.string().nullable(),
  payerName: z.string().nullable().describe('Masked'),
});
export type LedgerEntry = z.infer<typeof ledgerEntry>;

const billDetail = bill.extend({ creditKrw: amountKrw, entries: z.array(ledgerEntry) });
export type BillDetail = z.infer<typeof billDetail>;

const balance = z.object({
  owedBills: z.array(bill).describe('Every bill that is not paid in full, oldest first'),
  creditKrw: z.int().nonnegative(),
  years: z.array(z.int()).describe('The years that have bills, in ascending order'),
});

export const errors = {} satisfies ErrorTable;

export const endpoints = {
  'GET /customers/:no/bills': {
    summary: 'List the bills of one year, newest first',
    access: 'household',
    params: householdParams,
    query: z.object({ year: yearInput.optional().describe('Defaults to the current year') }),
    response: createListSchema(bill),
  },
  'GET /customers/:no/balance': {
    summary: 'Get what is owed and what is in credit, across all years',
    access: 'household',
    params: householdParams,
    response: balance,
  },
  'GET /bills/:id': {
    summary: 'Get a bill and the money received for it',
    access: 'user',
    params: billParams,
    response: billDetail,
  },
} satisfies EndpointTable;
