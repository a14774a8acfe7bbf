import { exportFormats, type ExportKind, exportRoles } from '@city-gas/rules/exports';
import { z } from 'zod';
import type { EndpointTable, ErrorTable } from '../endpoint.ts';
import { calendarDate } from '../fields.ts';

const exportQuery = z.object({
  from: calendarDate.describe('The first Seoul date'),
  to: calendarDate.describe('The last Seoul date, inclusive'),
  format: z.enum(exportFormats).default('xlsx'),
});
export type ExportQuery = z.infer<typeof exportQuery>;

function declareExport(kind: ExportKind, summary: string) {
  return { summary, access: [exportRoles[kind]], query: exportQuery, response: 'file' } as const;
}

export const errors = {
  exportRangeReversed: { status: 422, title: 'The last date is before the first date.' },
  exportTooLarge: {
    status: 422,
    title: 'The rows do not fit in one worksheet. Choose fewer days, or CSV.',
  },
} satisfies ErrorTable;

export const endpoints = {
  'GET /office/exports/payments': declareExport('payments', 'Export payments by bill, and refunds'),
  'GET /office/exports/readings': declareExport(
    'readings',
    'Export readings by date of acceptance',
  ),
  'GET /office/exports/mandates': declareExport(
    'mandates',
    'Export auto-debit mandates by date of last change',
  ),
  'GET /office/exports/visits': declareExport('visits', 'Export visits by date of visit'),
} satisfies EndpointTable;
