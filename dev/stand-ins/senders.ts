import { randomUUID } from 'node:crypto';
import type { Channel } from '@city-gas/rules/outbox';
import type {
  DeliveryOutcome,
  PushMessage,
  Sender,
  SendResult,
} from '../../apps/server/src/ports/senders.ts';
import { type FaultMode, simulateFault } from './fault-mode.ts';

export interface InboxMessage {
  channel: Channel;
  to: string;
  text: string;
  /** Push only. */
  title?: string;
  data?: PushMessage['data'];
}

export interface StandInSender<Message> extends Sender<Message> {
  faultMode: FaultMode;
  /** By phone number or push token, the failures that `sendMessages` reports. */
  immediateFailures: Map<string, DeliveryOutcome>;
  /** By phone number or push token, the failures that `getOutcomes` reports after an acceptance. */
  lateFailures: Map<string, DeliveryOutcome>;
}

export function createStandInSender<Message extends { to: string }>(
  deliverMessage: (message: Message) => void,
): StandInSender<Message> {
  const immediateFailures = new Map<string, DeliveryOutcome>();
  const lateFailures = new Map<string, DeliveryOutcome>();
  const outcomesByProviderId = new Map<string, DeliveryOutcome>();

  function sendMessage(message: Message): SendResult {
    const immediateFailure = immediateFailures.get(message.to);
    if (immediateFailure) return immediateFailure;
    const lateFailure = lateFailures.get(message.to);
    if (lateFailure) {
      const providerId = randomUUID();
      outcomesByProviderId.set(providerId, lateFailure);
      return { status: 'accepted', providerId };
    }
    deliverMessage(message);
    return { status: 'delivered' };
  }

  return {
    faultMode: 'working',
    immediateFailures,
    lateFailures,
    async sendMessages(messages) {
      await simulateFault(this.faultMode);
      return messages.map(sendMessage);
    },
    async getOutcomes(providerIds) {
      await simulateFault(this.faultMode);
      return new Map([...outcomesByProviderId].filter(([id]) => providerIds.includes(id)));
    },
  };
}
