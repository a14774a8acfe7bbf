import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createAppConfig } from '../../apps/mobile/app.config.ts';
import { readBuildVariables } from '../../apps/mobile/config/build-variables.ts';
import { sampleBuildVariables } from '../../dev/sample-supplier.ts';
import { runTool } from './run-tool.ts';

const MISSING_FILE = 'missing.env';

function writeSampleEnvFile(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'city-gas-build-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const filePath = path.join(directory, '.env');
  const lines = Object.entries(sampleBuildVariables).map((entry) => entry.join('='));
  writeFileSync(filePath, lines.join('\n'));
  return filePath;
}

test('the build reads the .env file', () => {
  expect(readBuildVariables(writeSampleEnvFile(), {})).toEqual(sampleBuildVariables);
});

test('the environment takes precedence over the .env file', () => {
  const variables = readBuildVariables(writeSampleEnvFile(), { APP_ID: 'kr.example.gas' });

  expect(variables.APP_ID).toBe('kr.example.gas');
});

test('every missing variable is named in one error', () => {
  expect(() => readBuildVariables(MISSING_FILE, { APP_ID: 'kr.example.gas' })).toThrow(
    'Set PUBLIC_URL, SUPPLIER_NAME_KO, SUPPLIER_NAME_EN, EMERGENCY_PHONE to build',
  );
});

test.each([
  ['ios', 'EAS_PROJECT_ID, APP_STORE_ID'],
  ['android', 'EAS_PROJECT_ID, GOOGLE_SERVICES_JSON'],
])('an EAS build for %s also requires %s', (platform, expectedNames) => {
  const environment = { ...sampleBuildVariables, EAS_BUILD_PLATFORM: platform };

  expect(() => readBuildVariables(MISSING_FILE, environment)).toThrow(expectedNames);
});

test('an invalid EMERGENCY_PHONE fails the build', () => {
  expect(() => createAppConfig({ ...sampleBuildVariables, EMERGENCY_PHONE: '062-000' })).toThrow(
    'EMERGENCY_PHONE',
  );
});

test('builds with different variables do not share cached Metro transforms', async () => {
  const script = `require('./config/metro.ts').createMetroConfig(process.cwd()).cacheVersion`;

  const [firstVersion, secondVersion] = await Promise.all([
    runTool('node', ['--print', script], { EMERGENCY_PHONE: '0620000119' }),
    runTool('node', ['--print', script], { EMERGENCY_PHONE: '0620000112' }),
  ]);

  expect(firstVersion).not.toBe(secondVersion);
});
