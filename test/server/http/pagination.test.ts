import { expect } from 'vitest';
import { fetchPage } from '../../../apps/server/src/http/pagination.ts';
import { createBill, createContract } from '../../support/factories.ts';
import { test } from '../../support/server-test.ts';

const order = { columns: ['bills.issuedAt', 'bills.id'], direction: 'desc' };

test('pages cover each row once when sort values tie', async ({ server }) => {
  const contract = await createContract(server);
  for (const id of ['a', 'b', 'c']) await createBill(server, contract, { id });
  const query = server.db.selectFrom('bills').select('id');

  const firstPage = await fetchPage(query, order, { limit: 2 });
  const lastPage = await fetchPage(query, order, { limit: 2, cursor: firstPage.next });

  expect([...firstPage.items, ...lastPage.items].map((bill) => bill.id)).toEqual(['c', 'b', 'a']);
  expect(lastPage.next).toBeUndefined();
});

test.for(['not JSON', '["a"]', '["not a timestamp","a"]'])(
  'the cursor %s is refused',
  async (text, { server }) => {
    const cursor = Buffer.from(text).toString('base64url');

    const page = fetchPage(server.db.selectFrom('bills').select('id'), order, { limit: 2, cursor });

    await expect(page).rejects.toMatchObject({
      problem: { code: 'invalidValue', field: 'cursor' },
    });
  },
);
