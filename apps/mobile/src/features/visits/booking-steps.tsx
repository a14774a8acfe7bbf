import type { Link } from '@city-gas/contract/features/links';
import type { Visit } from '@city-gas/contract/features/visits';
import { type VisitType, visitTypeNames } from '@city-gas/rules/visits';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmit } from '../../api/use-submit';
import { SubmitButton } from '../../forms/submit-button';
import { TextField } from '../../forms/text-field';
import { useLanguage } from '../../i18n/language';
import { Screen } from '../../ui/screen';
import { getLinkLabel, getLinkName } from '../links/link-label';
import { AreaStep } from './area-step';
import { isTimeField, useBookingForm } from './booking-form';
import { confirmLateBooking, CutoffNotice, isPastCutoff } from './cutoff';
import { useBookableDays } from './queries';
import { TimeStep } from './time-step';
import { VisitPanel } from './visit-summary';

type Step = 'area' | 'time' | 'details';

/** A move-in has no `link`, so it starts by asking for the area. */
export function BookingSteps({ type, link }: { type: VisitType; link?: Link }) {
  const { t } = useTranslation('visits');
  const typeName = visitTypeNames[type][useLanguage()];
  const [step, setStep] = useState<Step>(link ? 'time' : 'area');
  const [region, setRegion] = useState(link?.region ?? null);
  const days = useBookableDays(region);
  const form = useBookingForm(link?.address ?? '');
  const { time } = form;

  const submitOptions = {
    form,
    onSuccess(visit: Visit) {
      router.dismissTo('/visits');
      router.push(`/visits/${visit.id}`);
    },
    onRefusal({ field }: { field?: string }) {
      if (isTimeField(field)) setStep('time');
    },
  };
  const linkedBooking = useSubmit('POST /customers/:no/visits', submitOptions);
  const moveInBooking = useSubmit('POST /visits', submitOptions);

  if (step === 'area' || !region) {
    return <AreaStep value={region} onChange={setRegion} onNext={() => setStep('time')} />;
  }
  if (step === 'time' || !time) {
    return (
      <TimeStep
        title={t('time.question')}
        subtitle={link ? `${typeName} · ${getLinkName(link)}` : typeName}
        form={form}
        days={days}
        onBack={link ? undefined : () => setStep('area')}
        onNext={() => setStep('details')}
      />
    );
  }

  const isLate = isPastCutoff(days, time.date);
  const submitForm = form.handleSubmit(async ({ address, note }) => {
    if (isLate && !(await confirmLateBooking())) return;
    const booking = { ...time, address, note };
    if (link) linkedBooking.submit({ params: { no: link.customerNo }, body: { ...booking, type } });
    else moveInBooking.submit({ body: { ...booking, type: 'moveIn', region } });
  });
  return (
    <Screen
      title={t('details.question')}
      subtitle={link && getLinkLabel(link)}
      onBack={() => setStep('time')}
      footer={
        <SubmitButton
          submission={link ? linkedBooking : moveInBooking}
          label={t('details.submit', { type: typeName })}
          onPress={submitForm}
        />
      }
    >
      <VisitPanel type={type} {...time} />
      <TextField
        form={form}
        name="address"
        label={t('details.address')}
        hint={t(type === 'supplyRestart' ? 'details.restartAddressHint' : 'details.addressHint')}
        autoComplete="street-address"
        submitBehavior="blurAndSubmit"
        multiline
      />
      <TextField form={form} name="note" label={t('details.note')} multiline />
      {!isLate && <CutoffNotice date={time.date} />}
    </Screen>
  );
}
