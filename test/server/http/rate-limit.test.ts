import { expect } from 'vitest';
import { getClientNetwork } from '../../../apps/server/src/http/client-network.ts';
import { createUser } from '../../support/factories.ts';
import { SMELL_REPORT } from '../../support/reports.ts';
import { test } from '../../support/server-test.ts';

test('a burst of correct sign-ins does not lock the account', async ({ server }) => {
  const { loginId, password } = await createUser(server);
  const signIn = () => server.api('POST /auth/login', { body: { loginId, password } });

  await Promise.allSettled(Array.from({ length: 60 }, signIn));

  await expect(signIn()).resolves.toHaveProperty('token');
});

test("one caller's refused reports do not block a neighbour on the same address", async ({
  server,
}) => {
  for (let count = 0; count < 25; count++) {
    await Promise.allSettled([server.api('POST /reports', { body: SMELL_REPORT })]);
  }

  const report = server.api('POST /reports', {
    body: { ...SMELL_REPORT, contactPhone: '01000005678' },
  });

  await expect(report).resolves.toMatchObject({ state: 'received' });
});

test.for([
  ['192.0.2.7', '192.0.2.7'],
  ['::ffff:192.0.2.7', '192.0.2.7'],
  ['2001:db8:1:2:aaaa:bbbb:cccc:dddd', '2001:db8:1:2::'],
])('the address %s is limited as %s', ([ip, expected]) => {
  expect(getClientNetwork(ip)).toBe(expected);
});
