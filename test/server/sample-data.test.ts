import { expect } from 'vitest';
import { SAMPLE_PASSWORD } from '../../dev/sample-data/households.ts';
import { loadSampleData } from '../../dev/sample-data/load.ts';
import { createOfficeClient } from '../support/factories.ts';
import { listOpenIncidents } from '../support/payments.ts';
import { test } from '../support/server-test.ts';

const expectedPriorities = {
  overdue: 'overdueBill',
  reading: 'readingOpen',
  visit: 'visitSoon',
  duesoon: 'billDueSoon',
  request: 'requestUpdate',
  family: 'currentBill',
};

test.for(['2026-09-28', '2027-01-01', '2027-02-28', '2027-03-01', '2027-03-31', '2028-02-29'])(
  'the sample data of %s shows each Home priority',
  async (date, { server }) => {
    server.setSeoulTime(`${date}T00:10`);
    await loadSampleData(server);

    const priorities = {};
    for (const loginId of Object.keys(expectedPriorities)) {
      const { token } = await server.api('POST /auth/login', {
        body: { loginId, password: SAMPLE_PASSWORD },
      });
      const api = server.createClient(token);
      const [{ customerNo }] = (await api('GET /links')).items;
      priorities[loginId] = (
        await api('GET /customers/:no/home', { params: { no: customerNo } })
      ).priority.kind;
    }

    expect(priorities).toEqual(expectedPriorities);
  },
);

test('the sample data leaves no setup step to do', async ({ server }) => {
  await loadSampleData(server);
  const office = await createOfficeClient(server, 'admin');

  const { setupSteps } = await office('GET /office/overview');

  expect(setupSteps.filter((step) => !step.isDone)).toEqual([]);
});

test('the reconciliation reports none of the sample payments', async ({ server }) => {
  await loadSampleData(server);

  await server.runDueWork();

  expect(await listOpenIncidents(server)).toEqual([]);
});
