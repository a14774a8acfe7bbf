export const importKinds = ['contracts', 'bills', 'receipts'] as const;
export type ImportKind = (typeof importKinds)[number];

/** `refused`: the data has errors. `failed`: the import was interrupted. Only `imported` writes. */
export const importStates = ['running', 'previewed', 'imported', 'refused', 'failed'] as const;
export type ImportState = (typeof importStates)[number];

/** WHATWG names. `euc-kr` is all of CP949. Single-byte encodings would garble Hangul without an error. */
export const importEncodings = ['utf-8', 'euc-kr', 'utf-16le', 'utf-16be'] as const;
export type ImportEncoding = (typeof importEncodings)[number];

export const MEGABYTE = 1024 * 1024;
export const MAX_UPLOAD_MEGABYTES = 500;
export const MAX_WORKBOOK_MEGABYTES = 5;
export const MAX_INFLATED_WORKBOOK_MEGABYTES = 30;
export const MAX_JSON_BATCH_ROW_COUNT = 5000;
/** The header must be within this many rows of the top. */
export const MAX_HEADER_ROW_NO = 30;
/** Further errors are counted but not listed. */
export const MAX_LISTED_ERROR_COUNT = 200;

export function isWorkbookName(fileName: string): boolean {
  return /\.xls[xm]?$/i.test(fileName);
}

export function isUploadTooLarge(file: { name: string; size: number }): boolean {
  const maxMegabytes = isWorkbookName(file.name) ? MAX_WORKBOOK_MEGABYTES : MAX_UPLOAD_MEGABYTES;
  return file.size > maxMegabytes * MEGABYTE;
}
