import { type CalendarDate, getSeoulDate } from '@city-gas/rules/calendar';
import type { Clock } from '../../apps/server/src/ports/clock.ts';
import type {
  GatewayOrder,
  GatewayResult,
  PaymentGateway,
} from '../../apps/server/src/ports/payment-gateway.ts';
import { type FaultMode, simulateFault } from './fault-mode.ts';

interface GatewaySession {
  order: GatewayOrder;
  result: GatewayResult;
  activityDates: Set<CalendarDate>;
}

export interface StandInGateway extends PaymentGateway {
  faultMode: FaultMode;
  sessions: Map<string, GatewaySession>;
  decidePayment(paymentId: string, outcome: 'approve' | 'refuse'): void;
}

export function createStandInGateway(clock: Clock): StandInGateway {
  const sessions = new Map<string, GatewaySession>();
  const refundIds = new Set<string>();
  return {
    faultMode: 'working',
    sessions,
    decidePayment(paymentId, outcome) {
      const session = sessions.get(paymentId);
      if (session?.result.status !== 'open') return;
      const charge = {
        paymentId,
        gatewayTxId: `T-${paymentId}`,
        amountKrw: session.order.amountKrw,
        refundedKrw: 0,
      };
      session.result =
        outcome === 'approve'
          ? { status: 'approved', ...charge }
          : { status: 'refused', reason: 'REJECT_CARD_COMPANY' };
      session.activityDates.add(getSeoulDate(clock.now()));
    },
    async createSession(order) {
      await simulateFault(this.faultMode);
      sessions.set(order.paymentId, {
        order,
        result: { status: 'open' },
        activityDates: new Set(),
      });
      return { url: new URL(`/dev/gateway/${order.paymentId}`, order.returnUrl).href };
    },
    async getResult(paymentId) {
      await simulateFault(this.faultMode);
      return sessions.get(paymentId)?.result ?? { status: 'open' };
    },
    confirmPayment({ paymentId }) {
      return this.getResult(paymentId);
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
