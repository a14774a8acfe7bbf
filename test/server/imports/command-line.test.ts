import { mkdtempDisposable, readFile, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, vi } from 'vitest';
import { createScratchDatabase, dropDatabase } from '../../../dev/postgres.ts';
import { createBill, createContract } from '../../support/factories.ts';
import { generateBillLines, getSamplePath, listStoredBills } from '../../support/imports.ts';
import { runOffice } from '../../support/office.ts';
import { test } from '../../support/server-test.ts';

const POLL_OPTIONS = { timeout: 45_000, interval: 200 };

test('the sample files load into an empty database', async () => {
  const { name, url } = await createScratchDatabase();
  onTestFinished(() => dropDatabase(name));

  await runOffice(url, 'import', 'contracts', getSamplePath('contracts.csv'));
  await runOffice(url, 'import', 'bills', getSamplePath('bills.csv'));
  const { stdout } = await runOffice(url, 'import', 'receipts', getSamplePath('receipts.csv'));

  expect(stdout).toBe('Rows: 5 (5 new, 0 changed, 0 unchanged)\nTotal: 50,190 won\nImported.\n');
});

test('a refused file exits with 1 and names row, column and cause', async ({ server }) => {
  const command = runOffice(
    server.services.settings.databaseUrl,
    'import',
    'bills',
    getSamplePath('bills.csv'),
  );

  await expect(command).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Row 2, column customerNo, .*\[customerUnknown\]/),
  });
});

test("a database failure exits with 3 and PostgreSQL's message", async ({ server }) => {
  const { pool, settings } = server.services;
  await pool.query('alter table contracts add constraint always_false check (false)');

  const command = runOffice(
    settings.databaseUrl,
    'import',
    'contracts',
    getSamplePath('contracts.csv'),
  );

  await expect(command).rejects.toMatchObject({
    code: 3,
    stderr: 'new row for relation "contracts" violates check constraint "always_false"\n',
  });
});

test('a missing DATABASE_URL exits with 2', async () => {
  await expect(
    runOffice(undefined, 'import', 'bills', getSamplePath('bills.csv')),
  ).rejects.toMatchObject({
    code: 2,
    stderr: expect.stringContaining('Set DATABASE_URL'),
  });
});

test('an export is written in the format of its file name', async ({ server }) => {
  await using directory = await mkdtempDisposable(path.join(tmpdir(), 'city-gas-test-'));
  const filePath = path.join(directory.path, 'visits.csv');

  await runOffice(server.services.settings.databaseUrl, 'export', 'visits', filePath);

  expect(await readFile(filePath, 'utf8')).toMatch(/^\ufeffid,date,slot/);
});

test('an import that is killed after writing bills leaves none of them', async ({ server }) => {
  const contract = await createContract(server);
  const correctedBill = await createBill(server, contract, { id: 'g-0' });
  await using directory = await mkdtempDisposable(path.join(tmpdir(), 'city-gas-test-'));
  const filePath = path.join(directory.path, 'bills.csv');
  await writeFile(filePath, generateBillLines(contract.customerNo, 100).join('\n'));
  const getRun = () => server.db.selectFrom('imports').selectAll().executeTakeFirst();

  await server.db.transaction().execute(async (transaction) => {
    // The import writes the new bills, and then waits for this lock to correct the stored one.
    await transaction.selectFrom('bills').select('id').forUpdate().execute();
    const command = runOffice(server.services.settings.databaseUrl, 'import', 'bills', filePath);
    await expect.poll(getRun, POLL_OPTIONS).toMatchObject({ progressPercent: 100 });
    command.child.kill('SIGKILL');
    await expect(command).rejects.toMatchObject({ signal: 'SIGKILL' });
  });

  await expect
    .poll(() => server.runDueWork().then(getRun), POLL_OPTIONS)
    .toMatchObject({ state: 'failed' });
  expect(await listStoredBills(server)).toEqual([correctedBill]);
});

test('a relative path is resolved from the directory in which npm was run', async ({ server }) => {
  vi.stubEnv('INIT_CWD', getSamplePath('.'));
  onTestFinished(() => void vi.unstubAllEnvs());

  const { stdout } = await runOffice(
    server.services.settings.databaseUrl,
    'import',
    'contracts',
    'contracts.csv',
  );

  expect(stdout).toContain('Imported.');
});
