import { acceptValue, refuseWith, type Verdict } from './verdict.ts';

/** Accepts up to nine digits, plain or grouped in thousands, so the result fits a 32-bit integer. */
export function parseWholeNumber<const Reason extends string>(
  input: string,
  invalidReason: Reason,
): Verdict<'required' | Reason, number> {
  const text = input.normalize('NFKC').trim();
  if (text === '') return refuseWith('required');
  return /^(\d{1,9}|\d{1,3}(,\d{3}){1,2})$/.test(text)
    ? acceptValue(Number(text.replaceAll(',', '')))
    : refuseWith(invalidReason);
}
