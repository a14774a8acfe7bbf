import {
  checkInstalmentAmount,
  instalmentCounts,
  instalmentPaymentDays,
  MAX_REQUEST_TEXT_LENGTH,
  parseRequestAmount,
} from '@city-gas/rules/requests';
import {
  createRuleSchema,
  createTextSchema,
  requiredChoiceSchema,
  requiredConsentSchema,
} from '../../forms/schemas';
import { useAppForm } from '../../forms/use-app-form';
import { getFileIds, optionalUploadsSchema, type Upload } from '../files/uploads';
import { useRequestSubmission } from './queries';
import { useAmountPrefill } from './use-amount-prefill';

export function useInstalmentForm(customerNo: string, owedKrw: number) {
  const form = useAppForm({
    defaultValues: {
      amountKrw: '',
      instalmentCount: null as string | null,
      paymentDay: null as string | null,
      body: '',
      attachments: [] as Upload[],
      hasPledged: false,
    },
    schemas: {
      amountKrw: createRuleSchema((input: string) => {
        const amount = parseRequestAmount(input);
        return amount.ok ? checkInstalmentAmount(amount.value, owedKrw) : amount;
      }),
      instalmentCount: requiredChoiceSchema,
      paymentDay: requiredChoiceSchema,
      body: createTextSchema(MAX_REQUEST_TEXT_LENGTH),
      attachments: optionalUploadsSchema,
      hasPledged: requiredConsentSchema,
    },
  });
  useAmountPrefill(form, owedKrw);
  const submission = useRequestSubmission(form);
  const submitForm = form.handleSubmit((values) => {
    const instalmentCount = instalmentCounts.find(
      (count) => String(count) === values.instalmentCount,
    );
    const paymentDay = instalmentPaymentDays.find((day) => String(day) === values.paymentDay);
    if (!instalmentCount || !paymentDay) return;
    const attachments = getFileIds(values.attachments);
    submission.submit({
      params: { no: customerNo },
      body: { ...values, kind: 'instalment', instalmentCount, paymentDay, attachments },
    });
  });
  return { form, submission, submitForm };
}
