import {
  readingRejectionReasons,
  readingStates,
  submissionRefusals,
} from '@city-gas/rules/readings';
import { previousReadingSources } from '@city-gas/rules/readings-previous';
import { parseReading } from '@city-gas/rules/readings-value';
import { z } from 'zod';
import type { EndpointTable, ErrorTable } from '../endpoint.ts';
import {
  applyRule,
  calendarDate,
  contractId,
  customerNoInput,
  householdParams,
  idParams,
  instant,
  uuidInput,
  version,
} from '../fields.ts';
import { createListSchema, pageQuery } from '../pagination.ts';

export const readingInput = z
  .union([z.number(), z.string().max(40)])
  .transform(applyRule((input: number | string) => parseReading(String(input))))
  .describe('Whole cubic metres, without the red decimal digits');

const reading = z.object({
  id: z.uuid(),
  customerNo: z.string(),
  windowStart: calendarDate,
  windowEnd: calendarDate,
  value: z.int(),
  previousValue: z.int().nullable(),
  usageM3: z.int().nullable(),
  photoUrl: z.string().nullable().describe("A path that needs the caller's credentials"),
  state: z.enum(readingStates),
  rejectionReason: z.enum(readingRejectionReasons).nullable(),
  submittedAt: instant,
});
export type Reading = z.infer<typeof reading>;

export const previousReading = z.object({
  value: z.int(),
  readOn: calendarDate,
  source: z.enum(previousReadingSources),
});

const meterStatus = z.object({
  meterNo: z.string().nullable(),
  window: z
    .object({ start: calendarDate, end: calendarDate })
    .nullable()
    .describe('The open window, or else the next one'),
  refusal: z.enum(submissionRefusals).nullable().describe('Why no reading can be submitted now'),
  previous: previousReading.nullable(),
  usualUsageM3: z.number().nullable(),
  reading: reading.nullable().describe("The window's reading"),
});
export type MeterStatus = z.infer<typeof meterStatus>;

const officeReading = reading.extend({
  contractId,
  payerName: z.string(),
  address: z.string(),
  meterNo: z.string().nullable(),
  isUnusual: z.boolean(),
  version,
  decidedAt: instant.nullable(),
});
export type OfficeReading = z.infer<typeof officeReading>;

const decision = z.object({
  state: z.enum(readingStates),
  rejectionReason: z.enum(readingRejectionReasons).nullish().describe('Required for a rejection'),
});
export type ReadingDecision = z.infer<typeof decision>;

const photoParams = householdParams.extend(idParams.shape);

export const errors = {
  readingInvalid: { status: 422, title: 'A reading is a whole number, written in digits only.' },
  readingBelowPrevious: { status: 422, title: 'The reading is lower than the previous reading.' },
  readingTooHigh: { status: 422, title: 'The reading is over 9,999 above the previous reading.' },
  readingHasDecimalDigits: {
    status: 422,
    title: 'The reading appears to include the three red decimal digits.',
  },
  readingUnusual: {
    status: 422,
    title: "The usage is far above this home's usual. Set isUsageConfirmed if it is correct.",
  },
  readingNotScheduled: { status: 409, title: 'The contract has no self-reading window.' },
  readingWindowClosed: { status: 409, title: 'The reading window is not open.' },
  readingAlreadyAccepted: { status: 409, title: "This window's reading is already accepted." },
} satisfies ErrorTable;

export const endpoints = {
  'GET /customers/:no/meter': {
    summary: "Get the reading window, the previous reading and the window's reading",
    access: 'household',
    params: householdParams,
    response: meterStatus,
  },
  'GET /customers/:no/readings': {
    summary: 'List self-readings, newest first',
    access: 'household',
    params: householdParams,
    query: pageQuery,
    response: createListSchema(reading),
  },
  'POST /customers/:no/readings': {
    summary: "Submit or replace the open window's reading",
    access: 'household',
    params: householdParams,
    body: z.object({
      value: readingInput,
      photoId: uuidInput.nullish().describe('Omit it to keep the photo of a submitted reading'),
      isUsageConfirmed: z.boolean().default(false),
    }),
    response: reading,
  },
  'GET /customers/:no/readings/:id/photo': {
    summary: "Download a reading's photo",
    access: 'household',
    params: photoParams,
    response: 'file',
  },
  'GET /office/readings': {
    summary: 'List readings: the submitted state oldest first, otherwise newest first',
    access: ['billing'],
    query: pageQuery.extend({
      state: z.enum(readingStates).optional(),
      customerNo: customerNoInput.optional(),
    }),
    response: createListSchema(officeReading),
  },
  'GET /office/readings/:id': {
    summary: 'Get a reading',
    access: ['billing'],
    params: idParams,
    response: officeReading,
  },
  'GET /office/customers/:no/readings/:id/photo': {
    summary: "Download a reading's photo",
    access: ['billing'],
    params: photoParams,
    response: 'file',
  },
  'PATCH /office/readings/:id': {
    summary: 'Accept or reject a reading',
    access: ['billing'],
    params: idParams,
    body: decision.extend({ version }),
    response: officeReading,
  },
  'PATCH /office/readings': {
    summary: 'Accept or reject several readings, skipping any that changed after they were loaded',
    access: ['billing'],
    body: decision.extend({ items: z.array(idParams.extend({ version })).min(1).max(200) }),
    response: z.object({ items: z.array(officeReading), skippedIds: z.array(z.uuid()) }),
  },
} satisfies EndpointTable;
