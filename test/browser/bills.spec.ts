import { expect } from '@playwright/test';
import { getButton, getVisibleText, openApp, test } from '../support/browser-test.ts';
import { createBill } from '../support/factories.ts';
import { createBilledHousehold, postBankReceipt } from '../support/payments.ts';

test('acceptance 11: offline, bills show from the cache after a restart and Pay shows "No connection."', async ({
  page,
  server,
}) => {
  const { user } = await createBilledHousehold(server);
  await openApp(page, server, '/bills', user);
  await page.waitForFunction(() => sessionStorage.getItem('cache')?.includes(':no/bills'));

  // A phone has its bundle installed, so only the API is cut off for the restart.
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort('internetdisconnected'),
  );
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.reload();

  await expect(getVisibleText(page, 'May · 42.5㎥')).toBeVisible();
  await expect(getVisibleText(page, 'Last updated')).toBeVisible();
  await getButton(page, 'Pay ₩38,120').click();
  await expect(page.getByRole('heading', { name: 'Pay', exact: true })).toBeVisible();
  await expect(getVisibleText(page, 'No connection.')).toBeVisible();
});

test('the year chart lists 12 months beside last year, in won or in m³', async ({
  page,
  server,
}) => {
  const { user, contract } = await createBilledHousehold(server);
  await createBill(server, contract, { period: '2026-01', amountKrw: 150_000, usageM3: '160.1' });
  await createBill(server, contract, { period: '2025-05', amountKrw: 30_000, usageM3: '35' });
  await openApp(page, server, '/bills', user);

  await page.getByRole('tab', { name: 'Year' }).click();
  const bars = page.getByRole('button', { name: /^\d+$/, includeHidden: true });
  await expect(bars).toHaveCount(12);
  await expect(getVisibleText(page, '₩188,120')).toBeVisible();
  await expect(getButton(page, 'May ₩38,120 A year earlier ₩30,000')).toBeVisible();

  await page.getByRole('radio', { name: 'Usage' }).click();
  await expect(getVisibleText(page, '202.6㎥')).toBeVisible();
  await expect(getButton(page, 'May 42.5㎥ A year earlier 35㎥')).toBeVisible();
  await bars.filter({ hasText: '5' }).click();
  await expect(page.getByRole('heading', { name: 'May 2026 bill' })).toBeVisible();
});

test('a month with two bills has one bar and offers both bills', async ({ page, server }) => {
  const { user, contract } = await createBilledHousehold(server);
  await createBill(server, contract, { id: '2026/05 정정', amountKrw: 1880 });
  await openApp(page, server, '/bills', user);
  await page.getByRole('tab', { name: 'Year' }).click();

  await getButton(page, 'May ₩40,000').click();
  await getButton(page, /₩1,880/).click();

  await expect(page.getByRole('heading', { name: 'May 2026 bill' })).toBeVisible();
  await expect(getVisibleText(page, '₩1,880').first()).toBeVisible();
});

test('an overpayment shows as credit and leads to a prefilled refund claim', async ({
  page,
  server,
}) => {
  const { user, bill } = await createBilledHousehold(server);
  await postBankReceipt(server, bill, 50_000);
  await openApp(page, server, '/bills', user);

  await expect(getVisibleText(page, 'You have ₩11,880 in credit')).toBeVisible();
  await getButton(page, 'Claim a refund').click();

  await expect(page.getByRole('textbox', { name: /amount/i })).toHaveValue(/11,?880/);
});
