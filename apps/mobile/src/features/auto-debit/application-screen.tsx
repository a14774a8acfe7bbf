import type { Link } from '@city-gas/contract/features/links';
import { parseBirthDate } from '@city-gas/rules/auto-debit';
import type { BankCode } from '@city-gas/rules/banks';
import { getSeoulDate } from '@city-gas/rules/calendar';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { describeRefusal } from '../../api/errors';
import { useSubmit } from '../../api/use-submit';
import { BankAccountFields, bankAccountSchemas } from '../../forms/bank-account-fields';
import { createRuleSchema, requiredConsentSchema } from '../../forms/schemas';
import { SubmitButton } from '../../forms/submit-button';
import { TextField } from '../../forms/text-field';
import { useAppForm } from '../../forms/use-app-form';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { StatusMessage } from '../../ui/status-message';
import { CallCentreButton } from '../centres/call-centre-button';
import { getLinkLabel } from '../links/link-label';
import { RequireLink } from '../links/require-link';
import { ConsentField } from '../notices/consent-field';
import { useCurrentTerms } from '../notices/queries';

const schemas = {
  ...bankAccountSchemas,
  birthDate: createRuleSchema((input: string) => parseBirthDate(input, getSeoulDate(new Date()))),
  hasAgreed: requiredConsentSchema,
};

function ApplicationForm({ link }: { link: Link }) {
  const { t } = useTranslation('autoDebit');
  const { query, termsByKind } = useCurrentTerms();
  const form = useAppForm({
    defaultValues: {
      bank: null as BankCode | null,
      accountNo: '',
      holderName: link.payerName,
      birthDate: '',
      hasAgreed: false,
    },
    schemas,
  });
  const submission = useSubmit('POST /customers/:no/auto-debit', {
    form,
    onSuccess: () => router.dismissTo('/auto-debit'),
    onRefusal(error) {
      if (error.code === 'termsOutdated') form.setValue('hasAgreed', false);
    },
  });

  const terms = termsByKind.autoDebit;
  if (!terms) {
    return (
      <Screen title={t('form.title')}>
        <QueryView query={query}>
          {() => (
            <StatusMessage title={describeRefusal('termsNotPublished')}>
              <CallCentreButton />
            </StatusMessage>
          )}
        </QueryView>
      </Screen>
    );
  }
  const submitForm = form.handleSubmit(({ bank, accountNo, holderName, birthDate }) => {
    if (!bank) return;
    const body = { bank, accountNo, holderName, birthDate, agreedTermsId: terms.id };
    submission.submit({ params: { no: link.customerNo }, body });
  });

  return (
    <Screen
      title={t('form.title')}
      subtitle={getLinkLabel(link)}
      footer={
        <SubmitButton submission={submission} label={t('form.submit')} onPress={submitForm} />
      }
    >
      <BankAccountFields form={form} />
      <TextField
        form={form}
        name="birthDate"
        label={t('form.birthDate')}
        hint={t('form.birthDateHint')}
        inputMode="numeric"
        autoComplete="off"
      />
      <ConsentField form={form} name="hasAgreed" terms={terms} hint={t('form.consent')} />
    </Screen>
  );
}

export function ApplicationScreen() {
  const { t } = useTranslation('autoDebit');
  return (
    <RequireLink title={t('form.title')}>{(link) => <ApplicationForm link={link} />}</RequireLink>
  );
}
