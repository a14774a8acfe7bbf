import { MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH } from '@city-gas/rules/contracts';
import {
  MAX_HANDOVER_READING,
  MAX_STAFF_NO_LENGTH,
  MAX_VISIT_NOTE_LENGTH,
  visitSlots,
  visitStates,
  visitTypes,
} from '@city-gas/rules/visits';
import { z } from 'zod';
import type { EndpointTable, ErrorTable } from '../endpoint.ts';
import {
  calendarDate,
  contractId,
  createOptionalTextInput,
  createTextInput,
  customerNoInput,
  householdParams,
  idParams,
  instant,
  language,
  region,
  version,
} from '../fields.ts';
import { createListSchema, pageQuery } from '../pagination.ts';
import { centre, dayCapacity } from './centres.ts';

const visitTime = z.object({ date: calendarDate, slot: z.enum(visitSlots) });

export const bookingInput = visitTime.extend({
  address: createTextInput(MAX_ADDRESS_LENGTH),
  note: createOptionalTextInput(MAX_VISIT_NOTE_LENGTH),
});

const visitFields = visitTime.extend({
  id: z.uuid(),
  customerNo: z.string().nullable().describe('Null for a move-in until it is done'),
  type: z.enum(visitTypes),
  region,
  address: z.string(),
  note: z.string().nullable(),
  state: z.enum(visitStates),
  technician: z.object({ name: z.string(), staffNo: z.string() }).nullable(),
  handoverReading: z.int().nullable(),
  cancelReason: z.string().nullable(),
  version,
});

export const visit = visitFields.extend({
  isChangeable: z.boolean(),
  centre: centre.pick({ name: true, phone: true }),
});
export type Visit = z.infer<typeof visit>;

const bookableDay = z.object({
  date: calendarDate,
  isClosed: z.boolean(),
  freeSlots: z.array(z.enum(visitSlots)),
  isChangeable: z.boolean().describe('False if a booking made now could not be changed'),
});
export type BookableDay = z.infer<typeof bookableDay>;

const officeVisit = visitFields.extend({
  contractId: contractId.nullable(),
  contactName: z.string().nullable(),
  contactPhone: z.string().nullable(),
  isContactLinked: z.boolean(),
  isCompletable: z.boolean().describe('The date of the visit has come'),
  createdAt: instant,
});
export type OfficeVisit = z.infer<typeof officeVisit>;

const visitDecision = z.discriminatedUnion('state', [
  z.object({
    state: z.literal('confirmed'),
    version,
    technician: z
      .object({
        name: createTextInput(MAX_NAME_LENGTH),
        staffNo: createTextInput(MAX_STAFF_NO_LENGTH),
      })
      .optional(),
  }),
  visitTime.extend({ state: z.literal('changed'), version }),
  z.object({
    state: z.literal('cancelled'),
    version,
    reason: createOptionalTextInput(MAX_VISIT_NOTE_LENGTH).describe('Shown to the customer'),
  }),
  z.object({
    state: z.literal('done'),
    version,
    handoverReading: z.int().min(0).max(MAX_HANDOVER_READING).optional().describe('For a move'),
    customerNo: customerNoInput.optional().describe('For a move-in'),
    payerName: createTextInput(MAX_NAME_LENGTH).optional().describe('For a move-in'),
    shouldEndPrevious: z
      .boolean()
      .optional()
      .describe("For a move-in: ends the previous tenant's contract if it is still open"),
  }),
]);
export type VisitDecision = z.output<typeof visitDecision>;

const officeDay = z.object({
  // A list of days can run past the last date that `calendarDate` accepts.
  id: z.iso.date(),
  date: z.iso.date(),
  capacity: dayCapacity,
  booked: z.object({ am: z.int(), pm: z.int() }),
  isOverridden: z.boolean().describe("Staff have set this day's capacity"),
});
export type OfficeDay = z.infer<typeof officeDay>;

const dayParams = z.object({ region, date: calendarDate });

