import { test as baseTest, expect, type Page } from '@playwright/test';
import { registerWebApps } from '../../apps/server/src/web-apps.ts';
import { startTestServer, type TestServer } from './test-server.ts';

const bundles = { appDirectory: 'dev/mobile/dist', consoleDirectory: 'apps/console/dist' };

/** Playwright's `test`, with a `server` for each test. An uncaught error in the page fails the test. */
export const test = baseTest.extend<{ server: TestServer }>({
  server: async ({}, provide) => {
    const server = await startTestServer((app) => registerWebApps(app, bundles));
    await provide(server);
    await server.stop();
  },
  page: async ({ page }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide(page);
    expect(pageErrors).toEqual([]);
  },
});

/** Opens the app at `path`, signed in as `user` if one is given. */
export async function openApp(
  page: Page,
  server: { url: string },
  path: string,
  user?: { token: string },
) {
  if (user) {
    await page.goto(`${server.url}/health`);
    const session = JSON.stringify({ state: { token: user.token }, version: 0 });
    await page.evaluate((value) => sessionStorage.setItem('session', value), session);
  }
  await page.goto(`${server.url}/app${path}`);
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Ignores the screens lower in the navigation stack, which stay in the page but are hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}
