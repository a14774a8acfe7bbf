import { channels } from '@city-gas/rules/outbox';
import type { CheckResult, RunContext } from '../context.ts';
import type { Journal } from '../journal.ts';
import { countKeys, sumValues } from './compare.ts';
import { deriveDueMessages, type DueMessage } from './due-messages.ts';

function listMessages({ cluster }: RunContext) {
  return cluster.db
    .selectFrom('messages')
    .leftJoin('users', 'users.id', 'messages.userId')
    .leftJoin('contracts', 'contracts.id', 'messages.contractId')
    .select(['messages.id', 'type', 'refId', 'state', 'reason', 'loginId', 'customerNo'])
    .select(['pushStatus as push', 'messengerStatus as messenger', 'smsStatus as sms'])
    .select((row) => row.fn.coalesce('messages.phone', 'users.phone').as('phone'))
    .execute();
}

type Message = Awaited<ReturnType<typeof listMessages>>[number];

function* findOmittedMessages(dueMessages: DueMessage[], messages: Message[]) {
  const formatKey = ({ type, refId, loginId }: DueMessage | Message) =>
    `${type} ${refId} ${loginId}`;
  const messagesByKey = Map.groupBy(messages, formatKey);
  for (const dueMessage of dueMessages) {
    const key = formatKey(dueMessage);
    const matches = messagesByKey.get(key);
    if (!matches) yield `${key} was never enqueued`;
    else if (!dueMessage.canBeObsolete && matches.some(({ reason }) => reason === 'obsolete')) {
      yield `${key} was skipped, but still applies`;
    }
  }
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

function isSuccessful({ status }: { status: string | null }): boolean {
  return status === 'delivered' || status === 'accepted';
}

function isSettled(message: Message, { removedLinkKeys }: Journal): boolean {
  const { state, reason, loginId, customerNo } = message;
  if (state === 'sent') return listSends(message).some(isSuccessful);
  if (state === 'failed') return reason !== null;
  if (state === 'pending') return false;
  if (reason === 'unlinked') return removedLinkKeys.has(`${loginId} ${customerNo}`);
  return reason === 'obsolete';
}

export async function checkMessages(context: RunContext): Promise<CheckResult> {
  const messages = await listMessages(context);
  const dueMessages = await Array.fromAsync(deriveDueMessages(context));
  const sends = messages.flatMap(listSends);
  const successfulSends = sends.filter(isSuccessful);
  const sendCounts = countKeys(sends.map((send) => send.key));
  const receivedCounts = countKeys(listReceivedKeys(context));
  const repeatCounts = receivedCounts
    .entries()
    .map(([key, count]) => Math.max(count - (sendCounts.get(key) ?? 0), 0));

  return {
    violations: [
      ...findOmittedMessages(dueMessages, messages),
      ...messages
        .filter((message) => !isSettled(message, context.journal))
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
      'due messages derived from their causes': dueMessages.length,
      'sends that the providers received': sumValues(receivedCounts.values()),
      'repeats among them': sumValues(repeatCounts),
    },
  };
}
