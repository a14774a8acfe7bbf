import type { ResponseOf } from '@city-gas/contract/types';
import type { DataProvider, GetListParams, RaRecord } from 'react-admin';
import { callApi, type ReadKey } from './client.ts';

interface ListPage<Item = RaRecord> {
  items: Item[];
  next?: string;
}

/** The endpoints that respond with a list of items that have an `id`. */
export type ListKey = {
  [Key in ReadKey]: ResponseOf<Key> extends ListPage<{ id: string }> ? Key : never;
}[ReadKey];

export type ItemOf<Key extends ListKey> =
  ResponseOf<Key> extends ListPage<infer Item extends RaRecord> ? Item : never;

// react-admin types a resource as `string`. `PagedList` passes only a `ListKey`.
const callListEndpoint = callApi as (key: string, request: { query: object }) => Promise<ListPage>;

/** The cursor that follows each fetched page, by endpoint, query and page number. */
const nextCursors = new Map<string, string | undefined>();

/** Maps a page number to a cursor. After a reload it fetches the earlier pages to find it. */
async function fetchListPage(key: string, query: object, pageNumber: number): Promise<ListPage> {
  let cursor: string | undefined;
  if (pageNumber > 1) {
    cursor =
      nextCursors.get(JSON.stringify([key, query, pageNumber - 1])) ??
      (await fetchListPage(key, query, pageNumber - 1)).next;
    if (!cursor) return { items: [] };
  }
  const page = await callListEndpoint(key, { query: { ...query, cursor } });
  nextCursors.set(JSON.stringify([key, query, pageNumber]), page.next);
  return page;
}

/** Serves lists only, with the endpoint key as the resource. All else uses the typed hooks. */
export const dataProvider = {
  async getList(resource: string, { filter, pagination }: GetListParams) {
    const pageNumber = pagination?.page ?? 1;
    const query = { ...filter, limit: pagination?.perPage };
    const { items, next } = await fetchListPage(resource, query, pageNumber);
    return {
      data: items,
      pageInfo: { hasPreviousPage: pageNumber > 1, hasNextPage: next !== undefined },
    };
  },
} as DataProvider;
