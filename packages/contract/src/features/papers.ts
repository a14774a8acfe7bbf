import { z } from 'zod';
import type { EndpointTable, ErrorTable } from '../endpoint.ts';
import { householdParams, idParams, language, yearInput } from '../fields.ts';
import { createListSchema } from '../pagination.ts';
import { billParams } from './bills.ts';

const paperQuery = z.object({ language: language.default('ko') });

export const errors = {
  paymentNotApproved: { status: 409, title: 'Only an approved payment has a receipt.' },
  noPaymentsInYear: { status: 404, title: 'No payment was received in that year.' },
} satisfies ErrorTable;

export const endpoints = {
  'GET /bills/:id/pdf': {
    summary: 'Download a bill as a PDF',
    access: 'user',
    params: billParams,
    query: paperQuery,
    response: 'file',
  },
  'GET /payments/:id/receipt': {
    summary: 'Download the receipt of an approved payment as a PDF',
    access: 'user',
    params: idParams,
    query: paperQuery,
    response: 'file',
  },
  'GET /customers/:no/certificates': {
    summary: 'List the years that have a payment certificate, newest first',
    access: 'household',
    params: householdParams,
    response: createListSchema(
      z.object({ year: z.int(), totalKrw: z.int().describe('Net of reversals and refunds') }),
    ),
  },
  'GET /customers/:no/certificates/:year': {
    summary: 'Download the certificate of the payments received in one year as a PDF',
    access: 'household',
    params: householdParams.extend({ year: yearInput }),
    query: paperQuery,
    response: 'file',
  },
} satisfies EndpointTable;
