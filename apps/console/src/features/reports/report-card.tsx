import type { Report } from '@city-gas/contract/features/reports';
import { getSeoulTime } from '@city-gas/rules/calendar';
import { formatPhone } from '@city-gas/rules/format';
import { MAX_REPORT_TEXT_LENGTH, reportTransitions } from '@city-gas/rules/reports';
import { Box, Stack, Typography } from '@mui/material';
import { maxLength, TextInput } from 'react-admin';
import { useMessages } from '../../i18n/messages.ts';
import { useColors } from '../../ui/colors.ts';
import { DecisionButtons } from '../../ui/decision-buttons.tsx';
import { PhoneLink, SecondaryText } from '../../ui/fields.tsx';
import { StateBadge } from '../../ui/state-badge.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { messages } from './messages.ts';

const VISIBLE_PAGE_COUNT = 5;
const toneOfState = { received: 'danger', acknowledged: 'warning', closed: 'success' } as const;

function ReportHistory({ report }: { report: Report }) {
  const t = useMessages(messages);
  const format = useFormat();
  const { pages, acknowledgedAt, acknowledgedBy, closedAt, closedBy } = report;
  return (
    <Box sx={{ flex: '1 1 280px' }}>
      {pages.length > 0 && (
        <Typography sx={{ fontWeight: 700 }}>{t.pages(pages.length)}</Typography>
      )}
      {pages.slice(-VISIBLE_PAGE_COUNT).map(({ pagedAt, name, phone, state }) => (
        <Typography key={pagedAt} variant="body2">
          {getSeoulTime(new Date(pagedAt))} {name ?? formatPhone(phone)} · {t.pageStates[state]}
        </Typography>
      ))}
      {acknowledgedAt && acknowledgedBy && (
        <SecondaryText>
          {t.acknowledgedBy(acknowledgedBy, format.dateTime(acknowledgedAt))}
        </SecondaryText>
      )}
      {closedAt && closedBy && (
        <SecondaryText>{t.closedBy(closedBy, format.dateTime(closedAt))}</SecondaryText>
      )}
      {report.resolution && <Typography sx={{ mt: 0.5 }}>{report.resolution}</Typography>}
    </Box>
  );
}

function ReportDecisions({ report }: { report: Report }) {
  const t = useMessages(messages);
  const resolutionInput = (
    <TextInput
      source="resolution"
      label={t.resolution}
      multiline
      minRows={3}
      validate={maxLength(MAX_REPORT_TEXT_LENGTH)}
    />
  );
  return (
    <DecisionButtons
      endpoint="PATCH /office/reports/:id"
      item={report}
      transitions={reportTransitions}
      decisions={{
        acknowledged: { label: t.acknowledge, successMessage: t.acknowledged },
        closed: {
          label: t.close,
          successMessage: t.closed,
          dialog: {
            title: t.closeTitle,
            inputs: resolutionInput,
            defaultValues: { resolution: '' },
          },
        },
      }}
    />
  );
}

export function ReportCard({ report }: { report: Report }) {
  const t = useMessages(messages);
  const format = useFormat();
  const colors = useColors();
  const isUrgent = report.kind === 'gasSmell' && report.state === 'received';
  return (
    <Stack
      component="article"
      aria-label={report.location}
      direction="row"
      sx={{
        alignItems: 'flex-start',
        flexWrap: 'wrap',
        gap: 2.5,
        p: 2.5,
        borderRadius: '10px',
        bgcolor: isUrgent ? colors.dangerTint : colors.surface,
        overflowWrap: 'anywhere',
        whiteSpace: 'pre-line',
      }}
    >
      <Stack sx={{ flex: '2 1 360px', gap: 0.5 }}>
        <Typography>
          <StateBadge tone={toneOfState[report.state]} label={t.states[report.state]} />{' '}
          <strong>{t.kinds[report.kind]}</strong> · {format.dateTime(report.createdAt)}
        </Typography>
        <Typography variant="h2" component="p">
          {report.location}
        </Typography>
        {report.detail && <Typography>{report.detail}</Typography>}
        <Typography>
          {t.contactRoles[report.kind]} <PhoneLink phone={report.contactPhone} />
          {report.startsOn && ` · ${t.startsOn(format.date(report.startsOn))}`}
        </Typography>
      </Stack>
      <ReportHistory report={report} />
      <ReportDecisions report={report} />
    </Stack>
  );
}
