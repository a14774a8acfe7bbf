import type { BookableDay } from '@city-gas/contract/features/visits';
import type { CalendarDate } from '@city-gas/rules/calendar';
import {
  formatSlotHours,
  formatVisitTime,
  type VisitSlot,
  visitSlotNames,
  visitSlots,
  type VisitTime,
} from '@city-gas/rules/visits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Submission } from '../../api/use-submit';
import { SubmitButton } from '../../forms/submit-button';
import { useLanguage } from '../../i18n/language';
import { useFormat } from '../../i18n/use-format';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { QueryView } from '../../ui/query-view';
import { RadioGroup } from '../../ui/radio-group';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { ServiceCentreButton } from '../centres/service-centre-button';
import type { BookingForm } from './booking-form';
import { Calendar } from './calendar';
import type { BookableDaysQuery } from './queries';

interface SlotSheetProps {
  day: BookableDay;
  value: VisitSlot | null;
  onChange: (slot: VisitSlot) => void;
  onClose: () => void;
}

/** A sheet, because choices under the calendar would be off a small screen. */
function SlotSheet({ day, onClose, ...selection }: SlotSheetProps) {
  const { t } = useTranslation('visits');
  const language = useLanguage();
  const title = t('time.slot', { date: useFormat().date(day.date) });
  const choices = visitSlots.map((slot) => {
    const isFree = day.freeSlots.includes(slot);
    return {
      value: slot,
      label: visitSlotNames[slot][language],
      description: isFree ? formatSlotHours(slot) : t('time.full'),
      isDisabled: !isFree,
    };
  });
  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <RadioGroup label={title} choices={choices} {...selection} />
    </Sheet>
  );
}

interface TimeActionProps {
  form: BookingForm;
  days: BookableDaysQuery;
  onNext: (time: VisitTime) => unknown;
  /** Set when `onNext` sends a change, instead of opening another step. */
  submission?: Submission;
}

function TimeAction({ form: { time }, days, onNext, submission }: TimeActionProps) {
  const { t } = useTranslation('visits');
  const language = useLanguage();
  const day = days.data?.items.find(({ date }) => date === time?.date);
  if (!time || !day?.freeSlots.includes(time.slot)) {
    return <Button isDisabled label={t('time.chooseDate')} />;
  }
  const values = { time: formatVisitTime(time, language) };
  return submission ? (
    <SubmitButton
      submission={submission}
      label={t('change.submit', values)}
      onPress={() => onNext(time)}
    />
  ) : (
    <Button label={t('time.next', values)} onPress={() => onNext(time)} />
  );
}

interface TimeStepProps extends TimeActionProps {
  title: string;
  subtitle: string;
  onBack?: () => void;
}

export function TimeStep({ title, subtitle, onBack, ...action }: TimeStepProps) {
  const { t } = useTranslation('visits');
  const { form, days } = action;
  const [openDate, setOpenDate] = useState<CalendarDate | null>(null);
  const openDay = days.data?.items.find(({ date }) => date === openDate);
  const { errors } = form.formState;
  const errorMessage = errors.date?.message ?? errors.slot?.message;

  function chooseTime({ date, slot }: VisitTime) {
    form.setValue('date', date);
    form.setValue('slot', slot);
    form.clearErrors(['date', 'slot']);
    setOpenDate(null);
  }

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      onBack={onBack}
      footer={days.data && <TimeAction {...action} />}
    >
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <QueryView query={days}>
        {({ items, centre }) => (
          <>
            {items.every((day) => day.freeSlots.length === 0) && (
              <Banner tone="warning" message={t('time.noFreeDay')}>
                <ServiceCentreButton centre={centre} />
              </Banner>
            )}
            <Calendar
              days={items}
              value={openDate ?? form.time?.date ?? null}
              onChange={setOpenDate}
            />
            <Text variant="caption" color="textMuted">
              {t('time.legend')}
            </Text>
          </>
        )}
      </QueryView>
      {openDay && (
        <SlotSheet
          day={openDay}
          value={form.time?.date === openDay.date ? form.time.slot : null}
          onChange={(slot) => chooseTime({ date: openDay.date, slot })}
          onClose={() => setOpenDate(null)}
        />
      )}
    </Screen>
  );
}
