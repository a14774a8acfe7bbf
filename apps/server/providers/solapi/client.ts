import { createHmac, randomBytes } from 'node:crypto';
import { z } from 'zod';
import type { DeliveryOutcome, Sender, SendResult } from '../../src/ports/senders.ts';
import { sendInBatches, splitIntoBatches } from '../batches.ts';
import { type ProviderConnection, requestJson } from '../request-json.ts';
import { createThrottle } from '../throttle.ts';

export interface SolapiOptions extends ProviderConnection {
  apiKey: string;
  apiSecret: string;
  senderPhone: string;
  requestsPerSecond: number;
}

interface KakaoOptions {
  pfId: string;
  templateId: string;
  variables: Record<string, string>;
  disableSms: boolean;
}

/** Solapi sends a text with no `type` as an SMS, or as an LMS if it exceeds 90 bytes. */
export type SolapiMessage =
  | { to: string; text: string }
  | { to: string; type: 'ATA'; kakaoOptions: KakaoOptions };

export type SolapiClient = Sender<SolapiMessage>;

// Solapi allows 10,000, but every message of a batch that times out may be sent twice.
const SEND_BATCH_SIZE = 500;
// The IDs travel in the query string, which this keeps under 5 KB.
const LOOKUP_BATCH_SIZE = 100;

const DELIVERED_CODE = '4000';
const IN_TRANSIT_CODES = new Set(['2000', '3000']);
const SERVER_ERROR_CODES = ['1024', '2024', '3012', '3024'];
const NO_BALANCE_CODES = ['1030', '2230'];
const TEMPORARY_CODES = new Set([...SERVER_ERROR_CODES, ...NO_BALANCE_CODES]);

const errorSchema = z.object({ errorCode: z.string() });
const sentMessageSchema = z.object({
  messageId: z.string(),
  statusCode: z.string(),
  customFields: z.object({ batchIndex: z.string().optional() }).nullish(),
});
const sendResponseSchema = z.object({
  messageList: z.array(sentMessageSchema).default([]),
  failedMessageList: z.array(sentMessageSchema),
});
const listResponseSchema = z.object({
  messageList: z.record(z.string(), z.object({ statusCode: z.string().nullish() })),
  nextKey: z.string().nullish(),
});

/** Returns `undefined` while the message is in transit. */
function convertStatusCode(statusCode: string): DeliveryOutcome | undefined {
  if (IN_TRANSIT_CODES.has(statusCode)) return undefined;
  if (statusCode === DELIVERED_CODE) return { status: 'delivered' };
  const reason = `Solapi status ${statusCode}`;
  return { status: TEMPORARY_CODES.has(statusCode) ? 'retryable' : 'failed', reason };
}

function createAuthorization({ apiKey, apiSecret }: SolapiOptions): string {
  const date = new Date().toISOString();
  const salt = randomBytes(16).toString('hex');
  const signature = createHmac('sha256', apiSecret).update(`${date}${salt}`).digest('hex');
  return `HMAC-SHA256 apiKey=${apiKey}, date=${date}, salt=${salt}, signature=${signature}`;
}

export function createSolapiClient(options: SolapiOptions): SolapiClient {
  const waitForCapacity = createThrottle(options.requestsPerSecond);

  async function callSolapi(path: string, body?: unknown): Promise<unknown> {
    await waitForCapacity(1);
    const headers = { authorization: createAuthorization(options) };
    const response = await requestJson(options, { path, headers, body });
    if (response.status === 200) return response.body;
    const errorCode = errorSchema.safeParse(response.body).data?.errorCode ?? 'no error code';
    throw new Error(`Solapi responded with HTTP ${response.status} (${errorCode})`);
  }

  async function sendBatch(batch: SolapiMessage[]): Promise<SendResult[]> {
    const response = await callSolapi('/messages/v4/send-many/detail', {
      // The response splits the messages into two lists, so each message carries its own index.
      messages: batch.map((message, index) => ({
        ...message,
        from: options.senderPhone,
        customFields: { batchIndex: String(index) },
      })),
      showMessageList: true,
      // One phone can be due a message for each of its linked customer numbers.
      allowDuplicates: true,
    });
    const { messageList, failedMessageList } = sendResponseSchema.parse(response);
    const itemsByIndex = new Map(
      [...messageList, ...failedMessageList].map((item) => [item.customFields?.batchIndex, item]),
    );
    return batch.map((_, index) => {
      const item = itemsByIndex.get(String(index));
      // Not retryable: Solapi has probably sent the message, and would send every retry too.
      if (!item) return { status: 'failed', reason: 'Missing from the Solapi response' };
      return (
        convertStatusCode(item.statusCode) ?? { status: 'accepted', providerId: item.messageId }
      );
    });
  }

  async function* listMessages(messageIds: string[]) {
    const query = new URLSearchParams({ limit: String(messageIds.length) });
    for (const messageId of messageIds) query.append('messageIds', messageId);
    while (true) {
      const page = listResponseSchema.parse(await callSolapi(`/messages/v4/list?${query}`));
      yield* Object.entries(page.messageList);
      if (!page.nextKey) return;
      query.set('startKey', page.nextKey);
    }
  }

  return {
    sendMessages: (messages) => sendInBatches(messages, SEND_BATCH_SIZE, sendBatch),
    async getOutcomes(providerIds) {
      const outcomes = new Map<string, DeliveryOutcome>();
      for (const messageIds of splitIntoBatches(providerIds, LOOKUP_BATCH_SIZE)) {
        for await (const [messageId, { statusCode }] of listMessages(messageIds)) {
          const outcome = statusCode && convertStatusCode(statusCode);
          if (outcome) outcomes.set(messageId, outcome);
        }
      }
      return outcomes;
    },
  };
}
