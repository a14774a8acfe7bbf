import type { Language } from '@city-gas/rules/languages';

export type DeliveryOutcome =
  | { status: 'delivered' }
  /** A permanent failure of this message. */
  | { status: 'failed'; reason: string }
  /** A temporary failure: sending the message again may succeed. */
  | { status: 'retryable'; reason: string }
  /** The push token is no longer registered. */
  | { status: 'invalidToken' };

/** `accepted` means that the provider queued the message. `getOutcomes` reports the result later. */
export type SendResult = DeliveryOutcome | { status: 'accepted'; providerId: string };

export interface Sender<Message> {
  /**
   * Returns one result for each message, in order. It splits `messages` into the provider's batch
   * size, and rejects only if no message was accepted.
   */
  sendMessages(messages: readonly Message[]): Promise<SendResult[]>;
  /** Maps provider IDs to final outcomes. A message that is still in transit has no entry. */
  getOutcomes(providerIds: readonly string[]): Promise<Map<string, DeliveryOutcome>>;
}

export interface SmsMessage {
  to: string;
  text: string;
}

export interface MessengerMessage {
  to: string;
  /** With `language`, identifies the template that is registered with the provider. */
  template: string;
  language: Language;
  variables: Record<string, string>;
  /** The template with `variables` substituted. */
  text: string;
}

export interface PushMessage {
  to: string;
  title: string;
  body: string;
  data: { type: string; refId: string; customerNo?: string };
}

export type SmsSender = Sender<SmsMessage>;
export type MessengerSender = Sender<MessengerMessage>;
export type PushSender = Sender<PushMessage>;
