import { MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH } from '@city-gas/rules/contracts';
import { messageStates } from '@city-gas/rules/outbox';
import {
  MAX_ON_CALL_COUNT,
  MAX_REPORT_TEXT_LENGTH,
  reportKinds,
  reportStates,
} from '@city-gas/rules/reports';
import { z } from 'zod';
import type { EndpointTable, ErrorTable } from '../endpoint.ts';
import {
  calendarDate,
  createOptionalTextInput,
  createTextInput,
  idParams,
  instant,
  language,
  mobilePhoneInput,
  phoneInput,
  version,
} from '../fields.ts';
import { createListSchema, pageQuery } from '../pagination.ts';

const kind = z.enum(reportKinds);
const state = z.enum(reportStates);

const page = z.object({
  phone: z.string(),
  name: z.string().nullable().describe('Null once the phone has left the on-call list'),
  pagedAt: instant,
  state: z.enum(messageStates),
});

const report = z.object({
  id: z.uuid(),
  kind,
  location: z.string(),
  detail: z.string().nullable(),
  contactPhone: z.string(),
  startsOn: calendarDate.nullable(),
  state,
  version,
  createdAt: instant,
  acknowledgedAt: instant.nullable(),
  acknowledgedBy: z.string().nullable(),
  closedAt: instant.nullable(),
  closedBy: z.string().nullable(),
  resolution: z.string().nullable(),
  pages: z.array(page).describe('The texts to on-call phones, oldest first'),
});
export type Report = z.infer<typeof report>;

const onCallList = z.object({
  items: z.array(z.object({ name: z.string(), phone: z.string(), language })),
  revision: z.string(),
});
export type OnCallList = z.infer<typeof onCallList>;

export const errors = {
  reportLimitReached: { status: 429, title: 'Too many reports. Call the 24-hour line instead.' },
  diggingDateOutOfRange: {
    status: 422,
    title: 'The start date must be within the past 30 days or the next 365.',
  },
} satisfies ErrorTable;

export const endpoints = {
  'POST /reports': {
    summary: 'Report a gas smell or digging work',
    access: 'public',
    body: z.object({
      kind,
      location: createTextInput(MAX_ADDRESS_LENGTH),
      detail: createOptionalTextInput(MAX_REPORT_TEXT_LENGTH),
      contactPhone: phoneInput.describe("For digging, the contractor's phone"),
      startsOn: calendarDate.nullish().describe('For digging, the first day of the work'),
    }),
    response: report.pick({ id: true, kind: true, state: true, createdAt: true }),
  },
  'GET /office/safety-status': {
    summary: 'Count the unacknowledged gas smell reports. Cheap enough to poll every second',
    access: ['safety'],
    isAudited: false,
    response: z.object({
      unacknowledgedSmellCount: z.int(),
      onCallCount: z.int(),
      revision: z
        .string()
        .describe('Changes whenever a report arrives, pages someone or changes state'),
    }),
  },
  'GET /office/reports': {
    summary: 'List reports: newest first, or oldest first with state=received',
    access: ['safety'],
    query: pageQuery.extend({ state: state.optional(), kind: kind.optional() }),
    response: createListSchema(report),
  },
  'GET /office/reports/:id': {
    summary: 'Get a report',
    access: ['safety'],
    params: idParams,
    response: report,
  },
  'PATCH /office/reports/:id': {
    summary: 'Acknowledge or close a report',
    access: ['safety'],
    params: idParams,
    body: z.object({ state, version, resolution: createOptionalTextInput(MAX_REPORT_TEXT_LENGTH) }),
    response: report,
  },
  'GET /office/on-call': {
    summary: 'List the on-call phones in paging order',
    access: ['safety'],
    response: onCallList,
  },
  'PUT /office/on-call': {
    summary: 'Replace the on-call list',
    access: ['safety'],
    body: z.object({
      items: z
        .array(
          z.object({
            name: createTextInput(MAX_NAME_LENGTH),
            phone: mobilePhoneInput,
            language: language.default('ko'),
          }),
        )
        .min(1)
        .max(MAX_ON_CALL_COUNT),
      revision: z.string().max(64).optional().describe('If given, the list must still be at it'),
    }),
    response: onCallList,
  },
} satisfies EndpointTable;
