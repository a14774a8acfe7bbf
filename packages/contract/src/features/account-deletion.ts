import { z } from 'zod';
import type { EndpointTable, ErrorTable } from '../endpoint.ts';
import { emptyResponse } from '../fields.ts';
import { passwordInput } from './accounts.ts';

const deletionFacts = z.object({
  pendingPaymentCount: z.int(),
  upcomingVisitCount: z.int(),
  liveMandateCount: z.int(),
  openRequestCount: z.int(),
});
export type DeletionFacts = z.infer<typeof deletionFacts>;

export const errors = {
  deletionBlockedByPayment: { status: 409, title: 'The account has a pending payment.' },
  deletionBlockedByVisit: { status: 409, title: 'The account has an upcoming visit.' },
} satisfies ErrorTable;

export const endpoints = {
  'GET /me/deletion': {
    summary: 'Count what blocks the deletion of the account, and what would outlive it',
    access: 'user',
    response: deletionFacts,
  },
  'POST /me/deletion': {
    summary: 'Delete the account',
    access: 'user',
    body: z.object({ password: passwordInput }),
    response: emptyResponse,
  },
} satisfies EndpointTable;
