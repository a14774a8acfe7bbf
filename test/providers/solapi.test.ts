import { afterEach, beforeEach, expect, test } from 'vitest';
import {
  createSolapiClient,
  type SolapiOptions,
} from '../../apps/server/providers/solapi/client.ts';
import {
  createSolapiMessengerSender,
  createSolapiSmsSender,
} from '../../apps/server/providers/solapi/senders.ts';
import type { MessengerMessage } from '../../apps/server/src/ports/senders.ts';
import { startSolapiSimulator } from './simulators/solapi.ts';
import { LONG_TIMEOUT_MS, SHORT_TIMEOUT_MS } from './timeouts.ts';

let solapi: Awaited<ReturnType<typeof startSolapiSimulator>>;

beforeEach(async () => {
  solapi = await startSolapiSimulator();
});
afterEach(() => solapi.stop());

function createSenders(overrides?: Partial<SolapiOptions>) {
  const client = createSolapiClient({
    baseUrl: solapi.url,
    timeoutMs: LONG_TIMEOUT_MS,
    requestsPerSecond: Infinity,
    ...solapi.credentials,
    ...overrides,
  });
  const channel = { channelId: 'KA01PF1', templateIds: { 'billIssued.ko': 'KA01TP1' } };
  return {
    sms: createSolapiSmsSender(client),
    messenger: createSolapiMessengerSender(client, channel),
  };
}

const buildTexts = (count: number) =>
  Array.from({ length: count }, (_, index) => ({ to: '01000000001', text: `문자 ${index}` }));

const alimtalk: MessengerMessage = {
  to: '01000000001',
  template: 'billIssued',
  language: 'ko',
  variables: { amount: '38,120원' },
  text: '청구 금액은 38,120원이에요.',
};

test('each text to one phone gets its own message ID, in order', async () => {
  const texts = buildTexts(3);

  const results = await createSenders().sms.sendMessages(texts);

  const acceptedTexts = results.map(
    (result) => result.status === 'accepted' && solapi.messages.get(result.providerId),
  );
  expect(acceptedTexts).toMatchObject(texts);
});

test.for([
  ['1061', 'failed'],
  ['1030', 'retryable'],
] as const)('intake status %s makes only its own text %s', async ([statusCode, expected]) => {
  solapi.statusCodes.getIntakeCode = ({ text }) => (text === '문자 0' ? statusCode : '2000');

  const results = await createSenders().sms.sendMessages(buildTexts(3));

  expect(results.map((result) => result.status)).toEqual([expected, 'accepted', 'accepted']);
});

test('an outage after the first batch makes only the unsent texts retryable', async () => {
  solapi.queueFaults(undefined, 'unavailable');

  const results = await createSenders().sms.sendMessages(buildTexts(501));

  expect(results.map((result) => result.status)).toEqual([
    ...Array(500).fill('accepted'),
    'retryable',
  ]);
});

test('the adapter does not resend after a lost response', async () => {
  solapi.queueFaults('dropResponse');

  await expect(createSenders().sms.sendMessages(buildTexts(1))).rejects.toThrow('fetch failed');
  expect(solapi.messages.size).toBe(1);
});

test("a wrong API secret rejects with Solapi's error code", async () => {
  const { sms } = createSenders({ apiSecret: 'wrong' });

  await expect(sms.sendMessages(buildTexts(1))).rejects.toThrow('403 (SignatureDoesNotMatch)');
});

test('a silent service times out', async () => {
  solapi.queueFaults('hang');
  const { sms } = createSenders({ timeoutMs: SHORT_TIMEOUT_MS });

  await expect(sms.sendMessages(buildTexts(1))).rejects.toThrow('timeout');
});

test.for([
  ['42.5㎥ · 38,120원\n“홍*동”', '42.5㎥ · 38,120원\n“홍*동”'],
  ['₩38,120', '￦38,120'],
  ['José, 9\u202fAM–noon', 'Jose, 9 AM-noon'],
  ['김똠 🔥', '김? ?'],
] as const)('%j is sent within EUC-KR as %j', async ([text, expected]) => {
  await createSenders().sms.sendMessages([{ to: '01000000001', text }]);

  expect([...solapi.messages.values()]).toMatchObject([{ text: expected }]);
});

test("a KakaoTalk message names its template and turns off Solapi's own fallback", async () => {
  await createSenders().messenger.sendMessages([alimtalk]);

  const variables = { '#{amount}': '38,120원' };
  expect([...solapi.messages.values()]).toMatchObject([
    {
      type: 'ATA',
      kakaoOptions: { pfId: 'KA01PF1', templateId: 'KA01TP1', variables, disableSms: true },
    },
  ]);
});

test('a KakaoTalk message with no registered template fails alone', async () => {
  const results = await createSenders().messenger.sendMessages([
    { ...alimtalk, language: 'en' },
    alimtalk,
  ]);

  expect(results.map((result) => result.status)).toEqual(['failed', 'accepted']);
});

test.for([
  ['4000', [{ status: 'delivered' }]],
  ['3104', [{ status: 'failed', reason: 'Solapi status 3104' }]],
  ['3000', []],
] as const)('delivery report %s gives the outcomes %j', async ([statusCode, expected]) => {
  const { messenger } = createSenders();
  solapi.statusCodes.getReportCode = () => statusCode;
  await messenger.sendMessages([alimtalk]);

  const outcomes = await messenger.getOutcomes([...solapi.messages.keys()]);

  expect([...outcomes.values()]).toEqual(expected);
});

test('delivery reports are read from every page', async () => {
  const { sms } = createSenders();
  await sms.sendMessages(buildTexts(250));

  const outcomes = await sms.getOutcomes([...solapi.messages.keys()]);

  expect(outcomes.size).toBe(250);
});
