import { readdir } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import axeCore from 'axe-core';
import { test } from '../support/browser-test.ts';
import { findLayoutProblems } from './layout-problems.ts';
import { screenStates, setFontScale, visitStates } from './states.ts';
import { getTopLayer } from './steps.ts';

const appearances = [
  { language: 'ko', locale: 'ko-KR', colorScheme: 'light' },
  { language: 'en', locale: 'en-US', colorScheme: 'dark' },
] as const;

/** AxeBuilder would evaluate the source of axe-core again for every state. */
async function findAxeViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axeCore.source);
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  });
}

test('every route file has a screen state', async () => {
  const fileNames = await readdir('apps/mobile/src/app', { recursive: true });
  const expectedRoutes = fileNames
    .filter((fileName) => fileName.endsWith('.tsx') && !fileName.endsWith('_layout.tsx'))
    .map((fileName) => `/${fileName.replace(/^\(.+?\)\//, '').replace(/(\/?index)?\.tsx$/, '')}`);
  const routes = Object.values(screenStates)
    .flat()
    .map(([, route]) => route);

  expect(new Set(routes)).toEqual(new Set(expectedRoutes));
});

for (const { language, ...browserOptions } of appearances) {
  test.describe(`${language}, ${browserOptions.colorScheme}, 320 px with 200% text`, () => {
    test.use({ ...browserOptions, viewport: { width: 320, height: 568 } });

    for (const [groupName, states] of Object.entries(screenStates)) {
      test(`the ${groupName} screens have no axe violation and no layout fault`, async ({
        page,
        server,
      }) => {
        test.slow();
        await setFontScale(page, 2);

        for await (const stateName of visitStates({ page, server, language }, states)) {
          expect.soft(await getTopLayer(page).evaluate(findLayoutProblems), stateName).toEqual([]);
          expect.soft(await findAxeViolations(page), stateName).toEqual([]);
        }
        await expect(page.locator('html')).toHaveCSS('font-size', '32px');
      });
    }
  });
}
