import { expect } from 'vitest';
import { createContract, createUser } from '../../support/factories.ts';
import { test } from '../../support/server-test.ts';

test('a retry with the same key replays the first response', async ({ server }) => {
  const { customerNo, payerName } = await createContract(server);
  const { api } = await createUser(server);
  const request = { body: { customerNo, payerName }, idempotencyKey: 'key-1' };

  const firstResponse = await api('POST /links', request);

  expect(await api('POST /links', request)).toEqual(firstResponse);
});

test('a key that is reused with another body is refused', async ({ server }) => {
  const { customerNo, payerName } = await createContract(server);
  const { api } = await createUser(server);
  await api('POST /links', { body: { customerNo, payerName }, idempotencyKey: 'key-1' });

  const reuse = api('POST /links', {
    body: { customerNo, payerName: '김철수' },
    idempotencyKey: 'key-1',
  });

  await expect(reuse).rejects.toMatchObject({ status: 422, code: 'idempotencyKeyReused' });
});

test('a key is scoped to its caller', async ({ server }) => {
  const { customerNo, payerName } = await createContract(server);
  const request = { body: { customerNo, payerName }, idempotencyKey: 'key-1' };
  const firstUser = await createUser(server);
  const secondUser = await createUser(server);

  await firstUser.api('POST /links', request);
  await secondUser.api('POST /links', request);

  expect((await secondUser.api('GET /links')).items).toHaveLength(1);
});

test('concurrent duplicates are replayed or told that the first is running', async ({ server }) => {
  const { customerNo, payerName } = await createContract(server);
  const { api } = await createUser(server);
  const sendRequest = () =>
    api('POST /links', { body: { customerNo, payerName }, idempotencyKey: 'key-1' }).then(
      () => 'linked',
      (error) => error.code,
    );

  const outcomes = new Set(await Promise.all(Array.from({ length: 5 }, sendRequest)));

  outcomes.delete('requestInProgress');
  expect([...outcomes]).toEqual(['linked']);
});
