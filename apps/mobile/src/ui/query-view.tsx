import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { describeError, isRefusal } from '../api/errors';
import { useIsOnline } from '../api/use-is-online';
import { useFormat } from '../i18n/use-format';
import { Banner } from './banner';
import { Button } from './button';
import { List } from './rows';
import { goHome } from './screen';
import { StatusMessage } from './status-message';
import { spacing, useColors } from './theme';

type QueryState<Data> = Pick<
  UseQueryResult<Data>,
  'data' | 'dataUpdatedAt' | 'error' | 'isFetching'
> & { refetch: () => unknown };

/** Renders a query's loading, error and offline states. Cached data shows with its time. */
export function QueryView<Data>({
  query,
  children,
}: {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const isOnline = useIsOnline();
  const { data, error } = query;
  const retryButton = (
    <Button
      variant="secondary"
      label={t('retry')}
      isBusy={query.isFetching}
      onPress={query.refetch}
    />
  );

  if (data === undefined) {
    if (!isOnline)
      return (
        <StatusMessage
          tone="warning"
          icon={WifiOff}
          title={t('noConnection')}
          message={t('checkConnection')}
        />
      );
    if (isRefusal(error) && error.code === 'notFound')
      return (
        <StatusMessage title={describeError(error)}>
          <Button variant="secondary" label={t('goHome')} onPress={goHome} />
        </StatusMessage>
      );
    if (error)
      return (
        <StatusMessage tone="danger" title={describeError(error)}>
          {retryButton}
        </StatusMessage>
      );
    return (
      <ActivityIndicator
        size="large"
        aria-label={t('loading')}
        color={colors.textMuted}
        style={{ padding: spacing.large }}
      />
    );
  }

  const cacheTime = t('cachedAt', { time: format.dateTime(query.dataUpdatedAt) });
  return (
    <>
      {!isOnline && (
        <Banner tone="warning" icon={WifiOff} title={t('noConnection')} message={cacheTime} />
      )}
      {isOnline && error && (
        <Banner tone="warning" title={describeError(error)} message={cacheTime}>
          {retryButton}
        </Banner>
      )}
      {children(data)}
    </>
  );
}

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  renderItem: (item: Item) => ReactNode;
  emptyState: ReactNode;
}

/** Renders the result of `useApiPages`, with a button that loads the next page. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  return (
    <QueryView query={query}>
      {(items) =>
        items.length === 0 ? (
          emptyState
        ) : (
          <>
            <List>
              {items.map((item) => (
                <Fragment key={item.id}>{renderItem(item)}</Fragment>
              ))}
            </List>
            {query.hasNextPage && (
              <Button
                variant="secondary"
                label={t('showMore')}
                isBusy={query.isFetchingNextPage}
                onPress={query.fetchNextPage}
              />
            )}
          </>
        )
      }
    </QueryView>
  );
}
