import { addMonths, type CalendarDate, getLastDate, getPeriod } from './calendar.ts';
import { formatDate } from './format.ts';
import type { Language, Localized } from './languages.ts';
import type { Transitions } from './state-machine.ts';
import { allowed, refuseWith, type Verdict } from './verdict.ts';

export const visitTypes = [
  'moveIn',
  'moveOut',
  'safetyCheck',
  'supplyStop',
  'supplyRestart',
] as const;
export type VisitType = (typeof visitTypes)[number];

export const visitSlots = ['am', 'pm'] as const;
export type VisitSlot = (typeof visitSlots)[number];

export const visitStates = ['requested', 'confirmed', 'changed', 'done', 'cancelled'] as const;
export type VisitState = (typeof visitStates)[number];

/** The states of a visit that is still to take place. */
export const openVisitStates: readonly VisitState[] = ['requested', 'confirmed', 'changed'];

/** The states of a visit that waits for a dispatcher. */
export const unconfirmedVisitStates: readonly VisitState[] = ['requested', 'changed'];

/** `confirmed` follows itself when a technician is assigned or replaced. */
export const visitTransitions: Transitions<VisitState> = {
  requested: ['confirmed', 'changed', 'cancelled'],
  changed: ['confirmed', 'changed', 'cancelled'],
  confirmed: ['done', 'confirmed', 'changed', 'cancelled'],
  done: [],
  cancelled: [],
};

export interface VisitTime {
  date: CalendarDate;
  slot: VisitSlot;
}

export const MAX_VISIT_NOTE_LENGTH = 300;
export const MAX_STAFF_NO_LENGTH = 20;
export const MAX_HANDOVER_READING = 99_999;

const MAX_OPEN_VISITS = 6;
/** Lower, because a move-in needs no linked number and so any account can book one. */
const MAX_OPEN_MOVE_INS = 2;
const INSPECTION_INTERVAL_MONTHS = 6;

/** Seoul wall-clock times. */
export const visitSlotHours: Record<VisitSlot, { start: string; end: string }> = {
  am: { start: '09:00', end: '12:00' },
  pm: { start: '13:00', end: '18:00' },
};

export const visitTypeNames: Record<VisitType, Localized> = {
  moveIn: { ko: '전입', en: 'Move-in' },
  moveOut: { ko: '전출', en: 'Move-out' },
  safetyCheck: { ko: '안전점검', en: 'Safety check' },
  supplyStop: { ko: '공급중지', en: 'Supply stop' },
  supplyRestart: { ko: '공급재개', en: 'Supply restart' },
};

export const visitSlotNames: Record<VisitSlot, Localized> = {
  am: { ko: '오전', en: 'Morning' },
  pm: { ko: '오후', en: 'Afternoon' },
};

export const visitStateNames: Record<VisitState, Localized> = {
  requested: { ko: '접수', en: 'Requested' },
  confirmed: { ko: '확정', en: 'Confirmed' },
  changed: { ko: '변경', en: 'Changed' },
  done: { ko: '완료', en: 'Done' },
  cancelled: { ko: '취소', en: 'Cancelled' },
};

/** `6월 25일 (화) 오전` or `Tue, Jun 25, morning`. */
export function formatVisitTime({ date, slot }: VisitTime, language: Language): string {
  const separator = language === 'ko' ? ' ' : ', ';
  return formatDate(date, language) + separator + visitSlotNames[slot][language].toLowerCase();
}

/** `09:00–12:00`. */
export function formatSlotHours(slot: VisitSlot): string {
  const { start, end } = visitSlotHours[slot];
  return `${start}–${end}`;
}

export function isVisitOpen(state: VisitState): boolean {
  return openVisitStates.includes(state);
}

export function isHandoverReadingRequired(type: VisitType): boolean {
  return type === 'moveIn' || type === 'moveOut';
}

/** `openTypes` holds the type of each upcoming visit that the account has booked. */
export function checkBookingLimits(
  openTypes: VisitType[],
  newType: VisitType,
): Verdict<'visitLimitReached' | 'moveInLimitReached'> {
  if (openTypes.length >= MAX_OPEN_VISITS) {
    return refuseWith('visitLimitReached', { maxCount: MAX_OPEN_VISITS });
  }
  const moveInCount = openTypes.filter((type) => type === 'moveIn').length;
  if (newType === 'moveIn' && moveInCount >= MAX_OPEN_MOVE_INS) {
    return refuseWith('moveInLimitReached', { maxCount: MAX_OPEN_MOVE_INS });
  }
  return allowed;
}

/** The next inspection is due by the end of the sixth month after `inspectedOn`. */
export function getNextInspectionDate(inspectedOn: CalendarDate): CalendarDate {
  return getLastDate(addMonths(getPeriod(inspectedOn), INSPECTION_INTERVAL_MONTHS));
}
