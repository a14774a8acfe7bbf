import { expect } from 'vitest';
import { startWorker } from '../../../apps/server/src/worker.ts';
import { createHousehold, createUser } from '../../support/factories.ts';
import { test } from '../../support/server-test.ts';

test('a running worker sends a message', async ({ server }) => {
  const { contract, user } = await createHousehold(server);
  const worker = await startWorker(server.services);
  const member = await createUser(server);
  await member.api('POST /links', {
    body: { customerNo: contract.customerNo, payerName: contract.payerName },
  });

  await expect.poll(() => server.inbox, { timeout: 30_000 }).toMatchObject([{ to: user.phone }]);
  await worker.stop();
});
