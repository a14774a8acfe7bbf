import { createApiClient } from '@city-gas/contract/client';
import type { TossPayment } from '../../providers/simulators/toss-records.ts';
import { pickServerUrl } from '../client.ts';
import type { Callback, RunContext } from '../context.ts';
import { incrementCount } from '../journal.ts';

/** Queues no, one or several callbacks about the current state of `order`. */
export function queueCallbacks(context: RunContext, order: TossPayment): void {
  const { journal, random, pendingCallbacks } = context;
  const copyCount = random.pickItem([0, 1, 1, 2]);
  if (copyCount === 0) incrementCount(journal.faultCounts, 'callback dropped');
  if (copyCount > 1) incrementCount(journal.faultCounts, 'callback repeated');
  const { orderId: paymentId, paymentKey: gatewayTxId, status } = order;
  for (let index = 0; index < copyCount; index++) {
    pendingCallbacks.push({ paymentId, gatewayTxId, status });
  }
}

async function sendCallback(context: RunContext, callback: Callback): Promise<void> {
  const baseURL = pickServerUrl(context);
  if (context.random.drawBoolean(0.5)) {
    await context.cluster.providers.toss.sendWebhook(baseURL, callback.paymentId);
  } else {
    await createApiClient({ baseURL, proxy: false })('POST /payments/callback', { body: callback });
  }
}

/** Delivers a random pending callback. One that fails is not sent again. */
export async function deliverCallback(context: RunContext): Promise<void> {
  const { journal, random, pendingCallbacks } = context;
  const index = random.drawInteger(0, pendingCallbacks.length - 1);
  const [callback] = pendingCallbacks.splice(index, 1);
  if (!callback) return;
  const isReordered = pendingCallbacks
    .slice(0, index)
    .some(
      ({ paymentId, status }) => paymentId === callback.paymentId && status !== callback.status,
    );
  if (isReordered) incrementCount(journal.faultCounts, 'callback reordered');
  await sendCallback(context, callback).catch(() =>
    incrementCount(journal.faultCounts, 'callback failed'),
  );
}
