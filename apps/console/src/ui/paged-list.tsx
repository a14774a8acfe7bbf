import { Button, Stack, Tab, Tabs, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { FilterForm, ListBase, useListContext } from 'react-admin';
import type { ItemOf, ListKey } from '../api/data-provider.ts';
import { useMessages } from '../i18n/messages.ts';
import { type Column, ItemTable } from './item-table.tsx';
import { messages } from './messages.ts';
import { EmptyState, QueryView } from './query-view.tsx';

const PAGE_SIZE = 25;

interface TabFilter {
  /** The query parameter that the tabs set, such as `state`. */
  source: string;
  /** The label of each value, in tab order. A tab that clears the parameter is appended. */
  labels: Record<string, string>;
}

interface ListContentProps<Key extends ListKey> {
  columns?: Column<ItemOf<Key>>[];
  /** Renders the page's items, for a list that is not a table of `columns`. */
  children?: (items: ItemOf<Key>[]) => ReactNode;
  emptyText?: string;
}

interface PagedListProps<Key extends ListKey> extends ListContentProps<Key> {
  endpoint: Key;
  tabs?: TabFilter;
  /** react-admin inputs with `alwaysOn`. Each `source` is a query parameter. */
  filters?: ReactElement[];
  /** The initial values of `tabs` and `filters`. */
  defaultQuery?: object;
  /** Query parameters that staff cannot change. */
  fixedQuery?: object;
  /** Keeps the page number and filters out of the URL, for a page with several lists. */
  isEmbedded?: boolean;
}

function FilterTabs({ source, labels }: TabFilter) {
  const t = useMessages(messages);
  const { filterValues, setFilters } = useListContext();
  return (
    <Tabs
      aria-label={t.state}
      variant="scrollable"
      value={filterValues[source] ?? ''}
      onChange={(_, value: string) => setFilters({ ...filterValues, [source]: value })}
      sx={{ displayPrint: 'none' }}
    >
      {Object.entries(labels).map(([value, label]) => (
        <Tab key={value} value={value} label={label} />
      ))}
      <Tab value="" label={t.all} />
    </Tabs>
  );
}

function CursorPagination() {
  const t = useMessages(messages);
  const { page, setPage, hasPreviousPage, hasNextPage } = useListContext();
  if (!hasPreviousPage && !hasNextPage) return null;
  return (
    <Stack
      direction="row"
      sx={{ alignItems: 'center', justifyContent: 'flex-end', gap: 2, displayPrint: 'none' }}
    >
      <Button
        variant="outlined"
        size="small"
        disabled={!hasPreviousPage}
        onClick={() => setPage(page - 1)}
      >
        {t.previousPage}
      </Button>
      <Typography variant="body2">{t.pageNumber(page)}</Typography>
      <Button
        variant="outlined"
        size="small"
        disabled={!hasNextPage}
        onClick={() => setPage(page + 1)}
      >
        {t.nextPage}
      </Button>
    </Stack>
  );
}

function ListContent<Key extends ListKey>({
  columns = [],
  children,
  emptyText,
}: ListContentProps<Key>) {
  const { data, error, refetch } = useListContext<ItemOf<Key>>();
  return (
    <QueryView<ItemOf<Key>[]> query={{ data, error, refetch }}>
      {(items) => {
        if (items.length === 0) return <EmptyState text={emptyText} />;
        if (children) return children(items);
        return <ItemTable items={items} columns={columns} getKey={(item) => item.id} />;
      }}
    </QueryView>
  );
}

/** A list endpoint's items, with its filters, paging, and loading, empty and error states. */
export function PagedList<Key extends ListKey>({
  endpoint,
  tabs,
  filters,
  defaultQuery,
  fixedQuery,
  isEmbedded,
  ...content
}: PagedListProps<Key>) {
  return (
    <ListBase
      resource={endpoint}
      perPage={PAGE_SIZE}
      filter={fixedQuery}
      filterDefaultValues={defaultQuery}
      disableSyncWithLocation={isEmbedded}
      // A filter can hold a name or a phone number, which must not persist in localStorage.
      storeKey={false}
      // `ListContent` renders the error, so react-admin's notification is turned off.
      queryOptions={{ onError: () => undefined }}
    >
      <Stack sx={{ gap: 1.5 }}>
        {tabs && <FilterTabs {...tabs} />}
        {filters && <FilterForm filters={filters} />}
        <ListContent<Key> {...content} />
        <CursorPagination />
      </Stack>
    </ListBase>
  );
}

/** Returns the path that opens a page with `filter` applied to its `PagedList`. */
export function buildListPath(path: string, filter: Record<string, string>): string {
  return `${path}?${new URLSearchParams({ filter: JSON.stringify(filter) }).toString()}`;
}
