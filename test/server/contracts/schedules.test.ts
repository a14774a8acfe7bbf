import { expect } from 'vitest';
import { createContract, createOfficeClient } from '../../support/factories.ts';
import { listStoredContracts } from '../../support/imports.ts';
import { test } from '../../support/server-test.ts';

test('contracts are found by the start of their number', async ({ server }) => {
  await createContract(server, { customerNo: '0012345678' });
  await createContract(server, { customerNo: '0099999999' });
  const office = await createOfficeClient(server, 'billing');

  const { items } = await office('GET /office/contracts', {
    query: { customerNoPrefix: '00-123' },
  });

  expect(items).toMatchObject([{ customerNo: '0012345678' }]);
});

test('setting an inspection date keeps the reading window', async ({ server }) => {
  const { id } = await createContract(server, { readingStartDay: 10, readingEndDay: 15 });
  const office = await createOfficeClient(server, 'dispatch');

  const contract = await office('PATCH /office/contracts/:id', {
    params: { id: String(id) },
    body: { inspectionDueOn: '2026-09-01' },
  });

  expect(contract).toMatchObject({ inspectionDueOn: '2026-09-01', readingStartDay: 10 });
});

test("an area's schedule reaches only its matching, current contracts", async ({ server }) => {
  await createContract(server);
  await createContract(server, { address: '북구 온누리로 1' });
  await createContract(server, { region: 'naju' });
  await createContract(server, { endsOn: '2026-01-31' });
  const office = await createOfficeClient(server, 'billing');

  await office('PATCH /office/regions/:region/contracts', {
    params: { region: 'gwangju' },
    body: { addressContains: '서구', readingSchedule: { startDay: 25, endDay: 3 } },
  });

  const contracts = await listStoredContracts(server);
  expect(contracts.map((contract) => contract.readingStartDay)).toEqual([25, null, null, null]);
});

test('a reading window that could overlap the next one is refused', async ({ server }) => {
  const office = await createOfficeClient(server, 'billing');

  const request = office('PATCH /office/regions/:region/contracts', {
    params: { region: 'gwangju' },
    body: { readingSchedule: { startDay: 30, endDay: 28 } },
  });

  await expect(request).rejects.toMatchObject({ code: 'readingScheduleInvalid' });
});
