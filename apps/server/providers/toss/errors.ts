import { z } from 'zod';
import type { JsonResponse } from '../request-json.ts';

/** Confirmation errors that prove that nothing was charged. Any other leaves the outcome unknown. */
export const confirmRefusalCodes = new Set([
  'BELOW_MINIMUM_AMOUNT',
  'EXCEED_MAX_AMOUNT',
  'EXCEED_MAX_DAILY_PAYMENT_COUNT',
  'EXCEED_MAX_ONE_DAY_WITHDRAW_AMOUNT',
  'EXCEED_MAX_ONE_TIME_WITHDRAW_AMOUNT',
  'EXCEED_MAX_PAYMENT_AMOUNT',
  'FDS_ERROR',
  'INVALID_CARD_EXPIRATION',
  'INVALID_CARD_LOST_OR_STOLEN',
  'INVALID_CARD_NUMBER',
  'INVALID_REJECT_CARD',
  'INVALID_STOPPED_CARD',
  'NOT_AVAILABLE_BANK',
  'NOT_FOUND_PAYMENT',
  'NOT_FOUND_PAYMENT_SESSION',
  'REJECT_ACCOUNT_PAYMENT',
  'REJECT_CARD_COMPANY',
  'REJECT_CARD_PAYMENT',
]);

/** Refund errors that a retry cannot change. */
export const refundRefusalCodes = new Set([
  'EXCEED_MAX_REFUND_DUE',
  'NOT_ALLOWED_PARTIAL_REFUND',
  'NOT_CANCELABLE_AMOUNT',
  'NOT_CANCELABLE_PAYMENT',
  'NOT_CANCELABLE_PAYMENT_FOR_DORMANT_USER',
  'REFUND_REJECTED',
]);

const errorSchema = z.object({ code: z.string() });

export function getErrorCode(response: JsonResponse): string {
  return errorSchema.safeParse(response.body).data?.code ?? 'no error code';
}

export function createTossError(response: JsonResponse): Error {
  return new Error(`Toss responded with HTTP ${response.status} (${getErrorCode(response)})`);
}
