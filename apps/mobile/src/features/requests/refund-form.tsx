import type { Link } from '@city-gas/contract/features/links';
import type { BankCode } from '@city-gas/rules/banks';
import {
  checkRefundClaim,
  isRefundExplanationRequired,
  MAX_REQUEST_TEXT_LENGTH,
  parseRequestAmount,
} from '@city-gas/rules/requests';
import { useTranslation } from 'react-i18next';
import { BankAccountFields, bankAccountSchemas } from '../../forms/bank-account-fields';
import { createOptionalTextSchema, createRuleSchema, createTextSchema } from '../../forms/schemas';
import { TextField } from '../../forms/text-field';
import { useAppForm } from '../../forms/use-app-form';
import { useFormat } from '../../i18n/use-format';
import { Banner } from '../../ui/banner';
import { Panel } from '../../ui/layout';
import { DetailRow } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { AttachmentsField } from '../files/attachments-field';
import { UploadSubmitButton } from '../files/upload-submit-button';
import { getFileIds, optionalUploadsSchema, type Upload } from '../files/uploads';
import { getLinkLabel } from '../links/link-label';
import { useRequestSubmission } from './queries';
import { useAmountPrefill } from './use-amount-prefill';

export function RefundForm({
  link,
  title,
  creditKrw,
}: {
  link: Link;
  title: string;
  creditKrw: number;
}) {
  const { t } = useTranslation('requests');
  const format = useFormat();
  const needsExplanation = isRefundExplanationRequired(creditKrw);
  const createBodySchema = needsExplanation ? createTextSchema : createOptionalTextSchema;
  const form = useAppForm({
    defaultValues: {
      amountKrw: '',
      bank: null as BankCode | null,
      accountNo: '',
      holderName: link.payerName,
      body: '',
      attachments: [] as Upload[],
    },
    schemas: {
      amountKrw: createRuleSchema((input: string) => {
        const amount = parseRequestAmount(input);
        return amount.ok ? checkRefundClaim(amount.value, creditKrw) : amount;
      }),
      ...bankAccountSchemas,
      body: createBodySchema(MAX_REQUEST_TEXT_LENGTH),
      attachments: optionalUploadsSchema,
    },
  });
  useAmountPrefill(form, creditKrw);
  const submission = useRequestSubmission(form);
  const submitForm = form.handleSubmit(({ bank, attachments, ...values }) => {
    if (!bank) return;
    submission.submit({
      params: { no: link.customerNo },
      body: { ...values, kind: 'refund', bank, attachments: getFileIds(attachments) },
    });
  });

  return (
    <Screen
      title={title}
      subtitle={getLinkLabel(link)}
      footer={
        <UploadSubmitButton
          form={form}
          name="attachments"
          submission={submission}
          label={t('refund.submit')}
          onPress={submitForm}
        />
      }
    >
      {needsExplanation ? (
        <Banner message={t('refund.noCredit')} />
      ) : (
        <Panel>
          <DetailRow label={t('refund.credit')} value={format.won(creditKrw)} />
        </Panel>
      )}
      <TextField form={form} name="amountKrw" label={t('refund.amount')} inputMode="numeric" />
      <BankAccountFields form={form} />
      <TextField
        form={form}
        name="body"
        label={t(needsExplanation ? 'refund.explanation' : 'refund.note')}
        multiline
      />
      <AttachmentsField
        form={form}
        name="attachments"
        hint={`${t('refund.attachmentHint')} ${t('attachmentLimits')}`}
      />
    </Screen>
  );
}
