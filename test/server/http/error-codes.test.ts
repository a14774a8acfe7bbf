import { errors } from '@city-gas/contract/catalog';
import { generalErrors } from '@city-gas/contract/general-errors';
import { languages } from '@city-gas/rules/languages';
import { expect, test } from 'vitest';
import { features as consoleFeatures } from '../../../apps/console/src/features.ts';
import { generalErrorMessages } from '../../../apps/console/src/i18n/errors.ts';
import { catalogs } from '../../../apps/mobile/src/i18n/catalogs.ts';

const contractFeatures = Object.values(
  import.meta.glob('../../../packages/contract/src/features/*.ts', { eager: true }),
);

const splitWords = (text: string) => text.trim().split(/\s+/);

/** The user cannot act on these, so both clients show their general failure message. */
const technicalCodes = splitWords(`
  invalidRequest requestInProgress idempotencyKeyReused internalError serviceUnavailable`);

// A new code needs a message in both clients until it is added to one of the next two lists.
const officeOnlyCodes = splitWords(`
  contractOverlaps contractEndsBeforeStart readingScheduleInvalid scheduleChangeEmpty
  searchTermTooShort searchTooBroad
  exportRangeReversed exportTooLarge importRefused encodingUnsupported effectiveDateInPast
  staffCredentialsIncorrect staffLoginIdTaken lastAdmin totpCodeIncorrect totpCodeUsed
  setupTokenInvalid tariffValueInvalid tariffDateTaken visitInFuture`);

const customerOnlyCodes = splitWords(`
  notLinked linkBlocked linkMismatch alreadyLinked linkLimitReached
  credentialsIncorrect loginIdTaken passwordManagedByWebsite ageNotConfirmed codeIncorrect codeExpired
  phoneTokenInvalid termsNotPublished termsOutdated deletionBlockedByPayment deletionBlockedByVisit
  autoDebitExists autoDebitNotActive accountNoInvalid birthDateInvalid
  fileTypeUnsupported imageUnreadable imageTooLarge fileUnavailable photoRequired
  noBillSelected issuerRequired amountBelowMinimum billsOfSeveralContracts billNotPayable totalChanged
  paymentPending paymentConfirming paymentNotApproved noPaymentsInYear
  readingInvalid readingBelowPrevious readingTooHigh readingHasDecimalDigits readingUnusual
  readingNotScheduled readingWindowClosed readingAlreadyAccepted
  reportLimitReached diggingDateOutOfRange
  tooManyAttachments requestAmountInvalid refundExceedsCredit instalmentExceedsOwed pledgeRequired
  meterReviewNotNeeded
  addressMismatch addressInOtherRegion changeCutoffPassed visitClosed visitNotConfirmed
  visitLimitReached moveInLimitReached moveOutAlreadyBooked`);

function listCodesWithoutMessage(messages: Record<string, unknown>, exemptCodes: string[]) {
  return Object.keys(errors).filter(
    (code) => !messages[code] && !technicalCodes.includes(code) && !exemptCodes.includes(code),
  );
}

const listDuplicates = (names: string[]) =>
  names.filter((name, index) => names.indexOf(name) < index);

test('no two features declare the same error code', () => {
  const tables = [generalErrors, ...contractFeatures.map((feature) => feature.errors ?? {})];

  expect(listDuplicates(tables.flatMap(Object.keys))).toEqual([]);
});

test('no two features declare the same route', () => {
  const keys = contractFeatures.flatMap((feature) => Object.keys(feature.endpoints ?? {}));

  expect(listDuplicates(keys)).toEqual([]);
});

test.for(languages)('the app words every error of a customer route in %s', (language) => {
  const messages = Object.assign(
    {},
    ...Object.values(catalogs).map((catalog) => catalog[language].errors),
  );

  expect(listCodesWithoutMessage(messages, officeOnlyCodes)).toEqual([]);
});

// The type of the console's messages requires both languages.
test('the console words every error of an office route', () => {
  const messages = Object.assign(
    {},
    generalErrorMessages,
    ...consoleFeatures.map((feature) => feature.errors),
  );

  expect(listCodesWithoutMessage(messages, customerOnlyCodes)).toEqual([]);
});
