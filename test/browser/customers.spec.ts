import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { getButton, test } from '../support/browser-test.ts';
import { openConsole } from '../support/console.ts';
import { createBill, createContract, createHousehold } from '../support/factories.ts';

test.use({ viewport: { width: 1366, height: 900 } });

async function searchCustomers(page: Page, term: string) {
  await page.getByLabel('납부자 이름').fill(term);
  await getButton(page, '찾기').click();
}

test('staff find a caller by phone and remove their link, and the audit log shows it', async ({
  page,
  server,
}) => {
  const { contract, user } = await createHousehold(server);
  await createBill(server, contract);
  const member = await openConsole(page, server, 'admin', '/customers');

  await searchCustomers(page, String(user.phone));
  await page.getByRole('link', { name: contract.customerNo }).click();
  await expect(page.getByRole('row', { name: '2026년 5월' })).toContainText('38,120원');
  await page.getByRole('tab', { name: '연결된 회원' }).click();
  await getButton(page, '연결 해제').click();
  await page.getByRole('dialog').getByRole('button', { name: '연결 해제' }).click();
  await expect(page.getByText('연결한 회원이 없습니다')).toBeVisible();

  await page.getByRole('link', { name: '이 고객의 접근 기록' }).click();
  await expect(page.getByRole('row', { name: '앱 연결 삭제' })).toContainText(member.name);
});

test('search results are paged in both directions', async ({ page, server }) => {
  for (let count = 0; count < 25; count++) await createContract(server);
  const lastContract = await createContract(server);
  const lastLink = page.getByRole('link', { name: lastContract.customerNo });
  await openConsole(page, server, 'billing', '/customers');
  await searchCustomers(page, '홍길');

  await getButton(page, '다음').click();
  await expect(lastLink).toBeVisible();
  await expect(getButton(page, '다음')).toBeDisabled();

  await getButton(page, '이전').click();
  await expect(lastLink).toBeHidden();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`a customer's page has no accessibility violations in ${colorScheme} mode`, async ({
    page,
    server,
  }) => {
    const contract = await createContract(server);
    await createBill(server, contract);
    await page.emulateMedia({ colorScheme });
    await openConsole(page, server, 'billing', `/customers/${contract.customerNo}`);
    await expect(page.getByRole('table')).toBeVisible();

    const { violations } = await new AxeBuilder({ page }).analyze();

    expect(violations).toEqual([]);
  });
}
