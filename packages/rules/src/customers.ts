import { parsePhone, stripSeparators } from './identifiers.ts';
import { acceptValue, refuseWith, type Verdict } from './verdict.ts';

const MIN_DIGIT_COUNT = 4;
const MIN_NAME_LENGTH = 2;

/** Addresses have no index, so the address filter applies to at most this many matches of a term. */
export const MAX_ADDRESS_CANDIDATES = 2000;

export type SearchTerm =
  /** `digits` can also be a whole customer number, which may begin with 0 as a phone number does. */
  | { kind: 'phone'; digits: string }
  | { kind: 'customerNoPrefix'; digits: string }
  | { kind: 'namePrefix'; name: string };

/** Classifies what staff typed into the customer search. */
export function parseSearchTerm(input: string): Verdict<'searchTermTooShort', SearchTerm> {
  const phone = parsePhone(input);
  if (phone.ok && phone.value.length >= 10)
    return acceptValue({ kind: 'phone', digits: phone.value });
  const text = stripSeparators(input);
  if (/^\d+$/.test(text)) {
    return text.length < MIN_DIGIT_COUNT
      ? refuseWith('searchTermTooShort')
      : acceptValue({ kind: 'customerNoPrefix', digits: text });
  }
  return text.length < MIN_NAME_LENGTH
    ? refuseWith('searchTermTooShort')
    : acceptValue({ kind: 'namePrefix', name: text });
}
