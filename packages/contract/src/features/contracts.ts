import { checkReadingSchedule, MAX_ADDRESS_LENGTH } from '@city-gas/rules/contracts';
import { stripSeparators } from '@city-gas/rules/identifiers';
import { z } from 'zod';
import type { EndpointTable, ErrorTable } from '../endpoint.ts';
import { applyRule, calendarDate, createOptionalTextInput, region } from '../fields.ts';
import { createListSchema, pageQuery } from '../pagination.ts';

const dayOfMonth = z.int().min(1).max(31);

export const officeContract = z.object({
  id: z.string(),
  customerNo: z.string(),
  payerName: z.string(),
  address: z.string(),
  region,
  startsOn: calendarDate,
  endsOn: calendarDate.nullable(),
  meterNo: z.string().nullable(),
  readingStartDay: dayOfMonth.nullable(),
  readingEndDay: dayOfMonth.nullable(),
  inspectionDueOn: calendarDate.nullable(),
});
export type OfficeContract = z.infer<typeof officeContract>;

const scheduleChange = z
  .object({
    readingSchedule: z
      .object({ startDay: dayOfMonth, endDay: dayOfMonth })
      .transform(applyRule(checkReadingSchedule))
      .nullish(),
    inspectionDueOn: calendarDate.nullish(),
  })
  .describe('An omitted property is kept, and `null` clears it');
export type ScheduleChange = z.infer<typeof scheduleChange>;

export const errors = {
  contractOverlaps: {
    status: 409,
    title: 'Another contract of this customer number covers that date.',
  },
  contractEndsBeforeStart: { status: 422, title: 'A contract cannot end before it starts.' },
  scheduleChangeEmpty: { status: 422, title: 'Give a reading window or an inspection date.' },
  readingScheduleInvalid: {
    status: 422,
    title: 'A reading window that runs into the next month must close by the 27th.',
  },
} satisfies ErrorTable;

export const endpoints = {
  'GET /office/contracts': {
    summary: 'List contracts by customer number and start date',
    access: ['billing', 'dispatch'],
    query: pageQuery.extend({
      customerNoPrefix: z.string().max(30).transform(stripSeparators).optional(),
    }),
    response: createListSchema(officeContract),
  },
  'PATCH /office/contracts/:id': {
    summary: "Set one contract's reading window or inspection date",
    access: ['billing', 'dispatch'],
    params: z.object({
      id: z
        .string()
        .regex(/^\d{1,15}$/)
        .transform(Number),
    }),
    body: scheduleChange,
    response: officeContract,
  },
  'PATCH /office/regions/:region/contracts': {
    summary: 'Set the reading window or inspection date of every current contract in an area',
    access: ['billing', 'dispatch'],
    params: z.object({ region }),
    body: scheduleChange.extend({
      addressContains: createOptionalTextInput(MAX_ADDRESS_LENGTH).describe(
        'Narrows the area to a district, street or building',
      ),
    }),
    response: z.object({ contractCount: z.int() }),
  },
} satisfies EndpointTable;
