import { expect } from '@playwright/test';
import { getButton, getVisibleText, openApp, test } from '../support/browser-test.ts';
import { createBill, createHousehold } from '../support/factories.ts';
import { conversion, createTariff, detailedBill } from '../support/insights.ts';
import { createMeteredHousehold } from '../support/readings.ts';

test('a bill is explained from its readings to its total, and an estimate is marked', async ({
  page,
  server,
}) => {
  await createTariff(server);
  const { user, contract } = await createHousehold(server);
  await createBill(server, contract, { ...detailedBill, readingMethod: 'estimated' });
  await openApp(page, server, '/bills', user);

  await getButton(page, /May · 13㎥/).click();

  for (const text of [
    'This bill uses an estimated reading',
    '1339 − 1326 = 13㎥',
    '13㎥ × 0.9846 × 42.444 = 543.2747 MJ',
    '516 MJ × ₩23.2186',
    '₩11,980',
    '₩633',
    'The bill comes to ₩14,860',
  ]) {
    await expect(getVisibleText(page, text)).toBeVisible();
  }
});

test('a bill says why it is lower than last month and higher than last year', async ({
  page,
  server,
}) => {
  const { user, contract } = await createHousehold(server);
  const bill = await createBill(server, contract, detailedBill);
  for (const earlier of [
    { period: '2026-04', usageM3: 26, usageChargeKrw: 25_226, amountKrw: 28_730 },
    { period: '2025-05', usageChargeKrw: 11_613, amountKrw: 13_760 },
  ]) {
    await createBill(server, contract, { ...detailedBill, ...earlier });
  }
  await openApp(page, server, `/bills/${bill.id}`, user);

  await expect(getVisibleText(page, '₩13,870 less than April 2026.')).toBeVisible();
  await expect(getVisibleText(page, 'you used less gas each day')).toBeVisible();
  await page.getByRole('tab', { name: 'Last year' }).click();

  await expect(getVisibleText(page, '₩1,100 more than May 2025.')).toBeVisible();
  await expect(getVisibleText(page, 'the price of gas was higher')).toBeVisible();
});

test('typing a reading shows its usage and its estimated amount', async ({ page, server }) => {
  await createTariff(server);
  const { user } = await createMeteredHousehold(server, conversion);
  await openApp(page, server, '/readings', user);

  await page.getByRole('textbox', { name: 'Meter reading' }).fill('1352');

  await expect(getVisibleText(page, '13㎥')).toBeVisible();
  await expect(getVisibleText(page, '₩14,860')).toBeVisible();
});

test('outside the window, a private reading gives the cost so far and a forecast', async ({
  page,
  server,
}) => {
  await createTariff(server);
  const { user } = await createMeteredHousehold(server, conversion);
  server.setSeoulTime('2026-06-01T00:10');
  await openApp(page, server, '/readings', user);
  await getButton(page, 'Forecast this month’s bill').click();

  await page.getByRole('textbox', { name: 'Your meter today' }).fill('1352907');
  await getButton(page, 'Use 1352').click();

  await expect(getVisibleText(page, '13㎥ in 14 days')).toBeVisible();
  await expect(getVisibleText(page, '₩14,860')).toBeVisible();
  await expect(getVisibleText(page, '29㎥ expected by Thu, Jun 18')).toBeVisible();
  await expect(getVisibleText(page, 'About ₩31,940')).toBeVisible();
  expect(await server.db.selectFrom('readings').select('id').execute()).toEqual([]);
});

test('with no tariff, the forecast shows the usage and no amount', async ({ page, server }) => {
  const { user } = await createMeteredHousehold(server, conversion);
  await openApp(page, server, '/bills', user);
  await getButton(page, 'Forecast this month’s bill').click();

  await page.getByRole('textbox', { name: 'Your meter today' }).fill('1352');

  await expect(getVisibleText(page, '13㎥ in 29 days')).toBeVisible();
  await expect(getVisibleText(page, '₩')).toHaveCount(0);
});
