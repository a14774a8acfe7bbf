import { mkdtempDisposable, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect } from 'vitest';
import { requestCode } from '../support/accounts.ts';
import { createHousehold } from '../support/factories.ts';
import { BILL_HEADER } from '../support/imports.ts';
import { runOffice } from '../support/office.ts';
import { listMessageRows } from '../support/reminders.ts';
import { test } from '../support/server-test.ts';
import type { TestServer } from '../support/test-server.ts';

async function moveClock(server: TestServer, date: string) {
  await server.app.inject({
    method: 'PUT',
    url: '/dev/clock',
    body: { now: `${date}T10:00:00+09:00` },
  });
}

test.for([2022, 2060])(
  'a bill imported on the command line gets each reminder on a clock set to %i',
  async (year, { server }) => {
    const { params } = await createHousehold(server);
    await using directory = await mkdtempDisposable(path.join(tmpdir(), 'city-gas-'));
    const filePath = path.join(directory.path, 'bills.csv');
    await writeFile(filePath, `${BILL_HEADER}\nb-1,${params.no},${year}-05,1,1000,${year}-06-22`);
    await moveClock(server, `${year}-06-01`);
    await runOffice(server.services.settings.databaseUrl, 'import', 'bills', filePath);

    for (const day of ['02', '20', '24']) await moveClock(server, `${year}-06-${day}`);

    expect(await listMessageRows(server)).toMatchObject([
      { type: 'billIssued', state: 'sent' },
      { type: 'billDueSoon', state: 'sent' },
      { type: 'billOverdue', state: 'sent' },
    ]);
  },
);

test('moving the clock back does not prolong a rate limit', async ({ server }) => {
  await requestCode(server, 'signUp');

  await moveClock(server, '2026-01-05');

  await expect(requestCode(server, 'signUp')).resolves.toHaveProperty('code');
});
