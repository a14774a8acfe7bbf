import { MAX_HOLIDAY_NAME_LENGTH } from '@city-gas/rules/holidays';
import { z } from 'zod';
import type { EndpointTable, ErrorTable } from '../endpoint.ts';
import { calendarDate, createTextInput, emptyResponse } from '../fields.ts';
import { createListSchema } from '../pagination.ts';

const holiday = z.object({ id: calendarDate, date: calendarDate, name: z.string() });
export type Holiday = z.infer<typeof holiday>;

const holidayParams = z.object({ date: calendarDate });

export const errors = {} satisfies ErrorTable;

export const endpoints = {
  'GET /office/holidays': {
    summary: 'List the public holidays from the start of this year',
    access: ['billing', 'dispatch'],
    response: createListSchema(holiday).extend({
      isRunningOut: z.boolean().describe("It is time to add next year's holidays"),
    }),
    isAudited: false,
  },
  'PUT /office/holidays/:date': {
    summary: 'Add or rename a public holiday',
    access: ['billing', 'dispatch'],
    params: holidayParams,
    body: z.object({ name: createTextInput(MAX_HOLIDAY_NAME_LENGTH) }),
    response: holiday.extend({
      openVisitCount: z.int().describe('The visits already booked on that date, which are kept'),
    }),
  },
  'DELETE /office/holidays/:date': {
    summary: 'Remove a public holiday',
    access: ['billing', 'dispatch'],
    params: holidayParams,
    response: emptyResponse,
  },
} satisfies EndpointTable;
