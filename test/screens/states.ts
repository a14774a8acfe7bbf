import { expect, type Page, type Request } from '@playwright/test';
import { loadSampleData } from '../../dev/sample-data/load.ts';
import { accountStates } from './account-states.ts';
import { billingStates } from './billing-states.ts';
import { guestStates } from './guest-states.ts';
import { autoDebitStates, bookingStates, readingStates } from './service-states.ts';
import { getTopLayer, type ScreenState, type StepContext } from './steps.ts';

/** Every screen state of the app. Each group runs in order, on its own copy of the sample data. */
export const screenStates: Record<string, ScreenState[]> = {
  guest: guestStates,
  account: accountStates,
  billing: billingStates,
  service: [...readingStates, ...autoDebitStates, ...bookingStates],
};

/** Returns a function that waits until the page has no request or animation in progress. */
function watchActivity(page: Page): () => Promise<void> {
  const pendingRequests = new Set<Request>();
  page.on('request', (request) => {
    if (request.isNavigationRequest()) pendingRequests.clear();
    else pendingRequests.add(request);
  });
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  async function isIdle() {
    const hadRequests = pendingRequests.size > 0;
    const animationCount = await page.evaluate(async () => {
      await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
      return document.getAnimations().filter(({ playState }) => playState === 'running').length;
    });
    return !hadRequests && pendingRequests.size === 0 && animationCount === 0;
  }
  return () => expect.poll(isIdle, { intervals: [30] }).toBe(true);
}

function getRoutePattern(route: string): RegExp {
  const path = route
    .split(/\[\w+\]/)
    .map((text) => RegExp.escape(text))
    .join('[^/]+');
  return new RegExp(`/app${route === '/' ? '/?' : path}(\\?|$)`);
}

/** Loads the sample data, then yields the name of each state once it is on screen. */
export async function* visitStates(options: Omit<StepContext, 'api'>, states: ScreenState[]) {
  const { page, server } = options;
  const context = { ...options, api: server.api };
  const waitUntilIdle = watchActivity(page);
  await loadSampleData(server);
  for (const [name, route, ...steps] of states) {
    for (const runStep of steps) {
      await runStep(context);
      await waitUntilIdle();
    }
    await expect(page, name).toHaveURL(getRoutePattern(route));
    await getTopLayer(page).waitFor();
    yield name;
  }
}

/** Sets the browser's font size preference, which the app reads when it loads. */
export async function setFontScale(page: Page, scale: number) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
}
