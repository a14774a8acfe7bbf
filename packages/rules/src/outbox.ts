import { addDays, getSeoulDate, getSeoulInstant, getSeoulTime } from './calendar.ts';
import type { ReminderType } from './reminders.ts';

/** In fallback order. */
export const channels = ['push', 'messenger', 'sms'] as const;
export type Channel = (typeof channels)[number];

export type ChannelPreference = Record<Channel, boolean>;

/** From best to worst. `accepted` means that the provider has not reported the outcome yet. */
export const channelStatuses = ['delivered', 'accepted', 'retrying', 'failed'] as const;
export type ChannelStatus = (typeof channelStatuses)[number];

/** `null` for a channel that has not been used. */
export type ChannelStatuses = Record<Channel, ChannelStatus | null>;

export const messageStates = ['pending', 'sent', 'failed', 'skipped'] as const;
type MessageState = (typeof messageStates)[number];

/** An attempt sends what is unsent and polls what is in transit. The last is about a day later. */
export const MAX_ATTEMPT_COUNT = 28;

/** During an outage, the attempt at which a channel fails. A text has no fallback, so it persists. */
export const maxAttemptCountOfChannel: Record<Channel, number> = {
  push: 3,
  messenger: 1,
  sms: MAX_ATTEMPT_COUNT,
};

export function getDefaultPreference(type: ReminderType | null): ChannelPreference {
  return { push: true, messenger: true, sms: type === 'payment' };
}

/** Whether a message must go out on `channel` now, by preference, as a fallback or as a retry. */
export function shouldSendOnChannel(
  channel: Channel,
  preference: ChannelPreference,
  statuses: ChannelStatuses,
): boolean {
  if (statuses[channel] !== null && statuses[channel] !== 'retrying') return false;
  switch (channel) {
    case 'push':
      return preference.push;
    case 'messenger':
      return preference.messenger || (statuses.push === 'failed' && !preference.sms);
    case 'sms':
      return preference.sms || statuses.messenger === 'failed';
  }
}

export function getMessageState({ push, messenger, sms }: ChannelStatuses): MessageState {
  const statuses = [push, messenger, sms];
  if (statuses.includes('delivered') || statuses.includes('accepted')) return 'sent';
  if (statuses.includes('retrying')) return 'pending';
  return statuses.includes('failed') ? 'failed' : 'skipped';
}

/** Returns when the current quiet hours end, or `null` if reminders may go out at `now`. */
export function getQuietHoursEnd(
  now: Date,
  hours: { reminderStartTime: string; reminderEndTime: string },
): Date | null {
  const time = getSeoulTime(now);
  if (hours.reminderStartTime <= time && time < hours.reminderEndTime) return null;
  const dayOffset = time < hours.reminderStartTime ? 0 : 1;
  return getSeoulInstant(addDays(getSeoulDate(now), dayOffset), hours.reminderStartTime);
}
