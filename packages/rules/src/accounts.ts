import { stripSeparators } from './identifiers.ts';
import { acceptValue, refuseWith, type Verdict } from './verdict.ts';

export const accountSources = ['app', 'website'] as const;

export const verificationPurposes = ['signUp', 'recovery', 'phoneChange'] as const;
export type VerificationPurpose = (typeof verificationPurposes)[number];

export const CODE_LENGTH = 6;
export const CODE_RESEND_SECONDS = 60;

/** Applies to sign-in, where the ID may be a website account's and follows the website's rules. */
export const MAX_LOGIN_ID_LENGTH = 100;

/** Returns the form in which the IDs of app accounts are stored and compared. */
export function normalizeLoginId(input: string): string {
  return input.normalize('NFKC').trim().toLowerCase();
}

export function parseNewLoginId(input: string): Verdict<'loginIdInvalid', string> {
  const loginId = normalizeLoginId(input);
  return /^[a-z0-9][a-z0-9._-]{3,19}$/.test(loginId)
    ? acceptValue(loginId)
    : refuseWith('loginIdInvalid');
}

export function parseVerificationCode(input: string): Verdict<'codeMalformed', string> {
  const code = stripSeparators(input);
  return code.length === CODE_LENGTH && /^\d+$/.test(code)
    ? acceptValue(code)
    : refuseWith('codeMalformed');
}
