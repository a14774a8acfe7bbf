import type { ErrorTable } from './endpoint.ts';

/** Errors that any endpoint can return. */
export const generalErrors = {
  invalidRequest: { status: 400, title: 'The request is malformed.' },
  unauthenticated: { status: 401, title: 'The credentials are missing, expired or revoked.' },
  forbidden: { status: 403, title: 'The caller is not permitted to do this.' },
  notLinked: { status: 403, title: 'The customer number is not linked to this account.' },
  notFound: { status: 404, title: 'The resource does not exist.' },
  requestInProgress: {
    status: 409,
    title: 'A request with this Idempotency-Key is still running.',
  },
  versionConflict: { status: 409, title: 'Someone else changed the item after it was loaded.' },
  transitionNotAllowed: { status: 409, title: 'The item cannot move to that state.' },
  bodyTooLarge: { status: 413, title: 'The request body exceeds the size limit.' },
  idempotencyKeyReused: { status: 422, title: 'The Idempotency-Key was used for another request.' },
  invalidValue: { status: 422, title: 'The field has an invalid value.' },
  required: { status: 422, title: 'The field must not be empty.' },
  textTooLong: { status: 422, title: 'The text exceeds its maximum length.' },
  customerNoInvalid: { status: 422, title: 'A customer number has 10 digits.' },
  mobilePhoneInvalid: { status: 422, title: 'The value is not a Korean mobile number.' },
  phoneInvalid: { status: 422, title: 'The value is not a Korean phone number.' },
  contractEnded: { status: 422, title: 'The contract has ended.' },
  rateLimited: { status: 429, title: 'Too many attempts. Retry later.' },
  internalError: { status: 500, title: 'Request failed, please try again.' },
  serviceUnavailable: { status: 503, title: 'Request failed, please try again.' },
} satisfies ErrorTable;
