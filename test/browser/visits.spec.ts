import { expect } from '@playwright/test';
import { getButton, getVisibleText, openApp, test } from '../support/browser-test.ts';
import { createHousehold, createUser } from '../support/factories.ts';
import { chooseVisitTime } from '../support/visit-pages.ts';
import { createCentre, createVisit } from '../support/visits.ts';

test('acceptance 9: a safety check booked 2 days ahead and then changed shows the new date', async ({
  page,
  server,
}) => {
  await createCentre(server);
  const { user } = await createHousehold(server);
  await openApp(page, server, '/visits', user);

  await getButton(page, 'Book a visit').click();
  await getButton(page, /^Safety check/).click();
  await chooseVisitTime(page, 'Thu, Jun 18', 'morning');
  await page.getByRole('textbox', { name: 'Note' }).fill('Please knock');
  await getButton(page, 'Book this visit').click();
  await expect(getVisibleText(page, 'We have your booking')).toBeVisible();
  await getButton(page, /^Change:/).click();
  await chooseVisitTime(page, 'Mon, Jun 22', 'afternoon');
  await expect(getVisibleText(page, 'We have the new time')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Safety check · Mon, Jun 22, afternoon/)).toContainText('Changed');
});

test('a move-in is booked and cancelled with no linked number', async ({ page, server }) => {
  await createCentre(server, { region: 'naju' });
  await openApp(page, server, '/visits/new?type=moveIn', await createUser(server));

  await page.getByRole('radio', { name: 'Naju' }).click();
  await getButton(page, 'Next').click();
  await chooseVisitTime(page, 'Fri, Jul 3', 'afternoon');
  await page.getByRole('textbox', { name: 'Address' }).fill('나주시 빛가람로 1');
  await getButton(page, 'Book this visit').click();
  await expect(getVisibleText(page, 'We have your booking')).toBeVisible();
  await getButton(page, /^Cancel:/).click();
  await getButton(page, 'Cancel the visit').click();

  await expect(getVisibleText(page, 'This booking was cancelled.')).toBeVisible();
});

test('a slot that fills during a booking returns to the calendar and keeps the note', async ({
  page,
  server,
}) => {
  await createCentre(server, { amCapacity: 1, pmCapacity: 0 });
  const { user } = await createHousehold(server);
  await openApp(page, server, '/visits/new?type=safetyCheck', user);
  await chooseVisitTime(page, 'Thu, Jun 18', 'morning');
  await page.getByRole('textbox', { name: 'Note' }).fill('Please knock');

  await createVisit(server, { type: 'moveIn' });
  await getButton(page, 'Book this visit').click();

  await expect(page.getByRole('alert')).toContainText('That time is now fully booked.');
  await expect(page.getByRole('radio', { name: 'Thu, Jun 18, Fully booked' })).toBeDisabled();
  await chooseVisitTime(page, 'Fri, Jun 19', 'morning');
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Please knock');
});

test('a booking that is too late to change warns before it is made', async ({ page, server }) => {
  await createCentre(server);
  const { user } = await createHousehold(server);
  server.setSeoulTime('2026-06-16T17:00');
  await openApp(page, server, '/visits/new?type=supplyStop', user);

  await chooseVisitTime(page, 'Wed, Jun 17', 'morning');
  await getButton(page, 'Book this visit').click();

  await expect(getVisibleText(page, 'You cannot change this later')).toBeVisible();
  expect((await user.api('GET /visits')).items).toEqual([]);
});

test("Change is offered at 16:59:59 Seoul time, and the centre's phone at 17:00:00", async ({
  page,
  server,
}) => {
  await createCentre(server);
  const { user, contract } = await createHousehold(server);
  await createVisit(server, { contractId: contract.id });

  server.standIns.clock.freezeTime(new Date('2026-06-17T16:59:59+09:00'));
  await openApp(page, server, '/visits', user);
  await expect(getButton(page, /^Change:/)).toBeVisible();

  server.standIns.clock.freezeTime(new Date('2026-06-17T17:00:00+09:00'));
  await page.reload();
  await expect(getButton(page, /^Call the service centre/)).toContainText('062-000-1001');
  await expect(getButton(page, /^Change:/)).toBeHidden();
});
