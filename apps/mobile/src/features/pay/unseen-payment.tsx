import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { PaymentBanner } from './payment-banner';
import { usePayment } from './queries';

/** Tells a customer who never came back from the gateway's page what became of the payment. */
export function UnseenPayment({ paymentId }: { paymentId: string }) {
  const { t } = useTranslation('pay');
  const payment = usePayment(paymentId).data;
  if (!payment?.hasUnseenResult) return null;
  return (
    <PaymentBanner payment={payment}>
      <Button
        variant="secondary"
        label={t(payment.status === 'approved' ? 'receipt.view' : 'pending.view')}
        onPress={() => router.push(`/payments/${paymentId}`)}
      />
    </PaymentBanner>
  );
}
