import {
  MAX_NOTICE_BODY_LENGTH,
  MAX_TERMS_BODY_LENGTH,
  MAX_TITLE_LENGTH,
  termsKinds,
} from '@city-gas/rules/notices';
import { z } from 'zod';
import type { EndpointTable, ErrorTable } from '../endpoint.ts';
import {
  calendarDate,
  createOptionalTextInput,
  createTextInput,
  emptyResponse,
  idParams,
  instant,
  version,
} from '../fields.ts';
import { createListSchema, pageQuery } from '../pagination.ts';

const article = z.object({
  id: z.uuid(),
  title: z.string(),
  body: z.string(),
  titleEn: z.string().nullable(),
  bodyEn: z.string().nullable(),
  publishedAt: instant,
});

function createArticleInput(maxBodyLength: number) {
  return z.object({
    title: createTextInput(MAX_TITLE_LENGTH),
    body: createTextInput(maxBodyLength),
    titleEn: createOptionalTextInput(MAX_TITLE_LENGTH),
    bodyEn: createOptionalTextInput(maxBodyLength),
  });
}

const notice = article.extend({ version });
export type Notice = z.infer<typeof notice>;

const noticeInput = createArticleInput(MAX_NOTICE_BODY_LENGTH).extend({
  publishedAt: instant.regex(/^20/).nullish().describe('A future time schedules the notice'),
});

const terms = article.extend({
  kind: z.enum(termsKinds),
  version: z.int().describe('Counts from 1 within a kind'),
  effectiveOn: calendarDate,
  status: z.enum(['upcoming', 'current', 'superseded']),
});
export type Terms = z.infer<typeof terms>;

const termsSummary = terms.omit({ body: true, bodyEn: true });
export type TermsSummary = z.infer<typeof termsSummary>;

export const errors = {
  termsNotPublished: { status: 409, title: 'The supplier has not published the required terms.' },
  termsOutdated: { status: 409, title: 'Consent to the current version of the terms is missing.' },
  effectiveDateInPast: { status: 422, title: 'Terms cannot take effect before today.' },
} satisfies ErrorTable;

const adminOnly = { access: ['admin'] } as const;
const adminRead = { ...adminOnly, isAudited: false } as const;

export const endpoints = {
  'GET /notices': {
    summary: 'List the published notices, newest first',
    access: 'public',
    query: pageQuery,
    response: createListSchema(notice),
  },
  'GET /notices/:id': {
    summary: 'Get a published notice',
    access: 'public',
    params: idParams,
    response: notice,
  },
  'GET /terms': {
    summary: 'List every version of the terms, newest first',
    access: 'public',
    query: pageQuery,
    response: createListSchema(termsSummary),
  },
  'GET /terms/current': {
    summary: 'List the version of each kind of terms that is in force',
    access: 'public',
    response: createListSchema(termsSummary),
  },
  'GET /terms/:id': {
    summary: 'Get the text of one version of the terms',
    access: 'public',
    params: idParams,
    response: terms,
  },
  'GET /office/notices': {
    ...adminRead,
    summary: 'List the published and scheduled notices',
    query: pageQuery,
    response: createListSchema(notice.extend({ isScheduled: z.boolean() })),
  },
  'POST /office/notices': {
    ...adminOnly,
    summary: 'Publish or schedule a notice',
    body: noticeInput,
    response: notice,
  },
  'PATCH /office/notices/:id': {
    ...adminOnly,
    summary: 'Edit a notice',
    params: idParams,
    body: noticeInput.extend({ version }),
    response: notice,
  },
  'DELETE /office/notices/:id': {
    ...adminOnly,
    summary: 'Delete a notice',
    params: idParams,
    response: emptyResponse,
  },
  'GET /office/terms': {
    ...adminRead,
    summary: 'List every version of the terms',
    query: pageQuery,
    response: createListSchema(termsSummary),
  },
  'GET /office/terms/:id': {
    ...adminRead,
    summary: 'Get one version of the terms',
    params: idParams,
    response: terms,
  },
  'POST /office/terms': {
    ...adminOnly,
    summary: 'Publish the next version of one kind of terms',
    body: createArticleInput(MAX_TERMS_BODY_LENGTH).extend({
      kind: z.enum(termsKinds),
      effectiveOn: calendarDate.nullish().describe('Defaults to today'),
    }),
    maxBodyBytes: 512 * 1024,
    response: terms,
  },
} satisfies EndpointTable;
