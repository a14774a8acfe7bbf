import { reminderTypes } from '@city-gas/rules/reminders';
import { z } from 'zod';
import type { EndpointTable, ErrorTable } from '../endpoint.ts';
import { emptyResponse } from '../fields.ts';
import { createListSchema } from '../pagination.ts';

const type = z.enum(reminderTypes);
const channelSwitches = z.object({ push: z.boolean(), messenger: z.boolean(), sms: z.boolean() });

const preference = channelSwitches.extend({ type });
export type NotificationPreference = z.infer<typeof preference>;

export const errors = {} satisfies ErrorTable;

export const endpoints = {
  'GET /notification-preferences': {
    summary: 'List the channels of each reminder type',
    access: 'user',
    response: createListSchema(preference),
  },
  'PATCH /notification-preferences/:type': {
    summary: 'Turn channels on or off for a reminder type',
    access: 'user',
    params: z.object({ type }),
    body: channelSwitches.partial(),
    response: preference,
  },
  'POST /devices': {
    summary: 'Bind a push token to this session',
    access: 'user',
    body: z.object({ pushToken: z.string().min(1).max(255), platform: z.enum(['ios', 'android']) }),
    response: emptyResponse,
  },
  'DELETE /devices/current': {
    summary: "Unbind this session's push token",
    access: 'user',
    response: emptyResponse,
  },
} satisfies EndpointTable;
