import type { CalendarDate } from './calendar.ts';
import { hasContractEnded } from './contracts.ts';
import type { Localized } from './languages.ts';
import { isWindowOpen, type ReadingWindow } from './reading-window.ts';
import type { Transitions } from './state-machine.ts';
import { acceptValue, refuseWith, type Verdict } from './verdict.ts';

export const readingStates = ['submitted', 'accepted', 'rejected'] as const;
export type ReadingState = (typeof readingStates)[number];

/** The decisions that staff can make. */
export const readingTransitions: Transitions<ReadingState> = {
  submitted: ['accepted', 'rejected'],
  accepted: [],
  rejected: [],
};

export function isReadingUndecided(state: ReadingState): boolean {
  return readingTransitions[state].length > 0;
}

export const readingRejectionReasons = ['photoUnreadable', 'valueMismatch', 'wrongMeter'] as const;
export type ReadingRejectionReason = (typeof readingRejectionReasons)[number];

export const readingRejectionTexts: Record<ReadingRejectionReason, Localized> = {
  photoUnreadable: {
    ko: '사진에서 숫자를 읽을 수 없어요.',
    en: "The digits in the photo can't be read.",
  },
  valueMismatch: {
    ko: '입력한 숫자가 사진과 달라요.',
    en: "The number doesn't match the photo.",
  },
  wrongMeter: {
    ko: '다른 계량기를 찍은 사진이에요.',
    en: 'The photo shows a different meter.',
  },
};

export const submissionRefusals = [
  'contractEnded',
  'readingNotScheduled',
  'readingWindowClosed',
  'readingAlreadyAccepted',
] as const;

interface SubmissionFacts {
  endsOn: CalendarDate | null;
  /** The current or next window, or `null` if the contract has no reading schedule. */
  window: ReadingWindow | null;
  /** The state of the reading that the window already has. */
  readingState: ReadingState | null;
}

/** Returns the window for which a reading can be submitted on `today`. */
export function checkSubmissionWindow(
  facts: SubmissionFacts,
  today: CalendarDate,
): Verdict<(typeof submissionRefusals)[number], ReadingWindow> {
  const { window, readingState } = facts;
  if (hasContractEnded(facts, today)) return refuseWith('contractEnded');
  if (!window) return refuseWith('readingNotScheduled');
  if (!isWindowOpen(window, today)) {
    return refuseWith('readingWindowClosed', { opensOn: window.start });
  }
  return readingState === 'accepted' ? refuseWith('readingAlreadyAccepted') : acceptValue(window);
}

/** A correction of a reading that is still under review may keep its photo. */
export function isNewPhotoRequired(readingState: ReadingState | null): boolean {
  return readingState !== 'submitted';
}
