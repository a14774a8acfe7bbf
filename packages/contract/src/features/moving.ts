import { moveStepKinds, moveStepStatuses } from '@city-gas/rules/moving';
import { z } from 'zod';
import type { EndpointTable, ErrorTable } from '../endpoint.ts';
import { householdParams, region } from '../fields.ts';
import { createListSchema } from '../pagination.ts';
import { bookingInput, visit } from './visits.ts';

const move = z.object({
  id: z.uuid(),
  customerNo: z.string().describe('The number of the old home'),
  moveOut: visit,
  moveIn: visit.nullable(),
  owedKrw: z.int().describe('The total owed on the old home'),
  steps: z.array(z.object({ kind: z.enum(moveStepKinds), status: z.enum(moveStepStatuses) })),
});
export type Move = z.infer<typeof move>;

export const errors = {} satisfies ErrorTable;

export const endpoints = {
  'GET /moves': {
    summary: "List the caller's moves with their checklists, newest first",
    access: 'user',
    response: createListSchema(move),
  },
  'POST /customers/:no/moves': {
    summary: 'Book a move-out and a move-in together, or neither',
    access: 'household',
    params: householdParams,
    body: z.object({
      moveOut: bookingInput.omit({ address: true }),
      moveIn: bookingInput
        .extend({ region })
        .nullable()
        .describe("Null when the new home is outside the supplier's area"),
    }),
    response: move,
  },
} satisfies EndpointTable;
