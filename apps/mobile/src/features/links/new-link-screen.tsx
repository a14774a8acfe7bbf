import { MAX_NAME_LENGTH } from '@city-gas/rules/contracts';
import { parseCustomerNo } from '@city-gas/rules/identifiers';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSubmit } from '../../api/use-submit';
import { createRuleSchema, createTextSchema } from '../../forms/schemas';
import { SubmitButton } from '../../forms/submit-button';
import { TextField } from '../../forms/text-field';
import { useAppForm } from '../../forms/use-app-form';
import { selectCustomerNo } from '../../session';
import { Button } from '../../ui/button';
import { goBack, goHome, Screen } from '../../ui/screen';
import { toast } from '../../ui/toast';
import { PaperBillPicture } from './paper-bill-picture';
import { cacheLinks, useLinks } from './queries';

export function NewLinkScreen() {
  const { t } = useTranslation('links');
  const { onboarding } = useLocalSearchParams<{ onboarding?: string }>();
  const links = useLinks().data?.items ?? [];
  const form = useAppForm({
    defaultValues: { customerNo: '', payerName: '' },
    schemas: {
      customerNo: createRuleSchema(parseCustomerNo),
      payerName: createTextSchema(MAX_NAME_LENGTH),
    },
  });
  const submission = useSubmit('POST /links', {
    form,
    onSuccess(link) {
      cacheLinks([...links.filter(({ customerNo }) => customerNo !== link.customerNo), link]);
      selectCustomerNo(link.customerNo);
      toast.success(t('form.linked'));
      if (onboarding) goHome();
      else goBack();
    },
  });
  const submitForm = form.handleSubmit((body) => submission.submit({ body }));

  return (
    <Screen
      title={t('form.title')}
      subtitle={t('form.subtitle')}
      footer={
        <>
          <SubmitButton submission={submission} label={t('form.submit')} onPress={submitForm} />
          {onboarding ? <Button variant="link" label={t('form.skip')} onPress={goHome} /> : null}
        </>
      }
    >
      <PaperBillPicture />
      <TextField
        form={form}
        name="customerNo"
        label={t('customerNo')}
        hint={t('form.customerNoHint')}
        inputMode="numeric"
      />
      <TextField
        form={form}
        name="payerName"
        label={t('payerName')}
        hint={t('form.payerNameHint')}
        onSubmitEditing={() => submitForm()}
      />
    </Screen>
  );
}
