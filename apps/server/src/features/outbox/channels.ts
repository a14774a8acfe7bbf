import type { Channel } from '@city-gas/rules/outbox';
import type { SendResult } from '../../ports/senders.ts';
import type { Services } from '../../services.ts';
import type { Delivery } from './deliveries.ts';
import type { Content } from './render.ts';
import type { AddressResult } from './results.ts';

const OUTAGE: SendResult = { status: 'retryable', reason: 'providerUnavailable' };

export interface Envelope {
  delivery: Delivery;
  to: string;
  content: Content;
}

function callSender(services: Services, channel: Channel, envelopes: Envelope[]) {
  switch (channel) {
    case 'push':
      return services.pushSender.sendMessages(
        envelopes.map(({ delivery, to, content }) => ({
          to,
          title: content.title,
          body: content.body,
          data: {
            type: content.type,
            refId: delivery.refId,
            customerNo: delivery.customerNo ?? undefined,
          },
        })),
      );
    case 'messenger':
      return services.messengerSender.sendMessages(
        envelopes.map(({ delivery, to, content }) => ({
          to,
          template: content.type,
          language: delivery.language,
          variables: content.variables,
          text: content.body,
        })),
      );
    case 'sms':
      return services.smsSender.sendMessages(
        envelopes.map(({ delivery, to, content }) => ({
          to,
          text: `[${services.settings.supplier.name[delivery.language]}] ${content.body}`,
        })),
      );
  }
}

/** A provider's outage is returned as a retryable result for every envelope. */
export async function sendEnvelopes(
  services: Services,
  channel: Channel,
  envelopes: Envelope[],
): Promise<AddressResult[]> {
  if (envelopes.length === 0) return [];
  const results = await callSender(services, channel, envelopes).catch((error: unknown) => {
    services.log.warn({ err: error, channel }, 'sendMessages failed');
    return [];
  });
  return envelopes.map(({ delivery, to }, index) => ({
    delivery,
    to,
    result: results[index] ?? OUTAGE,
  }));
}

/** Returns a result for every ticket on `channel`. One with no outcome yet stays `accepted`. */
export async function pollTickets(
  services: Services,
  channel: Channel,
  deliveries: Delivery[],
): Promise<AddressResult[]> {
  const tickets = deliveries
    .filter((delivery) => delivery.tickets.length > 0)
    .flatMap((delivery) => delivery.tickets.map((ticket) => ({ ...ticket, delivery })))
    .filter((ticket) => ticket.channel === channel);
  if (tickets.length === 0) return [];
  const outcomes = await services[`${channel}Sender`]
    .getOutcomes(tickets.map((ticket) => ticket.providerId))
    .catch((error: unknown) => {
      services.log.warn({ err: error, channel }, 'getOutcomes failed');
      return undefined;
    });
  return tickets.map(({ delivery, to, providerId }) => ({
    delivery,
    to,
    result: outcomes?.get(providerId) ?? { status: 'accepted', providerId },
  }));
}
