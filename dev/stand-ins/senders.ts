import type { PushMessage, Sender } from '../../apps/server/src/ports/senders.ts';
import { type FaultMode, simulateFault } from './fault-mode.ts';

export interface InboxMessage {
  channel: 'sms' | 'messenger' | 'push';
  to: string;
  text: string;
  /** Push only. */
  title?: string;
  data?: PushMessage['data'];
}

export interface StandInSender<Message> extends Sender<Message> {
  faultMode: FaultMode;
}

export function createStandInSender<Message>(
  deliverMessage: (message: Message) => void,
): StandInSender<Message> {
  return {
    faultMode: 'working',
    async sendMessages(messages) {
      await simulateFault(this.faultMode);
      for (const message of messages) deliverMessage(message);
      return messages.map(() => ({ status: 'delivered' }));
    },
    getOutcomes: async () => new Map(),
  };
}
