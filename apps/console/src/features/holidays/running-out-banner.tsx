import { Alert } from '@mui/material';
import { useApiQuery } from '../../api/hooks.ts';
import { useMessages } from '../../i18n/messages.ts';
import { PageLink } from '../../ui/fields.tsx';
import { messages } from './messages.ts';

export function RunningOutBanner() {
  const t = useMessages(messages);
  const { data } = useApiQuery('GET /office/holidays', {});
  if (!data?.isRunningOut) return null;
  return (
    <Alert severity="warning" square sx={{ px: { xs: 2.5, lg: 4 } }}>
      {t.runningOut} <PageLink to="/holidays">{t.addNextYear}</PageLink>
    </Alert>
  );
}
