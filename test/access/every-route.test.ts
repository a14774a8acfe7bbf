import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { endpoints } from '@city-gas/contract/catalog';
import { type StaffRole, staffRoles } from '@city-gas/rules/staff';
import type { FastifyInstance } from 'fastify';
import { describe, expect } from 'vitest';
import { createServer } from '../../apps/server/src/server.ts';
import { buildCookieHeaders } from './callers.ts';
import type { Scenario } from './restorable-scenario.ts';
import { listSamples, type Sample, type SampleGroup } from './samples/list-samples.ts';
import { test } from './scenario-test.ts';
import { encodeSample, type RequestHeaders, sendRawRequest } from './send-request.ts';

const CUSTOMER_GROUPS: SampleGroup[] = ['account', 'number', 'item'];

/** Stated apart from the contract, so that widening a role's access takes a change in both. */
const SHARED_OFFICE_PATHS = /^(session|password|overview|customers|customers\/:no)$/;
const officePathsOfRole: Record<StaffRole, RegExp> = {
  safety: /^(safety-status|reports|on-call)/,
  dispatch: /^(visits|centres|holidays|contracts|regions|exports\/visits)/,
  billing:
    /^(auto-debits|link|payment-incidents|readings|requests|customers|collections|imports|exports\/(?!visits)|holidays|contracts|regions|tariffs)/,
  admin: /^/,
};

function isOpenToRole({ key }: Sample, role: StaffRole) {
  const path = key.replace(/^\w+ \/office\//, '');
  return SHARED_OFFICE_PATHS.test(path) || officePathsOfRole[role].test(path);
}

/** Sends one request, and undoes its changes. */
async function sendSample(scenario: Scenario, sample: Sample, caller: RequestHeaders) {
  const response = await sendRawRequest(scenario.server.url, encodeSample(sample, caller));
  const changedRows = sample.key.startsWith('GET ') ? [] : await scenario.listChangedRows();
  if (changedRows.length > 0) await scenario.restoreRows();
  const code = response.status >= 400 ? JSON.parse(response.text).code : undefined;
  return { text: response.text, code, changedRows };
}

async function expectRefusals(
  scenario: Scenario,
  samples: Sample[],
  caller: RequestHeaders,
  ...codes: string[]
) {
  for (const sample of samples) {
    const { code, changedRows } = await sendSample(scenario, sample, caller);
    expect.soft(code, sample.key).toBeOneOf(codes);
    expect.soft(changedRows, sample.key).toEqual([]);
  }
}

/** The requests may succeed, but must neither show nor change anything of the household. */
async function expectIsolation(scenario: Scenario, samples: Sample[], caller: RequestHeaders) {
  const privateValues = [...scenario.privateValues, `"contract_id":${scenario.ids.contractId},`];
  for (const sample of samples) {
    const { text, code, changedRows } = await sendSample(scenario, sample, caller);
    const touchedText = [text, ...changedRows].join('\n');
    const touchedValues = privateValues.filter((value) => touchedText.includes(value));
    expect.soft(touchedValues, sample.key).toEqual([]);
    expect.soft(code, sample.key).not.toBeOneOf(['unauthenticated', 'internalError']);
  }
}

describe('route coverage', () => {
  test('every route of the contract has exactly one sample request', ({ scenario }) => {
    const sampleKeys = listSamples(scenario.ids).map((sample) => sample.key);

    expect(sampleKeys.toSorted()).toEqual(Object.keys(endpoints).toSorted());
  });

  test('the server implements the routes of the contract and no others', async ({ scenario }) => {
    const routeKeys: string[] = [];
    const recordRoutes = (message: unknown) =>
      (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url }) => {
        // Fastify derives a HEAD route, with the same hooks, from each GET route.
        routeKeys.push(`${method === 'HEAD' ? 'GET' : String(method)} ${url}`);
      });

    subscribe('fastify.initialization', recordRoutes);
    const app = await createServer(scenario.server.services);
    unsubscribe('fastify.initialization', recordRoutes);
    await app.ready();
    await app.close();

    expect(new Set(routeKeys)).toEqual(new Set([...Object.keys(endpoints), 'GET /openapi.json']));
  });

  test('every sample request succeeds for its authorized caller', async ({ scenario }) => {
    for (const sample of listSamples(scenario.ids)) {
      const { code } = await sendSample(scenario, sample, scenario.getAuthorizedCaller(sample.key));
      expect.soft(code, sample.key).toBeUndefined();
    }
  });

  test("the owner's responses contain every value that counts as a leak", async ({ scenario }) => {
    const reads = listSamples(scenario.ids, CUSTOMER_GROUPS).filter(({ key }) =>
      key.startsWith('GET '),
    );

    const responses = await Array.fromAsync(reads, (sample) =>
      sendSample(scenario, sample, scenario.callers.owner),
    );

    const allText = responses.map((response) => response.text).join('\n');
    expect(scenario.privateValues.filter((value) => !allText.includes(value))).toEqual([]);
  });
});

describe('a signed-out caller', () => {
  test('is refused by every route that is not on the public list', async ({ scenario }) => {
    const samples = listSamples(scenario.ids, [...CUSTOMER_GROUPS, 'office']);

    await expectRefusals(scenario, samples, {}, 'unauthenticated');
  });

  test('reads nothing of a household from a public route', async ({ scenario }) => {
    for (const sample of listSamples(scenario.ids, ['public'])) {
      const { text } = await sendSample(scenario, sample, {});
      const leakedValues = scenario.privateValues.filter((value) => text.includes(value));
      expect.soft(leakedValues, sample.key).toEqual([]);
    }
  });
});

