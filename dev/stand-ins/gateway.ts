import { randomBytes } from 'node:crypto';
import { type CalendarDate, getSeoulDate } from '@city-gas/rules/calendar';
import type { Clock } from '../../apps/server/src/ports/clock.ts';
import type {
  GatewayOrder,
  GatewayResult,
  GatewayTransaction,
  PaymentGateway,
} from '../../apps/server/src/ports/payment-gateway.ts';
import { type FaultMode, simulateFault } from './fault-mode.ts';

export interface GatewaySession {
  order: GatewayOrder;
  transaction: GatewayTransaction;
  result: GatewayResult;
  /** The dates of the charge and its refunds. */
  activityDates: Set<CalendarDate>;
}

export interface StandInGateway extends PaymentGateway {
  faultMode: FaultMode;
  sessions: Map<string, GatewaySession>;
  /**
   * Acts as the customer on an open session. `approve` charges at once, even if the server has
   * cancelled the payment. `authorize` charges nothing until the server calls `confirmPayment`.
   */
  decidePayment(paymentId: string, outcome: 'approve' | 'authorize' | 'refuse'): void;
}

export function createStandInGateway(clock: Clock): StandInGateway {
  const sessions = new Map<string, GatewaySession>();
  const refundIds = new Set<string>();

  function chargeSession(session: GatewaySession): void {
    session.result = { status: 'approved', ...session.transaction, refundedKrw: 0 };
    session.activityDates.add(getSeoulDate(clock.now()));
  }

  return {
    faultMode: 'working',
    sessions,
    decidePayment(paymentId, outcome) {
      const session = sessions.get(paymentId);
      if (session?.result.status !== 'open') return;
      if (outcome === 'approve') chargeSession(session);
      if (outcome === 'authorize')
        session.result = { status: 'authorized', ...session.transaction };
      if (outcome === 'refuse')
        session.result = { status: 'refused', reason: 'REJECT_CARD_COMPANY' };
    },
    async createSession(order) {
      await simulateFault(this.faultMode);
      const { paymentId, amountKrw } = order;
      sessions.set(paymentId, {
        order,
        transaction: { paymentId, amountKrw, gatewayTxId: `T${randomBytes(8).toString('hex')}` },
        result: { status: 'open' },
        activityDates: new Set(),
      });
      return { url: new URL(`/dev/gateway/${paymentId}`, order.returnUrl).href };
    },
    async getResult(paymentId) {
      await simulateFault(this.faultMode);
      return sessions.get(paymentId)?.result ?? { status: 'open' };
    },
    async confirmPayment({ paymentId, gatewayTxId, amountKrw }) {
      await simulateFault(this.faultMode);
      const session = sessions.get(paymentId);
      if (
        session?.transaction.gatewayTxId !== gatewayTxId ||
        session.transaction.amountKrw !== amountKrw
      ) {
        return { status: 'refused', reason: 'NOT_FOUND_PAYMENT_SESSION' };
      }
      if (session.result.status === 'authorized') chargeSession(session);
      return session.result;
    },
    async refundPayment({ paymentId, refundId, amountKrw }) {
      await simulateFault(this.faultMode);
      if (refundIds.has(refundId)) return { status: 'refunded' };
      const session = sessions.get(paymentId);
      if (
        session?.result.status !== 'approved' ||
        session.result.refundedKrw + amountKrw > session.result.amountKrw
      ) {
        return { status: 'refused', reason: 'NOT_CANCELABLE_AMOUNT' };
      }
      refundIds.add(refundId);
      session.result.refundedKrw += amountKrw;
      session.activityDates.add(getSeoulDate(clock.now()));
      return { status: 'refunded' };
    },
    async *listCharges(date) {
      await simulateFault(this.faultMode);
      for (const { result, activityDates } of sessions.values()) {
        if (result.status === 'approved' && activityDates.has(date)) yield result;
      }
    },
  };
}
