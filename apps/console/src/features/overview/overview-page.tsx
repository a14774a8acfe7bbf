import { useHasRole } from '../../api/auth-provider.ts';
import { useApiQuery } from '../../api/hooks.ts';
import { useMessages } from '../../i18n/messages.ts';
import { Page } from '../../ui/page.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { CollectionsSection } from './collections-section.tsx';
import { messages } from './messages.ts';
import { QueuesSection } from './queues-section.tsx';
import { SetupSection } from './setup-section.tsx';

const REFETCH_INTERVAL_MS = 15_000;

export function OverviewPage() {
  const t = useMessages(messages);
  const format = useFormat();
  const canSeeCollections = useHasRole(['billing']);
  const query = useApiQuery('GET /office/overview', {}, { refetchInterval: REFETCH_INTERVAL_MS });

  return (
    <Page title={t.title} description={query.data && format.dateWithWeekday(query.data.today)}>
      <QueryView query={query}>
        {({ today, setupSteps, queues }) => (
          <>
            <SetupSection steps={setupSteps} />
            <QueuesSection queues={queues} />
            {canSeeCollections && <CollectionsSection today={today} />}
          </>
        )}
      </QueryView>
    </Page>
  );
}
