import { useTranslation } from 'react-i18next';
import { describeError, isRefusal, OfflineError } from '../api/errors';
import { useIsOnline } from '../api/use-is-online';
import type { Submission } from '../api/use-submit';
import { Banner } from '../ui/banner';
import { Button, type ButtonProps } from '../ui/button';
import { Column } from '../ui/layout';

/** The button of a `useSubmit`. It shows the failure above itself, and then offers the retry. */
export function SubmitButton({
  submission,
  label,
  ...buttonProps
}: ButtonProps & { submission: Submission }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const wasOffline = submission.error instanceof OfflineError;
  const error = wasOffline && isOnline ? null : submission.error;
  const isRetry = error !== null && !wasOffline && !isRefusal(error);
  return (
    <Column gap="small">
      {error && <Banner tone="danger" message={describeError(error)} />}
      <Button {...buttonProps} label={isRetry ? t('retry') : label} isBusy={submission.isPending} />
    </Column>
  );
}
