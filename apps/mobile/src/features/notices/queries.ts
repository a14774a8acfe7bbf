import type { TermsSummary } from '@city-gas/contract/features/notices';
import type { TermsKind } from '@city-gas/rules/notices';
import { useApiPages, useApiQuery } from '../../api/use-api-query';

export function useNotices() {
  return useApiPages('GET /notices', { query: {} }, { isPersisted: true });
}

/** The list holds each notice in full, so a listed notice opens offline even if it was never read. */
export function useNotice(id: string) {
  const listQuery = useNotices();
  const listedNotice = listQuery.data?.find((notice) => notice.id === id);
  const itemQuery = useApiQuery('GET /notices/:id', { params: { id } }, { enabled: !listedNotice });
  return listedNotice ? { ...listQuery, data: listedNotice } : itemQuery;
}

/** A kind has no entry while loading, or if the supplier has not published it. */
export function useCurrentTerms() {
  const query = useApiQuery('GET /terms/current', {});
  const termsByKind: Partial<Record<TermsKind, TermsSummary>> = {};
  for (const terms of query.data?.items ?? []) termsByKind[terms.kind] = terms;
  return { query, termsByKind };
}
