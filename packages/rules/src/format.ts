import {
  type CalendarDate,
  getFirstDate,
  getSeoulDate,
  getSeoulTime,
  type Period,
} from './calendar.ts';
import type { Language, Localized } from './languages.ts';

const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 4 });

function createDateFormatter(options: Intl.DateTimeFormatOptions) {
  // A CalendarDate parses as midnight UTC, so it must be formatted in UTC.
  const formats: Localized<Intl.DateTimeFormat> = {
    ko: new Intl.DateTimeFormat('ko-KR', { ...options, timeZone: 'UTC' }),
    en: new Intl.DateTimeFormat('en-US', { ...options, timeZone: 'UTC' }),
  };
  // Intl is slow, and a reminder run formats the same few dates a million times.
  const cachedTexts: Localized<Record<CalendarDate, string>> = { ko: {}, en: {} };
  return (date: CalendarDate, language: Language) =>
    (cachedTexts[language][date] ??= formats[language].format(new Date(date)));
}

/** `6월 25일 (화)` or `Tue, Jun 25`. */
export const formatDate = createDateFormatter({ month: 'short', day: 'numeric', weekday: 'short' });

/** `2024년 6월 25일` or `Jun 25, 2024`. */
export const formatFullDate = createDateFormatter({
  year: 'numeric',
  month: 'short',
  day: 'numeric',
});

const formatYearAndMonth = createDateFormatter({ year: 'numeric', month: 'long' });
const formatMonthName = createDateFormatter({ month: 'short' });

/** `2024년 5월` or `May 2024`. */
export function formatPeriod(period: Period, language: Language): string {
  return formatYearAndMonth(getFirstDate(period), language);
}

/** `5월` or `May`. */
export function formatMonth(period: Period, language: Language): string {
  return formatMonthName(getFirstDate(period), language);
}

/** `2024년 6월 25일 14:05` or `Jun 25, 2024 14:05`, in Seoul time. */
export function formatDateTime(instant: Date, language: Language): string {
  return `${formatFullDate(getSeoulDate(instant), language)} ${getSeoulTime(instant)}`;
}

/** `1,234.5`, with up to four decimals. */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** `38,120원` or `₩38,120`. */
export function formatWon(amountKrw: number, language: Language): string {
  const sign = amountKrw < 0 ? '-' : '';
  const digits = formatNumber(Math.abs(amountKrw));
  return language === 'ko' ? `${sign}${digits}원` : `${sign}₩${digits}`;
}

/** `42.5㎥`. */
export function formatUsage(usageM3: number): string {
  return `${formatNumber(usageM3)}㎥`;
}

/** Inserts hyphens into a phone number that is stored as digits. */
export function formatPhone(phone: string): string {
  if (phone.length === 8) return `${phone.slice(0, 4)}-${phone.slice(4)}`;
  return phone.replace(/^(02|050\d|\d{3})(\d{3,4})(\d{4})$/, '$1-$2-$3');
}

/** Keeps the first and last character: `홍길동` becomes `홍*동`, and `이준` becomes `이*`. */
export function maskName(name: string): string {
  const characters = Array.from(name);
  const isVisible = (index: number) =>
    (index === 0 && characters.length > 1) || (index === characters.length - 1 && index > 1);
  return characters.map((character, index) => (isVisible(index) ? character : '*')).join('');
}
