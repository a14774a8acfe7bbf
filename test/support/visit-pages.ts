import { expect, type Page } from '@playwright/test';
import { getButton } from './browser-test.ts';
import { openConsole } from './console.ts';
import type { TestServer } from './test-server.ts';

/** Picks a day such as `Thu, Jun 18` and a slot in the app's calendar, and presses the main button. */
export async function chooseVisitTime(page: Page, day: string, slot: 'morning' | 'afternoon') {
  await page.getByRole('radio', { name: day, exact: true }).click();
  await page.getByRole('radio', { name: slot }).click();
  await getButton(page, new RegExp(`^(Choose|Change to) ${day}, ${slot}$`)).click();
}

/** Opens the console as a dispatcher, in a second tab beside the app's `page`. */
export async function openDispatchPage(page: Page, server: TestServer, path = '/visits') {
  const consolePage = await page.context().newPage();
  await consolePage.setViewportSize({ width: 1440, height: 900 });
  await openConsole(consolePage, server, 'dispatch', path);
  return consolePage;
}

/** Presses `button` in the table row that contains `row`, fills the dialog by label, and submits it. */
export async function submitRowDialog(
  consolePage: Page,
  { row, button, fields = {} }: { row: string; button: string; fields?: Record<string, string> },
) {
  const buttonOptions = { name: button, exact: true };
  await consolePage
    .getByRole('row')
    .filter({ hasText: row })
    .getByRole('button', buttonOptions)
    .click();
  const form = consolePage.getByRole('dialog').locator('form');
  for (const [label, value] of Object.entries(fields)) await form.getByLabel(label).fill(value);
  await form.getByRole('button', buttonOptions).click();
  await expect(form).toBeHidden();
}
