import type { DeletionFacts } from '@city-gas/contract/features/account-deletion';
import { checkAccountDeletion } from '@city-gas/rules/account-deletion';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/use-api-query';
import { useSubmit } from '../../api/use-submit';
import { SubmitButton } from '../../forms/submit-button';
import { useAppForm } from '../../forms/use-app-form';
import { endSession } from '../../session';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { askConfirmation } from '../../ui/confirmation';
import { QueryView } from '../../ui/query-view';
import { List, ListRow } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { StatusMessage } from '../../ui/status-message';
import { toast } from '../../ui/toast';
import { CurrentPasswordField, currentPasswordSchema } from '../accounts/password-fields';

const blockerPaths = {
  deletionBlockedByPayment: '/payments',
  deletionBlockedByVisit: '/visits',
} as const;

function Consequences({ facts }: { facts: DeletionFacts }) {
  const { t } = useTranslation('accountDeletion');
  return (
    <>
      {facts.liveMandateCount > 0 && (
        <Banner tone="warning" message={t('mandateContinues')}>
          <Button
            variant="secondary"
            label={t('openAutoDebit')}
            onPress={() => router.push('/auto-debit')}
          />
        </Banner>
      )}
      {facts.openRequestCount > 0 && <Banner tone="warning" message={t('requestContinues')} />}
      <List>
        <ListRow title={t('deleted.title')} subtitle={t('deleted.detail')} />
        <ListRow title={t('retained.title')} subtitle={t('retained.detail')} />
        <ListRow title={t('unchanged.title')} subtitle={t('unchanged.detail')} />
      </List>
    </>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation('accountDeletion');
  const query = useApiQuery('GET /me/deletion', {});
  const form = useAppForm({
    defaultValues: { password: '' },
    schemas: { password: currentPasswordSchema },
    confirmsDiscard: false,
  });
  const submission = useSubmit('POST /me/deletion', {
    form,
    onSuccess() {
      toast.success(t('done'));
      endSession();
    },
  });
  const submitForm = form.handleSubmit(async (body) => {
    const question = {
      title: t('confirm.title'),
      message: t('confirm.message'),
      confirmLabel: t('confirm.label'),
      isDestructive: true,
    };
    if (await askConfirmation(question)) submission.submit({ body });
  });

  const verdict = query.data && checkAccountDeletion(query.data);
  if (verdict && !verdict.ok) {
    const { reason } = verdict;
    return (
      <Screen
        title={t('title')}
        footer={
          <Button
            label={t(`blockerActions.${reason}`)}
            onPress={() => router.push(blockerPaths[reason])}
          />
        }
      >
        <StatusMessage tone="warning" title={t('blocked')} message={t(`errors.${reason}`)} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('title')}
      footer={
        verdict && (
          <SubmitButton
            variant="danger"
            submission={submission}
            label={t('submit')}
            onPress={submitForm}
          />
        )
      }
    >
      <QueryView query={query}>{(facts) => <Consequences facts={facts} />}</QueryView>
      {verdict && (
        <CurrentPasswordField
          form={form}
          name="password"
          label={t('password')}
          hint={t('passwordHint')}
        />
      )}
    </Screen>
  );
}
