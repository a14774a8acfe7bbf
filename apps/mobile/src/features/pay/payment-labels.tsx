import type { Payment } from '@city-gas/contract/features/pay';
import {
  cardIssuerNames,
  PAYMENT_TIMEOUT_MINUTES,
  paymentMethodNames,
  type PaymentStatus,
} from '@city-gas/rules/pay';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language';
import { useFormat } from '../../i18n/use-format';
import { Badge } from '../../ui/badge';
import type { Tone } from '../../ui/tones';

const statusTones: Record<PaymentStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  failed: 'danger',
  cancelled: 'neutral',
};

export function PaymentStatusBadge({ status }: { status: PaymentStatus }) {
  const { t } = useTranslation('pay');
  return <Badge tone={statusTones[status]} label={t(`status.${status}`)} />;
}

export function usePaymentLabels({ method, issuer, payerName }: Payment) {
  const { t } = useTranslation('pay');
  const language = useLanguage();
  const methodName = paymentMethodNames[method][language];
  return {
    method: issuer ? `${cardIssuerNames[issuer][language]} ${methodName}` : methodName,
    payer: payerName ?? t('receipt.formerMember'),
  };
}

/** Returns the `Banner` or `StatusMessage` props that describe `payment.status`. */
export function usePaymentOutcome(payment: Payment): {
  tone: Tone;
  title: string;
  message: string;
} {
  const { t } = useTranslation('pay');
  const amount = useFormat().won(payment.amountKrw);
  const { payer } = usePaymentLabels(payment);
  const tone = statusTones[payment.status];
  switch (payment.status) {
    case 'pending': {
      const message = payment.isOwn
        ? t('pending.own')
        : t('pending.other', { name: payer, minuteCount: PAYMENT_TIMEOUT_MINUTES });
      return { tone, title: t('pending.title', { amount }), message };
    }
    case 'approved':
      return {
        tone,
        title: t('result.approved', { amount }),
        message: t('receipt.numbered', { receiptNo: payment.receiptNo ?? '' }),
      };
    case 'failed':
      return {
        tone,
        title: t('result.failed'),
        message: t(`result.${payment.failureReason ?? 'nothingCharged'}`),
      };
    case 'cancelled':
      return { tone, title: t('result.cancelled'), message: t('result.nothingCharged') };
  }
}
