import type { ApiClient } from '@city-gas/contract/client';
import type { Language } from '@city-gas/rules/languages';
import type { Page } from '@playwright/test';
import { catalogs } from '../../apps/mobile/src/i18n/catalogs.ts';
import { SAMPLE_PASSWORD } from '../../dev/sample-data/households.ts';
import { drawMeterPhoto } from '../../dev/sample-data/meter-photo.ts';
import { getVisibleText, openApp } from '../support/browser-test.ts';
import { chooseFiles } from '../support/files.ts';
import type { TestServer } from '../support/test-server.ts';

export interface StepContext {
  page: Page;
  server: TestServer;
  language: Language;
  /** Calls the server as the account that `launchApp` signed in. */
  api: ApiClient;
}

export type Step = (context: StepContext) => Promise<unknown>;

/** `route` is a route file's path. `steps` start from the previous state of the same group. */
export type ScreenState = [name: string, route: string, ...steps: Step[]];

/** Matches the message at a key such as `pay:pending.cancel`, with any values in its placeholders. */
function getMessagePattern(key: string, language: Language): RegExp {
  const [namespace, path] = key.split(':');
  const message: string = path
    .split('.')
    .reduce((node, name) => node[name], catalogs[namespace][language]);
  return new RegExp(
    `^${message
      .split(/\{\{.+?\}\}/)
      .map((text) => RegExp.escape(text))
      .join('.+')}`,
  );
}

/** The open sheet, or else the current screen. */
export function getTopLayer(page: Page) {
  return page.locator('main, [role=dialog]').filter({ visible: true }).last();
}

function getControl(
  { page, language }: StepContext,
  role: Parameters<Page['getByRole']>[0],
  key: string,
) {
  return getTopLayer(page)
    .getByRole(role, { name: getMessagePattern(key, language) })
    .first();
}

/** Loads the page at Home, as a sample account if `loginId` is given. */
export function launchApp(loginId?: string): Step {
  return async (context) => {
    const { page, server } = context;
    const body = { loginId, password: SAMPLE_PASSWORD };
    const session = loginId ? await server.api('POST /auth/login', { body }) : undefined;
    context.api = server.createClient(session?.token);
    await page.goto(`${server.url}/health`);
    await page.evaluate(() => sessionStorage.clear());
    await openApp(page, server, '/', session);
    await getTopLayer(page).waitFor();
  };
}

/** Navigates as the browser's Forward button does, without loading the bundle again. */
export function openPath(path: string | ((context: StepContext) => Promise<string>)): Step {
  return async (context) =>
    context.page.evaluate(
      (url) => {
        history.pushState(null, '', url);
        dispatchEvent(new PopStateEvent('popstate'));
      },
      `/app${typeof path === 'string' ? path : await path(context)}`,
    );
}

export function pressControl(key: string, role: 'button' | 'checkbox' | 'tab' = 'button'): Step {
  return (context) => getControl(context, role, key).click();
}

export function pressListItem(index: number): Step {
  return ({ page }) => getTopLayer(page).locator('li button').nth(index).click();
}

/** `index` counts only the enabled radio buttons. */
export function pressRadio(index: number): Step {
  return ({ page }) => getTopLayer(page).getByRole('radio', { disabled: false }).nth(index).click();
}

export function fillField(key: string, value: string): Step {
  return (context) => getControl(context, 'textbox', key).fill(value);
}

export function waitForMessage(key: string): Step {
  return ({ page, language }) =>
    getVisibleText(page, getMessagePattern(key, language)).first().waitFor();
}

export function setOffline(isOffline: boolean): Step {
  return ({ page }) => page.context().setOffline(isOffline);
}

export const waitForError: Step = ({ page }) =>
  getTopLayer(page).getByRole('alert').first().waitFor();

export const waitForSheet: Step = ({ page }) => page.getByRole('dialog').waitFor();

export const waitForNoSheet: Step = ({ page }) =>
  page.locator('[aria-modal]').waitFor({ state: 'detached' });

export const closeSheet: Step = async (context) => {
  await pressControl('general:close')(context);
  await waitForNoSheet(context);
};

export const discardForm: Step = async (context) => {
  await pressControl('general:back')(context);
  await pressControl('general:discard.confirm')(context);
};

export const attachPhoto: Step = async (context) => {
  const buffer = Buffer.from(await (await drawMeterPhoto(1234)).arrayBuffer());
  const button = getControl(context, 'button', 'files:takePhoto');
  await chooseFiles(button, [{ name: 'IMG_20260616_100000.jpg', mimeType: 'image/jpeg', buffer }]);
  await waitForMessage('files:uploaded')(context);
};
