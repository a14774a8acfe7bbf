import type { VerificationPurpose } from '@city-gas/rules/accounts';
import { formatPhone } from '@city-gas/rules/format';
import { parseMobilePhone } from '@city-gas/rules/identifiers';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmit } from '../../api/use-submit';
import { requestPhoneNumber } from '../../device/autofill';
import { createRuleSchema } from '../../forms/schemas';
import { SubmitButton } from '../../forms/submit-button';
import { TextField } from '../../forms/text-field';
import { useAppForm } from '../../forms/use-app-form';
import { useLanguage } from '../../i18n/language';
import { Screen } from '../../ui/screen';
import { CodeStep, type Verification } from './code-step';

function formatPhoneInput(input: string): string {
  const verdict = parseMobilePhone(input);
  return verdict.ok ? formatPhone(verdict.value) : input;
}

interface PhoneVerificationProps {
  purpose: VerificationPurpose;
  title: string;
  onBack?: () => void;
  onVerified: (phoneToken: string) => void;
}

/** The two screens that prove a phone number: the number, then the code that was sent to it. */
export function PhoneVerification({ purpose, title, onBack, onVerified }: PhoneVerificationProps) {
  const { t } = useTranslation('accounts');
  const language = useLanguage();
  const [verification, setVerification] = useState<Verification>();
  const form = useAppForm({
    defaultValues: { phone: '' },
    schemas: { phone: createRuleSchema(parseMobilePhone) },
    confirmsDiscard: false,
  });
  const submission = useSubmit('POST /auth/verifications', { form, onSuccess: setVerification });
  const sendCode = form.handleSubmit(({ phone }) =>
    submission.submit({ body: { phone, purpose, language } }),
  );

  const { setValue } = form;
  useEffect(() => {
    void requestPhoneNumber().then((phone) => {
      if (phone) setValue('phone', formatPhoneInput(phone));
    });
  }, [setValue]);

  if (verification) {
    return (
      <CodeStep
        key={verification.id}
        title={title}
        phone={formatPhoneInput(form.getValues('phone'))}
        verification={verification}
        resendSubmission={submission}
        onResend={sendCode}
        onBack={() => setVerification(undefined)}
        onVerified={onVerified}
      />
    );
  }
  return (
    <Screen
      title={title}
      subtitle={t(`phonePrompt.${purpose}`)}
      onBack={onBack}
      footer={<SubmitButton submission={submission} label={t('code.send')} onPress={sendCode} />}
    >
      <TextField
        form={form}
        name="phone"
        label={t('phone')}
        hint={t('phoneHint')}
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={() => sendCode()}
      />
    </Screen>
  );
}
