import type { ApiClient } from '@city-gas/contract/client';
import { expect } from 'vitest';
import {
  type NewLedgerEntry,
  postLedgerEntries,
} from '../../../apps/server/src/features/ledger/post-entries.ts';
import { paperRateLimit } from '../../../apps/server/src/features/papers/create-pdf.ts';
import { createBill, createContract, createHousehold } from '../../support/factories.ts';
import { createTariff, detailedBill, readPdfText } from '../../support/insights.ts';
import {
  createBilledHousehold,
  createPendingPayment,
  decideAtGateway,
  postBankReceipt,
} from '../../support/payments.ts';
import type { Household } from '../../support/readings.ts';
import { test } from '../../support/server-test.ts';

const pdfRequest = { query: {}, responseType: 'arraybuffer' } as const;

function readBill(api: ApiClient, { id }: { id: string }) {
  return api('GET /bills/:id/pdf', { ...pdfRequest, params: { id } }).then(readPdfText);
}

function readReceipt(api: ApiClient, { id }: { id: string }) {
  return api('GET /payments/:id/receipt', { ...pdfRequest, params: { id } }).then(readPdfText);
}

function readCertificate({ api, params }: Household, year: number) {
  const request = { ...pdfRequest, params: { ...params, year } };
  return api('GET /customers/:no/certificates/:year', request).then(readPdfText);
}

function createEntry(
  billId: string,
  amountKrw: number,
  seoulTime = '2026-06-10T09:00',
): NewLedgerEntry {
  const kind = amountKrw > 0 ? 'bankCounter' : 'reversal';
  return {
    billId,
    kind,
    amountKrw,
    reference: `R${amountKrw}`,
    receivedAt: new Date(`${seoulTime}+09:00`),
  };
}

test('a bill holds the payer, the readings and each line as Korean text', async ({ server }) => {
  await createTariff(server);
  const { api, contract } = await createHousehold(server, { payerName: '김똠' });

  const text = await readBill(api, await createBill(server, contract, detailedBill));

  expect(text).toContain('납부자명 김똠');
  expect(text).toContain('전월지침 1326 당월지침 1339');
  expect(text).toContain('취사용 요금 516 MJ × 23.2186원 11,980원');
  expect(text).toContain('절사 -4원 당월 소계 14,860원');
});

test.for([
  { payerName: '金吉童', address: '광주 西구 온누리로 12' },
  { payerName: '홍길동', address: '온누리로 12 주공ⓐ ㈎동' },
])(
  'a bill has a glyph for each character of $payerName and $address',
  async (customer, { server }) => {
    const { api, contract } = await createHousehold(server, customer);

    const text = await readBill(api, await createBill(server, contract));

    // A character with no glyph is missing from the extracted text.
    expect(text).toContain(`납부자명 ${customer.payerName} 주소 ${customer.address}`);
  },
);

test('a bill with an estimated reading says so', async ({ server }) => {
  const { api, contract } = await createHousehold(server);
  const bill = await createBill(server, contract, { readingMethod: 'estimated' });

  expect(await readBill(api, bill)).toContain('사용량을 추정한 요금');
});

test('a bill with no detail has no table of charges', async ({ server }) => {
  await createTariff(server);
  const { api, bill } = await createBilledHousehold(server);

  expect(await readBill(api, bill)).not.toContain('요금 내역');
});

test('a receipt holds its number, the card issuer and the bills paid', async ({ server }) => {
  const { api, payment, fetchPayment } = await createPendingPayment(server);
  await decideAtGateway(server, payment, 'approve');

  const text = await readReceipt(api, payment);

  expect(text).toContain(`영수증 번호 ${(await fetchPayment()).receiptNo}`);
  expect(text).toContain('카드 (신한)');
  expect(text).toContain('2026년 5월 요금 38,120원');
});

test('a receipt states the part of the payment that was refunded', async ({ server }) => {
  const { api, payment, bill } = await createPendingPayment(server);
  await postBankReceipt(server, bill, 10_000);
  await decideAtGateway(server, payment, 'approve');
  await server.runDueWork();

  expect(await readReceipt(api, payment)).toContain('10,000원은 환불되었습니다');
});

test('a pending payment has no receipt', async ({ server }) => {
  const { api, payment } = await createPendingPayment(server);

  await expect(readReceipt(api, payment)).rejects.toMatchObject({ code: 'paymentNotApproved' });
});

test("another household's bill and receipt are not found", async ({ server }) => {
  const { bill, payment } = await createPendingPayment(server);
  await decideAtGateway(server, payment, 'approve');
  const stranger = await createHousehold(server);

  await expect(readBill(stranger.api, bill)).rejects.toMatchObject({ code: 'notFound' });
  await expect(readReceipt(stranger.api, payment)).rejects.toMatchObject({ code: 'notFound' });
});

test('a payment belongs to the Seoul year in which it was received', async ({ server }) => {
  const { api, params, bill } = await createBilledHousehold(server);
  await postLedgerEntries(server.db, [
    createEntry(bill.id, 1000, '2025-12-31T23:59'),
    createEntry(bill.id, 2000, '2026-01-01T00:00'),
  ]);

  expect((await api('GET /customers/:no/certificates', { params })).items).toEqual([
    { year: 2026, totalKrw: 2000 },
    { year: 2025, totalKrw: 1000 },
  ]);
});

test("a certificate's total is net of reversals", async ({ server }) => {
  const household = await createBilledHousehold(server);
  const billId = household.bill.id;
  await postLedgerEntries(server.db, [createEntry(billId, 38_120), createEntry(billId, -8120)]);

  expect(await readCertificate(household, 2026)).toContain('납부 취소 -8,120원 합계 30,000원');
});

test('a long certificate continues on a second page', async ({ server }) => {
  const household = await createBilledHousehold(server);
  const entries = Array.from({ length: 40 }, (_, index) =>
    createEntry(household.bill.id, index + 1),
  );
  await postLedgerEntries(server.db, entries);

  expect(await readCertificate(household, 2026)).toMatch(/1 \/ 2.*합계 820원.*2 \/ 2/);
});

test("a newcomer gets no certificate of the previous tenant's payments", async ({ server }) => {
  const newcomer = await createHousehold(server, { startsOn: '2026-06-01' });
  const endedContract = await createContract(server, {
    customerNo: newcomer.params.no,
    endsOn: '2026-05-31',
  });
  await postBankReceipt(server, await createBill(server, endedContract), 38_120);

  await expect(readCertificate(newcomer, 2026)).rejects.toMatchObject({ code: 'noPaymentsInYear' });
});

test('a user who has reached the download limit is refused', async ({ server }) => {
  const { api, bill } = await createBilledHousehold(server);
  await readBill(api, bill);
  await server.db
    .updateTable('rateLimits')
    .set({ attemptCount: paperRateLimit.maxAttempts })
    .execute();

  await expect(readBill(api, bill)).rejects.toMatchObject({ code: 'rateLimited' });
});