describe('a customer route', () => {
  test('refuses an expired token', async ({ scenario }) => {
    scenario.server.setSeoulTime('2099-06-01T10:00');
    const samples = listSamples(scenario.ids, CUSTOMER_GROUPS);

    await expectRefusals(scenario, samples, scenario.callers.owner, 'unauthenticated');
  });

  test.for(['session', 'apiKey'] as const)("refuses an admin's %s", async (kind, { scenario }) => {
    const samples = listSamples(scenario.ids, CUSTOMER_GROUPS);

    await expectRefusals(scenario, samples, scenario.callers.office.admin[kind], 'unauthenticated');
  });

  test('refuses a number to another customer', async ({ scenario }) => {
    const samples = listSamples(scenario.ids, ['number']);

    await expectRefusals(scenario, samples, scenario.callers.otherCustomer, 'notLinked');
  });

  test('refuses everything of a number to a member who has unlinked it', async ({ scenario }) => {
    const { member, params } = scenario.household;

    for (const sample of listSamples(scenario.ids, ['number', 'item'])) {
      await scenario.server.db
        .deleteFrom('links')
        .where('userId', '=', member.id)
        .where('customerNo', '=', params.no)
        .execute();
      const { code } = await sendSample(scenario, sample, scenario.callers.member);
      expect.soft(code, sample.key).toBeOneOf(['notLinked', 'notFound']);
    }
  });
});

describe.for([
  { caller: 'otherCustomer', time: '2026-06-16T10:10' },
  { caller: 'previousTenant', time: '2026-06-16T10:10' },
  { caller: 'nextTenant', time: '2026-06-16T10:10' },
  { caller: 'nextTenant', time: '2026-12-15T10:00' },
] as const)('$caller at $time', ({ caller, time }) => {
  test("is refused each of the household's items", async ({ scenario }) => {
    scenario.server.setSeoulTime(time);
    const samples = listSamples(scenario.ids, ['item']);

    await expectRefusals(
      scenario,
      samples,
      scenario.callers[caller],
      'notFound',
      'notLinked',
      'noPaymentsInYear',
    );
  });

  test("neither sees nor changes the household's data", async ({ scenario }) => {
    scenario.server.setSeoulTime(time);
    const samples = listSamples(scenario.ids, ['account', 'number']);

    await expectIsolation(scenario, samples, scenario.callers[caller]);
  });
});

describe('a household member', () => {
  test("shares every item except another's requests and control of their payment", async ({
    scenario,
  }) => {
    const refusals: Record<string, string | undefined> = {};
    for (const sample of listSamples(scenario.ids, ['item'])) {
      refusals[sample.key] = (await sendSample(scenario, sample, scenario.callers.member)).code;
    }

    expect(refusals).toEqual({
      'GET /requests/:id': 'notFound',
      'PUT /requests/:id/seen': 'notFound',
      'GET /requests/:id/attachments/:fileId': 'notFound',
      'POST /payments/:id/cancel': 'forbidden',
      'PUT /payments/:id/seen': 'forbidden',
      // The sample reports this member's own link.
      'POST /customers/:no/members/:id/report': 'notFound',
    });
  });

  test("sees nothing of another's account, requests or move in any response", async ({
    scenario,
  }) => {
    const { ids, household } = scenario;
    const { id, name, phone, loginId } = household.user;
    const personalValues = [
      id,
      name,
      String(phone),
      loginId,
      ids.requestId,
      ids.attachmentId,
      ids.secondCustomerNo,
    ];

    for (const sample of listSamples(ids, CUSTOMER_GROUPS)) {
      const { text } = await sendSample(scenario, sample, scenario.callers.member);
      const leakedValues = personalValues.filter((value) => text.includes(value));
      expect.soft(leakedValues, sample.key).toEqual([]);
    }
  });
});

describe('an office route', () => {
  test("refuses a customer's token", async ({ scenario }) => {
    const samples = listSamples(scenario.ids, ['office']);

    await expectRefusals(scenario, samples, scenario.callers.owner, 'unauthenticated');
  });

  test("refuses a customer's token in the session cookie", async ({ scenario }) => {
    const caller = buildCookieHeaders(scenario.household.user.token, scenario.server.url);

    await expectRefusals(
      scenario,
      listSamples(scenario.ids, ['office']),
      caller,
      'unauthenticated',
    );
  });

  test('refuses a write from another origin', async ({ scenario }) => {
    const writes = listSamples(scenario.ids, ['office']).filter(
      ({ key }) => !key.startsWith('GET '),
    );
    const caller = { ...scenario.callers.office.admin.session, origin: 'https://other.example' };

    await expectRefusals(scenario, writes, caller, 'forbidden');
  });

  test.for(staffRoles)(
    'admits the %s role to the reads of its own work',
    async (role, { scenario }) => {
      const reads = listSamples(scenario.ids, ['office']).filter(({ key }) =>
        key.startsWith('GET '),
      );

      for (const sample of reads.filter((read) => isOpenToRole(read, role))) {
        const { code } = await sendSample(scenario, sample, scenario.callers.office[role].apiKey);
        expect.soft(code, sample.key).toBeUndefined();
      }
    },
  );

  test.for(['billing', 'dispatch', 'safety'] as const)(
    "refuses the %s role another role's work",
    async (role, { scenario }) => {
      const samples = listSamples(scenario.ids, ['office']).filter(
        (sample) => !isOpenToRole(sample, role),
      );

      for (const caller of Object.values(scenario.callers.office[role])) {
        await expectRefusals(scenario, samples, caller, 'forbidden');
      }
    },
  );
});
