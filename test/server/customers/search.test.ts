import { MAX_ADDRESS_CANDIDATES } from '@city-gas/rules/customers';
import { expect } from 'vitest';
import {
  createContract,
  createLink,
  createOfficeClient,
  createUser,
} from '../../support/factories.ts';
import { test } from '../../support/server-test.ts';

test.for([
  ['a whole number', '0012345678'],
  ['a number with hyphens', '001-234-5678'],
  ['the start of a number', '00123'],
  ['a name in another case and spacing', 'kim younghee'],
  ['the start of a name', 'KIM'],
  ["a linked user's phone", '010-0000-1234'],
  ['a phone in international format', '+82 10 0000 1234'],
] as const)('a customer is found by %s', async ([, q], { server }) => {
  const office = await createOfficeClient(server, 'safety');
  const contract = await createContract(server, {
    customerNo: '0012345678',
    payerName: 'Kim Young-Hee',
  });
  await createLink(server, await createUser(server, { phone: '01000001234' }), contract);
  await createContract(server);

  const { items } = await office('GET /office/customers', { query: { q } });

  expect(items).toMatchObject([{ customerNo: '0012345678' }]);
});

test('a part of the address narrows a common name', async ({ server }) => {
  const office = await createOfficeClient(server);
  await createContract(server, { address: '서구 온누리로 12' });
  const { customerNo } = await createContract(server, { address: '북구 햇살로 7' });

  const { items } = await office('GET /office/customers', {
    query: { q: '홍길동', address: '햇살로7' },
  });

  expect(items).toMatchObject([{ customerNo }]);
});

test('an address cannot narrow a term that has too many matches', async ({ server }) => {
  const office = await createOfficeClient(server);
  const contracts = Array.from({ length: MAX_ADDRESS_CANDIDATES + 1 }, (_, index) => ({
    customerNo: String(7_000_000_000 + index),
    payerName: '홍길동',
    region: 'gwangju' as const,
    address: '서구 온누리로 12',
    startsOn: '2026-01-01',
  }));
  await server.db.insertInto('contracts').values(contracts).execute();

  const search = office('GET /office/customers', { query: { q: '7000', address: '햇살로' } });

  await expect(search).rejects.toMatchObject({ code: 'searchTooBroad', field: 'q' });
});

test('pages list each customer of one name once', async ({ server }) => {
  const office = await createOfficeClient(server);
  const contracts = [
    await createContract(server),
    await createContract(server),
    await createContract(server),
  ];

  const firstPage = await office('GET /office/customers', { query: { q: '홍길', limit: 2 } });
  const lastPage = await office('GET /office/customers', {
    query: { q: '홍길', limit: 2, cursor: firstPage.next },
  });

  expect([...firstPage.items, ...lastPage.items]).toMatchObject(
    contracts.map(({ customerNo }) => ({ customerNo })),
  );
});

test('SQL wildcards in a name match nothing', async ({ server }) => {
  const office = await createOfficeClient(server);
  await createContract(server);

  expect(await office('GET /office/customers', { query: { q: '%_' } })).toEqual({ items: [] });
});

test.for(['김', '001', ' - '])('the term "%s" is too short', async (q, { server }) => {
  const office = await createOfficeClient(server);

  await expect(office('GET /office/customers', { query: { q } })).rejects.toMatchObject({
    code: 'searchTermTooShort',
  });
});
