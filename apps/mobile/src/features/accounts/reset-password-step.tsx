import { useTranslation } from 'react-i18next';
import { useSubmit } from '../../api/use-submit';
import { SubmitButton } from '../../forms/submit-button';
import { useAppForm } from '../../forms/use-app-form';
import { Screen } from '../../ui/screen';
import { toast } from '../../ui/toast';
import { enterApp, useNextPath } from './navigation';
import { NewPasswordField, newPasswordSchema } from './password-fields';
import type { VerifiedPhone } from './require-verified-phone';

export function ResetPasswordStep({
  loginId,
  phoneToken,
  onRefusal,
  onBack,
}: VerifiedPhone & { loginId: string; onBack: () => void }) {
  const { t } = useTranslation('accounts');
  const next = useNextPath();
  const form = useAppForm({
    defaultValues: { newPassword: '' },
    schemas: { newPassword: newPasswordSchema },
    confirmsDiscard: false,
  });
  const submission = useSubmit('POST /auth/recovery/password', {
    form,
    onSuccess({ token }) {
      toast.success(t('changePassword.done'));
      enterApp(token, next);
    },
    onRefusal,
  });
  const submitForm = form.handleSubmit(({ newPassword }) =>
    submission.submit({ body: { phoneToken, loginId, newPassword } }),
  );

  return (
    <Screen
      title={t('recovery.reset')}
      subtitle={t('recovery.resetSubtitle', { loginId })}
      onBack={onBack}
      footer={
        <SubmitButton
          submission={submission}
          label={t('recovery.resetSubmit')}
          onPress={submitForm}
        />
      }
    >
      <NewPasswordField
        form={form}
        name="newPassword"
        label={t('newPassword')}
        onSubmitEditing={() => submitForm()}
      />
    </Screen>
  );
}
