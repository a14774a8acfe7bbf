import { hashPassword } from '../../apps/server/src/features/accounts/passwords.ts';
import { createMandate } from '../support/auto-debit.ts';
import { createBill, createContract, createLink, createUser } from '../support/factories.ts';
import { uploadPhoto } from '../support/files.ts';
import { addHouseholdMember, decideAtGateway, startPayment } from '../support/payments.ts';
import { type Household, submitReading } from '../support/readings.ts';
import { claimRefund } from '../support/requests.ts';
import type { TestServer } from '../support/test-server.ts';
import { createVisit, moveInBooking } from '../support/visits.ts';

export const CONTRACT_ENDS_ON = '2026-12-01';

export async function seedHousehold(server: TestServer, password: string) {
  const user = await createUser(server, {
    source: 'app',
    name: '남궁하늘',
    passwordHash: await hashPassword(password),
  });
  const contract = await createContract(server, {
    payerName: '남궁바다',
    endsOn: CONTRACT_ENDS_ON,
    readingStartDay: 14,
    readingEndDay: 18,
  });
  const secondContract = await createContract(server, { payerName: contract.payerName });
  await createLink(server, user, contract);
  await createLink(server, user, secondContract);
  const member = await addHouseholdMember(server, contract);
  return {
    user,
    member,
    contract,
    secondContract,
    api: user.api,
    params: { no: contract.customerNo },
  };
}

async function seedPayments(server: TestServer, { api, contract }: Household) {
  const bill = await createBill(server, contract, { currentReading: 1339 });
  const aprilBill = await createBill(server, contract, { period: '2026-04' });
  const marchBill = await createBill(server, contract, { period: '2026-03' });
  const pendingPayment = await startPayment(api, [aprilBill]);
  const approvedPayment = await startPayment(api, [marchBill]);
  await decideAtGateway(server, approvedPayment, 'approve');
  return { bill, pendingPaymentId: pendingPayment.id, approvedPaymentId: approvedPayment.id };
}

async function seedLinkReport(server: TestServer, { api, params }: Household, memberId: string) {
  const link = await server.db
    .selectFrom('links')
    .select('id')
    .where('userId', '=', memberId)
    .executeTakeFirstOrThrow();
  await api('POST /customers/:no/members/:id/report', { params: { ...params, id: link.id } });
  const report = await server.db
    .selectFrom('linkReports')
    .select('id')
    .where('reportedUserId', '=', memberId)
    .executeTakeFirstOrThrow();
  return { memberLinkId: link.id, linkReportId: report.id };
}

/** Gives the household one item of every kind, and returns their IDs. */
export async function seedHouseholdItems(
  server: TestServer,
  household: Awaited<ReturnType<typeof seedHousehold>>,
) {
  const { api, user, member, contract, secondContract } = household;
  const attachmentId = await uploadPhoto(api);
  const request = await claimRefund(household, { body: '중복 납부', attachments: [attachmentId] });
  const mandate = await createMandate(server, contract, { userId: user.id });
  const visit = await createVisit(server, {
    contractId: contract.id,
    userId: user.id,
    state: 'confirmed',
  });
  const move = await api('POST /customers/:no/moves', {
    params: { no: secondContract.customerNo },
    body: { moveOut: moveInBooking, moveIn: null },
  });
  const moveIn = await api('POST /visits', { body: moveInBooking });
  await api('POST /devices', { body: { pushToken: 'owner-push-token', platform: 'ios' } });
  return {
    ...(await seedPayments(server, household)),
    ...(await seedLinkReport(server, household, member.id)),
    reading: await submitReading(household, 1350),
    attachmentId,
    requestId: request.id,
    mandateId: mandate.id,
    visitId: visit.id,
    moveId: move.id,
    moveInId: moveIn.id,
  };
}
