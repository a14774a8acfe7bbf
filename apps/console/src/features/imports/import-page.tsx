import { useParams } from 'react-router-dom';
import { useApiQuery } from '../../api/hooks.ts';
import { useMessages } from '../../i18n/messages.ts';
import { Page, Section } from '../../ui/page.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { ImportStateBadge } from './import-history.tsx';
import { ImportResult } from './import-result.tsx';
import { messages } from './messages.ts';

const POLL_INTERVAL_MS = 5000;

export function ImportPage() {
  const t = useMessages(messages);
  const format = useFormat();
  const { id = '' } = useParams();
  const query = useApiQuery(
    'GET /office/imports/:id',
    { params: { id } },
    { refetchInterval: ({ state }) => state.data?.state === 'running' && POLL_INTERVAL_MS },
  );
  return (
    <Page title={t.title} listPath="/imports">
      <QueryView query={query}>
        {(run) => (
          <Section
            title={run.fileName ?? t.jsonBatch}
            description={[t.kinds[run.kind], format.dateTime(run.startedAt), run.actorName].join(
              ' · ',
            )}
            actions={<ImportStateBadge state={run.state} />}
          >
            <ImportResult run={run} />
          </Section>
        )}
      </QueryView>
    </Page>
  );
}
