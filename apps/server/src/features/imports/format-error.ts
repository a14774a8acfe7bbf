import { describeImportCause, type ImportError } from '@city-gas/rules/import-errors';

/** `Row 3, column dueDate, value "6/25": The date does not exist or is ambiguous. ... [dateInvalid]` */
export function formatImportError(error: ImportError): string {
  const location = [
    error.rowNo === null ? 'File' : `Row ${error.rowNo}`,
    error.column && `column ${error.column}`,
    error.values.text && `value ${JSON.stringify(error.values.text)}`,
  ];
  return `${location.filter(Boolean).join(', ')}: ${describeImportCause(error, 'en')} [${error.cause}]`;
}
