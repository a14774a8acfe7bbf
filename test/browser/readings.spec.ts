import { MAX_PHOTO_BYTES } from '@city-gas/rules/files';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { getButton, getVisibleText, openApp, test } from '../support/browser-test.ts';
import { openConsole } from '../support/console.ts';
import { chooseFiles, createImage } from '../support/files.ts';
import { createMeteredHousehold, submitReading } from '../support/readings.ts';

async function fillReadingForm(page: Page, value: string, image = createImage()) {
  await page.getByRole('textbox', { name: 'Meter reading' }).fill(value);
  const photo = { name: 'meter.png', mimeType: 'image/png', buffer: await image.png().toBuffer() };
  await chooseFiles(getButton(page, 'Take a photo'), [photo]);
  await expect(getVisibleText(page, 'Attached')).toBeVisible();
}

test('acceptance 7: a reading below the previous one is blocked', async ({ page, server }) => {
  const { user } = await createMeteredHousehold(server);
  await openApp(page, server, '/readings', user);

  await fillReadingForm(page, '26');
  await getButton(page, 'Send the reading').click();

  await expect(getVisibleText(page, 'That is below the previous reading, 1339.')).toBeVisible();
  expect(await server.db.selectFrom('readings').select('id').execute()).toEqual([]);
});

test('acceptance 8: outside the window, the next opening date is shown', async ({
  page,
  server,
}) => {
  const { user } = await createMeteredHousehold(server);
  server.setSeoulTime('2026-06-19T00:10');

  await openApp(page, server, '/readings', user);

  await expect(getVisibleText(page, 'Next window opens Tue, Jul 14')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('a reading typed with its red digits is corrected in one tap', async ({ page, server }) => {
  const { user } = await createMeteredHousehold(server);
  await openApp(page, server, '/readings', user);
  await fillReadingForm(page, '1351482');

  await expect(getVisibleText(page, 'Did you type the three red digits too?')).toBeVisible();
  await getButton(page, 'Use 1351').click();
  await getButton(page, 'Send the reading').click();

  await expect(getVisibleText(page, 'Your reading was sent')).toBeVisible();
  expect(await server.db.selectFrom('readings').select('value').execute()).toEqual([
    { value: 1351 },
  ]);
});

test('a correction with unusual usage is sent only after a confirmation', async ({
  page,
  server,
}) => {
  const household = await createMeteredHousehold(server);
  await submitReading(household, 1351);
  await openApp(page, server, '/readings', household.user);

  await getButton(page, 'Correct the reading').click();
  await page.getByRole('textbox', { name: 'Meter reading' }).fill('1851');
  await getButton(page, 'Send the reading').click();
  await expect(getVisibleText(page, 'Did you really use 512㎥?')).toBeVisible();
  await getButton(page, 'Yes, send it').click();

  await expect(page.getByRole('img', { name: '1851' })).toBeVisible();
});

test('a large photo leaves the app as a JPEG under 2 MB', async ({ page, server }) => {
  const { user } = await createMeteredHousehold(server);
  const noise = { type: 'gaussian', mean: 128, sigma: 80 } as const;
  const image = sharp({
    create: { width: 2600, height: 2000, channels: 3, background: 'gray', noise },
  });
  await openApp(page, server, '/readings', user);
  // Encoding and compressing the image can exceed the action timeout. The test timeout applies.
  const upload = page.waitForRequest('**/files?*', { timeout: 0 });

  await fillReadingForm(page, '1351', image);

  const content = (await upload).postDataBuffer();
  expect(content?.toString('hex', 0, 3)).toBe('ffd8ff');
  expect(content?.length).toBeLessThan(MAX_PHOTO_BYTES);
});

test('a meter that shows less than an estimate is reviewed, and the lower reading stands', async ({
  page,
  server,
}) => {
  const { user } = await createMeteredHousehold(server, {
    currentReading: 2016,
    readingMethod: 'estimated',
  });
  await openApp(page, server, '/readings', user);
  await fillReadingForm(page, '1740');
  await getButton(page, 'My meter shows less').click();
  await getButton(page, 'Ask for a review').click();
  await expect(getVisibleText(page, 'We have your request')).toBeVisible();

  await page.setViewportSize({ width: 1440, height: 900 });
  await openConsole(page, server, 'billing', '/requests');
  await page.getByRole('link', { name: '계량기 지침 확인 요청' }).click();
  await getButton(page, '완료 처리').click();
  await page.getByRole('dialog').getByRole('button', { name: '완료 처리' }).click();
  await expect(page.getByText('처리했습니다.')).toBeVisible();

  await openApp(page, server, '/readings', user);
  await expect(getVisibleText(page, 'Your reading was accepted')).toBeVisible();
  await expect(page.getByRole('img', { name: '1740' })).toBeVisible();
});

test('leaving a meter review asks before it discards the typed reading', async ({
  page,
  server,
}) => {
  const { user } = await createMeteredHousehold(server);
  await openApp(page, server, '/readings', user);
  await page.getByRole('textbox', { name: 'Meter reading' }).fill('1200');
  await getButton(page, 'My meter shows less').click();
  await expect(getButton(page, 'Ask for a review')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Meter reading' })).toHaveValue('1200');

  await getButton(page, 'Back').click();

  await expect(getVisibleText(page, 'Leave this form?')).toBeVisible();
});

test('staff decide readings from the keyboard, and the rest in bulk', async ({ page, server }) => {
  for (const value of [1351, 1352, 1353, 1354]) {
    await submitReading(await createMeteredHousehold(server), value);
  }
  await page.setViewportSize({ width: 1440, height: 900 });
  await openConsole(page, server, 'billing', '/readings');
  const activeRow = page.locator('tr[aria-current="true"]');

  await expect(activeRow).toContainText('1351');
  await page.keyboard.press('KeyA');
  await expect(activeRow).toContainText('1352');
  await page.keyboard.press('Digit2');
  await expect(activeRow).toContainText('1353');
  await page.getByLabel('이 페이지 모두 선택').check();
  await getButton(page, '선택한 2건 승인').click();

  await expect(page.getByText('해당하는 검침이 없습니다.')).toBeVisible();
  const readings = await server.db
    .selectFrom('readings')
    .select('state')
    .orderBy('value')
    .execute();
  expect(readings.map(({ state }) => state)).toEqual([
    'accepted',
    'rejected',
    'accepted',
    'accepted',
  ]);
});
