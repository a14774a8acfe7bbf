import { acceptValue, refuseWith, type Verdict } from './verdict.ts';

/** Trims `input` and composes decomposed Hangul. The result may be empty. */
export function parseOptionalText(
  input: string,
  maxLength: number,
): Verdict<'textTooLong', string> {
  const text = input.normalize('NFC').trim();
  return text.length > maxLength ? refuseWith('textTooLong', { maxLength }) : acceptValue(text);
}

export function parseRequiredText(
  input: string,
  maxLength: number,
): Verdict<'required' | 'textTooLong', string> {
  return input.trim() === '' ? refuseWith('required') : parseOptionalText(input, maxLength);
}
