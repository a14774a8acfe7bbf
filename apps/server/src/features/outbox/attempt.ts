import { type Channel, channels, shouldSendOnChannel } from '@city-gas/rules/outbox';
import type { OperationContext } from '../../http/route-context.ts';
import { type Envelope, pollTickets, sendEnvelopes } from './channels.ts';
import type { Delivery } from './deliveries.ts';
import type { Content } from './render.ts';
import { applyResults, deleteInvalidTokens } from './results.ts';

function listEnvelopes(channel: Channel, contents: Map<Delivery, Content>): Envelope[] {
  const envelopes: Envelope[] = [];
  for (const [delivery, content] of contents) {
    if (!shouldSendOnChannel(channel, delivery.preference, delivery.statuses)) continue;
    for (const to of delivery.addresses[channel]) envelopes.push({ delivery, to, content });
  }
  return envelopes;
}

/**
 * Polls and sends on each channel in fallback order, so that a failure on one is made up for on the
 * next within the same attempt. A delivery with no entry in `contents` is only polled.
 */
export async function attemptDeliveries(
  { services, db }: OperationContext,
  deliveries: Delivery[],
  contents: Map<Delivery, Content>,
): Promise<void> {
  for (const channel of channels) {
    const results = [
      ...(await pollTickets(services, channel, deliveries)),
      ...(await sendEnvelopes(services, channel, listEnvelopes(channel, contents))),
    ];
    // A retry with no new result was not sent again: the bill was paid, or the device is gone.
    for (const { statuses } of deliveries) {
      if (statuses[channel] === 'retrying') statuses[channel] = 'failed';
    }
    applyResults(channel, results);
    await deleteInvalidTokens(db, results);
  }
}
