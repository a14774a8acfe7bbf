import { expect } from '@playwright/test';
import { getButton, getVisibleText, openApp, test } from '../support/browser-test.ts';
import { openConsole } from '../support/console.ts';
import {
  createBill,
  createContract,
  createHousehold,
  createLink,
  createUser,
} from '../support/factories.ts';

test("a returning customer's Home is drawn from the cache, and one request refreshes it", async ({
  page,
  server,
}) => {
  const { user, contract } = await createHousehold(server);
  await createBill(server, contract);
  await openApp(page, server, '/', user);
  await expect
    .poll(() => page.evaluate(() => sessionStorage.getItem('cache') ?? ''))
    .toContain('38120');
  await server.db.updateTable('bills').set({ amountKrw: 40_000 }).execute();
  const responseBarrier = Promise.withResolvers();
  const requestedPaths = [];
  await page.route(
    ({ pathname }) => !/^\/(app|dev)(\/|$)/.test(pathname),
    async (route) => {
      requestedPaths.push(new URL(route.request().url()).pathname);
      await responseBarrier.promise;
      await route.continue();
    },
  );

  await page.reload();

  await expect(getVisibleText(page, '₩38,120')).toBeVisible();
  responseBarrier.resolve();
  await expect(getVisibleText(page, '₩40,000')).toBeVisible();
  expect(requestedPaths).toEqual([`/customers/${contract.customerNo}/home`]);
});

test('the switcher marks another number that needs attention, and switches to it', async ({
  page,
  server,
}) => {
  const { user } = await createHousehold(server);
  const motherContract = await createContract(server, { payerName: '박순자' });
  await createLink(server, user, motherContract);
  await createBill(server, motherContract, { dueDate: '2026-05-22', amountKrw: 59_290 });
  await openApp(page, server, '/', user);

  await getButton(page, /Check your other number/).click();
  await page.getByRole('radio', { name: /박순자.*Overdue/ }).click();

  await expect(getVisibleText(page, '₩59,290')).toBeVisible();
});

test("a member reports a stranger's link, and staff remove it", async ({ page, server }) => {
  const { user, contract, params } = await createHousehold(server);
  const stranger = await createUser(server, { name: '김영희' });
  await createLink(server, stranger, contract);
  await openApp(page, server, `/links/${contract.customerNo}`, user);
  await getButton(page, 'I don’t know this person: 김*희').click();
  await getButton(page, 'Report').click();
  await expect(getVisibleText(page, /^Reported$/)).toBeVisible();

  await page.setViewportSize({ width: 1280, height: 800 });
  await openConsole(page, server, 'billing', '/link-reports');
  await getButton(page, '해제하고 차단').click();
  await page.getByRole('dialog').getByRole('button', { name: '해제하고 차단' }).click();

  await expect(page.getByText('연결을 해제했습니다.')).toBeVisible();
  await expect(stranger.api('GET /customers/:no/home', { params })).rejects.toMatchObject({
    code: 'notLinked',
  });
});
