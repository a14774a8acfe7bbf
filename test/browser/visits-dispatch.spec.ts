import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { getButton, getVisibleText, openApp, test } from '../support/browser-test.ts';
import { createBill, createHousehold, createUser } from '../support/factories.ts';
import { TODAY } from '../support/test-server.ts';
import { openDispatchPage, submitRowDialog } from '../support/visit-pages.ts';
import { createCentre, createVisit } from '../support/visits.ts';

test('a booking is confirmed, and the customer is told who is at the door', async ({
  page,
  server,
}) => {
  await createCentre(server);
  const { user, contract } = await createHousehold(server);
  const visit = await createVisit(server, { contractId: contract.id, userId: user.id });

  const consolePage = await openDispatchPage(page, server);
  await submitRowDialog(consolePage, {
    row: '안전점검',
    button: '확정',
    fields: { '기사 이름': '김안전', 사번: 'G-1024' },
  });
  await server.runDueWork();

  expect(server.inbox).toMatchObject([
    { to: user.phone, text: expect.stringContaining('김안전 (사번 G-1024)') },
  ]);
  await openApp(page, server, `/visits/${visit.id}`, user);
  await expect(getVisibleText(page, '김안전')).toBeVisible();
  await expect(getVisibleText(page, 'Staff no. G-1024')).toBeVisible();
});

test('a confirmed visit downloads as a calendar file', async ({ page, server }) => {
  await createCentre(server);
  const { user, contract } = await createHousehold(server);
  const visit = await createVisit(server, { contractId: contract.id, state: 'confirmed' });
  await openApp(page, server, `/visits/${visit.id}`, user);

  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Add to my calendar').click();
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toBe('visit-2026-06-18.ics');
  expect(await readFile(await download.path(), 'utf8')).toContain(
    'SUMMARY:[Onnuri City Gas] Safety check',
  );
});

test('closing a day lists its bookings until each is dealt with', async ({ page, server }) => {
  await createCentre(server);
  await createVisit(server, { type: 'moveIn' });
  const consolePage = await openDispatchPage(page, server, '/capacity');

  await submitRowDialog(consolePage, { row: '6월 18일', button: '휴무 지정' });
  await submitRowDialog(consolePage, {
    row: '전입',
    button: '일정 변경',
    fields: { 날짜: '2026-06-19' },
  });

  await expect(consolePage.getByRole('dialog')).toContainText('남은 예약이 없습니다.');
});

test("a tenant leaves and the next arrives on the same number, and neither sees the other's bills", async ({
  page,
  server,
}) => {
  await createCentre(server);
  const leaver = await createHousehold(server);
  const newcomer = await createUser(server, { name: '이새봄' });
  const confirmedToday = { state: 'confirmed', date: TODAY } as const;
  await createVisit(server, { ...confirmedToday, type: 'moveOut', contractId: leaver.contract.id });
  await createVisit(server, { ...confirmedToday, type: 'moveIn', userId: newcomer.id });

  const consolePage = await openDispatchPage(page, server);
  await consolePage.getByRole('tab', { name: '확정', exact: true }).click();
  await submitRowDialog(consolePage, {
    row: '전출',
    button: '완료',
    fields: { '인계 지침': '1339' },
  });
  await submitRowDialog(consolePage, {
    row: '전입',
    button: '완료',
    fields: { '인계 지침': '1339', 고객번호: leaver.params.no },
  });
  const newContract = await server.db
    .selectFrom('contracts')
    .select('id')
    .where('payerName', '=', '이새봄')
    .executeTakeFirstOrThrow();
  await createBill(server, leaver.contract, { period: '2026-06', amountKrw: 11_110 });
  await createBill(server, newContract, { period: '2026-06', amountKrw: 22_220 });

  await openApp(page, server, '/bills', leaver.user);
  await expect(page.getByRole('main')).toContainText('₩11,110');
  await expect(page.getByRole('main')).not.toContainText('₩22,220');
  const newcomerPage = await page.context().newPage();
  await openApp(newcomerPage, server, '/bills', newcomer);
  await expect(newcomerPage.getByRole('main')).toContainText('₩22,220');
  await expect(newcomerPage.getByRole('main')).not.toContainText('₩11,110');
});
