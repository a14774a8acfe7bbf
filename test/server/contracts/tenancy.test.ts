import { expect } from 'vitest';
import { endContract, openContract } from '../../../apps/server/src/features/contracts/tenancy.ts';
import { createContract } from '../../support/factories.ts';
import { listStoredContracts } from '../../support/imports.ts';
import { test } from '../../support/server-test.ts';

const customerNo = '0012345678';
const newcomer = {
  customerNo,
  payerName: '이준',
  address: '온누리로 12',
  region: 'gwangju',
  startsOn: '2026-06-16',
  meterStartReading: 1339,
} as const;

test('the database refuses overlapping contracts of one number', async ({ server }) => {
  await createContract(server, { customerNo, endsOn: '2026-06-17' });

  await expect(createContract(server, newcomer)).rejects.toThrow('contracts_do_not_overlap');
});

test("a newcomer inherits the home's meter and schedule on the day of the handover", async ({
  server,
}) => {
  const home = { meterNo: 'M-1', readingStartDay: 10, readingEndDay: 15 };
  await createContract(server, { customerNo, endsOn: '2026-06-16', ...home });

  await openContract(server.db, newcomer);

  expect(await listStoredContracts(server)).toMatchObject([{}, { ...newcomer, ...home }]);
});

test("a move-in does not end another payer's contract by default", async ({ server }) => {
  await createContract(server, { customerNo });

  await expect(openContract(server.db, newcomer)).rejects.toMatchObject({
    problem: { code: 'contractOverlaps' },
  });
});

test('a move-in is refused when a later contract exists', async ({ server }) => {
  await createContract(server, { customerNo, startsOn: '2026-07-01' });

  await expect(openContract(server.db, newcomer)).rejects.toMatchObject({
    problem: { code: 'contractOverlaps' },
  });
});

test('a move-in reuses the contract that the ERP has sent already', async ({ server }) => {
  const { id } = await createContract(server, newcomer);

  expect(await openContract(server.db, newcomer)).toEqual({ id, customerNo });
});

test('a contract cannot end before it starts', async ({ server }) => {
  const { id } = await createContract(server);

  await expect(endContract(server.db, id, '2019-12-31')).rejects.toMatchObject({
    problem: { code: 'contractEndsBeforeStart' },
  });
});
