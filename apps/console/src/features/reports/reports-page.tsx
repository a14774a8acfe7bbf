import VolumeUpIcon from '@mui/icons-material/VolumeUpOutlined';
import { Button } from '@mui/material';
import { useMessages } from '../../i18n/messages.ts';
import { Page } from '../../ui/page.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { startSiren } from './alarm-sound.ts';
import { messages } from './messages.ts';
import { ReportCard } from './report-card.tsx';

const TEST_SOUND_DURATION_MS = 1500;

function playTestSound() {
  const stopSiren = startSiren();
  setTimeout(stopSiren, TEST_SOUND_DURATION_MS);
}

export function ReportsPage() {
  const t = useMessages(messages);
  return (
    <Page
      title={t.title}
      description={t.description}
      actions={
        <Button
          variant="outlined"
          size="small"
          startIcon={<VolumeUpIcon />}
          onClick={playTestSound}
        >
          {t.testSound}
        </Button>
      }
    >
      <PagedList
        endpoint="GET /office/reports"
        tabs={{ source: 'state', labels: t.states }}
        defaultQuery={{ state: 'received' }}
        emptyText={t.empty}
      >
        {(reports) => reports.map((report) => <ReportCard key={report.id} report={report} />)}
      </PagedList>
    </Page>
  );
}
