import type { Link } from '@city-gas/contract/features/links';
import { chooseInitialLink } from '@city-gas/rules/links';
import { useEffect } from 'react';
import { queryClient } from '../../api/query-client';
import { useApiQuery } from '../../api/use-api-query';
import { useSession } from '../../session';

function removeUnlinkedData(links: Link[]): void {
  queryClient.removeQueries({
    predicate({ queryKey, state }) {
      const request = queryKey[1] as { params?: { no?: string } } | undefined;
      const response = state.data as { customerNo?: string | null } | null | undefined;
      const customerNo = request?.params?.no ?? response?.customerNo;
      return Boolean(customerNo) && !links.some((link) => link.customerNo === customerNo);
    },
  });
}

/** The linked numbers. They never go stale by age, because each Home response refreshes them. */
export function useLinks() {
  const query = useApiQuery('GET /links', {}, { isPersisted: true, staleTime: Infinity });
  const links = query.data?.items;
  useEffect(() => {
    if (links) removeUnlinkedData(links);
  }, [links]);
  return query;
}

/** Replaces the cached numbers with `items`, unless the cache is newer than `updatedAt`. */
export function cacheLinks(items: Link[], updatedAt = Date.now()): void {
  const queryKey = ['GET /links', {}];
  const cachedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
  if (updatedAt >= cachedAt) queryClient.setQueryData(queryKey, { items }, { updatedAt });
}

/** The number chosen in the switcher. It is `undefined` while loading and when none is linked. */
export function useSelectedLink(): Link | undefined {
  const links = useLinks().data?.items ?? [];
  const selectedCustomerNo = useSession((session) => session.selectedCustomerNo);
  return links.find((link) => link.customerNo === selectedCustomerNo) ?? chooseInitialLink(links);
}
