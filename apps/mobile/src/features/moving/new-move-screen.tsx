import type { ApiError } from '@city-gas/contract/client';
import type { Link } from '@city-gas/contract/features/links';
import type { Region } from '@city-gas/rules/regions';
import { formatVisitTime } from '@city-gas/rules/visits';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/errors';
import { useSubmit } from '../../api/use-submit';
import { SubmitButton } from '../../forms/submit-button';
import { useDiscardConfirmation } from '../../forms/use-discard-confirmation';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { toast } from '../../ui/toast';
import { AreaStep } from '../visits/area-step';
import { isTimeField, useBookingForm } from '../visits/booking-form';
import { confirmLateBooking, isPastCutoff } from '../visits/cutoff';
import { useBookableDays } from '../visits/queries';
import { RequireOpenContract } from '../visits/require-open-contract';
import { TimeStep } from '../visits/time-step';
import { NewHomeFields, OldHomeFields } from './move-fields';

type Step = 'moveOut' | 'area' | 'moveIn' | 'details';

function MoveSteps({ link }: { link: Link }) {
  const { t } = useTranslation(['moving', 'visits']);
  const language = useLanguage();
  const [step, setStep] = useState<Step>('moveOut');
  // After the area step, `null` means a new home outside the supplier's area.
  const [region, setRegion] = useState<Region | null>(null);
  const forms = {
    moveOut: useBookingForm(link.address, { confirmsDiscard: false }),
    moveIn: useBookingForm('', { confirmsDiscard: false }),
  };
  // One confirmation covers both forms, so that leaving does not ask twice.
  const allowRemoval = useDiscardConfirmation(
    Object.values(forms).some((form) => form.formState.isDirty),
    () => Object.values(forms).forEach((form) => form.reset()),
  );
  const days = { moveOut: useBookableDays(link.region), moveIn: useBookableDays(region) };

  /** Shows a refusal on a field such as `moveIn.slot` in the step that has that field. */
  function showFieldError(error: ApiError): boolean {
    const [visit, field] = error.field?.split('.') ?? [];
    if (visit !== 'moveOut' && visit !== 'moveIn') return false;
    if (!isTimeField(field) && field !== 'address') return false;
    forms[visit].setError(field, { message: describeError(error) }, { shouldFocus: true });
    if (isTimeField(field)) setStep(visit);
    return true;
  }

  function markSaved() {
    Object.values(forms).forEach((form) => form.markSaved());
    allowRemoval();
  }

  const submission = useSubmit('POST /customers/:no/moves', {
    form: { showFieldError, markSaved },
    onSuccess() {
      toast.success(t('form.booked'));
      router.dismissTo('/moving');
    },
  });

  const moveOutTime = forms.moveOut.time;
  if (step === 'moveOut' || !moveOutTime) {
    return (
      <TimeStep
        title={t('form.moveOutTime')}
        subtitle={link.address}
        form={forms.moveOut}
        days={days.moveOut}
        onNext={() => setStep('area')}
      />
    );
  }
  if (step === 'area') {
    const skipMoveIn = () => {
      setRegion(null);
      setStep('details');
    };
    return (
      <AreaStep
        value={region}
        onChange={setRegion}
        onBack={() => setStep('moveOut')}
        onNext={() => setStep('moveIn')}
      >
        <Button variant="secondary" label={t('form.elsewhere')} onPress={skipMoveIn} />
      </AreaStep>
    );
  }
  if (step === 'moveIn') {
    return (
      <TimeStep
        title={t('form.moveInTime')}
        subtitle={t('form.moveOutSummary', { time: formatVisitTime(moveOutTime, language) })}
        form={forms.moveIn}
        days={days.moveIn}
        onBack={() => setStep('area')}
        onNext={() => setStep('details')}
      />
    );
  }

  const moveIn = region && forms.moveIn.time && { ...forms.moveIn.time, region };
  const submitMove = forms.moveOut.handleSubmit(async ({ note }) => {
    const isLate =
      isPastCutoff(days.moveOut, moveOutTime.date) || isPastCutoff(days.moveIn, moveIn?.date);
    if (isLate && !(await confirmLateBooking())) return;
    const body = {
      moveOut: { ...moveOutTime, note },
      moveIn: moveIn && { ...forms.moveIn.getValues(), ...moveIn },
    };
    submission.submit({ params: { no: link.customerNo }, body });
  });
  return (
    <Screen
      title={t('visits:details.question')}
      onBack={() => setStep(moveIn ? 'moveIn' : 'area')}
      footer={
        <SubmitButton
          submission={submission}
          label={t(moveIn ? 'form.submitBoth' : 'form.submitMoveOut')}
          onPress={moveIn ? forms.moveIn.handleSubmit(() => submitMove()) : submitMove}
        />
      }
    >
      <NewHomeFields form={forms.moveIn} time={moveIn} />
      <OldHomeFields form={forms.moveOut} time={moveOutTime} address={link.address} />
    </Screen>
  );
}

export function NewMoveScreen() {
  const { t } = useTranslation('moving');
  return (
    <RequireOpenContract title={t('title')}>
      {(link) => <MoveSteps link={link} />}
    </RequireOpenContract>
  );
}
