import { bankNames } from '@city-gas/rules/banks';
import { useLanguage, useMessages } from '../../i18n/messages.ts';
import { CustomerLink, PageLink, SecondaryText } from '../../ui/fields.tsx';
import { Page } from '../../ui/page.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { MandateDecisions, MandateState } from './mandate-state.tsx';
import { messages } from './messages.ts';

export function MandatesPage() {
  const t = useMessages(messages);
  const language = useLanguage();
  const format = useFormat();
  return (
    <Page title={t.title} description={t.description}>
      <PagedList
        endpoint="GET /office/auto-debits"
        tabs={{ source: 'state', labels: t.states }}
        defaultQuery={{ state: 'applied' }}
        emptyText={t.empty}
        columns={[
          { label: t.requestedAt, render: ({ requestedAt }) => format.dateTime(requestedAt) },
          {
            label: t.customerNo,
            render: ({ customerNo, payerName, contractId }) => (
              <CustomerLink customerNo={customerNo} name={payerName} contractId={contractId} />
            ),
          },
          {
            label: t.account,
            render: ({ id, bank, accountMasked }) => (
              <>
                {bankNames[bank][language]} {accountMasked}
                <SecondaryText>
                  <PageLink to={`/auto-debits/${id}`}>{t.openDetail}</PageLink>
                </SecondaryText>
              </>
            ),
          },
          { label: t.holder, render: ({ holderName }) => holderName },
          { label: t.state, render: (mandate) => <MandateState mandate={mandate} /> },
          {
            label: t.actions,
            align: 'right',
            render: (mandate) => <MandateDecisions mandate={mandate} />,
          },
        ]}
      />
    </Page>
  );
}
