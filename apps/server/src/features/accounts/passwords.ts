import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import { RequestError } from '../../http/request-error.ts';

const commonPasswords = new Set(dictionary['passwords-common']);

// The dictionary leaves out runs and repeats, which zxcvbn detects by pattern.
const SEQUENCES = ['01234567890', '09876543210', 'abcdefghijklmnopqrstuvwxyz', 'qwertyuiop'];
const REPEAT_PATTERN = /^(.{1,4})\1+$/;

/** Throws `passwordTooCommon` on `field` if `password` is a common one or equals `loginId`. */
export function assertUncommonPassword(password: string, loginId: string, field: string): void {
  const candidate = password.toLowerCase();
  const isCommon =
    commonPasswords.has(candidate) ||
    REPEAT_PATTERN.test(candidate) ||
    SEQUENCES.some((sequence) => sequence.includes(candidate));
  if (isCommon || candidate === loginId.toLowerCase()) {
    throw new RequestError('passwordTooCommon', { field });
  }
}

/** Uses the library's defaults: argon2id, 19 MiB, two passes. Call it outside a transaction. */
export function hashPassword(password: string): Promise<string> {
  // Keyboards differ in whether they compose Hangul.
  return hash(password.normalize('NFC'));
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize('NFC'));
}
