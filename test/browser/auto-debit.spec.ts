import { expect } from '@playwright/test';
import { createMandate } from '../support/auto-debit.ts';
import { getButton, getVisibleText, openApp, test } from '../support/browser-test.ts';
import { openConsole } from '../support/console.ts';
import { createHousehold } from '../support/factories.ts';
import { createTerms } from '../support/notices.ts';
import { createBilledHousehold } from '../support/payments.ts';

test.use({ viewport: { width: 1280, height: 844 } });

test('a customer applies, staff activate, and cancelling makes the bill payable again', async ({
  page,
  server,
}) => {
  await createTerms(server);
  const { user, fetchBill } = await createBilledHousehold(server);
  await openApp(page, server, '/auto-debit', user);
  await getButton(page, 'Apply for auto-debit').click();
  await getButton(page, /^Bank/).click();
  await page.getByRole('radio', { name: 'Gwangju Bank' }).click();
  await page.getByRole('textbox', { name: 'Account number' }).fill('123-456-7890123');
  await page.getByRole('textbox', { name: 'date of birth' }).fill('19540315');
  await page.getByRole('checkbox').click();
  await getButton(page, 'Apply with this account').click();
  await expect(getVisibleText(page, 'Application received')).toBeVisible();

  await openConsole(page, server, 'billing', '/auto-debits');
  await getButton(page, '승인').click();
  await expect.poll(fetchBill).toMatchObject({ status: 'autoDebit' });

  await openApp(page, server, '/auto-debit', user);
  await getButton(page, 'Cancel auto-debit').click();
  await getButton(page, 'Yes, cancel it').click();
  await expect(getVisibleText(page, 'Auto-debit is cancelled')).toBeVisible();
  expect(await fetchBill()).toMatchObject({ status: 'unpaid' });
});

test('the customer sees why staff rejected an application', async ({ page, server }) => {
  const { user, contract } = await createHousehold(server);
  await createMandate(server, contract, { state: 'applied' });

  await openConsole(page, server, 'billing', '/auto-debits');
  await getButton(page, '반려').click();
  await page.getByRole('combobox', { name: '반려 사유' }).click();
  await page.getByRole('option', { name: '없는 계좌번호' }).click();
  await page.getByRole('dialog').getByRole('button', { name: '반려' }).click();
  await expect(page.getByText('신청을 반려했습니다.')).toBeVisible();

  await openApp(page, server, '/auto-debit', user);
  await expect(getVisibleText(page, 'No such account')).toBeVisible();
});

test('staff find a debit with no result, and recording a bounce makes it payable', async ({
  page,
  server,
}) => {
  const { fetchBill } = await createBilledHousehold(server);
  await server.db
    .updateTable('bills')
    .set({ dueDate: '2026-05-25', isDebitScheduled: true })
    .execute();

  await openConsole(page, server, 'billing');
  await page.getByRole('link', { name: '출금 결과가 없는 자동이체' }).click();
  await getButton(page, '미출금 처리').click();
  await page.getByRole('dialog').getByRole('button', { name: '미출금 처리' }).click();

  await expect(page.getByText('출금 결과가 빠진 요금이 없습니다.')).toBeVisible();
  expect(await fetchBill()).toMatchObject({ status: 'overdue' });
});
