import type { SendResult } from '../src/ports/senders.ts';

export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, batchIndex) =>
    items.slice(batchIndex * batchSize, (batchIndex + 1) * batchSize),
  );
}

/**
 * Sends `messages` in order, and stops at the first batch that rejects. That batch and the later
 * ones are `retryable`, so a retry does not repeat the batches that the provider accepted.
 */
export async function sendInBatches<Message>(
  messages: readonly Message[],
  batchSize: number,
  sendBatch: (batch: Message[]) => Promise<SendResult[]>,
): Promise<SendResult[]> {
  const results: SendResult[] = [];
  try {
    for (const batch of splitIntoBatches(messages, batchSize)) {
      results.push(...(await sendBatch(batch)));
    }
    return results;
  } catch (error) {
    if (results.length === 0) throw error;
    return messages.map(
      (_, index) => results[index] ?? { status: 'retryable', reason: String(error) },
    );
  }
}
