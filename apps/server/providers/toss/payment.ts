import type { CardIssuer } from '@city-gas/rules/pay';
import { z } from 'zod';
import type { GatewayResult } from '../../src/ports/payment-gateway.ts';

export const issuerCodes: Record<CardIssuer, string> = {
  shinhan: '41',
  kookmin: '11',
  samsung: '51',
  lotte: '71',
  gwangju: '46',
  hyundai: '61',
};

const paymentSchema = z.object({
  paymentKey: z.string(),
  orderId: z.string(),
  status: z.enum([
    'READY',
    'IN_PROGRESS',
    'WAITING_FOR_DEPOSIT',
    'DONE',
    'CANCELED',
    'PARTIAL_CANCELED',
    'ABORTED',
    'EXPIRED',
  ]),
  currency: z.literal('KRW'),
  totalAmount: z.int(),
  balanceAmount: z.int(),
  card: z.object({ issuerCode: z.string().nullish() }).nullish(),
  failure: z.object({ code: z.string() }).nullish(),
});

/** Converts Toss's Payment object. Throws if `body` is not one. */
export function parsePayment(body: unknown): GatewayResult {
  const payment = paymentSchema.parse(body);
  const transaction = {
    paymentId: payment.orderId,
    gatewayTxId: payment.paymentKey,
    amountKrw: payment.totalAmount,
  };
  switch (payment.status) {
    case 'READY':
    case 'WAITING_FOR_DEPOSIT':
      return { status: 'open' };
    case 'IN_PROGRESS': {
      // The checkout page restricts the issuer, but it runs in the customer's browser.
      const issuerCode = payment.card?.issuerCode;
      return issuerCode && !Object.values(issuerCodes).includes(issuerCode)
        ? { status: 'refused', reason: 'UNSUPPORTED_ISSUER' }
        : { status: 'authorized', ...transaction };
    }
    case 'DONE':
    case 'CANCELED':
    case 'PARTIAL_CANCELED':
      return {
        status: 'approved',
        ...transaction,
        refundedKrw: payment.totalAmount - payment.balanceAmount,
      };
    case 'ABORTED':
    case 'EXPIRED':
      return { status: 'refused', reason: payment.failure?.code ?? payment.status };
  }
}
