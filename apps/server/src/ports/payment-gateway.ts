import type { CalendarDate } from '@city-gas/rules/calendar';
import type { Language } from '@city-gas/rules/languages';
import type { CardIssuer, PaymentMethod } from '@city-gas/rules/pay';

export interface GatewayOrder {
  paymentId: string;
  orderName: string;
  amountKrw: number;
  method: PaymentMethod;
  issuer: CardIssuer | null;
  language: Language;
  /**
   * Where the gateway's page sends the browser. The gateway appends the query parameter
   * `gatewayTxId` after an authorization.
   */
  returnUrl: string;
  /** The URL scheme, such as `citygas://`, with which a card app reopens the phone app. */
  appScheme?: string;
}

export interface GatewayTransaction {
  paymentId: string;
  gatewayTxId: string;
  amountKrw: number;
}

/** A charge. `amountKrw` is the original amount, before refunds. */
export interface GatewayCharge extends GatewayTransaction {
  refundedKrw: number;
}

export type GatewayResult =
  /** The gateway does not know the order, or the customer has not finished its page. */
  | { status: 'open' }
  /** The customer has authorized the payment. Nothing is charged until `confirmPayment`. */
  | ({ status: 'authorized' } & GatewayTransaction)
  | ({ status: 'approved' } & GatewayCharge)
  | { status: 'refused'; reason: string };

export interface GatewayRefund extends GatewayTransaction {
  /** Repeating a call with the same `refundId` refunds once. */
  refundId: string;
  reason: string;
}

export type GatewayRefundResult = { status: 'refunded' } | { status: 'refused'; reason: string };

/** Every method rejects when the outcome is unknown, such as after a timeout or a 5xx response. */
export interface PaymentGateway {
  createSession(order: GatewayOrder): Promise<{ url: string }>;
  getResult(paymentId: string): Promise<GatewayResult>;
  /** Charges an authorized payment. Repeating the call charges once. */
  confirmPayment(transaction: GatewayTransaction): Promise<GatewayResult>;
  refundPayment(refund: GatewayRefund): Promise<GatewayRefundResult>;
  /** Yields the current state of each charge that was made or refunded on the Seoul date `date`. */
  listCharges(date: CalendarDate): AsyncIterable<GatewayCharge>;
}
