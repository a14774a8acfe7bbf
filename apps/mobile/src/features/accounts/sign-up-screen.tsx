import { parseNewLoginId } from '@city-gas/rules/accounts';
import { MAX_NAME_LENGTH } from '@city-gas/rules/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/errors';
import { useSubmit } from '../../api/use-submit';
import { createRuleSchema, createTextSchema } from '../../forms/schemas';
import { SubmitButton } from '../../forms/submit-button';
import { TextField } from '../../forms/text-field';
import { type AppForm, useAppForm } from '../../forms/use-app-form';
import { useLanguage } from '../../i18n/language';
import { Screen } from '../../ui/screen';
import { toast } from '../../ui/toast';
import { ConsentStep } from './consent-step';
import { enterApp } from './navigation';
import { NewPasswordField, newPasswordSchema } from './password-fields';
import { RequireVerifiedPhone, type VerifiedPhone } from './require-verified-phone';

interface CredentialsStepProps extends VerifiedPhone {
  form: AppForm<{ name: string; loginId: string; password: string }>;
  agreedTermsIds: string[];
  onTermsOutdated: () => void;
}

function CredentialsStep({
  form,
  agreedTermsIds,
  phoneToken,
  onRefusal,
  onBack,
  onTermsOutdated,
}: CredentialsStepProps) {
  const { t } = useTranslation('accounts');
  const language = useLanguage();
  const submission = useSubmit('POST /auth/signup', {
    form,
    onSuccess({ token }) {
      toast.success(t('signUp.done'));
      enterApp(token, '/links/new?onboarding=1');
    },
    onRefusal(error) {
      if (error.code !== 'termsOutdated') return onRefusal(error);
      toast.error(describeError(error));
      onTermsOutdated();
    },
  });
  const submitForm = form.handleSubmit((values) =>
    submission.submit({
      body: { ...values, phoneToken, agreedTermsIds, isAtLeast14: true, language },
    }),
  );

  return (
    <Screen
      title={t('signUp.stepTitle', { step: 3 })}
      subtitle={t('signUp.credentialsSubtitle')}
      onBack={onBack}
      footer={
        <SubmitButton submission={submission} label={t('signUp.submit')} onPress={submitForm} />
      }
    >
      <TextField
        form={form}
        name="name"
        label={t('name')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('loginId')}
      />
      <TextField
        form={form}
        name="loginId"
        label={t('loginId')}
        hint={t('loginIdHint')}
        autoComplete="username"
        keyboardType="ascii-capable"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        form={form}
        name="password"
        label={t('password')}
        onSubmitEditing={() => submitForm()}
      />
    </Screen>
  );
}

export function SignUpScreen() {
  const { t } = useTranslation('accounts');
  const [agreedTermsIds, setAgreedTermsIds] = useState<string[]>();
  // Held here, so that repeating an earlier step keeps what was typed in the last one.
  const form = useAppForm({
    defaultValues: { name: '', loginId: '', password: '' },
    schemas: {
      name: createTextSchema(MAX_NAME_LENGTH),
      loginId: createRuleSchema(parseNewLoginId),
      password: newPasswordSchema,
    },
  });
  const repeatConsent = () => setAgreedTermsIds(undefined);

  if (!agreedTermsIds) return <ConsentStep onAgree={setAgreedTermsIds} />;
  return (
    <RequireVerifiedPhone
      purpose="signUp"
      title={t('signUp.stepTitle', { step: 2 })}
      onBack={repeatConsent}
    >
      {(verifiedPhone) => (
        <CredentialsStep
          {...verifiedPhone}
          form={form}
          agreedTermsIds={agreedTermsIds}
          onTermsOutdated={repeatConsent}
        />
      )}
    </RequireVerifiedPhone>
  );
}
