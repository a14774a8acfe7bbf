import { termsKinds } from '@city-gas/rules/notices';
import { Alert } from '@mui/material';
import { useApiQuery } from '../../api/hooks.ts';
import { useMessages } from '../../i18n/messages.ts';
import { messages } from './messages.ts';

/** A new database has no terms, and customers cannot sign up until an admin publishes them. */
export function MissingTermsAlert() {
  const t = useMessages(messages).terms;
  const { data } = useApiQuery('GET /terms/current', {});
  if (!data) return null;
  const missingKinds = termsKinds.filter(
    (kind) => !data.items.some((terms) => terms.kind === kind),
  );
  if (missingKinds.length === 0) return null;
  return (
    <Alert severity="warning" role="note">
      {t.missing(missingKinds.map((kind) => t.kinds[kind]).join(', '))}
    </Alert>
  );
}
