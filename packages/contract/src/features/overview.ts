import { MAX_QUEUE_COUNT, queueKinds, setupStepKinds } from '@city-gas/rules/overview';
import { staffRoles } from '@city-gas/rules/staff';
import { z } from 'zod';
import type { EndpointTable, ErrorTable } from '../endpoint.ts';
import { calendarDate, period } from '../fields.ts';

const queueSummary = z.object({
  kind: z.enum(queueKinds),
  count: z.int().describe(`Stops at ${MAX_QUEUE_COUNT}`),
  longestWaitSeconds: z.int().nullable(),
});
export type QueueSummary = z.infer<typeof queueSummary>;

const setupStep = z.object({ kind: z.enum(setupStepKinds), isDone: z.boolean() });
export type SetupStep = z.infer<typeof setupStep>;

const collectionDay = z.object({
  date: calendarDate,
  appKrw: z.int(),
  autoDebitKrw: z.int(),
  bankCounterKrw: z.int(),
  returnedKrw: z.int().describe('Reversals and refunds; zero or negative'),
});
export type CollectionDay = z.infer<typeof collectionDay>;

export const errors = {} satisfies ErrorTable;

export const endpoints = {
  'GET /office/overview': {
    summary: "Get the setup steps and the waiting items of the caller's role",
    access: staffRoles,
    response: z.object({
      today: calendarDate,
      setupSteps: z.array(setupStep),
      queues: z.array(queueSummary),
    }),
    isAudited: false,
  },
  'GET /office/collections': {
    summary: 'Get the money received on each day of a month',
    access: ['billing'],
    query: z.object({ period }),
    response: z.object({ days: z.array(collectionDay) }),
    isAudited: false,
  },
} satisfies EndpointTable;
