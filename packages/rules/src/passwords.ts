import { acceptValue, refuseWith, type Verdict } from './verdict.ts';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

/** Checks the length of a new password. There are no composition rules, and nothing is trimmed. */
export function parseNewPassword(
  password: string,
): Verdict<'passwordTooShort' | 'textTooLong', string> {
  if (Array.from(password.normalize('NFC')).length < MIN_PASSWORD_LENGTH) {
    return refuseWith('passwordTooShort', { minLength: MIN_PASSWORD_LENGTH });
  }
  if (password.length > MAX_PASSWORD_LENGTH) {
    return refuseWith('textTooLong', { maxLength: MAX_PASSWORD_LENGTH });
  }
  return acceptValue(password);
}
