import { REQUEST_TIMEOUT_MS } from '@city-gas/contract/client';
import { expect, type Page } from '@playwright/test';
import { getButton, getVisibleText, openApp, test } from '../support/browser-test.ts';
import { createBill, createContract, createHousehold, createUser } from '../support/factories.ts';
import { chooseFiles, createImage } from '../support/files.ts';
import { createTerms } from '../support/notices.ts';
import { createMeteredHousehold } from '../support/readings.ts';
import type { TestServer } from '../support/test-server.ts';
import { chooseVisitTime } from '../support/visit-pages.ts';
import { createCentre, createVisit } from '../support/visits.ts';

async function openPayScreen(page: Page, server: TestServer) {
  const { user, contract } = await createHousehold(server);
  await createBill(server, contract);
  await openApp(page, server, '/pay', user);
}

test('after 15 seconds without a response, the form is kept and the retry succeeds', async ({
  page,
  server,
}) => {
  const contract = await createContract(server);
  await openApp(page, server, '/links/new', await createUser(server));
  await page.getByRole('textbox', { name: 'Customer number' }).fill(contract.customerNo);
  await page.getByRole('textbox', { name: 'Payer’s name' }).fill(contract.payerName);
  await page.route('**/links', () => {}, { times: 1 });

  await getButton(page, 'Link this number').click();
  await expect(page.getByRole('alert')).toHaveText('Request failed, please try again.', {
    timeout: 3 * REQUEST_TIMEOUT_MS,
  });
  await getButton(page, 'Try again').click();

  await expect(getButton(page, new RegExp(contract.customerNo))).toBeVisible();
});

test('offline, a booking says "No connection." and keeps its note for the next attempt', async ({
  page,
  context,
  server,
}) => {
  await createCentre(server);
  const { user } = await createHousehold(server);
  await openApp(page, server, '/visits/new?type=safetyCheck', user);
  await chooseVisitTime(page, 'Thu, Jun 18', 'morning');
  await page.getByRole('textbox', { name: 'Note' }).fill('Ring twice');

  await context.setOffline(true);
  await getButton(page, 'Book this visit').click();
  await expect(page.getByRole('alert')).toHaveText('No connection.');
  await context.setOffline(false);
  await expect(page.getByRole('alert')).toBeHidden();
  await getButton(page, 'Book this visit').click();

  await expect(getVisibleText(page, 'We have your booking')).toBeVisible();
  expect(await server.db.selectFrom('visits').select('note').execute()).toEqual([
    { note: 'Ring twice' },
  ]);
});

test('offline, a reading says "No connection." and keeps its value and photo', async ({
  page,
  context,
  server,
}) => {
  const { user } = await createMeteredHousehold(server);
  const photo = {
    name: 'meter.png',
    mimeType: 'image/png',
    buffer: await createImage().png().toBuffer(),
  };
  await openApp(page, server, '/readings', user);
  await page.getByRole('textbox', { name: 'Meter reading' }).fill('1351');
  await chooseFiles(getButton(page, 'Take a photo'), [photo]);
  await expect(getVisibleText(page, 'Attached')).toBeVisible();

  await context.setOffline(true);
  await getButton(page, 'Send the reading').click();

  await expect(page.getByRole('alert')).toHaveText('No connection.');
  await expect(page.getByRole('textbox', { name: 'Meter reading' })).toHaveValue('1351');
  await expect(getVisibleText(page, 'Attached')).toBeVisible();
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('an error below the fold scrolls into view', async ({ page, server }) => {
    await openPayScreen(page, server);

    await getButton(page, 'Pay ₩38,120').click();

    await expect(getVisibleText(page, 'Choose your card issuer.')).toBeInViewport({ ratio: 1 });
  });

  test('submitting again scrolls back to the first error', async ({ page, server }) => {
    await createTerms(server);
    await openApp(page, server, '/auto-debit/new', (await createHousehold(server)).user);
    const bankError = getVisibleText(page, 'Please choose one.');
    await getButton(page, 'Apply with this account').click();
    await expect(bankError).toBeInViewport();
    await page.getByRole('checkbox').click();
    await expect(bankError).not.toBeInViewport();

    await getButton(page, 'Apply with this account').click();

    await expect(bankError).toBeInViewport({ ratio: 1 });
  });
});

test('the space bar toggles a checkbox', async ({ page, server }) => {
  await openPayScreen(page, server);

  await page.getByRole('checkbox').press('Space');

  await expect(page.getByRole('checkbox')).not.toBeChecked();
});

test('Tab gives a radio button a focus ring, and the space bar selects it', async ({
  page,
  server,
}) => {
  await openPayScreen(page, server);
  const transfer = page.getByRole('radio').nth(1);

  await page.getByRole('radio').first().press('Tab');
  await expect(transfer).toHaveCSS('outline-style', 'auto');
  await page.keyboard.press('Space');

  await expect(transfer).toBeChecked();
});

test('an arrow key wraps around within its radio group', async ({ page, server }) => {
  await openPayScreen(page, server);

  await page.getByRole('radio', { name: 'Account transfer' }).press('ArrowDown');

  await expect(page.getByRole('radio', { name: 'Card', exact: true })).toBeFocused();
});

test('an arrow key skips the days that cannot be booked', async ({ page, server }) => {
  await createCentre(server, { amCapacity: 1, pmCapacity: 0 });
  await createVisit(server, { type: 'moveIn', date: '2026-06-18' });
  await openApp(page, server, '/visits/new?type=safetyCheck', (await createHousehold(server)).user);

  await page.getByRole('radio', { name: 'Fri, Jun 19' }).press('ArrowLeft');

  await expect(page.getByRole('radio', { name: 'Wed, Jun 17' })).toBeFocused();
});

test("the browser's Back button asks before it discards typed text", async ({ page, server }) => {
  await openApp(page, server, '/', await createUser(server));
  await getButton(page, 'Link a customer number').click();
  await page.getByRole('textbox', { name: 'Customer number' }).fill('0012');

  await page.evaluate(() => history.back());
  await getButton(page, 'Keep editing').click();

  await expect(page.getByRole('textbox', { name: 'Customer number' })).toHaveValue('0012');
  await expect(page).toHaveURL(/\/links\/new$/);
});

test("a reload keeps the screen, and the browser's Back button then leads Home", async ({
  page,
  server,
}) => {
  await openApp(page, server, '/', (await createHousehold(server)).user);
  await getButton(page, 'Auto-debit').click();
  await page.waitForURL('**/auto-debit');

  await page.reload();
  await expect(getButton(page, 'Apply for auto-debit')).toBeVisible();
  await page.goBack();

  await expect(getButton(page, 'Menu')).toBeVisible();
});
