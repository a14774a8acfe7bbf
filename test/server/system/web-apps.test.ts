import { execFileSync } from 'node:child_process';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { registerWebApps } from '../../../apps/server/src/web-apps.ts';
import { startTestServer, type TestServer } from '../../support/test-server.ts';

const files = {
  'app/index.html': '<title>app</title>',
  'app/_expo/static/index-1a2b.js': 'console.log("app");',
  'console/index.html': '<title>console</title>',
};

let directory: string;
let server: TestServer;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'city-gas-bundles-'));
  for (const [fileName, content] of Object.entries(files)) {
    await mkdir(path.dirname(path.join(directory, fileName)), { recursive: true });
    await writeFile(path.join(directory, fileName), content);
  }
  execFileSync(process.execPath, ['apps/server/precompress.ts', directory]);
  server = await startTestServer((app) =>
    registerWebApps(app, {
      appDirectory: path.join(directory, 'app'),
      consoleDirectory: path.join(directory, 'console'),
    }),
  );
});

afterAll(async () => {
  await server.stop();
  await rm(directory, { recursive: true });
});

test.for([
  ['/', '/app/', 'app'],
  ['/app/bills/2026-05?tab=month', '/app/bills/2026-05?tab=month', 'app'],
  ['/console', '/console/', 'console'],
])('%s opens %s with the index page of the %s', async ([requestPath, finalPath, title]) => {
  const response = await fetch(`${server.url}${requestPath}`);

  expect(response).toMatchObject({ status: 200, url: `${server.url}${finalPath}` });
  expect(await response.text()).toBe(`<title>${title}</title>`);
});

test('a missing asset is a 404, not the index page', async () => {
  const response = await fetch(`${server.url}/app/_expo/static/index-old.js`);

  expect(response.status).toBe(404);
});

test.for([
  ['/app/_expo/static/index-1a2b.js', 'public, max-age=31536000, immutable'],
  ['/app/', 'no-cache'],
  ['/app/bills', 'no-cache'],
])('%s has Cache-Control: %s', async ([requestPath, expected]) => {
  const response = await fetch(`${server.url}${requestPath}`);

  expect(response.headers.get('cache-control')).toBe(expected);
});

test.for(['br', 'gzip'])('an asset is served precompressed with %s', async (encoding) => {
  const response = await fetch(`${server.url}/app/_expo/static/index-1a2b.js`, {
    headers: { 'accept-encoding': encoding },
  });

  expect(response.headers.get('content-encoding')).toBe(encoding);
  expect(await response.text()).toBe('console.log("app");');
});

test.for(['/app/bills', '/console/'])('%s has a content security policy', async (requestPath) => {
  const response = await fetch(`${server.url}${requestPath}`);

  expect(response.headers.get('content-security-policy')).toContain("default-src 'self'");
});
