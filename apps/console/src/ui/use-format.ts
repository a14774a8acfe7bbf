import type { CalendarDate, Period } from '@city-gas/rules/calendar';
import {
  formatDate,
  formatDateTime,
  formatFullDate,
  formatPeriod,
  formatWon,
} from '@city-gas/rules/format';
import { type Region, regionNames } from '@city-gas/rules/regions';
import { useLanguage } from '../i18n/messages.ts';
import { messages } from './messages.ts';

/** Uses no-break spaces, so that a narrow table column keeps `text` on one line. */
function preventWrapping(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

/** Returns formatters for the current language. */
export function useFormat() {
  const language = useLanguage();
  const t = messages[language];
  return {
    won: (amountKrw: number) => formatWon(amountKrw, language),
    date: (date: CalendarDate) => preventWrapping(formatFullDate(date, language)),
    dateWithWeekday: (date: CalendarDate) => preventWrapping(formatDate(date, language)),
    dateTime: (instant: string) => preventWrapping(formatDateTime(new Date(instant), language)),
    period: (period: Period) => preventWrapping(formatPeriod(period, language)),
    daysOfMonth: t.daysOfMonth,
    region: (region: Region) => regionNames[region][language],
    /** Rounds down to the largest whole unit. */
    duration(seconds: number) {
      if (seconds < 3600) return t.minutes(Math.floor(seconds / 60));
      if (seconds < 86_400) return t.hours(Math.floor(seconds / 3600));
      return t.days(Math.floor(seconds / 86_400));
    },
  };
}
