import { ApiError } from '@city-gas/contract/client';
import type { ErrorCode } from '@city-gas/contract/types';
import type { RefusalValues } from '@city-gas/rules/verdict';
import { i18n } from '../i18n/i18n';

export class OfflineError extends Error {}

/** Whether the server gave a definite refusal, which sending the same request again cannot change. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && error.code !== 'requestInProgress';
}

export function describeRefusal(code: ErrorCode, values: RefusalValues = {}): string {
  const retryAfterMinutes = Math.ceil(Number(values.retryAfterSeconds ?? 60) / 60);
  return i18n.t(`errors:${code}`, {
    defaultValue: i18n.t('requestFailed'),
    replace: { retryAfterMinutes, ...values },
  });
}

/** Returns the localized message for the `error` of any failed request. */
export function describeError(error: unknown): string {
  if (isRefusal(error)) return describeRefusal(error.code, error.values);
  return i18n.t(error instanceof OfflineError ? 'noConnection' : 'requestFailed');
}
