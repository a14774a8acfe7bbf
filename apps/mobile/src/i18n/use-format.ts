import { type CalendarDate, getSeoulDate, type Period } from '@city-gas/rules/calendar';
import {
  formatDate,
  formatDateTime,
  formatFullDate,
  formatMonth,
  formatPeriod,
  formatWon,
} from '@city-gas/rules/format';
import { useLanguage } from './language';

/** The formatters of the rules package, bound to the current language. */
export function useFormat() {
  const language = useLanguage();
  return {
    won: (amountKrw: number) => formatWon(amountKrw, language),
    date: (date: CalendarDate) => formatDate(date, language),
    fullDate: (date: CalendarDate) => formatFullDate(date, language),
    dayOf: (instant: string) => formatFullDate(getSeoulDate(new Date(instant)), language),
    period: (period: Period) => formatPeriod(period, language),
    month: (period: Period) => formatMonth(period, language),
    dateTime: (instant: string | number) => formatDateTime(new Date(instant), language),
  };
}
