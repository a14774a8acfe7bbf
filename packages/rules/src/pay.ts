import { type BillStatus, isPayable } from './bills.ts';
import { addMinutes } from './calendar.ts';
import type { Localized } from './languages.ts';
import type { Transitions } from './state-machine.ts';
import { allowed, refuseWith, type Verdict } from './verdict.ts';

export const paymentMethods = ['card', 'transfer'] as const;
export type PaymentMethod = (typeof paymentMethods)[number];

export const paymentMethodNames: Record<PaymentMethod, Localized> = {
  card: { ko: '카드', en: 'Card' },
  transfer: { ko: '계좌이체', en: 'Account transfer' },
};

export const cardIssuers = [
  'shinhan',
  'kookmin',
  'samsung',
  'lotte',
  'gwangju',
  'hyundai',
] as const;
export type CardIssuer = (typeof cardIssuers)[number];

export const cardIssuerNames: Record<CardIssuer, Localized> = {
  shinhan: { ko: '신한', en: 'Shinhan' },
  kookmin: { ko: 'KB국민', en: 'KB Kookmin' },
  samsung: { ko: '삼성', en: 'Samsung' },
  lotte: { ko: '롯데아멕스', en: 'Lotte Amex' },
  gwangju: { ko: '광주은행', en: 'Gwangju Bank' },
  hyundai: { ko: '현대', en: 'Hyundai' },
};

export const paymentStatuses = ['pending', 'approved', 'failed', 'cancelled'] as const;
export type PaymentStatus = (typeof paymentStatuses)[number];

/** The URL prefix that opens the phone app. */
export const APP_URL_PREFIX = 'citygas://';
export const PAYMENT_RETURN_URL_PREFIX = `${APP_URL_PREFIX}payments/`;

export const MAX_BILLS_PER_PAYMENT = 120;
export const PAYMENT_TIMEOUT_MINUTES = 30;

const MINIMUM_KRW: Record<PaymentMethod, number> = { card: 100, transfer: 200 };
const LATE_APPROVAL_WINDOW_MINUTES = 24 * 60;
const MIN_LATE_CHECK_DELAY_MINUTES = 5;

export function sumOwedKrw(bills: { owedKrw: number }[]): number {
  return bills.reduce((total, bill) => total + bill.owedKrw, 0);
}

export function checkIssuer(
  method: PaymentMethod,
  issuer: CardIssuer | null | undefined,
): Verdict<'issuerRequired'> {
  return method === 'card' && !issuer ? refuseWith('issuerRequired') : allowed;
}

/** `order.amountKrw` is the total that the customer saw. */
export function checkPayment(
  bills: { status: BillStatus; owedKrw: number }[],
  order: { method: PaymentMethod; amountKrw: number },
): Verdict<'noBillSelected' | 'billNotPayable' | 'totalChanged' | 'amountBelowMinimum'> {
  if (bills.length === 0) return refuseWith('noBillSelected');
  const payableBills = bills.filter((bill) => isPayable(bill.status));
  const totalKrw = sumOwedKrw(payableBills);
  if (payableBills.length < bills.length) return refuseWith('billNotPayable', { totalKrw });
  if (totalKrw !== order.amountKrw) return refuseWith('totalChanged', { totalKrw });
  const minimumKrw = MINIMUM_KRW[order.method];
  return totalKrw < minimumKrw ? refuseWith('amountBelowMinimum', { minimumKrw }) : allowed;
}

export function getPaymentExpiry(createdAt: Date): Date {
  return addMinutes(createdAt, PAYMENT_TIMEOUT_MINUTES);
}

/**
 * Returns when to ask the gateway again about an expired or cancelled payment, or `null` once the
 * daily reconciliation takes over. The delay is a quarter of the payment's age.
 */
export function getNextLateCheck(createdAt: Date, now: Date): Date | null {
  const ageMinutes = (now.getTime() - createdAt.getTime()) / 60_000;
  if (ageMinutes >= LATE_APPROVAL_WINDOW_MINUTES) return null;
  return addMinutes(now, Math.max(ageMinutes / 4, MIN_LATE_CHECK_DELAY_MINUTES));
}

/** Returns what the gateway still holds of a charge. */
export function getChargeBalanceKrw(charge: { amountKrw: number; refundedKrw: number }): number {
  return charge.amountKrw - charge.refundedKrw;
}

interface PaymentShare {
  billId: string;
  /** The part of the payment that the customer chose for this bill. */
  amountKrw: number;
  /** What the bill is owed at the time of the approval. */
  owedKrw: number;
}

/** Splits an approved payment into what each bill is still owed and the excess to refund. */
export function allocatePayment(shares: PaymentShare[]) {
  const allocations: { billId: string; amountKrw: number }[] = [];
  let excessKrw = 0;
  for (const share of shares) {
    const amountKrw = Math.min(share.amountKrw, share.owedKrw);
    if (amountKrw > 0) allocations.push({ billId: share.billId, amountKrw });
    excessKrw += share.amountKrw - amountKrw;
  }
  return { allocations, excessKrw };
}

export const incidentKinds = [
  'gatewayUnreachable',
  'refundDelayed',
  'refundRefused',
  'amountMismatch',
  'refundMismatch',
  'unknownCharge',
  'missingCharge',
  'reconciliationFailed',
] as const;
export type IncidentKind = (typeof incidentKinds)[number];

export const incidentStates = ['open', 'resolved'] as const;
type IncidentState = (typeof incidentStates)[number];

export const incidentTransitions: Transitions<IncidentState> = { open: ['resolved'], resolved: [] };

export const MAX_INCIDENT_NOTE_LENGTH = 500;
