import { Alert, Button, Skeleton, Typography } from '@mui/material';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useErrorTranslator } from '../i18n/errors.ts';
import { useMessages } from '../i18n/messages.ts';
import { messages } from './messages.ts';

export function EmptyState({ text }: { text?: string }) {
  const t = useMessages(messages);
  return (
    <Typography
      color="textSecondary"
      sx={{ py: 4, textAlign: 'center', borderBottom: 1, borderColor: 'divider' }}
    >
      {text ?? t.empty}
    </Typography>
  );
}

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data'> & { error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders the loading and error states of `query`. Loaded data stays while a refetch fails. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  const t = useMessages(messages);
  const translateError = useErrorTranslator();
  const hasFailed = Boolean(query.error);
  if (query.data === undefined && !hasFailed) {
    return (
      <div role="progressbar" aria-label={t.loading}>
        <Skeleton height={44} />
        <Skeleton height={44} />
        <Skeleton height={44} width="60%" />
      </div>
    );
  }
  return (
    <>
      {hasFailed && (
        <Alert
          severity="error"
          action={
            <Button color="inherit" size="small" onClick={() => query.refetch()}>
              {t.retry}
            </Button>
          }
        >
          {translateError(query.error)}
        </Alert>
      )}
      {query.data !== undefined && children(query.data)}
    </>
  );
}
