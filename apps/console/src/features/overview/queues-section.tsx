import type { QueueSummary } from '@city-gas/contract/features/overview';
import { formatNumber } from '@city-gas/rules/format';
import { MAX_QUEUE_COUNT, type QueueKind } from '@city-gas/rules/overview';
import ChevronRightIcon from '@mui/icons-material/ChevronRight';
import { Box, ButtonBase, Stack, Typography } from '@mui/material';
import { Link } from 'react-router-dom';
import { useMessages } from '../../i18n/messages.ts';
import { useColors } from '../../ui/colors.ts';
import { Section } from '../../ui/page.tsx';
import { buildListPath } from '../../ui/paged-list.tsx';
import { EmptyState } from '../../ui/query-view.tsx';
import { StateBadge } from '../../ui/state-badge.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { messages } from './messages.ts';

const pathOfQueue: Record<QueueKind, string> = {
  gasSmellReports: '/reports',
  diggingReports: '/reports',
  acknowledgedReports: '/reports',
  unconfirmedVisits: '/visits',
  uncompletedVisits: buildListPath('/visits', { state: 'confirmed' }),
  paymentIncidents: '/payments',
  missingDebitResults: '/auto-debits/missing-results',
  readings: '/readings',
  autoDebits: '/auto-debits',
  requests: '/requests',
  requestsInReview: buildListPath('/requests', { state: 'inReview' }),
  linkReports: '/link-reports',
};

function QueueTile({ kind, count, longestWaitSeconds }: QueueSummary) {
  const t = useMessages(messages);
  const format = useFormat();
  const colors = useColors();
  const isEmergency = kind === 'gasSmellReports';
  return (
    <ButtonBase
      component={Link}
      to={pathOfQueue[kind]}
      sx={{
        display: 'block',
        p: 2,
        borderRadius: '10px',
        border: '1px solid transparent',
        bgcolor: isEmergency ? colors.dangerTint : colors.surface,
        color: isEmergency ? colors.danger : colors.text,
        '&:hover': { borderColor: 'currentcolor' },
      }}
    >
      <Stack direction="row" sx={{ justifyContent: 'space-between' }}>
        <Typography sx={{ fontWeight: 700 }}>{t.queues[kind]}</Typography>
        <ChevronRightIcon fontSize="small" />
      </Stack>
      <Stack direction="row" sx={{ alignItems: 'baseline', flexWrap: 'wrap', columnGap: 0.5 }}>
        <Typography sx={{ fontSize: 30, fontWeight: 700 }}>
          {formatNumber(count)}
          {count === MAX_QUEUE_COUNT && '+'}
        </Typography>
        <Typography sx={{ flex: 1 }}>{t.countUnit}</Typography>
        {longestWaitSeconds !== null && (
          <Typography variant="body2">
            {t.longestWait(format.duration(longestWaitSeconds))}
          </Typography>
        )}
      </Stack>
    </ButtonBase>
  );
}

export function QueuesSection({ queues }: { queues: QueueSummary[] }) {
  const t = useMessages(messages);
  const { waiting, empty } = Object.groupBy(queues, (queue) =>
    queue.count > 0 ? 'waiting' : 'empty',
  );
  return (
    <Section title={t.waiting}>
      {waiting ? (
        <Box
          sx={{
            display: 'grid',
            gridTemplateColumns: 'repeat(auto-fill, minmax(260px, 1fr))',
            gap: 1.5,
          }}
        >
          {waiting.map((queue) => (
            <QueueTile key={queue.kind} {...queue} />
          ))}
        </Box>
      ) : (
        <EmptyState text={t.nothingWaits} />
      )}
      {empty && (
        <Stack direction="row" sx={{ alignItems: 'center', gap: 1.5, mt: 0.5 }}>
          <StateBadge tone="success" label={t.emptyQueues} />
          <Typography variant="body2" color="textSecondary">
            {empty.map((queue) => t.queues[queue.kind]).join(' · ')}
          </Typography>
        </Stack>
      )}
    </Section>
  );
}
