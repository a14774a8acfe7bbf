import type { Localized } from './languages.ts';
import type { Transitions } from './state-machine.ts';
import { acceptValue, allowed, refuseWith, type Verdict } from './verdict.ts';
import { parseWholeNumber } from './whole-number.ts';

export const MAX_ATTACHMENT_COUNT = 5;
export const MAX_REQUEST_TEXT_LENGTH = 1000;

export const requestKinds = ['refund', 'instalment', 'meterReview'] as const;
export type RequestKind = (typeof requestKinds)[number];

export const requestKindNames: Record<RequestKind, Localized> = {
  refund: { ko: '과오납 환불 신청', en: 'Refund claim' },
  instalment: { ko: '분할납부 각서', en: 'Instalment pledge' },
  meterReview: { ko: '계량기 지침 확인 요청', en: 'Meter review' },
};

export const requestStates = ['received', 'inReview', 'done', 'rejected'] as const;
export type RequestState = (typeof requestStates)[number];

/** The states of a request that staff have not decided. */
export const openRequestStates: readonly RequestState[] = ['received', 'inReview'];

export const requestStateNames: Record<RequestState, Localized> = {
  received: { ko: '접수', en: 'Received' },
  inReview: { ko: '검토 중', en: 'In review' },
  done: { ko: '완료', en: 'Done' },
  rejected: { ko: '반려', en: 'Rejected' },
};

export const requestTransitions: Transitions<RequestState> = {
  received: ['inReview', 'done', 'rejected'],
  inReview: ['done', 'rejected'],
  done: [],
  rejected: [],
};

export const instalmentCounts = [2, 3, 4, 5, 6] as const;
/** The days of the month on which an instalment can fall due. */
export const instalmentPaymentDays = [5, 15, 25] as const;

export function isRequestOpen(state: RequestState): boolean {
  return openRequestStates.includes(state);
}

/** A customer is always told why a request was rejected. */
export function isReplyRequired(state: RequestState): boolean {
  return state === 'rejected';
}

export function parseRequestAmount(
  input: string,
): Verdict<'required' | 'requestAmountInvalid', number> {
  const amount = parseWholeNumber(input, 'requestAmountInvalid');
  return amount.ok && amount.value === 0 ? refuseWith('requestAmountInvalid') : amount;
}

export function checkAttachmentCount<Attachment>(
  attachments: Attachment[],
): Verdict<'tooManyAttachments', Attachment[]> {
  return attachments.length > MAX_ATTACHMENT_COUNT
    ? refuseWith('tooManyAttachments', { maxCount: MAX_ATTACHMENT_COUNT })
    : acceptValue(attachments);
}

/** Without credit any amount may be claimed, because the overpayment may not be on record yet. */
export function checkRefundClaim(
  amountKrw: number,
  creditKrw: number,
): Verdict<'refundExceedsCredit'> {
  return creditKrw > 0 && amountKrw > creditKrw
    ? refuseWith('refundExceedsCredit', { creditKrw })
    : allowed;
}

/** Staff need an explanation to trace an overpayment that is not on record. */
export function isRefundExplanationRequired(creditKrw: number): boolean {
  return creditKrw === 0;
}

export function checkInstalmentAmount(
  amountKrw: number,
  owedKrw: number,
): Verdict<'instalmentExceedsOwed'> {
  return amountKrw > owedKrw ? refuseWith('instalmentExceedsOwed', { owedKrw }) : allowed;
}

/** Splits an amount into equal instalments cut to 10 won. The first one takes the remainder. */
export function splitIntoInstalments(
  amountKrw: number,
  instalmentCount: number,
): { firstKrw: number; laterKrw: number } {
  const laterKrw = Math.floor(amountKrw / instalmentCount / 10) * 10;
  return { firstKrw: amountKrw - laterKrw * (instalmentCount - 1), laterKrw };
}

/** A review is only for a value that an ordinary submission refuses as too low. */
export function checkReviewValue(
  value: number,
  previousValue: number | null,
): Verdict<'meterReviewNotNeeded'> {
  return previousValue !== null && value < previousValue
    ? allowed
    : refuseWith('meterReviewNotNeeded');
}
