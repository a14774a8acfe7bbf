import { MAX_BILL_ID_LENGTH } from './bills.ts';
import { MAX_ADDRESS_LENGTH, MAX_METER_NO_LENGTH, MAX_NAME_LENGTH } from './contracts.ts';
import {
  type CellParser,
  createChoiceParser,
  createDecimalParser,
  createIntegerParser,
  createNameParser,
  createTextParser,
  parseCustomerNoCell,
} from './import-cells.ts';
import { parseDateCell, parseEndDateCell, parsePeriodCell } from './import-dates.ts';
import type { ImportKind } from './imports.ts';
import type { Language } from './languages.ts';
import type { Region } from './regions.ts';
import { acceptValue, refuseWith } from './verdict.ts';

export interface ImportColumn<Value = unknown> {
  isRequired: boolean;
  parseCell: CellParser<Value>;
  /** The headers that are accepted besides the column's name. The first is its Korean label. */
  aliases: string[];
}

function defineRequired<Value>(
  parseCell: CellParser<Value>,
  ...aliases: string[]
): ImportColumn<Value> {
  return { isRequired: true, parseCell, aliases };
}

/** An empty cell is `null`, which clears a stored value. An absent column is `undefined`, which keeps it. */
function defineOptional<Value>(
  parseCell: CellParser<Value>,
  ...aliases: string[]
): ImportColumn<Value | null | undefined> {
  return { isRequired: false, parseCell, aliases };
}

const MAX_AMOUNT_KRW = 999_999_999;

const parseId = createTextParser(MAX_BILL_ID_LENGTH);
const parseMeterNo = createTextParser(MAX_METER_NO_LENGTH);
const parseDayOfMonth = createIntegerParser(1, 31);
const parseReading = createIntegerParser(0, 99_999_999);
const parseWon = createIntegerParser(0, MAX_AMOUNT_KRW);
const parseSignedWon = createIntegerParser(-MAX_AMOUNT_KRW, MAX_AMOUNT_KRW);
const parseQuantity = createDecimalParser(99_999_999);
const parseCorrectionFactor = createDecimalParser(100);
const parseHeatValue = createDecimalParser(200);

/** A bill prints a deduction with or without a minus sign. */
const parseDeduction: CellParser<number> = (text) => parseWon(text.replace(/^-/, ''));

const parseSegments: CellParser<Record<string, number>[]> = (text) => {
  const segments = [];
  for (const segment of text.split('+')) {
    const [usageText = '', factorText = '', heatText = '', ...surplus] = segment.split(/[x×*]/i);
    const usage = parseQuantity(usageText);
    const factor = parseCorrectionFactor(factorText);
    const heat = parseHeatValue(heatText);
    if (!usage.ok || !factor.ok || !heat.ok || surplus.length > 0)
      return refuseWith('segmentsInvalid');
    segments.push({ usageM3: usage.value, correctionFactor: factor.value, heatValue: heat.value });
  }
  return acceptValue(segments);
};

const parseRegion = createChoiceParser<Region>({
  gwangju: ['광주', '광주시', '광주광역시'],
  naju: ['나주시', '나주'],
  hwasun: ['화순군', '화순'],
  jangseong: ['장성군', '장성'],
  damyang: ['담양군', '담양'],
  yeonggwang: ['영광군', '영광'],
  haenam: ['해남군', '해남'],
  hampyeong: ['함평군', '함평'],
  jangheung: ['장흥군', '장흥'],
});
const parseReadingMethod = createChoiceParser({
  staff: ['방문검침', '검침원'],
  customer: ['자가검침'],
  estimated: ['인정고지', '인정검침'],
});
const parseReceiptKind = createChoiceParser({
  bankCounter: ['창구수납', '은행창구', '창구', '지로'],
  autoDebit: ['자동이체'],
  reversal: ['수납취소', '취소'],
});
const parseDebitResult = createChoiceParser({
  paid: ['정상', '성공', '출금성공'],
  partial: ['부분출금', '일부출금'],
  bounced: ['실패', '출금실패', '불능', '미출금'],
});

