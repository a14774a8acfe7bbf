import { expect } from '@playwright/test';
import { getButton, getVisibleText, openApp, test } from '../support/browser-test.ts';
import { createBill, createHousehold, createOfficeClient } from '../support/factories.ts';
import { chooseFiles, pdfContent, programContent } from '../support/files.ts';
import { claimRefund, createHouseholdInCredit } from '../support/requests.ts';

const createPdf = (name: string, buffer = pdfContent) => ({
  name,
  mimeType: 'application/pdf',
  buffer,
});

test('a refund claim is filled in from the credit and sent with its attachment', async ({
  page,
  server,
}) => {
  const { user } = await createHouseholdInCredit(server);
  await openApp(page, server, '/requests/new?kind=refund', user);

  await getButton(page, 'Bank: Choose').click();
  await page.getByRole('radio', { name: 'Gwangju Bank' }).click();
  await page.getByRole('textbox', { name: 'Account number' }).fill('123-456-789012');
  await chooseFiles(getButton(page, 'Choose a file'), [createPdf('통장 사본.pdf')]);
  await expect(getVisibleText(page, 'Attached')).toBeVisible();
  await getButton(page, 'Claim the refund').click();

  await expect(getVisibleText(page, 'Gwangju Bank ****9012')).toBeVisible();
  await expect(getVisibleText(page, '₩11,880')).toBeVisible();
  await expect(getButton(page, '통장 사본.pdf')).toBeVisible();
});

test('an instalment pledge shows its plan and appears in the list', async ({ page, server }) => {
  const { user, contract } = await createHousehold(server);
  await createBill(server, contract, { amountKrw: 259_290 });
  await openApp(page, server, '/requests', user);

  await getButton(page, 'Make a request').click();
  await getButton(page, /Instalment pledge/).click();
  await page.getByRole('radio', { name: '4', exact: true }).click();
  await expect(getVisibleText(page, 'You pay ₩64,830 first, then ₩64,820 a month.')).toBeVisible();
  await page.getByRole('radio', { name: '25th' }).click();
  await page.getByRole('textbox', { name: 'Why you need instalments' }).fill('I was in hospital.');
  await page.getByRole('checkbox').click();
  await getButton(page, 'Send the pledge').click();
  await expect(getVisibleText(page, 'We have your request')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /Instalment pledge.*Received/)).toBeVisible();
});

test('a sixth file, an 11 MB file and a renamed program each get a message', async ({
  page,
  server,
}) => {
  const { user } = await createHouseholdInCredit(server);
  await openApp(page, server, '/requests/new?kind=refund', user);

  await chooseFiles(getButton(page, 'Choose a file'), [
    createPdf('large.pdf', Buffer.concat([pdfContent], 11_000_000)),
    createPdf('program.pdf', programContent),
    ...[3, 4, 5, 6].map((number) => createPdf(`${number}.pdf`)),
  ]);

  await expect(page.getByRole('alert')).toHaveText([
    'A file can be 10 MB at most.',
    'Only photos and PDF files can be attached.',
    'You can attach up to 5 files.',
  ]);
});

test('opening a decided request shows the reply and clears the update from Home', async ({
  page,
  server,
}) => {
  const household = await createHouseholdInCredit(server);
  const office = await createOfficeClient(server, 'billing');
  await office('PATCH /office/requests/:id', {
    params: await claimRefund(household),
    body: { state: 'done', version: 1, reply: 'Sent this morning.' },
  });
  const getPriorityKind = async () =>
    (await household.api('GET /customers/:no/home', { params: household.params })).priority?.kind;
  expect(await getPriorityKind()).toBe('requestUpdate');

  await openApp(page, server, '/requests', household.user);
  await getButton(page, /New update/).click();

  await expect(getVisibleText(page, 'Sent this morning.')).toBeVisible();
  await expect.poll(getPriorityKind).toBe('currentBill');
});
