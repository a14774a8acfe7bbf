import { expect } from 'vitest';
import { createContract } from '../../support/factories.ts';
import {
  CONTRACT_HEADER,
  importFile,
  listStoredContracts,
  previewErrors,
} from '../../support/imports.ts';
import { test } from '../../support/server-test.ts';
import { TODAY } from '../../support/test-server.ts';

const customerNo = '0012345678';
const LEAVER = `${customerNo},홍길동,온누리로 12,gwangju,2020-01-01`;
const NEWCOMER = `${customerNo},이준,온누리로 12,gwangju,2026-05-14`;

test('a handover on one day is accepted with the newcomer listed first', async ({ server }) => {
  await createContract(server, { customerNo });

  await importFile(server, 'contracts', [
    `${CONTRACT_HEADER},endsOn`,
    `${NEWCOMER},`,
    `${LEAVER},2026-05-14`,
  ]);

  expect(await listStoredContracts(server)).toMatchObject([
    { payerName: '홍길동', endsOn: '2026-05-14' },
    { payerName: '이준', endsOn: null },
  ]);
});

test('a newcomer is refused while the previous contract is open', async ({ server }) => {
  await createContract(server, { customerNo });

  expect(await previewErrors(server, 'contracts', [CONTRACT_HEADER, NEWCOMER])).toEqual([
    {
      rowNo: 2,
      column: 'startsOn',
      cause: 'contractOverlaps',
      values: { earlierStartsOn: '2020-01-01', laterStartsOn: '2026-05-14' },
    },
  ]);
});

test('a contract cannot be reopened over its successor', async ({ server }) => {
  await createContract(server, { customerNo, endsOn: '2026-05-13' });
  await createContract(server, { customerNo, startsOn: '2026-05-14' });

  expect(
    await previewErrors(server, 'contracts', [`${CONTRACT_HEADER},endsOn`, `${LEAVER},`]),
  ).toMatchObject([{ rowNo: 2, column: 'endsOn', cause: 'contractOverlaps' }]);
});

test('an absent column keeps its stored value', async ({ server }) => {
  const kept = { meterNo: 'M-1', readingStartDay: 10, readingEndDay: 15, endsOn: '2026-12-31' };
  await createContract(server, { customerNo, ...kept });

  await importFile(server, 'contracts', [CONTRACT_HEADER, LEAVER]);

  expect(await listStoredContracts(server)).toMatchObject([{ address: '온누리로 12', ...kept }]);
});

test('an empty cell clears its stored value', async ({ server }) => {
  await createContract(server, { customerNo, inspectionDueOn: '2026-09-01' });

  await importFile(server, 'contracts', [`${CONTRACT_HEADER},inspectionDueOn`, `${LEAVER},`]);

  expect(await listStoredContracts(server)).toMatchObject([{ inspectionDueOn: null }]);
});

test("a new meter does not inherit the old meter's start reading", async ({ server }) => {
  await createContract(server, { customerNo, meterNo: 'M-1', meterStartReading: 2775 });

  await importFile(server, 'contracts', [`${CONTRACT_HEADER},meterNo`, `${LEAVER},M-2`]);

  expect(await listStoredContracts(server)).toMatchObject([
    { meterStartReading: 0, meterStartsOn: TODAY },
  ]);
});

test.for([
  { columns: 'endsOn', cells: '2019-12-31', cause: 'endsBeforeStart' },
  { columns: 'readingStartDay', cells: '10', cause: 'required' },
  { columns: 'readingStartDay,readingEndDay', cells: '30,29', cause: 'readingScheduleInvalid' },
])('$columns of $cells is refused as $cause', async ({ columns, cells, cause }, { server }) => {
  const errors = await previewErrors(server, 'contracts', [
    `${CONTRACT_HEADER},${columns}`,
    `${LEAVER},${cells}`,
  ]);

  expect(errors).toMatchObject([{ rowNo: 2, cause }]);
});

test('the audit log shows whose contracts a file changed', async ({ server }) => {
  await importFile(server, 'contracts', [CONTRACT_HEADER, LEAVER]);

  const entries = await server.db
    .selectFrom('auditLog')
    .select(['actorName', 'customerNos'])
    .execute();
  expect(entries).toContainEqual({ actorName: 'billing key', customerNos: [customerNo] });
});
