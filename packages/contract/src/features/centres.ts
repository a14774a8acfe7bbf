import {
  MAX_CENTRE_HOURS_LENGTH,
  MAX_CENTRE_NAME_LENGTH,
  MAX_SLOT_CAPACITY,
} from '@city-gas/rules/centres';
import { z } from 'zod';
import type { EndpointTable, ErrorTable } from '../endpoint.ts';
import {
  createOptionalTextInput,
  createTextInput,
  phoneInput,
  region,
  version,
} from '../fields.ts';
import { createListSchema } from '../pagination.ts';

const slotCapacity = z.int().min(0).max(MAX_SLOT_CAPACITY);
export const dayCapacity = z.object({ am: slotCapacity, pm: slotCapacity });

const closedWeekdays = z
  .array(z.int().min(0).max(6))
  .max(7)
  .describe('0 for Sunday through 6 for Saturday');

export const centre = z.object({
  id: region.describe('An area has one centre, so the area identifies it'),
  region,
  name: z.string(),
  phone: z.string(),
  hours: z.string(),
  nameEn: z.string().nullable(),
  hoursEn: z.string().nullable(),
});
export type Centre = z.infer<typeof centre>;

const officeCentre = centre.extend({ capacity: dayCapacity, closedWeekdays, version });
export type OfficeCentre = z.infer<typeof officeCentre>;

export const errors = {
  centreMissing: { status: 409, title: 'The area has no service centre yet.' },
} satisfies ErrorTable;

export const endpoints = {
  'GET /centres': {
    summary: 'List the service centres',
    access: 'public',
    response: createListSchema(centre).extend({ callCentrePhone: z.string() }),
  },
  'GET /office/centres': {
    summary: 'List the service centres with their usual capacity',
    access: ['dispatch'],
    response: createListSchema(officeCentre),
    isAudited: false,
  },
  'PUT /office/centres/:id': {
    summary: "Create or replace an area's service centre",
    access: ['dispatch'],
    params: z.object({ id: region }),
    body: z.object({
      name: createTextInput(MAX_CENTRE_NAME_LENGTH),
      phone: phoneInput,
      hours: createTextInput(MAX_CENTRE_HOURS_LENGTH),
      nameEn: createOptionalTextInput(MAX_CENTRE_NAME_LENGTH),
      hoursEn: createOptionalTextInput(MAX_CENTRE_HOURS_LENGTH),
      capacity: dayCapacity,
      closedWeekdays,
      version: version.optional().describe('Required to replace an existing centre'),
    }),
    response: officeCentre,
  },
} satisfies EndpointTable;
