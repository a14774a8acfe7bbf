import { expect, type Page } from '@playwright/test';
import { getButton, getVisibleText, openApp, test } from '../support/browser-test.ts';
import { openConsole } from '../support/console.ts';
import { createBill } from '../support/factories.ts';
import {
  addHouseholdMember,
  createBilledHousehold,
  createPendingPayment,
  decideAtGateway,
  postBankReceipt,
  runWorkAfter,
} from '../support/payments.ts';
import type { TestServer } from '../support/test-server.ts';

/** Opens Pay with unpaid bills of 52,300 and 38,120 won. */
async function openPayWithTwoBills(page: Page, server: TestServer) {
  const household = await createBilledHousehold(server);
  await createBill(server, household.contract, {
    period: '2026-04',
    amountKrw: 52_300,
    dueDate: '2026-05-26',
  });
  await openApp(page, server, '/pay', household.user);
  return household;
}

function getYearRows(page: Page) {
  return page.getByRole('list', { name: '2026', exact: true }).getByRole('listitem');
}

test('acceptance 4: two unpaid bills are pre-selected and the total is their sum', async ({
  page,
  server,
}) => {
  await openPayWithTwoBills(page, server);

  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await expect(getButton(page, 'Pay ₩90,420')).toBeVisible();

  await page.getByRole('checkbox', { name: 'April 2026' }).click();
  await expect(getButton(page, 'Pay ₩38,120')).toBeVisible();
});

test('acceptance 5: an approved card payment shows both bills paid with a receipt number', async ({
  page,
  server,
}) => {
  await openPayWithTwoBills(page, server);

  await page.getByRole('radio', { name: 'Gwangju Bank' }).click();
  await getButton(page, 'Pay ₩90,420').click();
  await getButton(page, 'Approve').click();

  await expect(getVisibleText(page, 'Receipt number 20260616-000001')).toBeVisible();
  await getButton(page, 'Go to Home').click();
  await getButton(page, 'Bills').click();
  await expect(getYearRows(page)).toHaveText([/Paid$/, /Paid$/]);
});

test('acceptance 6: a refused payment shows failed and the bills stay unpaid', async ({
  page,
  server,
}) => {
  await openPayWithTwoBills(page, server);

  await page.getByRole('radio', { name: 'Account transfer' }).click();
  await getButton(page, 'Pay ₩90,420').click();
  await getButton(page, 'Refuse').click();

  await expect(getVisibleText(page, 'Payment failed')).toBeVisible();
  await openApp(page, server, '/bills');
  await expect(getYearRows(page)).toHaveText([/Unpaid$/, /Overdue$/]);
});

test("a returning customer gets from Home to the gateway's page in two taps", async ({
  page,
  server,
}) => {
  const { user, contract, payment } = await createPendingPayment(server);
  await decideAtGateway(server, payment, 'approve');
  await createBill(server, contract, { period: '2026-06', amountKrw: 21_000 });
  await openApp(page, server, '/', user);

  await getButton(page, 'Pay now').click();
  await getButton(page, 'Pay ₩21,000').click();

  await expect(page.getByText('Card · Shinhan')).toBeVisible();
});

test("a payment can be resumed or cancelled after leaving the gateway's page", async ({
  page,
  server,
}) => {
  const { user } = await createPendingPayment(server);
  await openApp(page, server, '/pay', user);
  await expect(getButton(page, 'Pay')).toBeDisabled();

  await getButton(page, 'Continue payment').click();
  await page.getByRole('link', { name: '결제하지 않고 닫기' }).click();
  await getButton(page, 'Cancel payment').click();
  await getButton(page, 'Pay again').click();

  await expect(getButton(page, 'Pay ₩38,120')).toBeEnabled();
});

test('a household member sees who is paying and cannot pay the same bill', async ({
  page,
  server,
}) => {
  const { contract } = await createPendingPayment(server);

  await openApp(page, server, '/pay', await addHouseholdMember(server, contract));

  await expect(getVisibleText(page, '홍*동 is paying.')).toBeVisible();
  await expect(getButton(page, 'Pay')).toBeDisabled();
});

test('a total that has changed is refused and the new total is shown', async ({ page, server }) => {
  const { bill } = await openPayWithTwoBills(page, server);
  await page.getByRole('radio', { name: 'Shinhan' }).click();
  await postBankReceipt(server, bill, 30_000);

  await getButton(page, 'Pay ₩90,420').click();

  await expect(getVisibleText(page, 'The total is now ₩60,420.')).toBeVisible();
  await expect(getButton(page, 'Pay ₩60,420')).toBeVisible();
});

test('a customer who paid but never came back finds the receipt on Home, once', async ({
  page,
  server,
}) => {
  const { user, payment } = await createPendingPayment(server);
  await decideAtGateway(server, payment, 'approve', { callback: false });

  await openApp(page, server, '/', user);

  await expect(getVisibleText(page, 'Receipt number 20260616-000001')).toBeVisible();
  await getButton(page, 'View receipt').click();
  await getButton(page, 'Go to Home').click();
  await expect(getButton(page, 'Bills')).toBeVisible();
  await expect(getButton(page, 'View receipt')).toBeHidden();
});

test('billing staff see a stuck payment and resolve it with a note', async ({ page, server }) => {
  const { params } = await createPendingPayment(server);
  server.standIns.paymentGateway.faultMode = 'failing';
  await runWorkAfter(server, 31);
  await page.setViewportSize({ width: 1440, height: 900 });
  await openConsole(page, server, 'billing', '/payments');

  await page.getByRole('row', { name: params.no }).getByRole('button').click();
  await page.getByRole('textbox', { name: '처리 내용' }).fill('대행사 장애 확인');
  await page.getByRole('dialog').getByRole('button', { name: '완료로 기록' }).click();

  await expect(page.getByText('확인할 결제가 없습니다.')).toBeVisible();
});
