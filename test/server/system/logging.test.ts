import { sql } from 'kysely';
import { expect } from 'vitest';
import { createLogger } from '../../../apps/server/src/logging.ts';
import { createServer } from '../../../apps/server/src/server.ts';
import { test } from '../../support/server-test.ts';

function captureLog() {
  const lines: string[] = [];
  return { lines, log: createLogger('info', { write: (line) => lines.push(line) }) };
}

test('a request logs one line with its ID and route, and nothing that the client sent', async ({
  server,
}) => {
  const { lines, log } = captureLog();
  const app = await createServer({ ...server.services, log });

  const response = await app.inject({
    url: '/customers/0012345678/bills?phone=01012345678',
    headers: { authorization: 'Bearer secret-token' },
  });

  expect(lines.map((line) => JSON.parse(line))).toMatchObject([
    { reqId: response.headers['x-request-id'], route: '/customers/:no/bills', status: 401 },
  ]);
  expect(lines.join()).not.toMatch(/0012345678|01012345678|secret-token/);
});

test("a constraint violation is logged without PostgreSQL's copy of the row", async ({
  server,
}) => {
  const { lines, log } = captureLog();

  await sql`insert into holidays values (null, 'secret-value')`
    .execute(server.db)
    .catch((error: unknown) => log.error({ err: error }, 'Failed'));

  expect(lines.join()).toContain('violates not-null constraint');
  expect(lines.join()).not.toContain('secret-value');
});

test('a data exception is logged without its input', async ({ server }) => {
  const { lines, log } = captureLog();

  await sql`select ${'secret-value'}::uuid`
    .execute(server.db)
    .catch((error: unknown) => log.error({ err: error }, 'Failed'));

  expect(lines.join()).toContain('invalid input syntax for type uuid: [redacted]');
  expect(lines.join()).not.toContain('secret-value');
});

test.for(['010-1234-5678', '11012345678901'])("%s is redacted from an error's cause", (number) => {
  const { lines, log } = captureLog();

  log.error({ err: new Error('Send failed', { cause: new Error(`Refused ${number}`) }) }, 'Failed');

  expect(lines.join()).toContain('Refused [redacted]');
  expect(lines.join()).not.toContain(number);
});
