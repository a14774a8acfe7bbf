import { priorityKinds } from '@city-gas/rules/home';
import { requestKinds, requestStates } from '@city-gas/rules/requests';
import { visitSlots, visitStates, visitTypes } from '@city-gas/rules/visits';
import { z } from 'zod';
import type { EndpointTable, ErrorTable } from '../endpoint.ts';
import { calendarDate, householdParams } from '../fields.ts';
import { bill } from './bills.ts';
import { link } from './links.ts';

const visit = z.object({
  id: z.uuid(),
  type: z.enum(visitTypes),
  date: calendarDate,
  slot: z.enum(visitSlots),
  state: z.enum(visitStates),
});
export type HomeVisit = z.infer<typeof visit>;

const request = z.object({
  id: z.uuid(),
  kind: z.enum(requestKinds),
  state: z.enum(requestStates),
});
export type HomeRequest = z.infer<typeof request>;

const priority = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('overdueBill'), bill, billCount: z.int(), totalOwedKrw: z.int() }),
  z.object({ kind: z.literal('readingOpen'), windowEnd: calendarDate }),
  z.object({ kind: z.literal('visitSoon'), visit }),
  z.object({ kind: z.literal('billDueSoon'), bill }),
  z.object({ kind: z.literal('requestUpdate'), request }),
  z.object({ kind: z.literal('currentBill'), bill: bill.nullable() }),
]);

const home = z.object({
  priority,
  unseenPaymentId: z
    .uuid()
    .nullable()
    .describe('A payment of the caller that is pending, or whose receipt they have not seen'),
  links: z
    .array(link.extend({ priorityKind: z.enum(priorityKinds) }))
    .describe("All of the caller's numbers"),
});
export type Home = z.infer<typeof home>;

export const errors = {} satisfies ErrorTable;

export const endpoints = {
  'GET /customers/:no/home': {
    summary: 'Get everything that Home shows',
    access: 'household',
    params: householdParams,
    response: home,
  },
} satisfies EndpointTable;
