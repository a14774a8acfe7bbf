import type { Report } from '@city-gas/contract/features/reports';
import VolumeUpIcon from '@mui/icons-material/VolumeUpOutlined';
import { Button } from '@mui/material';
import { Link } from 'react-router-dom';
import { useMessages } from '../../i18n/messages.ts';
import { Page, Section } from '../../ui/page.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { startSiren } from './alarm-sound.ts';
import { messages } from './messages.ts';
import { ReportCard } from './report-card.tsx';

const TEST_SOUND_DURATION_MS = 1500;

function playTestSound() {
  const stopSiren = startSiren();
  setTimeout(stopSiren, TEST_SOUND_DURATION_MS);
}

function ReportList({ query }: { query: Partial<Pick<Report, 'state' | 'kind'>> }) {
  const t = useMessages(messages);
  return (
    <PagedList endpoint="GET /office/reports" fixedQuery={query} emptyText={t.empty} isEmbedded>
      {(reports) => reports.map((report) => <ReportCard key={report.id} report={report} />)}
    </PagedList>
  );
}

/** Sections and not tabs, so that a report stays in view after it is acknowledged. */
export function ReportsPage() {
  const t = useMessages(messages);
  const actions = (
    <>
      <Button variant="outlined" size="small" startIcon={<VolumeUpIcon />} onClick={playTestSound}>
        {t.testSound}
      </Button>
      <Button variant="outlined" size="small" component={Link} to="/reports/closed">
        {t.closedTitle}
      </Button>
    </>
  );
  return (
    <Page title={t.title} description={t.description} actions={actions}>
      <Section title={t.newSmells}>
        <ReportList query={{ state: 'received', kind: 'gasSmell' }} />
      </Section>
      <Section title={t.states.acknowledged}>
        <ReportList query={{ state: 'acknowledged' }} />
      </Section>
      <Section title={t.newDigging}>
        <ReportList query={{ state: 'received', kind: 'digging' }} />
      </Section>
    </Page>
  );
}

export function ClosedReportsPage() {
  const t = useMessages(messages);
  return (
    <Page title={t.closedTitle} listPath="/reports">
      <ReportList query={{ state: 'closed' }} />
    </Page>
  );
}
