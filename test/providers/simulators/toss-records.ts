import { randomUUID } from 'node:crypto';
import type { Clock } from '../../../apps/server/src/ports/clock.ts';

export interface TossPayment {
  paymentKey: string;
  orderId: string;
  status: 'IN_PROGRESS' | 'DONE' | 'ABORTED' | 'EXPIRED' | 'CANCELED' | 'PARTIAL_CANCELED';
  currency: 'KRW';
  totalAmount: number;
  balanceAmount: number;
  card: { issuerCode: string } | null;
  failure: { code: string } | null;
}

type TossTransaction = Pick<TossPayment, 'paymentKey' | 'orderId' | 'status'> & {
  transactionKey: string;
  amount: number;
  transactionAt: Date;
};

export interface Authorization {
  orderId: string;
  amount: number;
  issuerCode?: string;
  /** The error code with which the issuer will decline the confirmation. */
  declineCode?: string;
}

export interface TossResponse {
  status: number;
  body: object;
}

export function createErrorResponse(status: number, code: string): TossResponse {
  return { status, body: { code, message: code } };
}

/** The simulated gateway's own record of payments, and the operations that change it. */
export function createTossRecords(clock: Clock) {
  const paymentsByKey = new Map<string, TossPayment>();
  const paymentsByOrderId = new Map<string, TossPayment>();
  const declineCodes = new Map<TossPayment, string | undefined>();
  /** Every approval and cancellation, oldest first. */
  const transactions: TossTransaction[] = [];

  const isCharged = (payment?: TossPayment) =>
    ['DONE', 'CANCELED', 'PARTIAL_CANCELED'].includes(payment?.status ?? '');

  function recordTransaction(payment: TossPayment, amount: number): TossResponse {
    const { paymentKey, orderId, status } = payment;
    const transactionKey = randomUUID();
    transactions.push({
      transactionKey,
      paymentKey,
      orderId,
      status,
      amount,
      transactionAt: clock.now(),
    });
    return { status: 200, body: { ...payment } };
  }

  return {
    paymentsByOrderId,
    transactions,

    /** What the customer does on the issuer's page. It charges nothing. */
    authorizePayment({ orderId, amount, issuerCode, declineCode }: Authorization): TossPayment {
      const payment: TossPayment = {
        paymentKey: `sim_${randomUUID()}`,
        orderId,
        status: 'IN_PROGRESS',
        currency: 'KRW',
        totalAmount: amount,
        balanceAmount: amount,
        card: issuerCode ? { issuerCode } : null,
        failure: null,
      };
      paymentsByKey.set(payment.paymentKey, payment);
      declineCodes.set(payment, declineCode);
      if (!isCharged(paymentsByOrderId.get(orderId))) paymentsByOrderId.set(orderId, payment);
      return payment;
    },

    confirmPayment(request: { paymentKey: string; orderId: string; amount: number }): TossResponse {
      const payment = paymentsByKey.get(request.paymentKey);
      if (!payment || payment.status === 'EXPIRED') {
        return createErrorResponse(404, 'NOT_FOUND_PAYMENT_SESSION');
      }
      if (payment.status !== 'IN_PROGRESS')
        return createErrorResponse(400, 'ALREADY_PROCESSED_PAYMENT');
      if (payment.orderId !== request.orderId || payment.totalAmount !== request.amount) {
        return createErrorResponse(403, 'FORBIDDEN_REQUEST');
      }
      if (isCharged(paymentsByOrderId.get(payment.orderId))) {
        return createErrorResponse(400, 'DUPLICATED_ORDER_ID');
      }
      paymentsByOrderId.set(payment.orderId, payment);
      const declineCode = declineCodes.get(payment);
      if (declineCode) {
        payment.status = 'ABORTED';
        payment.failure = { code: declineCode };
        return createErrorResponse(400, declineCode);
      }
      payment.status = 'DONE';
      return recordTransaction(payment, payment.totalAmount);
    },

    cancelPayment(paymentKey: string, cancelAmount: number): TossResponse {
      const payment = paymentsByKey.get(paymentKey);
      if (!payment) return createErrorResponse(404, 'NOT_FOUND_PAYMENT');
      if (!isCharged(payment)) return createErrorResponse(403, 'NOT_CANCELABLE_PAYMENT');
      if (payment.status === 'CANCELED')
        return createErrorResponse(400, 'ALREADY_CANCELED_PAYMENT');
      if (cancelAmount > payment.balanceAmount)
        return createErrorResponse(403, 'NOT_CANCELABLE_AMOUNT');
      payment.balanceAmount -= cancelAmount;
      payment.status = payment.balanceAmount === 0 ? 'CANCELED' : 'PARTIAL_CANCELED';
      return recordTransaction(payment, cancelAmount);
    },
  };
}
