import { expect, type Page } from '@playwright/test';
import { readSheet } from 'read-excel-file/node';
import { receiveCode, signUpInBrowser } from '../support/accounts.ts';
import { createMandate } from '../support/auto-debit.ts';
import { getButton, getVisibleText, openApp, test } from '../support/browser-test.ts';
import { openConsole } from '../support/console.ts';
import { createContract, createHousehold } from '../support/factories.ts';
import { BILL_HEADER, getSamplePath, importFile, RECEIPT_HEADER } from '../support/imports.ts';
import { createTerms } from '../support/notices.ts';
import { TODAY } from '../support/test-server.ts';

test.use({ viewport: { width: 1280, height: 900 } });

type FileSelection = Parameters<Page['setInputFiles']>[1];

async function selectOption(page: Page, label: string, option: string) {
  await page.getByRole('combobox', { name: label }).click();
  await page.getByRole('option', { name: option }).click();
}

async function chooseFile(page: Page, file: FileSelection) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, '파일 선택').click();
  await (await fileChooser).setFiles(file);
}

async function importOneRow(page: Page, kind: string, file: FileSelection) {
  await selectOption(page, '자료 종류', kind);
  await chooseFile(page, file);
  await getButton(page, '1건 반영하기').click();
  await expect(page.getByText('반영했습니다.')).toBeVisible();
}

test('a customer from a CP949 file signs up, links and pays, and the payment is exported', async ({
  page,
  context,
  server,
}) => {
  await createTerms(server);
  const office = await context.newPage();
  await openConsole(office, server, 'billing', '/imports');
  await selectOption(office, '인코딩', 'CP949');
  await importOneRow(office, '계약', getSamplePath('contracts-cp949.csv'));
  await importOneRow(office, '청구', getSamplePath('bills-cp949.csv'));

  await openApp(page, server, '/');
  await signUpInBrowser(page, (phone) => receiveCode(server, phone));
  await page.getByRole('textbox', { name: 'Customer number' }).fill('0090000001');
  await page.getByRole('textbox', { name: 'Payer’s name' }).fill('김똠');
  await getButton(page, 'Link this number').click();
  await getButton(page, 'Pay').click();
  await page.getByRole('radio', { name: 'Account transfer' }).click();
  await getButton(page, 'Pay ₩14,860').click();
  await getButton(page, 'Approve').click();
  await expect(getVisibleText(page, 'Receipt number 20260616-000001')).toBeVisible();

  await office.getByRole('link', { name: '자료 내려받기' }).click();
  await office.getByLabel('시작일').fill(TODAY);
  await office.getByLabel('종료일').fill(TODAY);
  const download = office.waitForEvent('download');
  await getButton(office, '납부와 환불 내려받기').click();
  const [, ...rows] = await readSheet(await (await download).path());
  expect(rows).toEqual([expect.arrayContaining(['0090000001', '김똠', 14_860, '20260616-000001'])]);
});

test('a debit bounces and the bill becomes payable', async ({ page, context, server }) => {
  const { contract, user } = await createHousehold(server);
  await createMandate(server, contract);
  await importFile(server, 'bills', [
    BILL_HEADER,
    `b-1,${contract.customerNo},2026-05,42.5,38120,2026-06-25`,
  ]);
  await openApp(page, server, '/pay', user);
  await expect(getVisibleText(page, /auto-debit/i).first()).toBeVisible();
  await expect(getButton(page, 'Pay ₩38,120')).toBeHidden();

  server.setSeoulTime('2026-06-26T10:00');
  const office = await context.newPage();
  await openConsole(office, server, 'billing', '/imports');
  const buffer = Buffer.from(`${RECEIPT_HEADER}\nR-1,b-1,자동이체,0,2026-06-25`);
  await importOneRow(office, '수납', { name: '출금결과.csv', mimeType: 'text/csv', buffer });

  await page.reload();
  await expect(getButton(page, 'Pay ₩38,120')).toBeVisible();
});

test('a file in another encoding is refused with what to pick, and the choice is remembered', async ({
  page,
  server,
}) => {
  await openConsole(page, server, 'billing', '/imports');

  await chooseFile(page, getSamplePath('contracts-cp949.csv'));
  await expect(page.getByText('한글 엑셀의 "CSV"는 CP949')).toBeVisible();
  await selectOption(page, '인코딩', 'CP949');
  await expect(getButton(page, '1건 반영하기')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('combobox', { name: '인코딩' })).toContainText('CP949');
});

test("staff set a whole area's reading window", async ({ page, server }) => {
  await createContract(server);
  await openConsole(page, server, 'billing', '/contracts');

  await getButton(page, '지역 일정 일괄 변경').click();
  await page.getByLabel('검침 시작일').fill('25');
  await page.getByLabel('검침 종료일').fill('3');
  await getButton(page, '저장').click();

  await expect(page.getByRole('cell', { name: '매월 25일 ~ 다음 달 3일' })).toBeVisible();
});
