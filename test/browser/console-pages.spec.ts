import { globSync, readFileSync } from 'node:fs';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { sampleHouseholds } from '../../dev/sample-data/households.ts';
import { loadSampleData } from '../../dev/sample-data/load.ts';
import { test } from '../support/browser-test.ts';
import { openConsole } from '../support/console.ts';
import { BILL_HEADER, importFile } from '../support/imports.ts';
import { createStaffMember } from '../support/staff.ts';
import type { TestServer } from '../support/test-server.ts';

test.use({ viewport: { width: 1024, height: 768 } });

/** Reads the features as text, because importing them would load the whole console into Node. */
function listRoutePatterns(): string[] {
  return globSync('apps/console/src/features/*/feature.ts').flatMap(
    (filePath) => readFileSync(filePath, 'utf8').match(/(?<=\bpath: ')[^']+/g) ?? [],
  );
}

/** Returns a path for each route pattern that has a parameter. */
async function createItemPaths(server: TestServer): Promise<Record<string, string>> {
  const getFirstId = async (table: 'autoDebits' | 'requests' | 'terms') =>
    (await server.db.selectFrom(table).select('id').executeTakeFirstOrThrow()).id;
  const refusedImport = await importFile(server, 'bills', [BILL_HEADER, 'b-1,1.23E+09,,,,'], {
    isPreview: 'true',
  });
  return {
    '/auto-debits/:id': `/auto-debits/${await getFirstId('autoDebits')}`,
    '/customers/:no': `/customers/${sampleHouseholds.overdue.customerNo}`,
    '/imports/:id': `/imports/${refusedImport.id}`,
    '/requests/:id': `/requests/${await getFirstId('requests')}`,
    '/terms/:id': `/terms/${await getFirstId('terms')}`,
  };
}

/** Navigates without reloading the bundle, and waits until the page has its data. */
async function showPage(page: Page, server: TestServer, path: string) {
  // Two pages can have the same heading, so a known one in between marks the change.
  const notFoundHeading = page.locator('h1', { hasText: '없는 화면입니다' });
  await page.goto(`${server.url}/console/#/no-such-page`);
  await expect(notFoundHeading).toBeVisible();
  await page.goto(`${server.url}/console/#${path}`);
  await expect(notFoundHeading).toBeHidden();
  await expect(page.locator('[role=progressbar]')).toHaveCount(0);
}

async function listViolations(page: Page, selector = 'html'): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The console has no frames, and the default mode opens another page for each analysis.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .include(selector)
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

test('every console page opens with no failed request or axe violation', async ({
  page,
  server,
}) => {
  test.slow();
  await loadSampleData(server);
  const itemPaths = await createItemPaths(server);
  const patterns = listRoutePatterns();
  expect(patterns.filter((pattern) => pattern.includes(':')).toSorted()).toEqual(
    Object.keys(itemPaths),
  );
  const failedRequests: string[] = [];
  page.on('response', (response) => {
    if (response.status() >= 400) failedRequests.push(`${response.status()} ${response.url()}`);
  });
  page.on('requestfailed', (request) => {
    // Leaving a page aborts its requests.
    if (request.failure()?.errorText !== 'net::ERR_ABORTED') failedRequests.push(request.url());
  });

  await openConsole(page, server, 'admin');
  await expect(page.locator('nav a').first()).toBeVisible();
  const menuPaths = await page
    .locator('nav a')
    .evaluateAll((links: HTMLAnchorElement[]) => links.map((link) => link.hash.slice(1)));
  expect(patterns).toEqual(expect.arrayContaining(menuPaths));

  for (const pattern of patterns) {
    await showPage(page, server, itemPaths[pattern] ?? pattern);
    // The bar and the menu are the same on every page, so they are analysed only with the overview.
    expect.soft(await listViolations(page, pattern === '/' ? 'html' : 'main'), pattern).toEqual([]);
  }
  expect(failedRequests).toEqual([]);
});

test('the signed-out console pages have no axe violation', async ({ page, server }) => {
  const admin = await createStaffMember(server, 'admin');
  const { setupToken } = await admin.api('POST /office/staff', {
    body: { loginId: 'jiwon', name: '한지원', role: 'billing' },
  });

  await page.goto(`${server.url}/console/#/setup/${setupToken}`);
  await expect(page.locator('input[name=newPassword]')).toBeVisible();
  expect(await listViolations(page)).toEqual([]);

  await page.goto(`${server.url}/console/#/login`);
  await expect(page.locator('input[name=password]')).toBeVisible();
  expect(await listViolations(page)).toEqual([]);
});
