import type { Visit } from '@city-gas/contract/features/visits';
import { formatVisitTime, type VisitTime } from '@city-gas/rules/visits';
import { useTranslation } from 'react-i18next';
import { useSubmit } from '../../api/use-submit';
import { useLanguage } from '../../i18n/language';
import { QueryView } from '../../ui/query-view';
import { goBack, Screen } from '../../ui/screen';
import { toast } from '../../ui/toast';
import { useBookingForm } from './booking-form';
import { confirmLateBooking, isPastCutoff } from './cutoff';
import { useBookableDays, useRouteVisit } from './queries';
import { TimeStep } from './time-step';
import { VisitActions } from './visit-actions';
import { VisitRow } from './visit-summary';

function ChangeForm({ visit }: { visit: Visit }) {
  const { t } = useTranslation('visits');
  const language = useLanguage();
  const days = useBookableDays(visit.region);
  const form = useBookingForm(visit.address, { confirmsDiscard: false });
  const submission = useSubmit('PATCH /visits/:id', {
    form,
    onSuccess() {
      toast.success(t('change.changed'));
      goBack();
    },
  });

  async function submitChange(time: VisitTime) {
    if (isPastCutoff(days, time.date) && !(await confirmLateBooking())) return;
    submission.submit({ params: { id: visit.id }, body: time });
  }

  return (
    <TimeStep
      title={t('change.title')}
      subtitle={t('change.current', { time: formatVisitTime(visit, language) })}
      form={form}
      days={days}
      submission={submission}
      onNext={submitChange}
    />
  );
}

export function ChangeVisitScreen() {
  const { t } = useTranslation('visits');
  const query = useRouteVisit();
  if (query.data?.isChangeable) return <ChangeForm visit={query.data} />;
  return (
    <Screen title={t('title')}>
      <QueryView query={query}>
        {(visit) => (
          <>
            <VisitRow visit={visit} />
            <VisitActions visit={visit} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
