import { z } from 'zod';
import type { DeliveryOutcome, PushMessage, PushSender, SendResult } from '../src/ports/senders.ts';
import { sendInBatches, splitIntoBatches } from './batches.ts';
import { type ProviderConnection, requestJson } from './request-json.ts';
import { createThrottle } from './throttle.ts';

export interface ExpoPushOptions extends ProviderConnection {
  accessToken: string;
  messagesPerSecond: number;
}

const SEND_BATCH_SIZE = 100;
const RECEIPT_BATCH_SIZE = 300;
const TEMPORARY_ERRORS = new Set(['MessageRateExceeded', 'ExpoError', 'ProviderError']);

// `message` is left out on purpose: it quotes the push token.
const failureSchema = z.object({
  status: z.literal('error'),
  details: z.object({ error: z.string().optional() }).nullish(),
});
const ticketsSchema = z.object({
  data: z.array(z.union([z.object({ status: z.literal('ok'), id: z.string() }), failureSchema])),
});
const receiptsSchema = z.object({
  data: z.record(z.string(), z.union([z.object({ status: z.literal('ok') }), failureSchema])),
});

function convertFailure({ details }: z.infer<typeof failureSchema>): DeliveryOutcome {
  const reason = details?.error ?? 'UnknownError';
  if (reason === 'DeviceNotRegistered') return { status: 'invalidToken' };
  return { status: TEMPORARY_ERRORS.has(reason) ? 'retryable' : 'failed', reason };
}

export function createExpoPushSender(options: ExpoPushOptions): PushSender {
  const waitForCapacity = createThrottle(options.messagesPerSecond);

  async function callExpo(operation: 'send' | 'getReceipts', body: unknown): Promise<unknown> {
    const response = await requestJson(options, {
      path: `/--/api/v2/push/${operation}`,
      headers: { authorization: `Bearer ${options.accessToken}` },
      body,
    });
    if (response.status !== 200) throw new Error(`Expo responded with HTTP ${response.status}`);
    return response.body;
  }

  async function sendBatch(batch: PushMessage[]): Promise<SendResult[]> {
    await waitForCapacity(batch.length);
    const body = batch.map((message) => ({ ...message, sound: 'default', channelId: 'default' }));
    const { data: tickets } = ticketsSchema.parse(await callExpo('send', body));
    if (tickets.length !== batch.length) {
      throw new Error(`Expo returned ${tickets.length} tickets for ${batch.length} messages`);
    }
    return tickets.map((ticket) =>
      ticket.status === 'ok'
        ? { status: 'accepted', providerId: ticket.id }
        : convertFailure(ticket),
    );
  }

  return {
    sendMessages: (messages) => sendInBatches(messages, SEND_BATCH_SIZE, sendBatch),
    async getOutcomes(providerIds) {
      const outcomes = new Map<string, DeliveryOutcome>();
      for (const ids of splitIntoBatches(providerIds, RECEIPT_BATCH_SIZE)) {
        const { data: receipts } = receiptsSchema.parse(await callExpo('getReceipts', { ids }));
        for (const [id, receipt] of Object.entries(receipts)) {
          outcomes.set(
            id,
            receipt.status === 'ok' ? { status: 'delivered' } : convertFailure(receipt),
          );
        }
      }
      return outcomes;
    },
  };
}
