import { importCauses } from '@city-gas/rules/import-errors';
import {
  importKinds,
  importStates,
  MAX_JSON_BATCH_ROW_COUNT,
  MAX_UPLOAD_MEGABYTES,
  MEGABYTE,
} from '@city-gas/rules/imports';
import { z } from 'zod';
import type { EndpointTable, ErrorTable } from '../endpoint.ts';
import { createTextInput, instant } from '../fields.ts';
import { createListSchema, pageQuery } from '../pagination.ts';

const importSummary = z.object({
  rowCount: z.int(),
  createdCount: z.int(),
  updatedCount: z.int(),
  unchangedCount: z.int(),
  totalKrw: z.int().describe('The sum of the valid rows. Reversals count as negative.'),
  ignoredHeaders: z.array(z.string()),
  errorCount: z.int(),
  errors: z.array(
    z.object({
      rowNo: z.int().nullable(),
      column: z.string().nullable(),
      cause: z.enum(importCauses),
      values: z.record(z.string(), z.union([z.string(), z.number()])),
    }),
  ),
});
export type ImportSummary = z.infer<typeof importSummary>;

const importRun = z.object({
  id: z.string(),
  kind: z.enum(importKinds),
  fileName: z.string().nullable(),
  actorName: z.string(),
  isPreview: z.boolean(),
  state: z.enum(importStates),
  progressPercent: z.int(),
  summary: importSummary,
  startedAt: instant,
});
export type ImportRun = z.infer<typeof importRun>;

const kindParams = z.object({ kind: z.enum(importKinds) });
const jsonRow = z.record(z.string().max(60), z.union([z.string().max(1000), z.number(), z.null()]));
export type JsonRow = z.infer<typeof jsonRow>;

export const errors = {
  importRefused: {
    status: 422,
    title: 'Nothing was imported. GET /office/imports/:id lists the errors.',
  },
  encodingUnsupported: {
    status: 422,
    title: 'The encoding must be utf-8, euc-kr (CP949), utf-16le or utf-16be.',
  },
} satisfies ErrorTable;

export const endpoints = {
  'POST /office/imports/files/:kind': {
    summary: 'Import or preview a CSV or xlsx file, and answer when it is done',
    access: ['billing'],
    params: kindParams,
    query: z.object({
      fileName: createTextInput(255).describe('A name that ends in .xlsx selects that format'),
      encoding: z.string().max(30).default('utf-8').describe('A WHATWG label'),
      isPreview: z.stringbool().default(false),
    }),
    body: 'binary',
    maxBodyBytes: MAX_UPLOAD_MEGABYTES * MEGABYTE,
    response: importRun,
  },
  'POST /office/imports/batches/:kind': {
    summary: 'Import or preview JSON rows whose properties are the columns of a file',
    access: ['billing'],
    params: kindParams,
    body: z.object({
      rows: z.array(jsonRow).min(1).max(MAX_JSON_BATCH_ROW_COUNT),
      isPreview: z.boolean().default(false),
    }),
    maxBodyBytes: 5 * MEGABYTE,
    response: importRun,
  },
  'GET /office/imports': {
    summary: 'List imports and previews, newest first, with the progress of running ones',
    access: ['billing'],
    query: pageQuery.extend({ state: z.enum(importStates).optional() }),
    response: createListSchema(importRun.extend({ summary: importSummary.omit({ errors: true }) })),
    isAudited: false,
  },
  'GET /office/imports/:id': {
    summary: 'Get an import with its errors',
    access: ['billing'],
    params: z.object({
      id: z
        .string()
        .regex(/^\d{1,9}$/)
        .transform(Number),
    }),
    response: importRun,
  },
} satisfies EndpointTable;
