import { expect } from '@playwright/test';
import { getButton, test } from '../support/browser-test.ts';
import { openConsole } from '../support/console.ts';
import { createTariff } from '../support/insights.ts';

test.use({ viewport: { width: 1440, height: 900 } });

test('staff add a tariff revision by typing only what changes', async ({ page, server }) => {
  await createTariff(server);
  await openConsole(page, server, 'billing', '/tariffs');

  await getButton(page, '단가 추가').click();
  await page.getByLabel('적용 시작일').fill('2026-07-01');
  await page.getByLabel('난방용 (원/MJ)').fill('24.1234');
  await getButton(page, '저장').click();

  await expect(
    page.getByRole('row', { name: /2026년 7월 1일 적용 예정 23\.2186 24\.1234 516 900/ }),
  ).toBeVisible();
});

test('a rate without its decimal point is refused beside its field', async ({ page, server }) => {
  await createTariff(server);
  await openConsole(page, server, 'billing', '/tariffs');
  const rateInput = page.getByLabel('취사용 (원/MJ)');

  await getButton(page, '수정').click();
  await rateInput.fill('232186');
  await getButton(page, '저장').click();

  await expect(rateInput).toHaveAccessibleDescription(
    '1 이상 200 이하, 소수 4자리까지 입력해 주세요.',
  );
});
