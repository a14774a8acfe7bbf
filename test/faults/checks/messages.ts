import { channels } from '@city-gas/rules/outbox';
import type { CheckResult, RunContext } from '../context.ts';
import { CURRENT_PERIOD } from '../imports.ts';
import { countKeys, sumValues } from './compare.ts';

function listMessages({ cluster }: RunContext) {
  return cluster.db
    .selectFrom('messages')
    .leftJoin('users', 'users.id', 'messages.userId')
    .select(['messages.id', 'type', 'refId', 'state', 'reason', 'loginId'])
    .select(['pushStatus as push', 'messengerStatus as messenger', 'smsStatus as sms'])
    .select((row) => row.fn.coalesce('messages.phone', 'users.phone').as('phone'))
    .execute();
}

type Message = Awaited<ReturnType<typeof listMessages>>[number];

/** Derives the due messages from their causes, as `<type> <refId> <loginId>`. */
async function listDueMessageKeys({ cluster, journal }: RunContext): Promise<string[]> {
  const { db, providers } = cluster;
  const unpaidBills = await db
    .selectFrom('bills')
    .innerJoin('links', 'links.contractId', 'bills.contractId')
    .innerJoin('users', 'users.id', 'links.userId')
    .select(['bills.id', 'loginId'])
    .where('period', '=', CURRENT_PERIOD)
    .whereRef('paidKrw', '<', 'amountKrw')
    .execute();
  const payments = await db
    .selectFrom('payments')
    .innerJoin('users', 'users.id', 'payments.userId')
    .select(['payments.id', 'loginId'])
    .execute();
  const refundedPayments = payments.filter(({ id }) =>
    providers.toss.records.paymentsByOrderId.get(id)?.status.endsWith('CANCELED'),
  );
  return [
    ...unpaidBills.map(({ id, loginId }) => `billIssued ${id} ${loginId}`),
    ...refundedPayments.map(({ id, loginId }) => `paymentRefunded ${id} ${loginId}`),
    ...journal.visits.values().map(({ id, bookerLoginId }) => `visitBooked ${id} ${bookerLoginId}`),
  ];
}

/** Each key is as specific as that provider's records allow. */
function listSends(message: Message) {
  const keys = {
    push: `push ${message.loginId} ${message.type} ${message.refId}`,
    messenger: `messenger ${message.phone} ${message.type}`,
    sms: `sms ${message.phone}`,
  };
  return channels
    .filter((channel) => message[channel] !== null)
    .map((channel) => ({ key: keys[channel], status: message[channel] }));
}

/** Lists what the providers accepted, with the keys of `listSends`. */
function listReceivedKeys({ cluster }: RunContext): string[] {
  const { expoPush, solapi } = cluster.providers;
  return [
    ...expoPush.pushes.values().map(({ to, data }) => `push ${to} ${data.type} ${data.refId}`),
    ...solapi.messages
      .values()
      .map(({ to, kakaoOptions }) =>
        kakaoOptions ? `messenger ${to} ${kakaoOptions.templateId}` : `sms ${to}`,
      ),
  ];
}

function isSettled({ state, reason }: Message): boolean {
  if (state === 'skipped') return reason === 'obsolete' || reason === 'unlinked';
  return state === 'sent' || (state === 'failed' && reason !== null);
}

export async function checkMessages(context: RunContext): Promise<CheckResult> {
  const messages = await listMessages(context);
  const storedKeys = new Set(messages.map((row) => `${row.type} ${row.refId} ${row.loginId}`));
  const dueKeys = await listDueMessageKeys(context);
  const sends = messages.flatMap(listSends);
  const successfulSends = sends.filter(
    ({ status }) => status === 'delivered' || status === 'accepted',
  );
  const sendCounts = countKeys(sends.map((send) => send.key));
  const receivedCounts = countKeys(listReceivedKeys(context));
  const repeatCounts = receivedCounts
    .entries()
    .map(([key, count]) => Math.max(count - (sendCounts.get(key) ?? 0), 0));

  return {
    violations: [
      ...dueKeys.filter((key) => !storedKeys.has(key)).map((key) => `${key} was never enqueued`),
      ...messages
        .filter((message) => !isSettled(message))
        .map(({ id, type, state, reason }) => `Message ${id} (${type}) is ${state}: ${reason}`),
      ...countKeys(successfulSends.map((send) => send.key))
        .entries()
        .filter(([key, count]) => (receivedCounts.get(key) ?? 0) < count)
        .map(
          ([key, count]) =>
            `${key}: ${count} recorded as sent, ${receivedCounts.get(key) ?? 0} received`,
        ),
    ],
    figures: {
      ...Object.fromEntries(countKeys(messages.map(({ state }) => `messages ${state}`).sort())),
      'due messages derived from their causes': dueKeys.length,
      'sends that the providers received': sumValues(receivedCounts.values()),
      'repeats among them': sumValues(repeatCounts),
    },
  };
}
