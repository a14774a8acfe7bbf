import {
  type Channel,
  type ChannelStatus,
  channelStatuses,
  maxAttemptCountOfChannel,
} from '@city-gas/rules/outbox';
import type { Database } from '../../db/connection.ts';
import type { SendResult } from '../../ports/senders.ts';
import type { Delivery } from './deliveries.ts';

/** What a provider answered for one phone number or push token. */
export interface AddressResult {
  delivery: Delivery;
  to: string;
  result: SendResult;
}

function getChannelStatus(channel: Channel, { delivery, result }: AddressResult): ChannelStatus {
  if (result.status === 'invalidToken') return 'failed';
  if (result.status !== 'retryable') return result.status;
  return delivery.attemptCount < maxAttemptCountOfChannel[channel] ? 'retrying' : 'failed';
}

function pickBetterStatus(current: ChannelStatus | null, candidate: ChannelStatus): ChannelStatus {
  if (current === null) return candidate;
  return channelStatuses.indexOf(current) < channelStatuses.indexOf(candidate)
    ? current
    : candidate;
}

/** Updates each delivery's status on `channel`. With several devices, the best result counts. */
export function applyResults(channel: Channel, addressResults: AddressResult[]): void {
  for (const { delivery } of addressResults) {
    if (delivery.statuses[channel] !== 'delivered') delivery.statuses[channel] = null;
    delivery.tickets = delivery.tickets.filter((ticket) => ticket.channel !== channel);
  }
  for (const addressResult of addressResults) {
    const { delivery, to, result } = addressResult;
    const status = getChannelStatus(channel, addressResult);
    delivery.statuses[channel] = pickBetterStatus(delivery.statuses[channel], status);
    if (result.status === 'accepted') {
      const { messageId } = delivery;
      delivery.tickets.push({ messageId, channel, to, providerId: result.providerId });
    } else if (result.status !== 'delivered') {
      delivery.reason = `${channel}: ${'reason' in result ? result.reason : result.status}`;
    }
  }
}

export async function deleteInvalidTokens(
  db: Database,
  addressResults: AddressResult[],
): Promise<void> {
  const pushTokens = addressResults
    .filter(({ result }) => result.status === 'invalidToken')
    .map(({ to }) => to);
  if (pushTokens.length === 0) return;
  await db.deleteFrom('devices').where('pushToken', 'in', pushTokens).execute();
}
