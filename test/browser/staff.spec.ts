import { expect, type Page } from '@playwright/test';
import { getButton, test } from '../support/browser-test.ts';
import { openConsole } from '../support/console.ts';
import { createStaffMember, generateTotpCode } from '../support/staff.ts';

test.use({ viewport: { width: 1366, height: 900 } });

const getHeading = (page: Page) => page.getByRole('heading', { level: 1 });

async function signIn(
  page: Page,
  credentials: { loginId: string; password: string; code: string },
) {
  await page.getByLabel('아이디').fill(credentials.loginId);
  await page.getByRole('textbox', { name: '비밀번호' }).fill(credentials.password);
  await page.getByLabel('인증 코드').fill(credentials.code);
  await getButton(page, '로그인').click();
}

test('a member signs in to the page that they asked for, and signs out', async ({
  page,
  server,
}) => {
  const member = await createStaffMember(server, 'billing');
  await page.goto(`${server.url}/console/#/customers`);

  await signIn(page, { ...member.getCredentials(), password: 'another password' });
  await expect(page.getByRole('alert')).toContainText('맞지 않습니다');
  await signIn(page, member.getCredentials());
  await expect(getHeading(page)).toHaveText('고객 찾기');

  await getButton(page, `${member.name} · 요금 담당`).click();
  await page.getByRole('menuitem', { name: '로그아웃' }).click();
  await expect(getHeading(page)).toHaveText('직원 로그인');
  await page.goBack();
  await expect(getHeading(page)).toHaveText('직원 로그인');
});

test('a new member enrols through a setup link and sees only their role', async ({
  page,
  server,
}) => {
  await openConsole(page, server, 'admin', '/staff');
  await getButton(page, '직원 추가').click();
  await page.getByLabel('이름').fill('이새롬');
  await page.getByLabel('아이디').fill('saerom');
  await page.getByLabel('방문 담당').check();
  await getButton(page, '설정 링크 만들기').click();
  const setupUrl = await page.getByRole('textbox', { name: '설정 링크' }).inputValue();

  await page.goto(setupUrl);
  await page.getByLabel('새 비밀번호').fill('a long first phrase');
  await page.getByLabel('비밀번호 확인').fill('a long first phrase');
  const totpKey = await page.getByRole('code').innerText();
  await page.getByLabel('인증 코드').fill(generateTotpCode(totpKey));
  await getButton(page, '설정 마치고 시작하기').click();

  await expect(getHeading(page)).toHaveText('오늘의 업무');
  await expect(getButton(page, '이새롬 · 방문 담당')).toBeVisible();
  await expect(page.getByRole('link', { name: '직원' })).toBeHidden();
  await page.goto(`${server.url}/console/#/staff`);
  await expect(getHeading(page)).toHaveText('권한이 없는 화면입니다');
});

test('an ended session returns to the sign-in page and says why', async ({ page, server }) => {
  await openConsole(page, server, 'admin', '/customers');
  await expect(getHeading(page)).toHaveText('고객 찾기');

  await server.db.deleteFrom('staffSessions').execute();
  await page.goto(`${server.url}/console/#/staff`);

  await expect(getHeading(page)).toHaveText('직원 로그인');
  await expect(page.getByText('로그인이 만료되었습니다')).toBeVisible();
});

test('an export after the session has ended returns to the sign-in page', async ({
  page,
  server,
}) => {
  await openConsole(page, server, 'billing', '/exports');
  // Ends the session here, so that no earlier request can cause the redirect.
  await page.route('**/office/exports/*', async (route) => {
    await server.db.deleteFrom('staffSessions').execute();
    await route.continue();
  });

  await getButton(page, '납부와 환불 내려받기').click();

  await expect(getHeading(page)).toHaveText('직원 로그인');
});

test('the second of two admins who edit one member is told', async ({ page, server }) => {
  const clerk = await createStaffMember(server, 'billing');
  const otherAdmin = await createStaffMember(server, 'admin');
  await openConsole(page, server, 'admin', '/staff');
  const row = page.getByRole('row', { name: clerk.loginId });
  await row.getByRole('button', { name: '수정' }).click();
  await page.getByLabel('안전 담당').check();

  await otherAdmin.api('PATCH /office/staff/:id', {
    params: { id: clerk.id },
    body: { version: 1, role: 'dispatch' },
  });
  await getButton(page, '저장').click();

  await expect(page.getByText('다른 사람이 먼저')).toBeVisible();
  await expect(row).toContainText('방문 담당');
});

test('retrying after a lost reply creates one API key', async ({ page, server }) => {
  await openConsole(page, server, 'admin', '/api-keys');
  await expect(page.getByText('만든 API 키가 없습니다')).toBeVisible();
  await getButton(page, 'API 키 만들기').click();
  await page.getByLabel('이름').fill('ERP');
  await page.route(
    '**/office/api-keys',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await getButton(page, '만들기').click();
  await expect(page.getByRole('alert')).toContainText('요청에 실패했습니다');
  await getButton(page, '만들기').click();

  await expect(page.getByRole('textbox', { name: '새 API 키' })).toHaveValue(/^citygas_/);
  expect(await server.db.selectFrom('apiKeys').select('name').execute()).toEqual([{ name: 'ERP' }]);
});
