import { type CalendarDate, getSeoulDate } from '@city-gas/rules/calendar';
import { z } from 'zod';
import type { GatewayResult, PaymentGateway } from '../../src/ports/payment-gateway.ts';
import { type JsonRequest, requestJson } from '../request-json.ts';
import {
  confirmRefusalCodes,
  createTossError,
  getErrorCode,
  refundRefusalCodes,
} from './errors.ts';
import type { TossOptions } from './options.ts';
import { createOrderToken } from './order-token.ts';
import { parsePayment } from './payment.ts';

const TRANSACTION_PAGE_SIZE = 1000;

/** One approval or one cancellation of a payment. */
const transactionSchema = z.object({
  transactionKey: z.string(),
  paymentKey: z.string(),
  orderId: z.string(),
  status: z.string(),
  amount: z.number(),
  transactionAt: z.coerce.date(),
});

export function createTossGateway(options: TossOptions): PaymentGateway {
  const { baseUrl, secretKey, publicUrl, timeoutMs, slowCallTimeoutMs } = options;
  const authorization = `Basic ${btoa(`${secretKey}:`)}`;

  function callToss(request: JsonRequest, callTimeoutMs = slowCallTimeoutMs) {
    const headers = { ...request.headers, authorization };
    return requestJson({ baseUrl, timeoutMs: callTimeoutMs }, { ...request, headers });
  }

  async function getResult(paymentId: string): Promise<GatewayResult> {
    const path = `/v1/payments/orders/${encodeURIComponent(paymentId)}`;
    const response = await callToss({ path }, timeoutMs);
    if (response.status === 200) return parsePayment(response.body);
    if (getErrorCode(response) === 'NOT_FOUND_PAYMENT') return { status: 'open' };
    throw createTossError(response);
  }

  async function* listTransactionsSince(date: CalendarDate) {
    const query = new URLSearchParams({
      startDate: `${date}T00:00:00`,
      endDate: `${getSeoulDate(new Date())}T23:59:59`,
      limit: String(TRANSACTION_PAGE_SIZE),
    });
    while (true) {
      const response = await callToss({ path: `/v1/transactions?${query}` });
      if (response.status !== 200) throw createTossError(response);
      const transactions = z.array(transactionSchema).parse(response.body);
      yield* transactions;
      const lastOfFullPage = transactions[TRANSACTION_PAGE_SIZE - 1];
      if (!lastOfFullPage) return;
      query.set('startingAfter', lastOfFullPage.transactionKey);
    }
  }

  return {
    getResult,

    async createSession(order) {
      const query = new URLSearchParams({ order: createOrderToken(order, secretKey) });
      return { url: `${publicUrl}/toss/checkout?${query}` };
    },

    async confirmPayment({ paymentId, gatewayTxId, amountKrw }) {
      const response = await callToss({
        path: '/v1/payments/confirm',
        headers: { 'idempotency-key': `confirm-${paymentId}-${encodeURIComponent(gatewayTxId)}` },
        body: { paymentKey: gatewayTxId, orderId: paymentId, amount: amountKrw },
      });
      if (response.status === 200) return parsePayment(response.body);
      // An earlier call may have charged the order, so its record outranks this error.
      const result = await getResult(paymentId);
      if (result.status === 'approved' || result.status === 'refused') return result;
      const reason = getErrorCode(response);
      if (confirmRefusalCodes.has(reason)) return { status: 'refused', reason };
      throw createTossError(response);
    },

    async refundPayment(refund) {
      const response = await callToss({
        path: `/v1/payments/${encodeURIComponent(refund.gatewayTxId)}/cancel`,
        headers: { 'idempotency-key': `refund-${refund.refundId}` },
        body: { cancelReason: refund.reason, cancelAmount: refund.amountKrw },
      });
      if (response.status === 200) return { status: 'refunded' };
      const reason = getErrorCode(response);
      if (reason === 'ALREADY_CANCELED_PAYMENT') return { status: 'refunded' };
      if (refundRefusalCodes.has(reason)) return { status: 'refused', reason };
      throw createTossError(response);
    },

    // Reading up to today reveals later refunds, so only refunded orders need a lookup of their own.
    async *listCharges(date) {
      const transactionsOfDate = new Map<string, z.infer<typeof transactionSchema>>();
      const changedOrderIds = new Set<string>();
      for await (const transaction of listTransactionsSince(date)) {
        const { orderId, status, transactionAt } = transaction;
        if (getSeoulDate(transactionAt) === date) transactionsOfDate.set(orderId, transaction);
        if (status !== 'DONE') changedOrderIds.add(orderId);
      }
      for (const { orderId, paymentKey, amount } of transactionsOfDate.values()) {
        if (changedOrderIds.has(orderId)) {
          const result = await getResult(orderId);
          if (result.status === 'approved') yield result;
        } else {
          yield { paymentId: orderId, gatewayTxId: paymentKey, amountKrw: amount, refundedKrw: 0 };
        }
      }
    },
  };
}
