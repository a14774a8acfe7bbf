import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../forms/submit-button';
import { useIsSignedIn } from '../../session';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EmergencyCallButton } from '../../ui/call-button';
import { Screen } from '../../ui/screen';
import { StatusMessage } from '../../ui/status-message';
import { useSelectedLink } from '../links/queries';
import { ReportFields } from './report-fields';
import { type ReportForm, useReportForm } from './use-report-form';

function MyAddressButton({ form }: { form: ReportForm }) {
  const { t } = useTranslation('reports');
  const link = useSelectedLink();
  if (!link || link.hasEnded) return null;
  return (
    <Button
      variant="secondary"
      icon={House}
      label={t('useMyAddress')}
      onPress={() =>
        form.setValue('location', link.address, { shouldDirty: true, shouldValidate: true })
      }
    />
  );
}

export function SmellScreen() {
  const { t } = useTranslation('reports');
  const isSignedIn = useIsSignedIn();
  const { form, submission, sendReport, isSent } = useReportForm('gasSmell');

  if (isSent) {
    return (
      <Screen title={t('gasSmell.title')} footer={<EmergencyCallButton />}>
        <StatusMessage
          tone="success"
          title={t('gasSmell.sentTitle')}
          message={t('gasSmell.sentMessage')}
        />
      </Screen>
    );
  }

  // After a failure the call becomes the main action, and the retry moves below the form.
  const hasFailed = submission.error !== null;
  const sendButton = (
    <SubmitButton
      submission={submission}
      variant={hasFailed ? 'secondary' : 'primary'}
      label={t('send')}
      onPress={sendReport}
    />
  );
  const callPrompt = (
    <>
      <Banner tone="danger" message={t('notSent')} />
      <EmergencyCallButton />
    </>
  );
  return (
    <Screen
      title={t('gasSmell.title')}
      subtitle={t('gasSmell.notice')}
      footer={hasFailed ? callPrompt : sendButton}
      isFooterFirst={hasFailed}
    >
      {!hasFailed && <EmergencyCallButton />}
      <ReportFields kind="gasSmell" form={form}>
        {isSignedIn && <MyAddressButton form={form} />}
      </ReportFields>
      {hasFailed && sendButton}
    </Screen>
  );
}
