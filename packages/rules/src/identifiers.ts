import { acceptValue, refuseWith, type Verdict } from './verdict.ts';

/** Applies NFKC, then removes whitespace, dashes and the invisible characters of pasted text. */
export function stripSeparators(input: string): string {
  return input.normalize('NFKC').replace(/[\s\u00ad\u200b-\u2015\u202a-\u202e\u2212-]/g, '');
}

export function parseCustomerNo(input: string): Verdict<'customerNoInvalid', string> {
  const digits = stripSeparators(input);
  return /^\d{10}$/.test(digits) ? acceptValue(digits) : refuseWith('customerNoInvalid');
}

function normalizePhone(input: string): string {
  return stripSeparators(input)
    .replace(/[().]/g, '')
    .replace(/^\+820?/, '0');
}

/** Accepts a Korean mobile number and returns its digits in national format. */
export function parseMobilePhone(input: string): Verdict<'mobilePhoneInvalid', string> {
  const digits = normalizePhone(input);
  const isMobile = /^(010\d{8}|01[16789]\d{7,8})$/.test(digits);
  return isMobile ? acceptValue(digits) : refuseWith('mobilePhoneInvalid');
}

/** Accepts a Korean mobile, landline or nationwide (`1588-0000`) number and returns its digits. */
export function parsePhone(input: string): Verdict<'phoneInvalid', string> {
  const digits = normalizePhone(input);
  return /^(0\d{8,11}|1[568]\d{6})$/.test(digits)
    ? acceptValue(digits)
    : refuseWith('phoneInvalid');
}

/** Returns the form in which names are compared. */
export function normalizeName(name: string): string {
  return stripSeparators(name).toUpperCase().toLowerCase();
}
