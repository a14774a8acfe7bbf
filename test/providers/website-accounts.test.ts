import { afterEach, beforeEach, expect, test } from 'vitest';
import {
  createWebsiteAuthService,
  type WebsiteOptions,
} from '../../apps/server/providers/website-accounts.ts';
import { startWebsiteSimulator } from './simulators/website.ts';
import { LONG_TIMEOUT_MS, SHORT_TIMEOUT_MS } from './timeouts.ts';

const account = { loginId: 'Gildong', password: 'secret', name: '홍길동', phone: '010-0000-0001' };

let website: Awaited<ReturnType<typeof startWebsiteSimulator>>;

beforeEach(async () => {
  website = await startWebsiteSimulator();
  website.addAccount(account);
});
afterEach(() => website.stop());

function verifyPassword(password: string, overrides?: Partial<WebsiteOptions>) {
  const options = { baseUrl: website.url, timeoutMs: LONG_TIMEOUT_MS, ...website.credentials };
  return createWebsiteAuthService({ ...options, ...overrides }).verifyCredentials(
    'gildong',
    password,
  );
}

test("correct credentials return the website's spelling of the ID and the phone as digits", async () => {
  expect(await verifyPassword('secret')).toEqual({
    status: 'accepted',
    account: { loginId: 'Gildong', name: '홍길동', phone: '01000000001' },
  });
});

test.for([null, '062-000-0001'])(
  'an account whose phone is %s has no mobile number',
  async (phone) => {
    website.addAccount({ ...account, phone });

    expect(await verifyPassword('secret')).toMatchObject({ account: { phone: null } });
  },
);

test('a wrong password is refused', async () => {
  expect(await verifyPassword('wrong')).toEqual({ status: 'refused' });
});

test('a wrong API key is an error, not a refusal', async () => {
  await expect(verifyPassword('secret', { apiKey: 'wrong' })).rejects.toThrow('HTTP 401');
});

test('an outage is an error, not a refusal', async () => {
  website.queueFaults('unavailable');

  await expect(verifyPassword('secret')).rejects.toThrow('HTTP 503');
});

test('a 200 response without an account signs nobody in', async () => {
  website.queueFaults({ status: 200, body: { success: false } });

  await expect(verifyPassword('wrong')).rejects.toThrow('loginId');
});

test('a silent website times out', async () => {
  website.queueFaults('hang');

  await expect(verifyPassword('secret', { timeoutMs: SHORT_TIMEOUT_MS })).rejects.toThrow(
    'timeout',
  );
});
