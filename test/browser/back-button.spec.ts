import { expect, type Page } from '@playwright/test';
import { newAccount, receiveCode, verifyPhoneInBrowser } from '../support/accounts.ts';
import { getButton, openApp, test } from '../support/browser-test.ts';
import { createHousehold } from '../support/factories.ts';
import { createTerms } from '../support/notices.ts';
import type { TestServer } from '../support/test-server.ts';
import { chooseVisitTime } from '../support/visit-pages.ts';
import { createCentre } from '../support/visits.ts';

/** `page.goBack` would wait for a navigation that the app cancels. */
async function pressBrowserBack(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await devTools.send('Page.getNavigationHistory');
  await devTools.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

async function fillBookingNote(page: Page, server: TestServer) {
  await createCentre(server);
  await openApp(page, server, '/visits/new', (await createHousehold(server)).user);
  await getButton(page, /^Safety check/).click();
  await chooseVisitTime(page, 'Thu, Jun 18', 'morning');
  await page.getByRole('textbox', { name: 'Note' }).fill('Ring twice');
}

test("the browser's Back button returns to a booking's previous step and keeps the note", async ({
  page,
  server,
}) => {
  await fillBookingNote(page, server);

  await pressBrowserBack(page);
  await chooseVisitTime(page, 'Fri, Jun 19', 'morning');

  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Ring twice');
});

test("in a booking's first step, the browser's Back button asks and then leaves", async ({
  page,
  server,
}) => {
  await fillBookingNote(page, server);
  await pressBrowserBack(page);
  await expect(page.getByRole('heading', { name: 'When should we come?' })).toBeVisible();

  await pressBrowserBack(page);
  await getButton(page, 'Leave').click();

  await expect(page.getByRole('heading', { name: 'What is the visit for?' })).toBeVisible();
});

test("the browser's Back button returns from the last step of sign-up to the second", async ({
  page,
  server,
}) => {
  await createTerms(server);
  await openApp(page, server, '/');
  await getButton(page, 'Sign up').click();
  await page.getByRole('checkbox', { name: 'Agree to all' }).click();
  await getButton(page, 'Agree and continue').click();
  await verifyPhoneInBrowser(page, newAccount.phone, (phone) => receiveCode(server, phone));
  await expect(page.getByRole('heading', { name: 'Sign up (3/3)' })).toBeVisible();

  await pressBrowserBack(page);

  await expect(page.getByRole('heading', { name: 'Sign up (2/3)' })).toBeVisible();
});
