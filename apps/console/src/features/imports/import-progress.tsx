import { formatNumber } from '@city-gas/rules/format';
import { LinearProgress, Stack, Typography } from '@mui/material';
import { useApiQuery } from '../../api/hooks.ts';
import { useMessages } from '../../i18n/messages.ts';
import { messages } from './messages.ts';

const POLL_INTERVAL_MS = 700;

/** Shows the progress of the upload, and then that of the server's work on the file. */
export function ImportProgress({ file, uploadPercent }: { file: File; uploadPercent: number }) {
  const t = useMessages(messages);
  const { data } = useApiQuery(
    'GET /office/imports',
    { query: { state: 'running' } },
    { refetchInterval: POLL_INTERVAL_MS, gcTime: 0 },
  );
  const run = data?.items.find((item) => item.fileName === file.name.normalize());
  const percent = run?.progressPercent ?? uploadPercent;
  const label = run ? t.processing(formatNumber(run.summary.rowCount)) : t.uploading;
  return (
    <Stack sx={{ gap: 1, py: 1 }}>
      <Typography>
        {label} · {percent}%
      </Typography>
      <LinearProgress
        variant="determinate"
        value={percent}
        aria-label={label}
        sx={{ height: 8, borderRadius: '4px' }}
      />
    </Stack>
  );
}
