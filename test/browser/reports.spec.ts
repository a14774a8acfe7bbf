import { expect, type Page } from '@playwright/test';
import { getButton, getVisibleText, openApp, test } from '../support/browser-test.ts';
import { openConsole } from '../support/console.ts';
import { runDueWorkAt } from '../support/reminders.ts';
import {
  createSafetyDesk,
  FIRST_ON_CALL,
  listPagedPhones,
  SECOND_ON_CALL,
  SMELL_REPORT,
} from '../support/reports.ts';

async function sendSmellReport(page: Page) {
  await page.getByRole('textbox', { name: 'Where you smell gas' }).fill(SMELL_REPORT.location);
  await page.getByRole('textbox', { name: 'Your phone number' }).fill(SMELL_REPORT.contactPhone);
  await getButton(page, 'Send the report').click();
}

test('acceptance 12: signed out and offline, the gas smell button dials the 24-hour line', async ({
  page,
  server,
}) => {
  const requestedUrls: string[] = [];
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.enable');
  devTools.on('Page.frameRequestedNavigation', ({ url }) => requestedUrls.push(url));
  await openApp(page, server, '/emergency');
  await expect(getVisibleText(page, 'Close the valves')).toBeVisible();
  await page.context().setOffline(true);

  await getButton(page, /Smell gas.*062-000-0119/).click();

  await expect.poll(() => requestedUrls).toContain('tel:0620000119');
});

test('a smell report that fails says to call, and keeps the form', async ({ page, server }) => {
  await openApp(page, server, '/emergency/smell');
  await page.route('**/reports', (route) => route.abort());

  await sendSmellReport(page);

  await expect(getVisibleText(page, 'Not sent. Call now.')).toBeVisible();
  await expect(getButton(page, /Smell gas/)).toBeInViewport();
  await expect(page.getByRole('textbox').first()).toHaveValue(SMELL_REPORT.location);
});

test("a digging report carries the start date and the contractor's phone", async ({
  page,
  server,
}) => {
  const office = await createSafetyDesk(server);
  await page.clock.setSystemTime(server.standIns.clock.now());
  await openApp(page, server, '/emergency');

  await getButton(page, 'Report digging work').click();
  await page.getByRole('textbox', { name: 'Location of the work' }).fill('나주시 빛가람로 1');
  await getButton(page, /Start date/).click();
  await page.getByRole('radio', { name: 'Thu, Jun 18' }).click();
  await page.getByRole('textbox', { name: 'Contractor’s phone number' }).fill('061-000-1234');
  await getButton(page, 'Send the report').click();

  await expect(getVisibleText(page, 'We have your report')).toBeVisible();
  const { items } = await office('GET /office/reports', { query: {} });
  expect(items).toMatchObject([
    { kind: 'digging', startsOn: '2026-06-18', contactPhone: '0610001234' },
  ]);
});

test.describe('the safety desk', () => {
  test.use({ viewport: { width: 1280, height: 800 } });

  test('an unacknowledged smell report escalates until the desk acknowledges it', async ({
    page,
    server,
  }) => {
    await createSafetyDesk(server);
    await openConsole(page, server, 'safety', '/reports');
    await expect(page.getByText('해당하는 신고가 없습니다.')).toHaveCount(3);
    const customerPage = await page.context().newPage();
    await openApp(customerPage, server, '/emergency/smell');

    await sendSmellReport(customerPage);
    const reportCard = page.getByRole('article', { name: SMELL_REPORT.location });
    await expect(reportCard).toBeVisible();
    await server.runDueWork();
    await runDueWorkAt(server, '2026-06-16T10:10');
    await expect(reportCard).toContainText(`${SECOND_ON_CALL.name} · 문자 보냄`);

    await getButton(page, '확인').click();
    await expect(page.getByText('확인하지 않은 가스 냄새 신고')).toBeHidden();
    await runDueWorkAt(server, '2026-06-16T10:20');
    expect(listPagedPhones(server)).toEqual([FIRST_ON_CALL.phone, SECOND_ON_CALL.phone]);

    await getButton(page, '종결').click();
    await page.getByRole('textbox', { name: '조치 내용' }).fill('밸브 교체');
    await page.getByRole('dialog').getByRole('button', { name: '종결' }).click();
    await page.getByRole('link', { name: '종결된 신고' }).click();
    await expect(reportCard).toContainText('밸브 교체');
  });

  test('a new smell report sounds the alarm on any page of the console', async ({
    page,
    server,
  }) => {
    await createSafetyDesk(server);
    const audioNodeTypes: string[] = [];
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('WebAudio.enable');
    devTools.on('WebAudio.audioNodeCreated', ({ node }) => audioNodeTypes.push(node.nodeType));
    await openConsole(page, server, 'safety', '/on-call');
    await page.getByRole('heading', { name: '당직 연락망' }).click();
    await expect(getButton(page, '경보음 켜기')).toBeHidden();

    await server.api('POST /reports', { body: SMELL_REPORT });

    await expect(page.getByText('확인하지 않은 가스 냄새 신고 1건')).toBeVisible();
    await expect.poll(() => audioNodeTypes).toContain('Oscillator');
  });

  test('a lost connection shows until it is restored', async ({ page, server }) => {
    await openConsole(page, server, 'safety', '/reports');
    await expect(page.getByText('해당하는 신고가 없습니다.')).toHaveCount(3);

    await page.context().setOffline(true);
    await expect(page.getByText('서버 연결이 끊겼습니다')).toBeVisible();

    await page.context().setOffline(false);
    await expect(page.getByText('서버 연결이 끊겼습니다')).toBeHidden();
  });

  test('a warning shows until someone is put on call', async ({ page, server }) => {
    await openConsole(page, server, 'safety', '/reports');

    await page.getByRole('link', { name: '당직자 등록' }).click();
    await getButton(page, '연락망 수정').click();
    await getButton(page, '추가').click();
    await page.getByRole('textbox', { name: '이름' }).fill(FIRST_ON_CALL.name);
    await page.getByRole('textbox', { name: '휴대전화' }).fill(FIRST_ON_CALL.phone);
    await getButton(page, '저장').click();

    await expect(page.getByRole('cell', { name: '010-0000-9001' })).toBeVisible();
    await expect(page.getByRole('link', { name: '당직자 등록' })).toBeHidden();
  });
});
