import type { Payment } from '@city-gas/contract/features/pay';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/banner';
import { usePaymentOutcome } from './payment-labels';

export function PaymentBanner({ payment, children }: { payment: Payment; children?: ReactNode }) {
  return <Banner {...usePaymentOutcome(payment)}>{children}</Banner>;
}
