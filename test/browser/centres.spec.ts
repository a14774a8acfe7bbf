import { expect } from '@playwright/test';
import { getButton, getVisibleText, openApp, test } from '../support/browser-test.ts';
import { createHousehold } from '../support/factories.ts';
import { createCentre } from '../support/visits.ts';

test("a signed-out visitor finds an area's centre and the call centre", async ({
  page,
  server,
}) => {
  await createCentre(server);
  await createCentre(server, { region: 'naju', phone: '0610001002', hours: '평일 09:00~18:00' });
  await openApp(page, server, '/centres');

  await getButton(page, /^City or county/).click();
  await page.getByRole('radio', { name: 'Naju' }).click();

  await expect(getVisibleText(page, '평일 09:00~18:00')).toBeVisible();
  await expect(getButton(page, /^Call the service centre/)).toContainText('061-000-1002');
  await expect(getButton(page, /^Call the call centre/)).toContainText('062-000-0100');
});

test("a customer's own centre shows at once, with its English name and hours", async ({
  page,
  server,
}) => {
  await createCentre(server, { nameEn: 'Gwangju Service Centre', hoursEn: 'Weekdays 09:00–18:00' });

  await openApp(page, server, '/centres', (await createHousehold(server)).user);

  await expect(page.getByRole('heading', { name: 'Gwangju Service Centre' })).toBeVisible();
  await expect(getVisibleText(page, 'Weekdays 09:00–18:00')).toBeVisible();
});
