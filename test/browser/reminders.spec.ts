import { expect } from '@playwright/test';
import { getButton, getVisibleText, openApp, test } from '../support/browser-test.ts';
import { createBill, createContract, createHousehold, createLink } from '../support/factories.ts';
import { listDevices, listUsedChannels } from '../support/reminders.ts';

test('acceptance 10: with push permission off, the banner appears and a payment reminder arrives by text', async ({
  page,
  server,
}) => {
  const { contract, user } = await createHousehold(server);
  await createBill(server, contract, { dueDate: '2026-06-18' });
  await page.context().grantPermissions(['notifications']);
  await openApp(page, server, '/notifications', user);
  await expect.poll(() => listDevices(server)).toHaveLength(1);
  await expect(getVisibleText(page, 'Push notifications are off')).toBeHidden();

  await page.context().clearPermissions();
  await page.reload();

  await expect(getVisibleText(page, 'Push notifications are off')).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await expect.poll(() => listDevices(server)).toEqual([]);
  await server.runDueWork();
  expect(listUsedChannels(server)).toEqual(['messenger', 'sms']);
});

test('a channel that is switched off gets no reminder', async ({ page, server }) => {
  const { contract, user } = await createHousehold(server);
  await createBill(server, contract, { dueDate: '2026-06-18' });
  await openApp(page, server, '/notifications', user);

  const saveResponse = page.waitForResponse('**/notification-preferences/payment');
  await page.getByRole('switch', { name: 'Payments: KakaoTalk' }).click();
  await saveResponse;

  await server.runDueWork();
  expect(listUsedChannels(server)).toEqual(['sms']);
});

test('a switch whose save fails moves back and shows the error', async ({ page, server }) => {
  const { user } = await createHousehold(server);
  await openApp(page, server, '/notifications', user);
  await page.route('**/notification-preferences/payment', (route) => route.abort());
  const textSwitch = page.getByRole('switch', { name: 'Payments: Text message' });

  await textSwitch.click();

  await expect(getVisibleText(page, 'Request failed, please try again.')).toBeVisible();
  await expect(textSwitch).toBeChecked();
});

test('a tap on a reminder opens Pay for the number that it concerns', async ({ page, server }) => {
  const { user } = await createHousehold(server);
  const secondContract = await createContract(server);
  await createLink(server, user, secondContract);
  await createBill(server, secondContract, { dueDate: '2026-06-18', amountKrw: 77_700 });
  await page.context().grantPermissions(['notifications']);
  // A system notification is outside the page, so this clicks each one as it is shown.
  await page.addInitScript(`
    window.Notification = class extends Notification {
      constructor(...parameters) {
        super(...parameters);
        setTimeout(() => this.dispatchEvent(new Event('click')));
      }
    }`);
  await openApp(page, server, '/', user);
  await expect.poll(() => listDevices(server)).toHaveLength(1);

  await server.runDueWork();

  await expect(page).toHaveURL(/\/app\/pay$/);
  await expect(getButton(page, /₩77,700/)).toBeVisible();
});
