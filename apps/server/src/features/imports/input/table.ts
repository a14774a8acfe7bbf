import type { ImportCause, ImportError } from '@city-gas/rules/import-errors';
import type { RefusalValues } from '@city-gas/rules/verdict';

/** The rows in one database round trip. Larger batches outlive V8's young generation. */
export const BATCH_ROW_COUNT = 2000;

export interface TableRow {
  rowNo: number;
  /** `undefined` is a property that a JSON row omits. */
  cells: (string | undefined)[];
}

/** Consecutive rows of any input format. The first batch contains the header. */
export interface TableBatch {
  rows: TableRow[];
  /** The share of the input that has been read, from 0 to 1. */
  progress: number;
}

/** The input cannot be read any further. */
export class UnreadableInputError extends Error {
  readonly errors: ImportError[];

  constructor(errors: ImportError[]) {
    super(`The input is unreadable: ${errors.map((error) => error.cause).join(', ')}`);
    this.name = 'UnreadableInputError';
    this.errors = errors;
  }
}

export function createFileError(
  cause: ImportCause,
  values: RefusalValues = {},
): UnreadableInputError {
  return new UnreadableInputError([{ rowNo: null, column: null, cause, values }]);
}

export function* splitIntoBatches(rows: TableRow[]): Iterable<TableBatch> {
  for (let start = 0; start < rows.length; start += BATCH_ROW_COUNT) {
    const end = Math.min(start + BATCH_ROW_COUNT, rows.length);
    yield { rows: rows.slice(start, end), progress: end / rows.length };
  }
}

const SIGNIFICANT_DIGIT_COUNT = 15;

/**
 * Formats a number as Excel does. That removes binary rounding noise, and exposes a number that has
 * lost digits by its scientific notation.
 */
export function formatNumberCell(value: number): string {
  const text = value.toPrecision(SIGNIFICANT_DIGIT_COUNT);
  return text.includes('e') ? text : String(Number(text));
}
