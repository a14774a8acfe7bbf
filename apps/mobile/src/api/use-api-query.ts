import type { CallArguments } from '@city-gas/contract/client';
import type { EndpointKey, RequestOf, ResponseOf } from '@city-gas/contract/types';
import { useInfiniteQuery, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useApi } from './use-api';

type ReadKey = Extract<EndpointKey, `GET ${string}`>;

interface CacheOptions {
  /** Keeps the response on the device, so that it shows offline and after a restart. */
  isPersisted?: boolean;
}

type QueryOptions<Data> = CacheOptions &
  Pick<UseQueryOptions<Data>, 'enabled' | 'staleTime' | 'refetchInterval'>;

/** The one way to load a screen's data. Render the result with `<QueryView>`. */
export function useApiQuery<Key extends ReadKey>(
  key: Key,
  request: RequestOf<Key>,
  { isPersisted, ...options }: QueryOptions<ResponseOf<Key>> = {},
) {
  const api = useApi();
  return useQuery<ResponseOf<Key>>({
    ...options,
    queryKey: [key, request],
    queryFn: () => api(key, ...([request] as CallArguments<Key>)),
    meta: { isPersisted },
  });
}

type ItemOf<Key extends ReadKey> = ResponseOf<Key> extends { items: (infer Item)[] } ? Item : never;

/** Loads a paged list. `data` holds the items of all loaded pages. Render it with `<PagedList>`. */
export function useApiPages<Key extends ReadKey>(
  key: Key,
  request: RequestOf<Key> & { query: { cursor?: string } },
  { isPersisted }: CacheOptions = {},
) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [key, request, 'pages'],
    async queryFn({ pageParam: cursor }) {
      const pageRequest: RequestOf<Key> = { ...request, query: { ...request.query, cursor } };
      return (await api(key, ...([pageRequest] as CallArguments<Key>))) as {
        items: ItemOf<Key>[];
        next?: string;
      };
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    meta: { isPersisted },
  });
}
