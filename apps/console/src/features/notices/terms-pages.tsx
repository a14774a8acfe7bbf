import type { Terms } from '@city-gas/contract/features/notices';
import { Typography } from '@mui/material';
import { useParams } from 'react-router-dom';
import { useApiQuery } from '../../api/hooks.ts';
import { useMessages } from '../../i18n/messages.ts';
import { PageLink } from '../../ui/fields.tsx';
import { DetailPanel, Page, Section } from '../../ui/page.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { RecordState } from '../../ui/record-state.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { messages } from './messages.ts';
import { MissingTermsAlert } from './missing-terms-alert.tsx';
import { PublishTermsButton } from './publish-terms-button.tsx';

function TermsBadge({ status }: Pick<Terms, 'status'>) {
  const t = useMessages(messages);
  return <RecordState state={status} label={t.terms.statuses[status]} />;
}

function TermsText({ title, body }: { title: string; body: string }) {
  return (
    <Section title={title}>
      <Typography sx={{ whiteSpace: 'pre-wrap', maxWidth: 800 }}>{body}</Typography>
    </Section>
  );
}

export function TermsListPage() {
  const t = useMessages(messages);
  const format = useFormat();
  return (
    <Page title={t.terms.title} description={t.terms.description} actions={<PublishTermsButton />}>
      <MissingTermsAlert />
      <PagedList
        endpoint="GET /office/terms"
        emptyText={t.terms.empty}
        columns={[
          {
            label: t.title,
            render: ({ id, title }) => <PageLink to={`/terms/${id}`}>{title}</PageLink>,
          },
          { label: t.terms.kind, render: ({ kind }) => t.terms.kinds[kind] },
          { label: t.terms.version, render: ({ version }) => version },
          { label: t.terms.effectiveOn, render: ({ effectiveOn }) => format.date(effectiveOn) },
          { label: t.state, render: ({ status }) => <TermsBadge status={status} /> },
        ]}
      />
    </Page>
  );
}

export function TermsDetailPage() {
  const t = useMessages(messages);
  const format = useFormat();
  const { id = '' } = useParams();
  const query = useApiQuery('GET /office/terms/:id', { params: { id } });
  return (
    <Page
      title={t.terms.title}
      listPath="/terms"
      actions={query.data && <PublishTermsButton baseVersion={query.data} />}
    >
      <QueryView query={query}>
        {(terms) => (
          <>
            <DetailPanel
              details={[
                { label: t.terms.kind, value: t.terms.kinds[terms.kind] },
                { label: t.terms.version, value: terms.version },
                { label: t.terms.effectiveOn, value: format.date(terms.effectiveOn) },
                { label: t.state, value: <TermsBadge status={terms.status} /> },
              ]}
            />
            <TermsText title={terms.title} body={terms.body} />
            {terms.bodyEn && <TermsText title={terms.titleEn ?? terms.title} body={terms.bodyEn} />}
          </>
        )}
      </QueryView>
    </Page>
  );
}
