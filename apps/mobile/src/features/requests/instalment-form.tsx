import type { Link } from '@city-gas/contract/features/links';
import {
  instalmentCounts,
  instalmentPaymentDays,
  parseRequestAmount,
} from '@city-gas/rules/requests';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CheckboxField } from '../../forms/checkbox-field';
import { ChoiceField } from '../../forms/choice-field';
import { TextField } from '../../forms/text-field';
import { useFormat } from '../../i18n/use-format';
import { Panel } from '../../ui/layout';
import { DetailRow } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { AttachmentsField } from '../files/attachments-field';
import { UploadSubmitButton } from '../files/upload-submit-button';
import { getLinkLabel } from '../links/link-label';
import { InstalmentSchedule } from './instalment-schedule';
import { useInstalmentForm } from './use-instalment-form';

export function InstalmentForm({
  link,
  title,
  owedKrw,
}: {
  link: Link;
  title: string;
  owedKrw: number;
}) {
  const { t } = useTranslation('requests');
  const format = useFormat();
  const { form, submission, submitForm } = useInstalmentForm(link.customerNo, owedKrw);
  const [amountInput, instalmentCount] = useWatch({
    control: form.control,
    name: ['amountKrw', 'instalmentCount'],
  });
  const amount = parseRequestAmount(amountInput);

  return (
    <Screen
      title={title}
      subtitle={getLinkLabel(link)}
      footer={
        <UploadSubmitButton
          form={form}
          name="attachments"
          submission={submission}
          label={t('instalment.submit')}
          onPress={submitForm}
        />
      }
    >
      <Panel>
        <DetailRow label={t('instalment.owed')} value={format.won(owedKrw)} />
      </Panel>
      <TextField form={form} name="amountKrw" label={t('instalment.amount')} inputMode="numeric" />
      <ChoiceField
        form={form}
        name="instalmentCount"
        label={t('instalment.count')}
        columnCount={3}
        choices={instalmentCounts.map((count) => ({
          value: String(count),
          label: t('instalment.countChoice', { instalmentCount: count }),
        }))}
      />
      {amount.ok && instalmentCount !== null && (
        <InstalmentSchedule amountKrw={amount.value} instalmentCount={Number(instalmentCount)} />
      )}
      <ChoiceField
        form={form}
        name="paymentDay"
        label={t('instalment.day')}
        hint={t('instalment.dayHint')}
        columnCount={3}
        choices={instalmentPaymentDays.map((day) => ({
          value: String(day),
          label: t('instalment.dayChoice', { day }),
        }))}
      />
      <TextField form={form} name="body" label={t('instalment.reason')} multiline />
      <AttachmentsField
        form={form}
        name="attachments"
        hint={`${t('instalment.attachmentHint')} ${t('attachmentLimits')}`}
      />
      <CheckboxField form={form} name="hasPledged" label={t('instalment.pledge')} />
    </Screen>
  );
}
