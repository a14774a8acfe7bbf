import type { ResponseOf } from '@city-gas/contract/types';
import { CODE_RESEND_SECONDS, parseVerificationCode } from '@city-gas/rules/accounts';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type Submission, useSubmit } from '../../api/use-submit';
import { watchVerificationCode } from '../../device/autofill';
import { createRuleSchema } from '../../forms/schemas';
import { SubmitButton } from '../../forms/submit-button';
import { TextField } from '../../forms/text-field';
import { useAppForm } from '../../forms/use-app-form';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useElapsedSeconds } from './use-elapsed-seconds';

export type Verification = ResponseOf<'POST /auth/verifications'>;

interface CodeStepProps {
  title: string;
  phone: string;
  verification: Verification;
  resendSubmission: Submission;
  onResend: () => unknown;
  onBack: () => void;
  onVerified: (phoneToken: string) => void;
}

export function CodeStep({ verification, onVerified, ...props }: CodeStepProps) {
  const { t } = useTranslation('accounts');
  const form = useAppForm({
    defaultValues: { code: '' },
    schemas: { code: createRuleSchema(parseVerificationCode) },
    confirmsDiscard: false,
  });
  const submission = useSubmit('POST /auth/verifications/:id/confirm', {
    form,
    onSuccess: ({ phoneToken }) => onVerified(phoneToken),
  });
  const submitForm = form.handleSubmit((body) =>
    submission.submit({ params: { id: verification.id }, body }),
  );

  const { setValue } = form;
  useEffect(
    () => watchVerificationCode((code) => setValue('code', code, { shouldValidate: true })),
    [setValue],
  );

  const elapsedSeconds = useElapsedSeconds();
  const secondsToResend = CODE_RESEND_SECONDS - elapsedSeconds;
  const secondsToExpiry = verification.expiresInSeconds - elapsedSeconds;
  const remainingTime = {
    minutes: Math.floor(secondsToExpiry / 60),
    seconds: secondsToExpiry % 60,
  };

  return (
    <Screen
      title={props.title}
      subtitle={t('code.subtitle', { phone: props.phone })}
      onBack={props.onBack}
      footer={
        <SubmitButton submission={submission} label={t('code.confirm')} onPress={submitForm} />
      }
    >
      <TextField
        form={form}
        name="code"
        label={t('code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
      <Text role="timer" color={secondsToExpiry > 0 ? 'textMuted' : 'danger'}>
        {secondsToExpiry > 0 ? t('code.remainingTime', remainingTime) : t('code.expired')}
      </Text>
      <SubmitButton
        variant="secondary"
        submission={props.resendSubmission}
        label={
          secondsToResend > 0 ? t('code.resendIn', { seconds: secondsToResend }) : t('code.resend')
        }
        isDisabled={secondsToResend > 0}
        onPress={props.onResend}
      />
    </Screen>
  );
}
