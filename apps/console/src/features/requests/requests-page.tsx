import { requestKindNames, requestStateNames, requestStates } from '@city-gas/rules/requests';
import { TextInput } from 'react-admin';
import { useLanguage, useMessages } from '../../i18n/messages.ts';
import { CustomerLink, PageLink } from '../../ui/fields.tsx';
import { Page } from '../../ui/page.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { messages } from './messages.ts';
import { RequestStateBadge } from './request-state-badge.tsx';

export function RequestsPage() {
  const t = useMessages(messages);
  const language = useLanguage();
  const format = useFormat();
  const labels = Object.fromEntries(
    requestStates.map((state) => [state, requestStateNames[state][language]]),
  );
  return (
    <Page title={t.title} description={t.description}>
      <PagedList
        endpoint="GET /office/requests"
        tabs={{ source: 'state', labels }}
        defaultQuery={{ state: 'received' }}
        filters={[<TextInput key="customerNo" source="customerNo" label={t.customerNo} alwaysOn />]}
        emptyText={t.empty}
        columns={[
          {
            label: t.kind,
            render: ({ id, kind }) => (
              <PageLink to={`/requests/${id}`}>{requestKindNames[kind][language]}</PageLink>
            ),
          },
          {
            label: t.customerNo,
            render: ({ customerNo, payerName, contractId }) => (
              <CustomerLink customerNo={customerNo} name={payerName} contractId={contractId} />
            ),
          },
          { label: t.author, render: ({ authorName }) => authorName ?? t.deletedAuthor },
          {
            label: t.amount,
            align: 'right',
            render: ({ amountKrw }) => amountKrw && format.won(amountKrw),
          },
          { label: t.attachments, align: 'right', render: ({ attachments }) => attachments.length },
          { label: t.createdAt, render: ({ createdAt }) => format.dateTime(createdAt) },
          { label: t.state, render: ({ state }) => <RequestStateBadge state={state} /> },
        ]}
      />
    </Page>
  );
}
