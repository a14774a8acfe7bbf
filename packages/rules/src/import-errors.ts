import type { Language, Localized } from './languages.ts';
import type { RefusalValues } from './verdict.ts';

const causeMessages = {
  wrongEncoding: {
    ko: '선택한 인코딩({encoding})으로 읽을 수 없습니다. 한글 엑셀의 "CSV"는 CP949, "CSV UTF-8"은 UTF-8, "유니코드 텍스트"는 UTF-16을 선택해 주세요.',
    en: 'The file is not {encoding} text. Pick the encoding euc-kr (CP949) for Korean Excel\'s "CSV", utf-8 for "CSV UTF-8", or utf-16le for "Unicode Text".',
  },
  quoteNotClosed: {
    ko: '따옴표가 닫히지 않았거나 행이 너무 깁니다.',
    en: 'A quotation mark is not closed, or the row is too long.',
  },
  workbookInvalid: {
    ko: '엑셀 파일을 열 수 없습니다. 암호 없이 xlsx 또는 CSV로 다시 저장해 주세요.',
    en: 'The workbook cannot be opened. Save it again as xlsx or CSV, without a password.',
  },
  workbookTooLarge: {
    ko: 'xlsx 파일은 {maxMegabytes}MB(압축을 풀었을 때 {maxInflatedMegabytes}MB)까지 받습니다. CSV로 저장해 주세요.',
    en: 'An xlsx file may have {maxMegabytes} MB, or {maxInflatedMegabytes} MB uncompressed. Save it as CSV.',
  },
  severalSheets: {
    ko: '자료가 든 시트가 여러 개입니다({sheetNames}). 시트마다 따로 저장해 주세요.',
    en: 'Several sheets hold data ({sheetNames}). Save each as its own file.',
  },
  headerNotFound: {
    ko: '머리글 행을 찾지 못했습니다. 자료 종류와 인코딩을 확인해 주세요.',
    en: 'No header row was found. Check the kind of data and the encoding.',
  },
  columnMissing: { ko: '필수 열이 없습니다.', en: 'This required column is missing.' },
  columnRepeated: { ko: '같은 뜻의 열이 두 번 있습니다.', en: 'This column appears twice.' },
  tooManyCells: {
    ko: '머리글보다 칸이 많습니다. 쉼표가 든 값은 따옴표로 묶어 주세요.',
    en: 'The row has more cells than the header. Quote values that contain a comma.',
  },
  rowRepeated: {
    ko: '{firstRowNo}행과 중복됩니다.',
    en: 'This is a duplicate of row {firstRowNo}.',
  },
  required: { ko: '값이 비어 있습니다.', en: 'A value is required.' },
  textTooLong: {
    ko: '{maxLength}자를 넘습니다.',
    en: 'The text is longer than {maxLength} characters.',
  },
  textDamaged: { ko: '깨진 글자가 있습니다.', en: 'The text has a damaged character.' },
  scientificNotation: {
    ko: '엑셀이 지수 표기로 바꿔 숫자가 사라졌습니다. 열 서식을 텍스트로 하고 원본에서 다시 받아 주세요.',
    en: 'Digits were lost to scientific notation. Export it again with the column formatted as text.',
  },
  leadingZerosLost: {
    ko: '10자리가 안 됩니다. 앞자리 0이 사라졌다면 열 서식을 텍스트로 하고 원본에서 다시 받아 주세요.',
    en: 'It has fewer than 10 digits. If leading zeros were lost, export it again with the column formatted as text.',
  },
  customerNoInvalid: {
    ko: '고객번호는 숫자 10자리입니다.',
    en: 'A customer number has 10 digits.',
  },
  numberInvalid: {
    ko: '숫자로 읽을 수 없습니다. 38120, 38,120, 42.5처럼 써 주세요.',
    en: 'This is not a number. Write it like 38120, 38,120 or 42.5.',
  },
  numberOutOfRange: {
    ko: '{min}부터 {max}까지만 됩니다.',
    en: 'The number must be from {min} to {max}.',
  },
  notWholeNumber: {
    ko: '소수점 없이 써 주세요.',
    en: 'Write a whole number, with no decimal point.',
  },
  tooManyDecimals: {
    ko: '소수 {maxDecimalCount}자리까지만 됩니다.',
    en: 'The number has more than {maxDecimalCount} decimals.',
  },
  dateInvalid: {
    ko: '없는 날짜이거나 연월일 순서가 분명하지 않습니다. 2024-06-25처럼 써 주세요.',
    en: 'The date does not exist or is ambiguous. Write it like 2024-06-25.',
  },
  periodInvalid: {
    ko: '어느 달인지 분명하지 않습니다. 2024-05처럼 써 주세요.',
    en: 'The month does not exist or is ambiguous. Write it like 2024-05.',
  },
  choiceUnknown: {
    ko: '다음 중 하나여야 합니다: {koreanChoices}',
    en: 'It must be one of: {choices}.',
  },
  segmentsInvalid: {
    ko: '사용량×보정계수×평균열량을 +로 이어 써 주세요. 예: 8×0.9846×42.535 + 10×0.9845×42.367',
    en: 'Write usage, correction factor and heat value like 8x0.9846x42.535 + 10x0.9845x42.367.',
  },
  endsBeforeStart: {
    ko: '종료일이 시작일보다 빠릅니다.',
    en: 'The end date is before the start date.',
  },
  readingScheduleInvalid: {
    ko: '다음 달로 넘어가는 검침 기간은 27일까지 끝나야 합니다.',
    en: 'A reading window that runs into the next month must close by the 27th.',
  },
  contractOverlaps: {
    ko: '{earlierStartsOn}에 시작한 계약이 {laterStartsOn}에 시작하는 계약과 겹칩니다. 앞 계약의 행에 계약종료일을 넣어 함께 올려 주세요.',
    en: "The contract from {earlierStartsOn} overlaps the one from {laterStartsOn}. Include the earlier contract's row with its endsOn.",
  },
  customerUnknown: {
    ko: '등록되지 않은 고객번호입니다. 계약을 먼저 올려 주세요.',
    en: 'The customer number is unknown. Import its contract first.',
  },
  contractUnknown: {
    ko: '이 날짜에 시작한 계약이 없습니다.',
    en: 'The customer number has no contract that starts on this date.',
  },
  periodNotCovered: { ko: '이 달에 유효한 계약이 없습니다.', en: 'No contract covers this month.' },
  contractAmbiguous: {
    ko: '이 달에 계약이 둘 이상입니다. 계약시작일 열에 {startDates} 중 하나를 써 주세요.',
    en: 'Several contracts cover this month. Set contractStartsOn to one of: {startDates}.',
  },
  billOfAnotherContract: {
    ko: '다른 계약(고객번호 {customerNo}, {startsOn} 시작)의 청구번호입니다.',
    en: 'This bill ID belongs to another contract (customer {customerNo}, from {startsOn}).',
  },
  billUnknown: {
    ko: '등록되지 않은 청구번호입니다. 청구 자료를 먼저 올려 주세요.',
    en: 'The bill is unknown. Import it first.',
  },
  amountContradictsKind: {
    ko: '금액이 수납구분 또는 출금결과와 맞지 않습니다. 0은 출금 실패에만, 음수는 수납취소에만 씁니다.',
    en: 'The amount contradicts the kind or result. It is 0 exactly when a debit bounced, and negative only in a reversal.',
  },
  receiptChanged: {
    ko: '이미 {amountKrw}원으로 반영된 수납번호입니다. 수납취소 후 새 번호로 올려 주세요.',
    en: 'This receipt was already recorded with {amountKrw} won. Reverse it, and use a new receipt number.',
  },
  receiptsTooLarge: {
    ko: '한 청구서의 수납액 합계는 20억 원을 넘을 수 없습니다.',
    en: 'The receipts of one bill cannot total more than 2,000,000,000 won.',
  },
  reversalExceedsReceipts: {
    ko: '취소할 수 있는 창구·자동이체 수납액보다 큽니다.',
    en: 'The reversal exceeds what remains of the bank receipts for this bill.',
  },
} satisfies Record<string, Localized>;

export type ImportCause = keyof typeof causeMessages;
export const importCauses = Object.keys(causeMessages) as ImportCause[];

export interface ImportError {
  /** The row as a spreadsheet numbers it, or `null` for an error in the file as a whole. */
  rowNo: number | null;
  column: string | null;
  cause: ImportCause;
  /** The parameters of the cause's message, and the cell's content as `text`. */
  values: RefusalValues;
}

export function describeImportCause(error: ImportError, language: Language): string {
  return causeMessages[error.cause][language].replace(/\{(\w+)\}/g, (_, name: string) =>
    String(error.values[name]),
  );
}
