import { z } from 'zod';
import type { EndpointTable, ErrorTable } from '../endpoint.ts';

export const errors = {} satisfies ErrorTable;

export const endpoints = {
  'GET /health': {
    summary: 'Report that the process is running',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
  'GET /ready': {
    summary: 'Report that the server can reach its database',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
  'GET /app-config': {
    summary: 'Get the settings that the app reads at start',
    access: 'public',
    response: z.object({
      minimumAppVersion: z.string(),
      callCentrePhone: z.string(),
      websiteUrl: z.string(),
    }),
  },
} satisfies EndpointTable;
