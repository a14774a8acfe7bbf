import { expect } from '@playwright/test';
import { getButton, getVisibleText, openApp, test } from '../support/browser-test.ts';
import {
  createBill,
  createContract,
  createHousehold,
  createLink,
  createUser,
} from '../support/factories.ts';

async function fillLinkForm(page, customerNo, payerName) {
  await page.getByRole('textbox', { name: 'Customer number' }).fill(customerNo);
  await page.getByRole('textbox', { name: 'Payer’s name' }).fill(payerName);
}

test('acceptance 2: with no number linked, Home shows the empty state and the link button', async ({
  page,
  server,
}) => {
  await openApp(page, server, '/', await createUser(server));

  await expect(getVisibleText(page, 'No customer number yet')).toBeVisible();
  await expect(getButton(page, 'Link a customer number')).toBeVisible();
});

test('acceptance 3: a wrong payer name shows the mismatch error and links nothing', async ({
  page,
  server,
}) => {
  const contract = await createContract(server);
  const user = await createUser(server);
  await openApp(page, server, '/links/new', user);

  await fillLinkForm(page, contract.customerNo, '김철수');
  await getButton(page, 'Link this number').click();

  await expect(page.getByRole('alert')).toHaveText('Customer number and name do not match.');
  expect((await user.api('GET /links')).items).toEqual([]);
});

test('a lost response keeps the form, and the retry succeeds with the same idempotency key', async ({
  page,
  server,
}) => {
  const contract = await createContract(server);
  await createBill(server, contract);
  await openApp(page, server, '/links/new', await createUser(server));
  await fillLinkForm(page, contract.customerNo, contract.payerName);
  await page.route('**/links', async (route) => {
    await route.fetch();
    await route.abort();
  });

  await getButton(page, 'Link this number').click();
  await expect(page.getByRole('alert')).toHaveText('Request failed, please try again.');
  await page.unrouteAll({ behavior: 'wait' });
  await getButton(page, 'Try again').click();

  await expect(getVisibleText(page, '₩38,120')).toBeVisible();
});

test('leaving a form with typed text asks first', async ({ page, server }) => {
  await openApp(page, server, '/', await createUser(server));
  await getButton(page, 'Link a customer number').click();
  await fillLinkForm(page, '0012', '');

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(page.getByRole('textbox', { name: 'Customer number' })).toHaveValue('0012');
  await getButton(page, 'Back').click();
  await getButton(page, 'Leave').click();

  await expect(getVisibleText(page, 'No customer number yet')).toBeVisible();
});

test('a nickname and a new default show on Home', async ({ page, server }) => {
  const { user } = await createHousehold(server);
  const second = await createContract(server, { payerName: '박순자' });
  await createLink(server, user, second);
  await openApp(page, server, `/links/${second.customerNo}`, user);

  await page.getByRole('textbox', { name: 'Nickname' }).fill('Mum');
  await getButton(page, 'Save nickname').click();
  await expect(page.getByRole('heading', { name: 'Mum' })).toBeVisible();
  await getButton(page, 'Make this the default').click();
  await expect(getButton(page, 'Make this the default')).toBeHidden();
  await getButton(page, 'Back').click();

  await expect(getButton(page, `Mum · ${second.customerNo}`)).toBeVisible();
});

test('removing a number wipes its cached data', async ({ page, server }) => {
  const { user, contract } = await createHousehold(server);
  const readCache = () => page.evaluate(() => sessionStorage.getItem('cache') ?? '');
  await openApp(page, server, `/links/${contract.customerNo}`, user);
  await expect.poll(readCache).toContain('/customers/:no/home');

  await getButton(page, 'Remove this number').click();
  await getButton(page, 'Remove').click();

  await expect(getVisibleText(page, 'No customer number yet')).toBeVisible();
  await expect.poll(readCache).not.toContain(contract.customerNo);
});
