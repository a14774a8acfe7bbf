import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { getButton, openApp, test } from '../support/browser-test.ts';
import { readPdfText } from '../support/insights.ts';
import {
  createBilledHousehold,
  createPendingPayment,
  decideAtGateway,
  postBankReceipt,
} from '../support/payments.ts';

test.use({ locale: 'ko-KR' });

async function downloadPdfText(page: Page, buttonName: string): Promise<string> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, buttonName).click(),
  ]);
  return readPdfText(await readFile(await download.path()));
}

test('a bill is saved as a PDF', async ({ page, server }) => {
  const { user, bill } = await createBilledHousehold(server);
  await openApp(page, server, `/bills/${bill.id}`, user);

  expect(await downloadPdfText(page, '청구서 PDF 저장·공유')).toContain(
    '2026년 5월 도시가스 요금 청구서',
  );
});

test('a receipt is saved as a PDF', async ({ page, server }) => {
  const { user, payment } = await createPendingPayment(server);
  await decideAtGateway(server, payment, 'approve');
  await openApp(page, server, `/payments/${payment.id}`, user);

  expect(await downloadPdfText(page, '영수증 PDF 저장·공유')).toContain('결제 금액 38,120원');
});

test("a year's payment certificate is saved from the payment history", async ({ page, server }) => {
  const { user, bill } = await createBilledHousehold(server);
  await postBankReceipt(server, bill, 38_120);
  await openApp(page, server, '/payments', user);

  await getButton(page, '납부확인서').click();

  expect(await downloadPdfText(page, '2026년 PDF 저장·공유')).toContain(
    '2026년 도시가스 요금 납부확인서 납부 합계 38,120원',
  );
});
