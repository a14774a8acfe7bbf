import type { Terms, TermsSummary } from '@city-gas/contract/features/notices';
import type { PageQuery } from '@city-gas/contract/pagination';
import type { CalendarDate } from '@city-gas/rules/calendar';
import type { TermsKind } from '@city-gas/rules/notices';
import { sql } from 'kysely';
import { fetchPage } from '../../http/pagination.ts';
import { createNotFoundError, RequestError } from '../../http/request-error.ts';
import type { OperationContext } from '../../http/route-context.ts';
import { serializeArticle } from './serialize.ts';

/** The version in force is the highest one of its kind that has taken effect. */
function buildStatusExpression(today: CalendarDate) {
  return sql<Terms['status']>`case
    when terms.effective_on > ${today} then 'upcoming'
    when exists (
      select from terms as later
      where later.kind = terms.kind and later.version > terms.version and later.effective_on <= ${today}
    ) then 'superseded'
    else 'current' end`;
}

function selectSummaries({ db, today }: OperationContext) {
  return db
    .selectFrom('terms')
    .select(['id', 'kind', 'version', 'title', 'titleEn', 'effectiveOn', 'publishedAt'])
    .select(buildStatusExpression(today).as('status'));
}

export async function listTerms(context: OperationContext & { query: PageQuery }) {
  const page = await fetchPage(
    selectSummaries(context),
    { columns: ['publishedAt', 'id'], direction: 'desc' },
    context.query,
  );
  return { ...page, items: page.items.map(serializeArticle) };
}

export async function listCurrentTerms(context: OperationContext): Promise<TermsSummary[]> {
  const rows = await selectSummaries(context)
    .where(buildStatusExpression(context.today), '=', 'current')
    .orderBy('kind')
    .execute();
  return rows.map(serializeArticle);
}

export async function getTerms(context: OperationContext, id: string): Promise<Terms> {
  const row = await selectSummaries(context)
    .select(['body', 'bodyEn'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
  return serializeArticle(row);
}

/** Returns the ID of the terms of `kind` that are in force. Throws unless `agreedIds` includes it. */
export async function checkConsent(
  context: OperationContext,
  kind: TermsKind,
  agreedIds: string[],
): Promise<string> {
  const currentTerms = await listCurrentTerms(context);
  const terms = currentTerms.find((candidate) => candidate.kind === kind);
  if (!terms) {
    throw new RequestError('termsNotPublished', {
      detail: `No "${kind}" terms are in force. An admin publishes them in the console, under Terms.`,
    });
  }
  if (!agreedIds.includes(terms.id)) throw new RequestError('termsOutdated');
  return terms.id;
}
