import type { RecoveredAccount } from '@city-gas/contract/features/accounts';
import { MAX_NAME_LENGTH } from '@city-gas/rules/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmit } from '../../api/use-submit';
import { createTextSchema } from '../../forms/schemas';
import { SubmitButton } from '../../forms/submit-button';
import { TextField } from '../../forms/text-field';
import { useAppForm } from '../../forms/use-app-form';
import { Screen } from '../../ui/screen';
import { FoundAccountsStep } from './found-accounts-step';
import { RequireVerifiedPhone, type VerifiedPhone } from './require-verified-phone';
import { ResetPasswordStep } from './reset-password-step';

function RecoverySteps(verifiedPhone: VerifiedPhone) {
  const { t } = useTranslation('accounts');
  const { phoneToken, onRefusal, onBack } = verifiedPhone;
  const [accounts, setAccounts] = useState<RecoveredAccount[]>();
  const [loginId, setLoginId] = useState<string>();
  const form = useAppForm({
    defaultValues: { name: '' },
    schemas: { name: createTextSchema(MAX_NAME_LENGTH) },
    confirmsDiscard: false,
  });
  const submission = useSubmit('POST /auth/recovery/accounts', {
    form,
    onSuccess: ({ items }) => setAccounts(items),
    onRefusal,
  });
  const submitForm = form.handleSubmit(({ name }) =>
    submission.submit({ body: { phoneToken, name } }),
  );

  if (loginId)
    return (
      <ResetPasswordStep
        {...verifiedPhone}
        loginId={loginId}
        onBack={() => setLoginId(undefined)}
      />
    );
  if (accounts)
    return (
      <FoundAccountsStep
        accounts={accounts}
        onReset={setLoginId}
        onBack={() => setAccounts(undefined)}
      />
    );
  return (
    <Screen
      title={t('recovery.title')}
      subtitle={t('recovery.nameSubtitle')}
      onBack={onBack}
      footer={
        <SubmitButton submission={submission} label={t('recovery.find')} onPress={submitForm} />
      }
    >
      <TextField
        form={form}
        name="name"
        label={t('name')}
        autoComplete="name"
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
    </Screen>
  );
}

export function FindAccountScreen() {
  const { t } = useTranslation('accounts');
  return (
    <RequireVerifiedPhone purpose="recovery" title={t('recovery.title')}>
      {(verifiedPhone) => <RecoverySteps {...verifiedPhone} />}
    </RequireVerifiedPhone>
  );
}