export const errors = {
  visitDateOutOfRange: { status: 422, title: 'A visit can be booked 1 to 30 days ahead.' },
  contractNotStarted: { status: 422, title: 'The date is before the start of the contract.' },
  addressMismatch: { status: 422, title: 'The address does not match the customer number.' },
  addressInOtherRegion: { status: 422, title: 'The address is not in the chosen area.' },
  dayClosed: { status: 409, title: 'The service centre makes no visits on that day.' },
  slotFull: { status: 409, title: 'That time is fully booked.' },
  changeCutoffPassed: { status: 409, title: 'Changes close at 17:00 on the day before the visit.' },
  visitClosed: { status: 409, title: 'The visit is already done or cancelled.' },
  visitNotConfirmed: { status: 409, title: 'The visit is not confirmed.' },
  visitInFuture: { status: 409, title: 'A visit cannot be completed before its date.' },
  visitLimitReached: { status: 409, title: 'The account has too many upcoming visits.' },
  moveInLimitReached: { status: 409, title: 'The account has too many upcoming move-ins.' },
  moveOutAlreadyBooked: { status: 409, title: 'A move-out is already booked for this number.' },
} satisfies ErrorTable;

export const endpoints = {
  'GET /centres/:region/days': {
    summary: "List the next 30 days with a centre's free slots",
    access: 'user',
    params: z.object({ region }),
    response: createListSchema(bookableDay).extend({ centre }),
  },
  'GET /visits': {
    summary: "List the latest visits of the linked numbers and the caller's own move-ins",
    access: 'user',
    response: createListSchema(visit),
  },
  'GET /visits/:id': { summary: 'Get a visit', access: 'user', params: idParams, response: visit },
  'GET /visits/:id/calendar': {
    summary: 'Download a confirmed visit as an iCalendar file',
    access: 'user',
    params: idParams,
    query: z.object({ language: language.default('ko') }),
    response: 'file',
  },
  'POST /customers/:no/visits': {
    summary: 'Book a visit for a linked number',
    access: 'household',
    params: householdParams,
    body: bookingInput.extend({ type: z.enum(visitTypes) }),
    response: visit,
  },
  'POST /visits': {
    summary: 'Book a move-in, which needs no linked number',
    access: 'user',
    body: bookingInput.extend({ type: z.literal('moveIn'), region }),
    response: visit,
  },
  'PATCH /visits/:id': {
    summary: 'Change the date or slot of a visit',
    access: 'user',
    params: idParams,
    body: visitTime,
    response: visit,
  },
  'POST /visits/:id/cancel': {
    summary: 'Cancel a visit',
    access: 'user',
    params: idParams,
    response: visit,
  },
  'GET /office/visits': {
    summary: 'List visits in order of date and slot',
    access: ['dispatch'],
    query: pageQuery.extend({
      date: calendarDate.optional(),
      region: region.optional(),
      state: z.enum([...visitStates, 'unconfirmed', 'open']).optional(),
    }),
    response: createListSchema(officeVisit),
  },
  'GET /office/visits/:id': {
    summary: 'Get a visit with its contact',
    access: ['dispatch'],
    params: idParams,
    response: officeVisit,
  },
  'PATCH /office/visits/:id': {
    summary: 'Confirm, assign, reschedule, complete or cancel a visit',
    access: ['dispatch'],
    params: idParams,
    body: visitDecision,
    response: officeVisit,
  },
  'GET /office/centres/:region/technicians': {
    summary: 'List the technicians whom a centre has recently assigned',
    access: ['dispatch'],
    params: z.object({ region }),
    response: createListSchema(z.object({ name: z.string(), staffNo: z.string() })),
    isAudited: false,
  },
  'GET /office/centres/:region/days': {
    summary: "List a centre's capacity and bookings for 31 days",
    access: ['dispatch'],
    params: z.object({ region }),
    query: z.object({ from: calendarDate.optional().describe('Today by default') }),
    response: createListSchema(officeDay),
    isAudited: false,
  },
  'GET /office/centres/:region/days/:date/visits': {
    summary: "List every open visit of a centre's day, for the day sheet",
    access: ['dispatch'],
    params: dayParams,
    response: createListSchema(officeVisit),
  },
  'PUT /office/centres/:region/days/:date': {
    summary: "Set a day's capacity, and list the bookings in slots that now exceed it",
    access: ['dispatch'],
    params: dayParams,
    body: z.object({
      capacity: dayCapacity.nullable().describe('Zeros close the day; null restores the default'),
    }),
    response: z.object({ day: officeDay, affectedVisits: z.array(officeVisit) }),
  },
} satisfies EndpointTable;
