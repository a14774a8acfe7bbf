import { expect, type Page } from '@playwright/test';
import { createMandate } from '../support/auto-debit.ts';
import { getButton, getVisibleText, openApp, test } from '../support/browser-test.ts';
import { createBill, createHousehold } from '../support/factories.ts';
import { chooseVisitTime } from '../support/visit-pages.ts';
import { completeMoveVisit, createCentre, createVisit, VISIT_DATE } from '../support/visits.ts';

async function fillMoveToNaju(page: Page) {
  await getButton(page, 'Book a move').click();
  await chooseVisitTime(page, 'Thu, Jun 18', 'morning');
  await page.getByRole('radio', { name: 'Naju' }).click();
  await getButton(page, 'Next').click();
  await chooseVisitTime(page, 'Thu, Jun 18', 'afternoon');
  await page.getByRole('textbox', { name: 'New address' }).fill('나주시 빛가람로 1');
}

test('a move is booked in one flow, and its checklist follows it to the final bill', async ({
  page,
  server,
}) => {
  await createCentre(server);
  await createCentre(server, { region: 'naju' });
  const { user, contract } = await createHousehold(server);
  await createMandate(server, contract);
  await openApp(page, server, '/moving', user);

  await fillMoveToNaju(page);
  await getButton(page, 'Book both visits').click();
  await expect(getVisibleText(page, '0 of 4 steps done')).toBeVisible();

  server.setSeoulTime(`${VISIT_DATE}T18:00`);
  for (const visit of (await user.api('GET /visits')).items) await completeMoveVisit(server, visit);
  await createBill(server, contract, { period: '2026-06', usageEndsOn: VISIT_DATE });
  await page.reload();

  await expect(getVisibleText(page, '3 of 4 steps done')).toBeVisible();
  await expect(getVisibleText(page, '₩38,120 is left to pay for your old home.')).toBeVisible();
});

test('a move whose move-in slot fills books nothing and asks for another time', async ({
  page,
  server,
}) => {
  await createCentre(server);
  await createCentre(server, { region: 'naju', pmCapacity: 1 });
  const { user } = await createHousehold(server);
  await openApp(page, server, '/moving', user);
  await fillMoveToNaju(page);

  await createVisit(server, { type: 'moveIn', region: 'naju', slot: 'pm' });
  await getButton(page, 'Book both visits').click();

  await expect(page.getByRole('heading', { name: 'When are you moving in?' })).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('That time is now fully booked.');
  expect((await user.api('GET /visits')).items).toEqual([]);
});

test("a move out of the supplier's area books only the move-out", async ({ page, server }) => {
  await createCentre(server);
  const { user } = await createHousehold(server);
  await openApp(page, server, '/moving/new', user);

  await chooseVisitTime(page, 'Thu, Jun 18', 'morning');
  await getButton(page, 'Somewhere else').click();
  await getButton(page, 'Book the move-out').click();

  await expect(getVisibleText(page, '1 of 3 steps done')).toBeVisible();
});

test('leaving a move asks before it discards the move-out note', async ({ page, server }) => {
  await createCentre(server);
  await openApp(page, server, '/moving', (await createHousehold(server)).user);
  await getButton(page, 'Book a move').click();
  await chooseVisitTime(page, 'Thu, Jun 18', 'morning');
  await getButton(page, 'Somewhere else').click();
  await page.getByRole('textbox', { name: 'Note for the move-out' }).fill('Ring twice');

  // Unlike the Back button, `history.back` leaves all the steps at once.
  await page.evaluate(() => history.back());
  await getButton(page, 'Leave').click();

  await expect(getButton(page, 'Book a move')).toBeVisible();
});
