import type { Payment } from '@city-gas/contract/features/pay';
import { useTranslation } from 'react-i18next';
import { useSubmit } from '../../api/use-submit';
import { openPaymentPage } from '../../device/payment-browser';
import { SubmitButton } from '../../forms/submit-button';

/** Resolves when the customer is back from the gateway's page, or at once if the payment is closed. */
export async function openGatewayPage({ status, url }: Payment): Promise<void> {
  if (status === 'pending' && url) await openPaymentPage(url);
}

/** Lets the payer resume or cancel. `onResult` is called when the gateway may have decided. */
export function PendingActions({
  paymentId,
  onResult,
}: {
  paymentId: string;
  onResult: () => void;
}) {
  const { t } = useTranslation('pay');
  const request = { params: { id: paymentId } };
  const resumption = useSubmit('GET /payments/:id', {
    async onSuccess(payment) {
      await openGatewayPage(payment);
      onResult();
    },
  });
  const cancellation = useSubmit('POST /payments/:id/cancel', {
    onSuccess(payment) {
      if (payment.status === 'approved') onResult();
    },
  });
  return (
    <>
      <SubmitButton
        submission={resumption}
        label={t('pending.resume')}
        onPress={() => resumption.submit(request)}
      />
      <SubmitButton
        submission={cancellation}
        variant="secondary"
        label={t('pending.cancel')}
        onPress={() => cancellation.submit(request)}
      />
    </>
  );
}
