import { staffRoles } from '@city-gas/rules/staff';
import { z } from 'zod';
import type { EndpointTable, ErrorTable } from '../endpoint.ts';
import { createTextInput, emptyResponse } from '../fields.ts';

const staffSession = z.object({ id: z.uuid(), name: z.string(), role: z.enum(staffRoles) });
export type StaffSession = z.infer<typeof staffSession>;

export const errors = {} satisfies ErrorTable;

export const endpoints = {
  'POST /office/session': {
    summary: 'Sign in to the console',
    access: 'public',
    body: z.object({
      loginId: createTextInput(100),
      password: z.string().max(128),
      code: createTextInput(20),
    }),
    response: staffSession,
  },
  'GET /office/session': {
    summary: 'Get the signed-in staff member or API key',
    access: staffRoles,
    response: staffSession,
    isAudited: false,
  },
  'DELETE /office/session': {
    summary: 'Sign out of the console',
    access: staffRoles,
    response: emptyResponse,
  },
} satisfies EndpointTable;
