import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/use-api-query';
import { useSubmit } from '../../api/use-submit';
import { SubmitButton } from '../../forms/submit-button';
import { useAppForm } from '../../forms/use-app-form';
import { goBack, Screen } from '../../ui/screen';
import { toast } from '../../ui/toast';
import {
  CurrentPasswordField,
  currentPasswordSchema,
  NewPasswordField,
  newPasswordSchema,
} from './password-fields';
import { WebsitePasswordBanner } from './website-password-banner';

export function ChangePasswordScreen() {
  const { t } = useTranslation('accounts');
  const account = useApiQuery('GET /me', {}, { isPersisted: true }).data;
  const form = useAppForm({
    defaultValues: { password: '', newPassword: '' },
    schemas: { password: currentPasswordSchema, newPassword: newPasswordSchema },
  });
  const submission = useSubmit('PUT /me/password', {
    form,
    onSuccess() {
      toast.success(t('changePassword.done'));
      goBack();
    },
  });
  const submitForm = form.handleSubmit((body) => submission.submit({ body }));

  if (account?.source === 'website') {
    return (
      <Screen title={t('changePassword.title')}>
        <WebsitePasswordBanner />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('changePassword.title')}
      subtitle={t('changePassword.subtitle')}
      footer={
        <SubmitButton
          submission={submission}
          label={t('changePassword.submit')}
          onPress={submitForm}
        />
      }
    >
      <CurrentPasswordField
        form={form}
        name="password"
        label={t('currentPassword')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField
        form={form}
        name="newPassword"
        label={t('newPassword')}
        onSubmitEditing={() => submitForm()}
      />
    </Screen>
  );
}
