import type { Localized } from './languages.ts';

export const MAX_CENTRE_NAME_LENGTH = 60;
export const MAX_CENTRE_HOURS_LENGTH = 100;
/** The most visits that a centre can offer in one half-day. */
export const MAX_SLOT_CAPACITY = 999;

/** Indexed by weekday: 0 for Sunday through 6 for Saturday. */
export const weekdayNames: Localized<string[]> = {
  ko: ['일', '월', '화', '수', '목', '금', '토'],
  en: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
};
