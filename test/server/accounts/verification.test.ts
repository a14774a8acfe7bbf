import { expect } from 'vitest';
import { confirmCode, requestCode } from '../../support/accounts.ts';
import { advanceClock } from '../../support/payments.ts';
import { test } from '../../support/server-test.ts';

const getIncorrectCode = (code: string) => (code === '000000' ? '000001' : '000000');

test('the text ends with the autofill lines for Android and for the domain', async ({ server }) => {
  server.services.settings.codeAutofill = {
    androidAppHash: 'AbCdEfGhIjK',
    domain: 'gas.example.kr',
  };

  const { code } = await requestCode(server, 'signUp');

  expect(server.inbox).toMatchObject([
    {
      channel: 'sms',
      text: `[온누리도시가스] 인증번호 ${code}\nAbCdEfGhIjK\n@gas.example.kr #${code}`,
    },
  ]);
});

test('a code is not stored in clear', async ({ server }) => {
  const { code } = await requestCode(server, 'signUp');

  const { codeEncrypted } = await server.db
    .selectFrom('phoneVerifications')
    .selectAll()
    .executeTakeFirstOrThrow();
  const messages = await server.db.selectFrom('messages').selectAll().execute();
  expect(codeEncrypted?.includes(code)).toBe(false);
  expect(JSON.stringify(messages)).not.toMatch(new RegExp(`\\b${code}\\b`));
});

test('a code works once, even when confirmed twice at the same time', async ({ server }) => {
  const verification = await requestCode(server, 'signUp');

  const results = await Promise.allSettled([
    confirmCode(server, verification),
    confirmCode(server, verification),
  ]);

  expect(results.filter((result) => result.status === 'fulfilled')).toHaveLength(1);
});

test('a code expires after three minutes', async ({ server }) => {
  const verification = await requestCode(server, 'signUp');

  advanceClock(server, 3);

  await expect(confirmCode(server, verification)).rejects.toMatchObject({ code: 'codeExpired' });
});

test('an incorrect code reports the remaining attempts', async ({ server }) => {
  const { id, code } = await requestCode(server, 'signUp');

  await expect(confirmCode(server, { id, code: getIncorrectCode(code) })).rejects.toMatchObject({
    code: 'codeIncorrect',
    values: { remainingAttempts: 4 },
  });
});

test('five incorrect attempts invalidate a code', async ({ server }) => {
  const { id, code } = await requestCode(server, 'signUp');

  await Promise.allSettled(
    Array.from({ length: 5 }, () => confirmCode(server, { id, code: getIncorrectCode(code) })),
  );

  await expect(confirmCode(server, { id, code })).rejects.toMatchObject({ code: 'codeExpired' });
});

test('a code cannot be resent within 60 seconds', async ({ server }) => {
  server.standIns.clock.freezeTime(new Date('2026-06-16T10:00:00+09:00'));
  await requestCode(server, 'signUp');

  server.standIns.clock.freezeTime(new Date('2026-06-16T10:00:59+09:00'));

  await expect(requestCode(server, 'signUp')).rejects.toMatchObject({
    code: 'rateLimited',
    values: { retryAfterSeconds: 1 },
  });
});

test('a new code invalidates the previous one', async ({ server }) => {
  const firstVerification = await requestCode(server, 'signUp');
  advanceClock(server, 1);

  await requestCode(server, 'signUp');

  await expect(confirmCode(server, firstVerification)).rejects.toMatchObject({
    code: 'codeExpired',
  });
});

test('a phone gets ten codes a day', async ({ server }) => {
  for (let codeCount = 0; codeCount < 10; codeCount++) {
    await requestCode(server, 'signUp');
    advanceClock(server, 1);
  }

  await expect(requestCode(server, 'recovery')).rejects.toMatchObject({ code: 'rateLimited' });
});

test('the daily budget covers all phones together', async ({ server }) => {
  server.services.settings.limits.codesPerDay = 1;
  await requestCode(server, 'signUp', '01000000001');

  await expect(requestCode(server, 'signUp', '01000000002')).rejects.toMatchObject({
    code: 'rateLimited',
  });
});

test('a code goes to Korean mobile numbers only', async ({ server }) => {
  for (const phone of ['062-000-0100', '+1 202 555 0100']) {
    await expect(requestCode(server, 'signUp', phone)).rejects.toMatchObject({
      code: 'mobilePhoneInvalid',
    });
  }
});
