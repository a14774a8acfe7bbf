import type { ApiClient } from '@city-gas/contract/client';
import { addMinutes } from '@city-gas/rules/calendar';
import { postLedgerEntries } from '../../apps/server/src/features/ledger/post-entries.ts';
import {
  createBill,
  createHousehold,
  createLink,
  createOfficeClient,
  createUser,
} from './factories.ts';
import type { TestServer } from './test-server.ts';

/** Starts a card payment of the bills' full amounts. */
export function startPayment(api: ApiClient, bills: { id: string; amountKrw: number }[]) {
  const billIds = bills.map((bill) => bill.id);
  const amountKrw = bills.reduce((total, bill) => total + bill.amountKrw, 0);
  return api('POST /payments', { body: { billIds, method: 'card', issuer: 'shinhan', amountKrw } });
}

/** Creates a household with one unpaid bill of 38,120 won. */
export async function createBilledHousehold(server: TestServer) {
  const household = await createHousehold(server);
  const bill = await createBill(server, household.contract);
  const fetchBill = () => household.api('GET /bills/:id', { params: { id: bill.id } });
  return { ...household, bill, fetchBill };
}

export async function createPendingPayment(server: TestServer) {
  const household = await createBilledHousehold(server);
  const payment = await startPayment(household.api, [household.bill]);
  const params = { id: payment.id };
  return {
    ...household,
    payment,
    fetchPayment: () => household.api('GET /payments/:id', { params }),
    cancelPayment: () => household.api('POST /payments/:id/cancel', { params }),
    /** Unlike `fetchPayment`, this does not prompt the server to ask the gateway. */
    readStatus: async () => {
      const { items } = await household.api('GET /customers/:no/payments', {
        params: household.params,
        query: {},
      });
      return items.find((item) => item.id === payment.id)?.status;
    },
  };
}

export async function addHouseholdMember(
  server: TestServer,
  contract: { id: number; customerNo: string },
) {
  const member = await createUser(server, { name: '홍민수' });
  await createLink(server, member, contract);
  return member;
}

export async function decideAtGateway(
  server: TestServer,
  payment: { id: string },
  outcome: 'approve' | 'refuse',
  { callback = true } = {},
) {
  await server.app.inject({
    method: 'POST',
    url: `/dev/gateway/${payment.id}`,
    body: { outcome, callback },
  });
}

export function postBankReceipt(server: TestServer, bill: { id: string }, amountKrw: number) {
  const receivedAt = server.standIns.clock.now();
  return postLedgerEntries(server.db, [
    { billId: bill.id, kind: 'bankCounter', amountKrw, reference: 'R-1', receivedAt },
  ]);
}

export function advanceClock({ standIns: { clock } }: TestServer, minuteCount: number) {
  clock.setTime(addMinutes(clock.now(), minuteCount));
}

export function runWorkAfter(server: TestServer, minuteCount: number) {
  advanceClock(server, minuteCount);
  return server.runDueWork();
}

export async function listOpenIncidents(server: TestServer) {
  const office = await createOfficeClient(server, 'billing');
  const { items } = await office('GET /office/payment-incidents', { query: { state: 'open' } });
  return items;
}
