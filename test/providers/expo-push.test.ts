import { afterEach, beforeEach, expect, test } from 'vitest';
import { createExpoPushSender } from '../../apps/server/providers/expo-push.ts';
import { startExpoPushSimulator } from './simulators/expo-push.ts';
import { LONG_TIMEOUT_MS, SHORT_TIMEOUT_MS } from './timeouts.ts';

let expo: Awaited<ReturnType<typeof startExpoPushSimulator>>;

beforeEach(async () => {
  expo = await startExpoPushSimulator();
});
afterEach(() => expo.stop());

function createSender(timeoutMs = LONG_TIMEOUT_MS) {
  return createExpoPushSender({
    baseUrl: expo.url,
    timeoutMs,
    messagesPerSecond: Infinity,
    ...expo.credentials,
  });
}

const getToken = (index: number) => `ExponentPushToken[${index}]`;

function buildPushes(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    to: getToken(index),
    title: '5월 청구서',
    body: '38,120원',
    data: { type: 'payment', refId: 'b-2605' },
  }));
}

test('more messages than one request allows get their tickets in order', async () => {
  const pushes = buildPushes(250);

  const results = await createSender().sendMessages(pushes);

  const acceptedPushes = results.map(
    (result) => result.status === 'accepted' && expo.pushes.get(result.providerId),
  );
  expect(acceptedPushes).toMatchObject(pushes);
});

test.for([
  ['DeviceNotRegistered', 'invalidToken'],
  ['MessageRateExceeded', 'retryable'],
  ['InvalidCredentials', 'failed'],
] as const)('a %s ticket makes only its own message %s', async ([error, expected]) => {
  expo.ticketErrors.set(getToken(1), error);

  const results = await createSender().sendMessages(buildPushes(3));

  expect(results.map((result) => result.status)).toEqual(['accepted', expected, 'accepted']);
});

test('a rate limit after the first batch makes only the unsent messages retryable', async () => {
  expo.queueFaults(undefined, { status: 429, body: { errors: [{ code: 'TOO_MANY_REQUESTS' }] } });

  const results = await createSender().sendMessages(buildPushes(250));

  const expected = [...Array(100).fill('accepted'), ...Array(150).fill('retryable')];
  expect(results.map((result) => result.status)).toEqual(expected);
});

test('an outage before anything is accepted rejects', async () => {
  expo.queueFaults('unavailable');

  await expect(createSender().sendMessages(buildPushes(1))).rejects.toThrow('HTTP 503');
});

test('too few tickets are an error, since they cannot be matched to tokens', async () => {
  expo.queueFaults({ status: 200, body: { data: [{ status: 'ok', id: 'only' }] } });

  await expect(createSender().sendMessages(buildPushes(2))).rejects.toThrow('1 tickets for 2');
});

test('a silent service times out', async () => {
  expo.queueFaults('hang');

  await expect(createSender(SHORT_TIMEOUT_MS).sendMessages(buildPushes(1))).rejects.toThrow(
    'timeout',
  );
});

test.for([
  ['DeviceNotRegistered', [{ status: 'invalidToken' }]],
  ['MessageTooBig', [{ status: 'failed', reason: 'MessageTooBig' }]],
  [null, []],
] as const)('the receipt error %s gives the outcomes %j', async ([error, expected]) => {
  expo.receiptErrors.set(getToken(0), error);
  await createSender().sendMessages(buildPushes(1));

  const outcomes = await createSender().getOutcomes([...expo.pushes.keys()]);

  expect([...outcomes.values()]).toEqual(expected);
});

test('more receipts than one request allows are all fetched', async () => {
  await createSender().sendMessages(buildPushes(1001));

  const outcomes = await createSender().getOutcomes([...expo.pushes.keys()]);

  expect([...outcomes.values()]).toEqual(Array(1001).fill({ status: 'delivered' }));
});
