import type { MeterStatus } from '@city-gas/contract/features/readings';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { describeRefusal } from '../../api/errors';
import { useFormat } from '../../i18n/use-format';
import { StatusMessage } from '../../ui/status-message';
import { CallCentreButton } from '../centres/call-centre-button';

/** Says why the form is not shown: the reading has been sent, or none can be sent now. */
export function WindowStatus({ meter: { refusal, window } }: { meter: MeterStatus }) {
  const { t } = useTranslation('readings');
  const format = useFormat();

  if (!window || refusal === 'contractEnded') {
    return (
      <StatusMessage
        title={describeRefusal(refusal ?? 'readingNotScheduled')}
        message={t('status.askCallCentre')}
      >
        <CallCentreButton />
      </StatusMessage>
    );
  }
  if (refusal === 'readingWindowClosed') {
    return (
      <StatusMessage
        icon={CalendarClock}
        title={t('status.nextWindow', { date: format.date(window.start) })}
        message={t('status.nextWindowMessage', { date: format.date(window.end) })}
      />
    );
  }
  if (refusal === 'readingAlreadyAccepted') {
    return (
      <StatusMessage
        tone="success"
        title={t('status.accepted')}
        message={t('status.acceptedMessage')}
      />
    );
  }
  return (
    <StatusMessage
      tone="success"
      title={t('status.sent')}
      message={t('status.canCorrect', { date: format.date(window.end) })}
    />
  );
}
