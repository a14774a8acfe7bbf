import { parseCustomerNo, stripSeparators } from './identifiers.ts';
import type { ImportCause } from './import-errors.ts';
import { parseRequiredText } from './text.ts';
import { acceptValue, refuseWith, type Verdict } from './verdict.ts';

/** Parses the trimmed, non-empty text of a cell. */
export type CellParser<Value> = (text: string) => Verdict<ImportCause, Value>;

const SCIENTIFIC_NOTATION = /^-?\d(\.\d+e[+-]?|e[+-])\d+$/i;
const PLAIN_NUMBER = /^\d+(\.\d+)?$/;
// CP949 shows a backslash as the won sign. NFKC has already turned ㎥ into m3.
const FORMATTED_NUMBER = /^(-?)[₩\\]?(\d+|[1-9]\d{0,2}(?:,\d{3})+)(\.\d+)?(?:원|m3|mj)?$/i;
const MAX_DECIMAL_COUNT = 6;

/** Returns the form in which headers and choices are compared. It drops a unit such as `(원)`. */
export function normalizeLabel(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\((원|krw|₩|m3|mj|mj\/n?m3)\)|[^\p{L}\p{N}]/gu, '');
}

export function createTextParser(maxLength: number): CellParser<string> {
  return (text) => {
    const singleLine = text.replace(/\s+/g, ' ');
    if (SCIENTIFIC_NOTATION.test(singleLine)) return refuseWith('scientificNotation');
    if (/[\p{Cc}\ufffd]/u.test(singleLine)) return refuseWith('textDamaged');
    return parseRequiredText(singleLine, maxLength);
  };
}

/** Also refuses `?`, which Excel writes for a character that CP949 does not have. */
export function createNameParser(maxLength: number): CellParser<string> {
  const parseText = createTextParser(maxLength);
  return (text) => (text.includes('?') ? refuseWith('textDamaged') : parseText(text));
}

export const parseCustomerNoCell: CellParser<string> = (text) => {
  if (SCIENTIFIC_NOTATION.test(text)) return refuseWith('scientificNotation');
  const verdict = parseCustomerNo(text);
  if (verdict.ok) return verdict;
  return /^\d{1,9}$/.test(stripSeparators(text)) ? refuseWith('leadingZerosLost') : verdict;
};

function stripNumberFormat(text: string): string | undefined {
  const match = FORMATTED_NUMBER.exec(text.normalize('NFKC').replaceAll(' ', ''));
  return match?.slice(1).join('').replaceAll(',', '');
}

function parseNumber(
  text: string,
  min: number,
  max: number,
): Verdict<ImportCause, { number: number; decimals: string }> {
  const plainText = PLAIN_NUMBER.test(text) ? text : stripNumberFormat(text);
  if (!plainText) {
    return refuseWith(SCIENTIFIC_NOTATION.test(text) ? 'scientificNotation' : 'numberInvalid');
  }
  const number = Number(plainText);
  const pointIndex = plainText.indexOf('.');
  const decimals = pointIndex < 0 ? '' : plainText.slice(pointIndex + 1);
  if (number < min || number > max) return refuseWith('numberOutOfRange', { min, max });
  return acceptValue({ number, decimals });
}

/** Accepts `38120.00`, but not `38.000`, whose point may be a thousands separator. */
export function createIntegerParser(min: number, max: number): CellParser<number> {
  return (text) => {
    const verdict = parseNumber(text, min, max);
    if (!verdict.ok) return verdict;
    const { number, decimals } = verdict.value;
    return /^0{0,2}$/.test(decimals) ? acceptValue(number) : refuseWith('notWholeNumber');
  };
}

export function createDecimalParser(max: number): CellParser<number> {
  return (text) => {
    const verdict = parseNumber(text, 0, max);
    if (!verdict.ok) return verdict;
    return verdict.value.decimals.length > MAX_DECIMAL_COUNT
      ? refuseWith('tooManyDecimals', { maxDecimalCount: MAX_DECIMAL_COUNT })
      : acceptValue(verdict.value.number);
  };
}

/** `koreanLabels` maps each choice to its Korean spellings, the preferred one first. */
export function createChoiceParser<Choice extends string>(
  koreanLabels: Record<Choice, string[]>,
): CellParser<Choice> {
  const choices = Object.keys(koreanLabels) as Choice[];
  const choiceByLabel = new Map(
    choices.flatMap((choice) =>
      [choice, ...koreanLabels[choice]].map((label) => [normalizeLabel(label), choice] as const),
    ),
  );
  const refusal = refuseWith('choiceUnknown', {
    choices: choices.join(', '),
    koreanChoices: choices.map((choice) => koreanLabels[choice][0]).join(', '),
  });
  return (text) => {
    const choice = choiceByLabel.get(normalizeLabel(text));
    return choice ? acceptValue(choice) : refusal;
  };
}
