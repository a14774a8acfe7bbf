import type {
  MessengerMessage,
  MessengerSender,
  SendResult,
  SmsSender,
} from '../../src/ports/senders.ts';
import type { SolapiClient, SolapiMessage } from './client.ts';
import { restrictToEucKr } from './euc-kr.ts';

export interface KakaoChannel {
  channelId: string;
  /** Solapi's template IDs, keyed by message type and language, such as `billIssued.ko`. */
  templateIds: Record<string, string>;
}

const NO_TEMPLATE: SendResult = { status: 'failed', reason: 'No KakaoTalk template is registered' };

export function createSolapiSmsSender(client: SolapiClient): SmsSender {
  return {
    ...client,
    sendMessages: (messages) =>
      client.sendMessages(messages.map(({ to, text }) => ({ to, text: restrictToEucKr(text) }))),
  };
}

function buildAlimtalk(
  message: MessengerMessage,
  channel: KakaoChannel,
): SolapiMessage | undefined {
  const templateId = channel.templateIds[`${message.template}.${message.language}`];
  if (!templateId) return undefined;
  const variables = Object.fromEntries(
    Object.entries(message.variables).map(([name, value]) => [`#{${name}}`, value]),
  );
  // The outbox sends the fallback text itself. Solapi's own fallback would make it two.
  const kakaoOptions = { pfId: channel.channelId, templateId, variables, disableSms: true };
  return { to: message.to, type: 'ATA', kakaoOptions };
}

export function createSolapiMessengerSender(
  client: SolapiClient,
  channel: KakaoChannel,
): MessengerSender {
  return {
    ...client,
    async sendMessages(messages) {
      const alimtalks = messages.map((message) => buildAlimtalk(message, channel));
      const results = await client.sendMessages(alimtalks.filter((item) => item !== undefined));
      return alimtalks.map((alimtalk) => (alimtalk && results.shift()) ?? NO_TEMPLATE);
    },
  };
}
