import { getSeoulInstant } from '@city-gas/rules/calendar';
import { expect } from '@playwright/test';
import { test } from '../support/browser-test.ts';
import { openConsole } from '../support/console.ts';
import { TODAY } from '../support/test-server.ts';

test.use({ viewport: { width: 1366, height: 900 } });

test('a queue on the overview shows its wait and opens its items', async ({ page, server }) => {
  await server.db
    .insertInto('reports')
    .values({
      kind: 'digging',
      state: 'acknowledged',
      location: '북구 햇살로 7',
      contactPhone: '01000000000',
      createdAt: getSeoulInstant(TODAY, '07:50'),
    })
    .execute();
  await openConsole(page, server, 'safety');

  await page.getByRole('link', { name: /조치 중인 신고.*2시간/ }).click();

  await expect(page.getByText('북구 햇살로 7')).toBeVisible();
});

test('the overview warns before the holiday table runs out', async ({ page, server }) => {
  await server.db.deleteFrom('holidays').where('date', '>', '2026-08-31').execute();

  await openConsole(page, server, 'dispatch');

  await expect(page.getByRole('alert').filter({ hasText: '공휴일' })).toBeVisible();
});
