import { signUpTermsKinds } from '@city-gas/rules/notices';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CheckboxField } from '../../forms/checkbox-field';
import { requiredConsentSchema } from '../../forms/schemas';
import { useAppForm } from '../../forms/use-app-form';
import { Button } from '../../ui/button';
import { Checkbox } from '../../ui/checkbox';
import { Panel } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { List } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { StatusMessage } from '../../ui/status-message';
import { spacing } from '../../ui/theme';
import { ConsentField } from '../notices/consent-field';
import { useCurrentTerms } from '../notices/queries';

const fieldNames = ['isAtLeast14', ...signUpTermsKinds] as const;

export function ConsentStep({ onAgree }: { onAgree: (termsIds: string[]) => void }) {
  const { t } = useTranslation('accounts');
  const { query, termsByKind } = useCurrentTerms();
  const { service, privacy } = termsByKind;
  const form = useAppForm({
    defaultValues: { isAtLeast14: false, service: false, privacy: false },
    schemas: {
      isAtLeast14: requiredConsentSchema,
      service: requiredConsentSchema,
      privacy: requiredConsentSchema,
    },
    confirmsDiscard: false,
  });
  const isAllChecked = useWatch({ control: form.control, name: fieldNames }).every(Boolean);

  function checkAll(isChecked: boolean) {
    for (const name of fieldNames) form.setValue(name, isChecked, { shouldValidate: isChecked });
  }

  if (!service || !privacy) {
    return (
      <Screen title={t('signUp.title')}>
        <QueryView query={query}>
          {() => (
            <StatusMessage title={t('signUp.closedTitle')} message={t('signIn.websiteHint')} />
          )}
        </QueryView>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('signUp.stepTitle', { step: 1 })}
      subtitle={t('signUp.consentSubtitle')}
      footer={
        <Button
          label={t('signUp.agree')}
          onPress={form.handleSubmit(() => onAgree([service.id, privacy.id]))}
        />
      }
    >
      <Panel style={{ paddingVertical: spacing.small }}>
        <Checkbox label={t('signUp.agreeToAll')} isChecked={isAllChecked} onChange={checkAll} />
      </Panel>
      <List>
        <CheckboxField form={form} name="isAtLeast14" label={t('signUp.isAtLeast14')} />
        <ConsentField form={form} name="service" terms={service} />
        <ConsentField form={form} name="privacy" terms={privacy} />
      </List>
    </Screen>
  );
}