export const importColumns = {
  contracts: {
    customerNo: defineRequired(parseCustomerNoCell, '고객번호', 'customer number'),
    payerName: defineRequired(
      createNameParser(MAX_NAME_LENGTH),
      '납부자명',
      '납부자',
      '고객명',
      '성명',
    ),
    address: defineRequired(createNameParser(MAX_ADDRESS_LENGTH), '주소'),
    region: defineRequired(parseRegion, '지역', '공급지역', 'area'),
    startsOn: defineRequired(parseDateCell, '계약시작일', '시작일', '전입일', 'start date'),
    endsOn: defineOptional(parseEndDateCell, '계약종료일', '종료일', '전출일', 'end date'),
    meterNo: defineOptional(parseMeterNo, '계량기번호', 'meter number'),
    meterStartReading: defineOptional(parseReading, '시작지침', '설치지침'),
    meterStartsOn: defineOptional(parseDateCell, '계량기설치일'),
    readingStartDay: defineOptional(parseDayOfMonth, '검침시작일', '자가검침시작일'),
    readingEndDay: defineOptional(parseDayOfMonth, '검침종료일', '자가검침종료일'),
    inspectionDueOn: defineOptional(parseDateCell, '안전점검일', '안전점검예정일'),
  },
  bills: {
    id: defineRequired(parseId, '청구번호', '청구서번호', '고지번호', '고지서번호', 'bill id'),
    customerNo: defineRequired(parseCustomerNoCell, '고객번호', 'customer number'),
    period: defineRequired(parsePeriodCell, '청구월', '청구년월', '청구연월', '사용월', 'month'),
    usageM3: defineRequired(parseQuantity, '사용량', 'usage'),
    amountKrw: defineRequired(parseWon, '당월소계', '당월요금', '청구금액', '금액', 'amount'),
    dueDate: defineRequired(parseDateCell, '납부마감일', '납기일', '납부기한'),
    contractStartsOn: defineOptional(parseDateCell, '계약시작일', 'startsOn'),
    usageStartsOn: defineOptional(parseDateCell, '사용시작일'),
    usageEndsOn: defineOptional(parseDateCell, '사용종료일'),
    meterNo: defineOptional(parseMeterNo, '계량기번호', 'meter number'),
    previousReading: defineOptional(parseReading, '전월지침'),
    currentReading: defineOptional(parseReading, '당월지침'),
    readingMethod: defineOptional(parseReadingMethod, '검침방법', '검침구분'),
    correctionFactor: defineOptional(parseCorrectionFactor, '보정계수'),
    heatValue: defineOptional(parseHeatValue, '평균열량'),
    energyMj: defineOptional(parseQuantity, '사용열량', 'energy'),
    baseFeeKrw: defineOptional(parseWon, '기본요금', 'base fee'),
    usageChargeKrw: defineOptional(parseWon, '사용요금', 'usage charge'),
    discountKrw: defineOptional(parseDeduction, '경감', '경감액', 'discount'),
    lateFeeKrw: defineOptional(parseWon, '연체료', '가산금', 'late fee'),
    vatKrw: defineOptional(parseWon, '부가세', '부가가치세', 'vat'),
    roundingKrw: defineOptional(parseDeduction, '절사', '절사액', 'rounding'),
    segments: defineOptional(parseSegments, '사용구간'),
  },
  receipts: {
    receiptNo: defineRequired(parseId, '수납번호', 'receipt number'),
    billId: defineRequired(parseId, '청구번호', '청구서번호', '고지번호', '고지서번호'),
    kind: defineRequired(parseReceiptKind, '수납구분', '구분'),
    amountKrw: defineRequired(parseSignedWon, '수납금액', '수납액', '금액', 'amount'),
    receivedOn: defineRequired(parseDateCell, '수납일', '수납일자', 'date'),
    customerNo: defineOptional(parseCustomerNoCell, '고객번호', 'customer number'),
    result: defineOptional(parseDebitResult, '출금결과', '결과'),
  },
} satisfies Record<ImportKind, Record<string, ImportColumn>>;

type ColumnValues<Columns> = {
  [Name in keyof Columns]: Columns[Name] extends ImportColumn<infer Value> ? Value : never;
};

export type ImportRow<Kind extends ImportKind> = ColumnValues<(typeof importColumns)[Kind]> & {
  rowNo: number;
};

export function listImportColumns(kind: ImportKind): (ImportColumn & { name: string })[] {
  return Object.entries<ImportColumn>(importColumns[kind]).map(([name, column]) => ({
    name,
    ...column,
  }));
}

export function getColumnLabel(kind: ImportKind, name: string, language: Language): string {
  const koreanLabel = listImportColumns(kind).find((column) => column.name === name)?.aliases[0];
  return language === 'ko' && koreanLabel ? koreanLabel : name;
}
