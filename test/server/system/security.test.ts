import { expect } from 'vitest';
import { STAFF_SESSION_COOKIE } from '../../../apps/server/src/http/authenticate.ts';
import { createServer } from '../../../apps/server/src/server.ts';
import type { Settings } from '../../../apps/server/src/settings.ts';
import { createUser } from '../../support/factories.ts';
import { test } from '../../support/server-test.ts';
import { createStaffMember } from '../../support/staff.ts';
import type { TestServer } from '../../support/test-server.ts';

const MEBIBYTE = 1024 * 1024;

function createServerWith({ services }: TestServer, overrides: Partial<Settings>) {
  return createServer({ ...services, settings: { ...services.settings, ...overrides } });
}

test('a staff cookie cannot write without an Origin header', async ({ server }) => {
  const { sessionToken } = await createStaffMember(server, 'admin');

  const response = await fetch(`${server.url}/office/session`, {
    method: 'DELETE',
    headers: { cookie: `${STAFF_SESSION_COOKIE}=${sessionToken}` },
  });

  expect(response.status).toBe(403);
});

test('a JSON body over 64 KB is refused', async ({ server }) => {
  const body = { loginId: 'gildong', password: 'x'.repeat(64 * 1024) };

  await expect(server.api('POST /auth/login', { body })).rejects.toMatchObject({
    code: 'bodyTooLarge',
  });
});

test('an upload with no Content-Length is refused when it exceeds its limit', async ({
  server,
}) => {
  const { token } = await createUser(server);

  const response = await fetch(`${server.url}/files?name=photo.jpg`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/octet-stream' },
    body: ReadableStream.from([new Uint8Array(10 * MEBIBYTE + 1)]),
    duplex: 'half',
  });

  expect(await response.json()).toMatchObject({ code: 'bodyTooLarge' });
});

test.for([
  ['10.0.0.5', '198.51.100.7'],
  ['203.0.113.9', '203.0.113.9'],
])(
  'with X-Forwarded-For from %s, the client address is %s',
  async ([remoteAddress, expected], { server }) => {
    const app = await createServerWith(server, { trustedProxies: ['10.0.0.0/8'] });
    app.get('/client-address', (request) => request.ip);

    const response = await app.inject({
      url: '/client-address',
      remoteAddress,
      // The client wrote the first address, and the proxy appended the second.
      headers: { 'x-forwarded-for': '192.0.2.1, 198.51.100.7' },
    });

    expect(response.body).toBe(expected);
  },
);

test('API responses forbid sniffing, caching and plain HTTP', async ({ server }) => {
  const app = await createServerWith(server, { publicUrl: 'https://gas.example' });

  const { headers } = await app.inject('/app-config');

  expect(headers).toMatchObject({
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
    'strict-transport-security': 'max-age=31536000',
  });
});
