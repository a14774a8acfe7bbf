import { expect } from 'vitest';
import {
  createHousehold,
  createLink,
  createOfficeClient,
  createUser,
} from '../../support/factories.ts';
import { test } from '../../support/server-test.ts';

async function reportStranger(server) {
  const { api, params, contract } = await createHousehold(server);
  const stranger = await createUser(server, { name: '김영희' });
  await createLink(server, stranger, contract);
  const { items } = await api('GET /customers/:no/members', { params });
  await api('POST /customers/:no/members/:id/report', {
    params: { ...params, id: items.find((member) => !member.isSelf).id },
  });
  const office = await createOfficeClient(server, 'billing');
  const [report] = (await office('GET /office/link-reports', { query: {} })).items;
  const decideReport = (state, version) =>
    office('PATCH /office/link-reports/:id', {
      params: { id: report.id },
      body: { state, version },
    });
  const linkAgain = () =>
    stranger.api('POST /links', {
      body: { customerNo: contract.customerNo, payerName: contract.payerName },
    });
  return { params, stranger, decideReport, linkAgain };
}

test('a reported user is not told of the report', async ({ server }) => {
  const { params, stranger } = await reportStranger(server);

  const { items } = await stranger.api('GET /customers/:no/members', { params });

  expect(items.map((member) => member.isReported)).toEqual([false, false]);
});

test('a removed stranger cannot link again', async ({ server }) => {
  const { decideReport, linkAgain } = await reportStranger(server);

  await decideReport('removed', 1);

  await expect(linkAgain()).rejects.toMatchObject({ code: 'linkBlocked' });
});

test('dismissing the report lifts the block', async ({ server }) => {
  const { params, decideReport, linkAgain } = await reportStranger(server);
  await decideReport('removed', 1);

  await decideReport('dismissed', 2);

  await expect(linkAgain()).resolves.toMatchObject({ customerNo: params.no });
});

test('the second of two decisions on one report is refused', async ({ server }) => {
  const { decideReport } = await reportStranger(server);
  await decideReport('removed', 1);

  await expect(decideReport('dismissed', 1)).rejects.toMatchObject({ code: 'versionConflict' });
});

test.for([
  ['dismissed', '2030-06-16', 1],
  ['dismissed', '2030-07-01', 0],
  ['removed', '2030-07-01', 1],
] as const)(
  'only a dismissed report is deleted, three years after the decision (%s, on %s)',
  async ([state, date, expectedCount], { server }) => {
    const { decideReport } = await reportStranger(server);
    server.setSeoulTime('2027-06-16T10:00');
    await decideReport(state, 1);

    server.setSeoulTime(`${date}T10:00`);
    await server.runDueWork();

    const office = await createOfficeClient(server, 'billing');
    const { items } = await office('GET /office/link-reports', { query: { state } });
    expect(items).toHaveLength(expectedCount);
  },
);

test('the list of reports with no state filter includes decided ones', async ({ server }) => {
  const { decideReport } = await reportStranger(server);
  await decideReport('dismissed', 1);
  const office = await createOfficeClient(server, 'billing');

  const { items } = await office('GET /office/link-reports', { query: {} });

  expect(items).toMatchObject([{ state: 'dismissed' }]);
});
