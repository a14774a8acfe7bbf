import { useTranslation } from 'react-i18next';
import { useSubmit } from '../../api/use-submit';
import { SubmitButton } from '../../forms/submit-button';
import { useAppForm } from '../../forms/use-app-form';
import { goBack, Screen } from '../../ui/screen';
import { toast } from '../../ui/toast';
import { CurrentPasswordField, currentPasswordSchema } from './password-fields';
import { RequireVerifiedPhone, type VerifiedPhone } from './require-verified-phone';

function PasswordStep({ phoneToken, onRefusal, onBack }: VerifiedPhone) {
  const { t } = useTranslation('accounts');
  const form = useAppForm({
    defaultValues: { password: '' },
    schemas: { password: currentPasswordSchema },
  });
  const submission = useSubmit('PUT /me/phone', {
    form,
    onSuccess() {
      toast.success(t('changePhone.done'));
      goBack();
    },
    onRefusal,
  });
  const submitForm = form.handleSubmit(({ password }) =>
    submission.submit({ body: { phoneToken, password } }),
  );

  return (
    <Screen
      title={t('changePhone.title')}
      subtitle={t('changePhone.passwordSubtitle')}
      onBack={onBack}
      footer={
        <SubmitButton
          submission={submission}
          label={t('changePhone.submit')}
          onPress={submitForm}
        />
      }
    >
      <CurrentPasswordField
        form={form}
        name="password"
        label={t('password')}
        onSubmitEditing={() => submitForm()}
      />
    </Screen>
  );
}

export function ChangePhoneScreen() {
  const { t } = useTranslation('accounts');
  return (
    <RequireVerifiedPhone purpose="phoneChange" title={t('changePhone.title')}>
      {(verifiedPhone) => <PasswordStep {...verifiedPhone} />}
    </RequireVerifiedPhone>
  );
}
