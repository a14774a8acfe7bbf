import { execFile } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import { addDays, getPeriod, getSeoulDate } from '@city-gas/rules/calendar';
import { expect, type Page } from '@playwright/test';
import { expoEnvironment } from '../../dev/expo-environment.ts';
import { sampleBuildVariables } from '../../dev/sample-supplier.ts';
import { newAccount, signUpInBrowser } from '../support/accounts.ts';
import { test as baseTest, getButton, getVisibleText } from '../support/browser-test.ts';
import { publishTerms } from '../support/notices.ts';
import { generateTotpCode } from '../support/staff.ts';
import { createDeployment, type Deployment } from './deployment.ts';
import { runOfficeCommand } from './server-process.ts';

const CUSTOMER_NO = '0012345678';
const MAX_FIRST_LOAD_BYTES = 550_000;
const BUILD_TIMEOUT_MS = 10 * 60_000;
/** Not `dist/web`, so that a test run cannot replace a real build with the sample supplier's. */
const appDirectory = path.resolve('apps/mobile/dist/test-web');

const test = baseTest.extend<{ deployment: Deployment }>({
  deployment: async ({}, provide) => {
    const deployment = await createDeployment();
    await provide(deployment);
    await deployment.stop();
  },
});

test.beforeAll('build the production browser app', async () => {
  test.setTimeout(BUILD_TIMEOUT_MS);
  const env = { ...process.env, ...expoEnvironment, ...sampleBuildVariables };
  const exportCommand = ['expo', 'export', '--platform=web', `--output-dir=${appDirectory}`];
  await promisify(execFile)('npm', ['exec', '--workspace=apps/mobile', '--', ...exportCommand], {
    env,
  });
});

/** Returns the file paths of the app's scripts that the page has loaded so far. */
async function listLoadedScripts(page: Page): Promise<string[]> {
  const urls = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => name),
  );
  const pathnames = new Set(urls.map((url) => decodeURIComponent(new URL(url).pathname)));
  return [...pathnames]
    .filter((pathname) => pathname.endsWith('.js'))
    .map((pathname) => pathname.replace('/app', appDirectory));
}

async function importCsv({ directory, environment }: Deployment, kind: string, row: object) {
  const filePath = path.join(directory, `${kind}.csv`);
  await writeFile(filePath, `${Object.keys(row).join()}\n${Object.values(row).join()}\n`);
  await runOfficeCommand(environment, ['import', kind, filePath]);
}

function importBill(deployment: Deployment, id: string, amountKrw: number) {
  const today = getSeoulDate(new Date());
  return importCsv(deployment, 'bills', {
    id,
    customerNo: CUSTOMER_NO,
    period: getPeriod(today),
    usageM3: 42.5,
    amountKrw,
    dueDate: addDays(today, 20),
  });
}

test('a supplier launches from an empty database, and its first customer pays', async ({
  page,
  deployment,
}) => {
  test.slow();
  const { environment, solapi, toss } = deployment;
  const processOptions = { environment: { APP_DIRECTORY: appDirectory } };
  const serverProcess = await deployment.startProcess(processOptions);
  const policyViolations: string[] = [];
  page.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) policyViolations.push(message.text());
  });

  await test.step('the operator creates the admin, who enrols in the console', async () => {
    const output = await runOfficeCommand(environment, [
      'staff',
      'add',
      'operator',
      '--name=관리자',
      '--role=admin',
    ]);
    await page.goto(output.slice(output.indexOf(deployment.url)));
    await page.getByLabel('새 비밀번호').fill('a long first phrase');
    await page.getByLabel('비밀번호 확인').fill('a long first phrase');
    const totpKey = await page.getByRole('code').innerText();
    await page.getByLabel('인증 코드').fill(generateTotpCode(totpKey));
    await getButton(page, '설정 마치고 시작하기').click();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('오늘의 업무');
  });

  await test.step('the back office publishes the terms and imports', async () => {
    const apiKey = await runOfficeCommand(environment, [
      'api-key',
      'create',
      '--name=ERP',
      '--role=admin',
    ]);
    await publishTerms(deployment.createClient(apiKey));
    await importCsv(deployment, 'contracts', {
      customerNo: CUSTOMER_NO,
      payerName: newAccount.name,
      address: '전남광주통합특별시 서구 온누리로 12',
      region: 'gwangju',
      startsOn: '2020-01-01',
    });
    await importBill(deployment, 'b-first', 38_120);
  });

  await test.step('Sign in loads at most 550 KB of gzipped JavaScript', async () => {
    await page.goto(deployment.url);
    await expect(getButton(page, 'Sign in')).toBeVisible();
    await page.waitForLoadState('networkidle');
    const byteCount = (await listLoadedScripts(page))
      .map((filePath) => gzipSync(readFileSync(filePath), { level: 9 }).byteLength)
      .reduce((total, length) => total + length);
    console.log(`First load: ${byteCount} bytes of gzipped JavaScript`);
    expect(byteCount).toBeLessThanOrEqual(MAX_FIRST_LOAD_BYTES);
  });

  await test.step('a customer signs up with a text code and links the number', async () => {
    await signUpInBrowser(page, async () => {
      await expect.poll(() => solapi.messages.size).toBe(1);
      const [message] = solapi.messages.values();
      return message?.text?.match(/\d{6}/)?.[0] ?? '';
    });
    await page.getByRole('textbox', { name: 'Customer number' }).fill(CUSTOMER_NO);
    await page.getByRole('textbox', { name: 'Payer’s name' }).fill(newAccount.name);
    await getButton(page, 'Link this number').click();
    await expect(getVisibleText(page, '₩38,120')).toBeVisible();
  });

  await test.step('a screen opens offline for the first time', async () => {
    const scriptCount = globSync(`${appDirectory}/**/*.js`).length;
    await expect.poll(() => listLoadedScripts(page)).toHaveLength(scriptCount);
    await page.context().setOffline(true);
    await getButton(page, 'Menu').click();
    await expect(page.getByRole('heading', { name: 'Menu' })).toBeVisible();
    await getButton(page, 'Back').click();
    await page.context().setOffline(false);
  });

  await test.step('the customer pays by card through Toss', async () => {
    await getButton(page, 'Pay now').click();
    await page.getByRole('radio', { name: 'Gwangju Bank' }).click();
    await getButton(page, 'Pay ₩38,120').click();
    await expect(page.getByRole('heading', { name: 'CARD 46 38120 KRW' })).toBeVisible();
    await page.getByRole('link', { name: 'Authorize' }).click();
    await expect(getVisibleText(page, /Receipt number \d/)).toBeVisible();
    expect(toss.records.transactions).toMatchObject([{ status: 'DONE', amount: 38_120 }]);
  });

  await test.step('the next bill is announced by KakaoTalk', async () => {
    await importBill(deployment, 'b-second', 21_000);
    // Reminders are scheduled on the hour, and whenever a worker starts.
    await serverProcess.stop();
    await deployment.startProcess(processOptions);
    const findReminder = () =>
      solapi.messages
        .values()
        .find(({ kakaoOptions }) => kakaoOptions?.variables['#{amount}'] === '₩21,000');
    await expect.poll(findReminder, { timeout: 60_000 }).toMatchObject({ to: newAccount.phone });
  });

  expect(policyViolations).toEqual([]);
});
