import { type CalendarDate, getPeriod, type Period } from './calendar.ts';
import type { CellParser } from './import-cells.ts';
import { acceptValue, refuseWith } from './verdict.ts';

// The year must come first and have four digits: 01/02/2024 and 24.06.25 can be read in two ways.
const SEPARATED_DATE = /^(\d{4}) ?[-./년] ?(\d\d?) ?[-./월] ?(\d\d?) ?[.일]?$/;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)$/;
// A time in another zone may fall on another date in Seoul, so it is not matched.
const TIME_SUFFIX =
  /[ T](오[전후] )?\d\d?:\d\d(:\d\d(\.\d+)?)?( [AP]M|\+09:00)?$|T00:00:00(\.0+)?Z$/;
const WEEKDAY_SUFFIX = / ?(\([월화수목금토일]\)|[월화수목금토일]요일)$/;

const SEPARATED_MONTH = /^(\d{4}) ?[-./년] ?(\d\d?) ?(?:\.|월분?)?$/;
const COMPACT_MONTH = /^(\d{4})(\d\d)$/;
// Excel reads 2024.10 as a number and saves it as 2024.1, which could also be January.
const JANUARY_OR_OCTOBER = /^\d{4}\.1$/;
// Excel reads 2024-05 as a date and saves it as May-24.
const EXCEL_MONTH = /^([a-z]{3})-(\d\d)$/;
const monthAbbreviations = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

function buildPeriod(year = '', month = ''): Period | undefined {
  const period = `${year}-${month.padStart(2, '0')}`;
  return /^(19|20)\d\d-(0[1-9]|1[0-2])$/.test(period) ? period : undefined;
}

export const parseDateCell: CellParser<CalendarDate> = (text) => {
  const datePart = text.normalize('NFKC').replace(TIME_SUFFIX, '').replace(WEEKDAY_SUFFIX, '');
  const [, year, month, day = ''] =
    SEPARATED_DATE.exec(datePart) ?? COMPACT_DATE.exec(datePart) ?? [];
  const period = buildPeriod(year, month);
  if (!period || Number(day) === 0) return refuseWith('dateInvalid');
  const date = `${period}-${day.padStart(2, '0')}`;
  // `Date` moves a day that the month does not have into the next month.
  return new Date(date).getUTCDate() === Number(day)
    ? acceptValue(date)
    : refuseWith('dateInvalid');
};

/** Reads 9999-12-31, which ERPs write for an open end, as `null`. */
export const parseEndDateCell: CellParser<CalendarDate | null> = (text) =>
  /^9999\D?12\D?31$/.test(text) ? acceptValue(null) : parseDateCell(text);

function findPeriod(text: string): Period | undefined {
  if (JANUARY_OR_OCTOBER.test(text)) return undefined;
  const [, year, month] = SEPARATED_MONTH.exec(text) ?? COMPACT_MONTH.exec(text) ?? [];
  if (year) return buildPeriod(year, month);
  const [, abbreviation, shortYear] = EXCEL_MONTH.exec(text.toLowerCase()) ?? [];
  if (abbreviation) {
    return buildPeriod(`20${shortYear}`, String(monthAbbreviations.indexOf(abbreviation) + 1));
  }
  const date = parseDateCell(text);
  return date.ok && date.value.endsWith('-01') ? getPeriod(date.value) : undefined;
}

export const parsePeriodCell: CellParser<Period> = (text) => {
  const period = findPeriod(text.normalize('NFKC'));
  return period ? acceptValue(period) : refuseWith('periodInvalid');
};
